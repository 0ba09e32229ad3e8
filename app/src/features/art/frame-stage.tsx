import type { RiderPoint, ShownSource } from '@surf/core/art';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { ProgressBar } from '@/ui/feedback';
import { Card, Column } from '@/ui/layout';
import { Bone, Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { overFootage, radius, space, TARGET, themedStyles, useIsWide } from '@/ui/theme';
import { artStrings } from './strings';

interface Props {
  /** Undefined while it loads. */
  source: ShownSource | undefined;
  tapped: RiderPoint | undefined;
  onTap: (rider: RiderPoint) => void;
  progress: number | null;
}

const share = (at: number, side: number): number =>
  Math.round(1000 * Math.min(1, Math.max(0, at / side))) / 1000;

/** The frame to be redrawn, with a ring on its rider. The progress lies over it, so that nothing moves when drawing starts. */
export function FrameStage({ source, tapped, onTap, progress }: Props): ReactNode {
  const t = useStrings(artStrings);
  const styles = useStyles();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const shape = { aspectRatio: useIsWide() ? 1.15 : 16 / 9, borderRadius: radius.md };
  const scale = source ? Math.min(room.width / source.width, room.height / source.height) : 0;
  const [width, height] = [scale * (source?.width ?? 0), scale * (source?.height ?? 0)];
  const rider = tapped ?? source?.rider;
  const tap = ({ nativeEvent }: GestureResponderEvent): void =>
    onTap({ x: share(nativeEvent.locationX, width), y: share(nativeEvent.locationY, height) });
  return (
    <Column gap="xs">
      {source ? (
        <View style={[styles.stage, shape]} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          <View
            accessible
            role="img"
            aria-label={t.yourFrame}
            style={[styles.picture, { width, height }]}
            onStartShouldSetResponder={() => progress === null}
            onResponderRelease={tap}
          >
            <View style={[StyleSheet.absoluteFill, styles.untouched]}>
              <Image
                accessibilityLabel=""
                source={{ uri: source.imageUrl }}
                style={StyleSheet.absoluteFill}
              />
              {rider && <View style={[styles.ring, { left: rider.x * width, top: rider.y * height }]} />}
            </View>
          </View>
          {progress !== null && (
            <Card style={styles.progress}>
              <ProgressBar label={t.drawing} fraction={progress} />
            </Card>
          )}
        </View>
      ) : (
        <Skeleton>
          <Bone {...shape} />
        </Skeleton>
      )}
      <Text kind="small" color="muted" center>
        {t.tapRider}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  picture: { position: 'absolute' },
  untouched: { pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    margin: -TARGET / 2,
    borderRadius: TARGET / 2,
    borderWidth: 3,
    borderColor: overFootage.ink,
    boxShadow: `0 0 0 2px ${overFootage.scrim}`,
  },
  progress: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
}));
