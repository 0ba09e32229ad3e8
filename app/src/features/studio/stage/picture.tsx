import type { Size } from '@surf/core/studio';
import { useCallback, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { overFootage } from '@/ui/theme';
import type { FrameSource } from '../frames/source';
import { useDecoded } from '../frames/use-decoded';
import type { Still } from '../frames/use-still';
import { Drawing, type Graphics } from '../picture/graphics';
import { drawCaption } from '../picture/lettering';
import { paintPicture, type Recipe } from '../picture/paint';
import { MipmapMode, type SkCanvas } from '../picture/skia-types';
import type { Transport } from '../scrubber/use-transport';
import { strings } from '../strings';
import { Gestures } from './gestures';
import { LookLayers } from './look-layers';
import { Player, type OnPlayerStatus } from './player';

export interface PictureProps {
  graphics: Graphics;
  source: FrameSource;
  transport: Transport;
  still: Still;
  recipe: Recipe;
  showsPlayer: boolean;
  zoom: number;
  onZoom: (zoom: number) => void;
  /** By shares of the way that the crop can travel. */
  onMoveCrop: (across: number, down: number) => void;
}

/** The picture as it will be saved. What the crop leaves out shows dimly around it, so that the rider can be found. */
export function Picture(props: PictureProps & { room: Size; onStatus: OnPlayerStatus }): ReactNode {
  const { graphics, still, recipe, showsPlayer, room } = props;
  const { source, crop } = recipe;
  const t = useStrings(strings);
  const scale = Math.min(room.width / crop.width, room.height / crop.height);
  const inner = { width: Math.floor(crop.width * scale), height: Math.floor(crop.height * scale) };
  const [spareX, spareY] = [source.width - crop.width, source.height - crop.height];
  const marginX = spareX > 0 ? Math.floor((room.width - inner.width) / 2) : 0;
  const marginY = spareY > 0 ? Math.floor((room.height - inner.height) / 2) : 0;
  const size = { width: inner.width + 2 * marginX, height: inner.height + 2 * marginY };
  const [left, top] = [marginX - crop.left * scale, marginY - crop.top * scale];

  const shareOf = (moved: number, spare: number): number => (spare > 0 ? -moved / spare / scale : 0);
  const onDrag = (dx: number, dy: number): void => props.onMoveCrop(shareOf(dx, spareX), shareOf(dy, spareY));

  const small = still.small?.image;
  const enlarged = small && (source.width * scale * PixelRatio.get()) / small.width() > 1.2;
  const frame = useDecoded(graphics, enlarged ? still.full : undefined).image ?? small;
  const mipmaps = frame === small ? MipmapMode.None : MipmapMode.Linear;
  const draw = useCallback(
    (canvas: SkCanvas) => {
      const { source, crop, look, caption } = recipe;
      canvas.translate(left, top);
      canvas.scale(scale, scale);
      const whole = { source, crop: { left: 0, top: 0, ...source }, look };
      if (frame && !showsPlayer) paintPicture(graphics.Skia, canvas, frame, whole, mipmaps);
      canvas.translate(crop.left, crop.top);
      if (caption) drawCaption(graphics.Skia, canvas, crop, caption);
    },
    [graphics, frame, showsPlayer, recipe, scale, left, top, mipmaps],
  );

  const wholeFrame = { left, top, width: source.width * scale, height: source.height * scale };
  const margins = {
    borderLeftWidth: marginX,
    borderRightWidth: marginX,
    borderTopWidth: marginY,
    borderBottomWidth: marginY,
  };
  return (
    <Gestures
      zoom={props.zoom}
      onZoom={props.onZoom}
      onDrag={onDrag}
      accessible
      role="img"
      aria-label={t.picture}
      style={[styles.window, size]}
    >
      <View style={[styles.layer, wholeFrame, { opacity: showsPlayer ? 1 : 0 }]}>
        <LookLayers look={showsPlayer ? recipe.look : 'as-shot'}>
          <Player source={props.source} transport={props.transport} onStatus={props.onStatus} />
        </LookLayers>
      </View>
      <View style={styles.layer}>
        <Drawing {...size} draw={draw} />
      </View>
      <View style={[styles.layer, styles.dimmed, size, margins]} />
    </Gestures>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden' },
  layer: { position: 'absolute', pointerEvents: 'none' },
  dimmed: { borderColor: `${overFootage.ground}C4` },
});
