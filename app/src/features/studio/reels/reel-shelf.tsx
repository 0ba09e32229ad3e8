import type { Reel } from '@surf/core/studio';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Badge, ProgressBar } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useBoughtClip } from '../bought-clip';
import { isUnderWay } from './queries';
import { strings } from './strings';

/** Stands in until the reel has a picture of its own. */
function ClipPicture({ clipId }: { clipId: string }): ReactNode {
  return (
    <SignedImage
      url={useBoughtClip(clipId).data?.thumbUrl ?? null}
      blurRadius={6}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Cover({ reel }: { reel: Reel }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(reel.spotId);
  const day = format.day(reel.recordedStart, spot?.timeZone);
  const state = isUnderWay(reel) ? t.making : reel.durationS ? format.length(reel.durationS) : t.failed;
  return (
    <Tap
      aria-label={`${t.reel}: ${spot?.label ?? ''}, ${day}, ${state}`}
      onPress={() => router.push(`/reels/${reel.id}`)}
      style={styles.cover}
    >
      <View style={styles.picture}>
        {reel.thumbUrl ? (
          <SignedImage url={reel.thumbUrl} style={StyleSheet.absoluteFill} />
        ) : (
          <ClipPicture clipId={reel.clipId} />
        )}
        <Badge onFootage label={state} />
        {isUnderWay(reel) && <ProgressBar label={t.making} fraction={reel.progress} />}
      </View>
      <Text kind="label" numberOfLines={1}>
        {spot?.label}
      </Text>
      <Text kind="tiny" color="muted">
        {day}
      </Text>
    </Tap>
  );
}

/** The gallery's reels, with those that are still being made. */
export function ReelShelf({ reels }: { reels: Reel[] }): ReactNode {
  const t = useStrings(strings);
  if (reels.length === 0) return null;
  return (
    <Column>
      <Text kind="strong" role="heading" aria-level={2} style={styles.heading}>
        {t.reels}
      </Text>
      <FlatList horizontal data={reels} renderItem={({ item }) => <Cover reel={item} />} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.sm },
  cover: { width: 132, padding: space.sm },
  picture: {
    aspectRatio: 9 / 16,
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.sm,
    marginBottom: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
