import { hash } from 'node:crypto';
import { artSize } from '@surf/core/art';
import sharp from 'sharp';
import { decode, withArea } from './decode.ts';
import type { DrawOptions } from './image-model.ts';
import { overlayOf } from './overlay.ts';
import type { Artwork } from './styles/style.ts';
import type { Commission } from './stylize.worker.ts';
import { modelThread } from '../models/thread.ts';

const SCENE_PIXELS = 800_000;

const draw = modelThread<Commission, Artwork>(new URL('./stylize.worker.ts', import.meta.url));

export async function stylize(
  file: Buffer,
  order: Pick<Commission, 'style' | 'lettering' | 'modelsDir'>,
  { rider, previewSide, ...watch }: DrawOptions = {},
): Promise<Buffer> {
  const image = sharp(file);
  const footage = (await image.metadata()).autoOrient;
  const [size, scene] = [artSize(footage), withArea(footage, SCENE_PIXELS)];
  const [key, isPreview] = [hash('sha256', file) + JSON.stringify(rider), !!previewSide];
  const { picture, overlay } = await draw(async () => {
    // A preview reads the full frame too, so that it finds the very rider that the picture will have.
    const [frame, study] = await Promise.all([decode(image, size), decode(image, scene)]);
    watch.onProgress?.(0.15);
    const commission = {
      ...order,
      frame,
      study,
      rider,
      key,
      isPreview,
      toFootage: footage.width / size.width,
    };
    return [commission, [frame.rgb.buffer as ArrayBuffer]];
  }, watch);
  watch.onProgress?.(0.9);
  const { rgb, ...drawn } = picture;
  const art = sharp(rgb, { raw: { ...drawn, channels: 3 } });
  if (previewSide) return art.resize(previewSide, previewSide, { fit: 'inside' }).jpeg().toBuffer();
  return (
    art
      .composite(overlay ? [await overlayOf(overlay, scene, size)] : [])
      // Optimised coding would save 2% of the bytes for four times the time.
      .jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer()
  );
}
