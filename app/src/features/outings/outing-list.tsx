import type { Outing } from '@surf/core/outings';
import { router, useFocusEffect } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Badge } from '@/ui/feedback';
import { Column, Row, Section } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { Bone, Skeleton } from '@/ui/skeleton';
import { SplitList } from '@/ui/split-list';
import { EmptyState } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { ClipPicture } from './editor/clip-picture';
import { originalStrings } from './original-strings';
import { useOutings } from './queries';
import { strings } from './strings';
import { useWhen } from './use-when';

const STRIP_HEIGHT = 116;

const countTones = {
  held: 'warning',
  removed: 'danger',
  takenDown: 'danger',
  pending: 'sea',
  withdrawn: 'muted',
} as const;
const countNames = Object.keys(countTones) as (keyof typeof countTones)[];
const countsOf = ({ counts, takenDown = 0 }: Outing): Record<keyof typeof countTones, number> => ({
  ...counts,
  takenDown,
  removed: counts.removed - takenDown,
});

function OutingRow({ outing }: { outing: Outing }): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(originalStrings);
  const format = useFormat();
  const colors = useColors();
  const spot = useSpot(outing.spotId);
  const when = useWhen(outing);
  const facts = [
    t.clips(outing.clipCount),
    t.surfersMatched(outing.surfers),
    outing.sales > 0 && t.sold(outing.sales),
  ];
  return (
    <Tap role="link" onPress={() => router.push(`/outings/${outing.id}`)} style={styles.row}>
      <Row style={styles.strip}>
        {(outing.thumbUrls.length > 0 ? outing.thumbUrls : [null]).map((url, index) => (
          <ClipPicture key={index} style={styles.picture}>
            {url && <SignedImage url={url} style={StyleSheet.absoluteFill} />}
          </ClipPicture>
        ))}
      </Row>
      <Row>
        <Column grow>
          <Text kind="strong">{spot?.label}</Text>
          <Text kind="small" color="muted">
            {when}
          </Text>
          <Text kind="small" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {outing.earnedJpy > 0 && <Text kind="title">{format.yen(outing.earnedJpy)}</Text>}
        <ChevronRight size={20} color={colors.muted} />
      </Row>
      <Row wrap gap="xs">
        {outing.originalsMissing > 0 && (
          <Badge tone="warning" label={words.missing(outing.originalsMissing)} />
        )}
        {outing.delayed > 0 && <Badge tone="warning" label={words.delayed(outing.delayed)} />}
        {countNames
          .filter((name) => countsOf(outing)[name] > 0)
          .map((name) => (
            <Badge key={name} tone={countTones[name]} label={t.counts[name](countsOf(outing)[name])} />
          ))}
      </Row>
    </Tap>
  );
}

const OutingsSkeleton = (): ReactNode => (
  <Skeleton style={styles.row}>
    <Bone height={STRIP_HEIGHT} borderRadius={radius.md} />
    <Bone width="35%" height={18} />
    <Bone width="60%" height={14} />
  </Skeleton>
);

/** My uploads, under or beside `lead`. */
export function OutingList({ lead }: { lead: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const outings = useOutings();
  const { refetch } = outings;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return (
    <SplitList
      lead={lead}
      heading={<Section title={t.myUploads} />}
      query={outings}
      row={(outing) => <OutingRow outing={outing} />}
      skeleton={<OutingsSkeleton />}
      empty={<EmptyState icon={Clapperboard} title={t.none} body={t.noneBody} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingBottom: space.lg },
  strip: { gap: 2, borderRadius: radius.md, overflow: 'hidden' },
  picture: { flex: 1, height: STRIP_HEIGHT, aspectRatio: 'auto' },
});
