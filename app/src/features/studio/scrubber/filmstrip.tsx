import { STRIP_FRAMES, type ClipCard } from '@surf/core/clips';
import type { BoughtClip } from '@surf/core/purchases';
import { nearestFrame } from '@surf/core/studio';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import { useStrings } from '@/platform/i18n';
import { SignedImage } from '@/ui/signed-image';
import { overFootage, radius, themedStyles } from '@/ui/theme';
import { strings } from '../strings';
import type { Transport } from './use-transport';

const [HEIGHT, PICTURE_HEIGHT, HEAD] = [56, 46, 8];

interface Props {
  clip: BoughtClip;
  timesMs: number[];
  transport: Transport;
}

export const Pictures = memo(function Pictures({
  clip,
  width,
}: {
  clip: ClipCard;
  width: number;
}): ReactNode {
  const styles = useStyles();
  // Each cell shows the middle of its frame, so that nothing is squeezed.
  const cell = width / STRIP_FRAMES;
  const frameWidth = Math.max(cell, (PICTURE_HEIGHT * clip.width) / clip.height);
  const sheet = { width: frameWidth * STRIP_FRAMES, height: (frameWidth * clip.height) / clip.width };
  return (
    <View style={styles.strip}>
      {Array.from({ length: STRIP_FRAMES }, (_, place) => (
        <View key={place} style={styles.cell}>
          <SignedImage
            url={clip.stripUrl}
            contentFit="fill"
            style={{ ...sheet, marginLeft: (cell - frameWidth) / 2 - place * frameWidth }}
          />
        </View>
      ))}
    </View>
  );
});

/** The whole clip at a glance, with a playhead to drag. */
export function Filmstrip({ clip, timesMs, transport }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const [width, setWidth] = useState(0);
  const { index, count } = transport;
  const lastMs = Math.max(1, timesMs.at(-1) ?? 0);
  const dragTo = ({ x }: { x: number }): void =>
    transport.drag(nearestFrame(timesMs, ((x - HEAD / 2) / (width - HEAD)) * lastMs));
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: dragTo,
    onUpdate: dragTo,
    onFinalize: () => transport.rest(),
  });

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t.position}
          aria-valuemin={1}
          aria-valuemax={count}
          aria-valuenow={index + 1}
          aria-valuetext={t.frameOf(index + 1, count)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            transport.step(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <Pictures clip={clip} width={width} />
          <View style={[styles.head, { left: ((timesMs[index] ?? 0) / lastMs) * (width - HEAD) }]} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { height: HEIGHT },
  track: { height: HEIGHT, justifyContent: 'center', cursor: 'pointer' },
  strip: {
    height: PICTURE_HEIGHT,
    flexDirection: 'row',
    borderRadius: radius.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  cell: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  head: {
    position: 'absolute',
    width: HEAD,
    height: HEIGHT,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.ground,
    backgroundColor: overFootage.ink,
    pointerEvents: 'none',
  },
}));
