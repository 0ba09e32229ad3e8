import { localDay } from '@surf/core/common';
import { instagramUrl, type FilmerPage, type ListedOuting } from '@surf/core/filmers';
import { spotName } from '@surf/core/spots';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Notice } from '@/ui/feedback';
import { Column, Row, Section, Split } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { ThumbRow } from '@/ui/thumb-row';
import { PlanRow } from '../plan-row';
import { Portrait } from '../portrait';
import { useIsFollowing } from '../queries';
import { strings as filmerStrings } from '../strings';
import { strings } from './strings';

interface Props {
  page: FilmerPage;
  onFollow: (following: boolean) => void;
  onWait: (waiting: boolean) => void;
  waitIsSaving: boolean;
}

function OutingRow({ outing }: { outing: ListedOuting }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const name = spotName(outing.spot, useLocale());
  const open = (): void => router.push(`/o/${outing.token}`);
  return (
    <Column>
      <ThumbRow sample={outing} label={name} onPress={open} />
      <ListRow
        title={name}
        detail={`${format.dayAndTime(outing.startAt, outing.spot.timeZone)} · ${t.clips(outing.clipCount)}`}
        onPress={open}
      />
    </Column>
  );
}

const isToday = ({ startAt, spot: { timeZone } }: ListedOuting): boolean =>
  localDay(startAt, timeZone) === localDay(new Date(), timeZone);

function Actions({ page, onFollow, onWait, waitIsSaving }: Props): ReactNode {
  const t = { ...useStrings(filmerStrings), ...useStrings(strings) };
  const following = useIsFollowing('filmers.followFilmer', page.filmer.id, page.following);
  if (page.own) return <Button kind="secondary" label={t.edit} onPress={() => router.navigate('/my-page')} />;
  // With today's clips on the page, waiting is only for a second outing.
  const todays = page.outings.find(isToday);
  return (
    <Column gap="sm">
      {todays && (
        <Button icon={Clapperboard} label={t.seeToday} onPress={() => router.push(`/o/${todays.token}`)} />
      )}
      {page.waiting && !todays && (
        <Notice tone="good" icon={BellRing} title={t.willTell} text={t.willTellBody}>
          <Button kind="plain" label={t.stopWaiting} busy={waitIsSaving} onPress={() => onWait(false)} />
        </Notice>
      )}
      {!page.waiting && (
        <Button
          kind={todays ? 'plain' : 'primary'}
          icon={Bell}
          label={todays ? t.tellMeOfMore : t.tellMe}
          busy={waitIsSaving}
          onPress={() => onWait(true)}
        />
      )}
      <Button
        kind="secondary"
        icon={following ? Check : undefined}
        label={following ? t.following : t.follow}
        onPress={() => onFollow(!following)}
      />
    </Column>
  );
}

export function PageView(props: Props): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const { pictureUrl, about, instagram, homeSpots, plans, outings } = props.page;
  return (
    <Split shares={[2, 3]}>
      <>
        <Column gap="md">
          <Row gap="lg">
            <Portrait url={pictureUrl} />
            <Column grow>
              <Text>{about}</Text>
            </Column>
          </Row>
          <Row wrap style={{ rowGap: 0 }}>
            {homeSpots.map((spot) => (
              <Chip
                key={spot.id}
                icon={MapPin}
                label={spotName(spot, locale)}
                onPress={() => router.push(`/spots/${spot.id}`)}
              />
            ))}
            {instagram !== '' && (
              <Chip
                icon={Camera}
                label="Instagram"
                onPress={() => void Linking.openURL(instagramUrl(instagram))}
              />
            )}
          </Row>
          <Actions {...props} />
        </Column>
        {plans.length > 0 && (
          <Section title={t.plans}>
            <Column>
              {plans.map((plan) => (
                <PlanRow key={plan.id} plan={plan} names="spot" />
              ))}
            </Column>
          </Section>
        )}
      </>
      {outings.length === 0 ? (
        <EmptyState icon={Clapperboard} title={t.noOutings} body={t.noOutingsBody} />
      ) : (
        <Section title={t.outings}>
          <Column gap="lg">
            {outings.map((outing) => (
              <OutingRow key={outing.token} outing={outing} />
            ))}
          </Column>
        </Section>
      )}
    </Split>
  );
}
