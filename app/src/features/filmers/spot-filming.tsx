import { askingDays } from '@surf/core/filmers';
import type { Spot } from '@surf/core/spots';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Hand from 'lucide-react-native/icons/hand';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { askForPush } from '@/features/notifications';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { queueWrite, useWaiting } from '@/platform/outbox';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { inviteFilmer } from './invite';
import { FilmingNow } from './own/filming-now';
import { PlanRow } from './plan-row';
import { setFollowing, useIsFollowing, useSpotFilming } from './queries';
import { strings } from './strings';

function AskRow({ spot, saved }: { spot: Spot; saved: string[] }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const unsent = useWaiting('filmers.ask').filter(({ id }) => id === spot.id);
  const days = askingDays(new Date(), spot.timeZone).map((day, ahead) => ({
    day,
    label: ahead === 0 ? t.today : format.day(day, 'UTC'),
    asked: unsent.findLast((change) => change.day === day)?.asking ?? saved.includes(day),
  }));
  const askedFor = days.flatMap(({ asked, label }) => (asked ? label : [])).join(' / ');
  const ask = (day: string, asking: boolean): void => {
    queueWrite('filmers.ask', { id: spot.id, day, asking }, { label: t.ask, refresh: ['filmers'] });
    if (asking) void askForPush();
  };
  return (
    <>
      <ListRow
        icon={Hand}
        title={t.ask}
        detail={askedFor && t.asked(askedFor)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t.ask} onClose={() => setOpen(false)}>
          <Text color="muted">{t.askDetail}</Text>
          <Row wrap style={{ rowGap: 0 }}>
            {days.map(({ day, label, asked }) => (
              <Chip key={day} label={label} selected={asked} onPress={() => ask(day, !asked)} />
            ))}
          </Row>
          <Button label={t.done} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/** Who is filming at a spot, now and later. Nothing when nobody is. */
export function SpotPlans({ spot }: { spot: Spot }): ReactNode {
  const t = useStrings(strings);
  const plans = useSpotFilming(spot.id).data?.plans ?? [];
  if (plans.length === 0) return null;
  return (
    <Section title={t.whoIsFilming}>
      <Column>
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} names="filmer" />
        ))}
      </Column>
    </Section>
  );
}

/** The ways for a surfer to hear of a filmer at a spot, or to bring one. */
export function SpotFilming({ spot }: { spot: Spot }): ReactNode {
  const t = useStrings(strings);
  const { data } = useSpotFilming(spot.id);
  const following = useIsFollowing('filmers.followSpot', spot.id, data?.following ?? false);
  return (
    <Section title={t.getFilmed}>
      {data?.plans.length === 0 && <Text color="muted">{t.noPlans}</Text>}
      <Column>
        <SwitchRow
          icon={BellPlus}
          title={t.followSpot}
          detail={t.followSpotDetail}
          value={following}
          onChange={(on) => setFollowing('filmers.followSpot', spot.id, on, t.followSpot)}
        />
        <AskRow spot={spot} saved={data?.askedDays ?? []} />
        <ListRow
          icon={UserPlus}
          title={t.invite}
          detail={t.inviteDetail}
          onPress={() => inviteFilmer(spot)}
        />
      </Column>
      <FilmingNow spotId={spot.id} />
    </Section>
  );
}
