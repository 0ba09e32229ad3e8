import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { decode, withArea } from './decode.ts';
import type { ImageModel, Watch } from './image-model.ts';
import type { Artwork } from './styles/style.ts';
import type { Commission, Report } from './stylize.worker.ts';

const SCENE_PIXELS = 1_000_000;
/** Smaller frames are drawn at this size and reduced, so that fine lines and dots stay smooth. */
const LEAST_PIXELS = 2_000_000;

/** The worker runs only JavaScript, so it can be ended at any moment. */
async function draw(commission: Commission, { signal, onProgress }: Watch): Promise<Artwork> {
  const worker = new Worker(new URL('./stylize.worker.ts', import.meta.url), { workerData: commission });
  try {
    for await (const [report] of on(worker, 'message', { signal, close: ['exit'] }) as AsyncIterable<
      [Report]
    >) {
      if (typeof report !== 'number') return report;
      onProgress?.(report);
    }
    throw new Error('The drawing thread ended without a picture');
  } finally {
    await worker.terminate();
  }
}

export const stylize: ImageModel['stylize'] = async (file, style, lettering, watch = {}) => {
  const image = sharp(file);
  const size = (await image.metadata()).autoOrient;
  const [frame, study] = await Promise.all([
    decode(image, size.width * size.height < LEAST_PIXELS ? withArea(size, LEAST_PIXELS) : size),
    decode(image, withArea(size, SCENE_PIXELS)),
  ]);
  watch.onProgress?.(0.15);
  const { picture, overlay } = await draw({ frame, study, style, lettering }, watch);
  watch.onProgress?.(0.9);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 ${study.width} ${study.height}" preserveAspectRatio="none">${overlay}</svg>`;
  return sharp(picture.rgb, { raw: { width: picture.width, height: picture.height, channels: 3 } })
    .resize({ ...size, fit: 'fill' })
    .composite(overlay ? [{ input: Buffer.from(svg) }] : [])
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
};
