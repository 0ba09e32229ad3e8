import type { Size } from '@surf/core/studio';
import { useCallback, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import { errorMessage } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Badge } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { uiStrings } from '@/ui/strings';
import { Text } from '@/ui/text';
import { overFootage, radius, space } from '@/ui/theme';
import type { FrameSource } from '../frames/source';
import type { Still } from '../frames/use-still';
import { Drawing, type Graphics } from '../picture/graphics';
import { paintPicture, type Recipe } from '../picture/paint';
import { MipmapMode, type SkCanvas } from '../picture/skia-types';
import type { Transport } from '../scrubber/use-transport';
import { strings } from '../strings';
import { ownsTouches } from './owns-touches';
import { Player } from './player';
import { useGestures } from './use-gestures';
import { clamp, layOut, MAX_ZOOM, pan, type Viewport } from './viewport';

interface Props {
  graphics: Graphics;
  source: FrameSource;
  transport: Transport;
  still: Still;
  recipe: Recipe;
  showsPlayer: boolean;
  viewport: Viewport;
  setViewport: Dispatch<SetStateAction<Viewport>>;
  /** By a share of the way that the crop can travel. */
  onMoveCrop: (share: number) => void;
}

function Picture({ room, ...props }: Props & { room: Size }): ReactNode {
  const { graphics, still, recipe, showsPlayer, viewport, setViewport } = props;
  const { source, crop } = recipe;
  const t = useStrings(strings);
  const { width, height, scale, left, top } = layOut(crop, room, viewport);

  const gestures = useGestures({
    onPinch: (factor) => setViewport((now) => ({ ...now, zoom: clamp(now.zoom * factor, 1, MAX_ZOOM) })),
    onDrag(dx, dy) {
      const [spareX, spareY] = [source.width - crop.width, source.height - crop.height];
      if (viewport.zoom > 1) setViewport((now) => pan(crop, room, now, dx, dy));
      else if (spareX + spareY > 0) props.onMoveCrop(-(spareX > 0 ? dx / spareX : dy / spareY) / scale);
    },
  });

  const small = still.small?.image;
  const enlarged = small && (source.width * scale * PixelRatio.get()) / small.width() > 1.2;
  const frame = (enlarged ? still.full : null) ?? small;
  const mipmaps = frame === small ? MipmapMode.None : MipmapMode.Linear;
  const draw = useCallback(
    (canvas: SkCanvas) => {
      if (!frame) return;
      canvas.translate(left, top);
      canvas.scale(scale, scale);
      paintPicture(graphics.Skia, canvas, frame, recipe, mipmaps);
    },
    [graphics, frame, recipe, scale, left, top, mipmaps],
  );

  const wholeFrame = {
    position: 'absolute',
    left: left - crop.left * scale,
    top: top - crop.top * scale,
    width: source.width * scale,
    height: source.height * scale,
  } as const;
  return (
    <View
      {...gestures}
      accessible
      role="img"
      aria-label={t.picture}
      style={[styles.window, ownsTouches.style, { width, height }]}
    >
      <Drawing width={width} height={height} draw={draw} />
      <View style={[StyleSheet.absoluteFill, styles.passive, { opacity: showsPlayer ? 1 : 0 }]}>
        <Player source={props.source} transport={props.transport} style={wholeFrame} />
      </View>
    </View>
  );
}

/** The picture, as it will be saved. */
export function Stage(props: Props): ReactNode {
  const { still, transport, viewport } = props;
  const t = useStrings(uiStrings);
  const [room, setRoom] = useState<Size | null>(null);
  const waiting = still.small?.index !== transport.index && transport.motion === 'resting';
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && room.width > 9 && room.height > 9 ? <Picture {...props} room={room} /> : null}
      {viewport.zoom > 1 && (
        <View style={[styles.corner, styles.passive]}>
          <Badge onFootage label={`${Math.round(viewport.zoom * 10) / 10}×`} />
        </View>
      )}
      {waiting && (still.error || still.isPaused) ? (
        <Column role="alert" gap="sm" style={styles.problem}>
          <Text center>{still.isPaused ? t.offlineBody : errorMessage(still.error)}</Text>
          {!still.isPaused && <Button kind="secondary" label={t.retry} onPress={() => void still.retry()} />}
        </Column>
      ) : (
        waiting &&
        still.isLoading && (
          <ActivityIndicator
            aria-label={t.loading}
            color={overFootage.ink}
            style={[styles.spinner, styles.passive]}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: overFootage.ground,
  },
  window: { position: 'absolute', overflow: 'hidden' },
  passive: { pointerEvents: 'none' },
  corner: { position: 'absolute', top: space.sm, left: space.sm },
  spinner: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: overFootage.scrim,
  },
  problem: { maxWidth: 300, padding: space.lg, borderRadius: radius.md, backgroundColor: overFootage.scrim },
});
