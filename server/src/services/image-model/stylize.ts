import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { decode, withArea } from './decode.ts';
import type { ImageModel, Watch } from './image-model.ts';
import { overlayOf } from './overlay.ts';
import type { Artwork } from './styles/style.ts';
import type { Commission, Report } from './stylize.worker.ts';

const SCENE_PIXELS = 800_000;
/** Smaller frames are drawn at this size and reduced, so that fine lines and dots stay smooth. */
const LEAST_PIXELS = 2_000_000;

/**
 * One thread draws every picture in turn. A new one each time would start cold, and leave its 200 MB with the
 * allocator, which keeps memory apart for each thread.
 */
let idleWorker: Worker | undefined;
const inTurn = pLimit(1);

/** A new worker loads while the frame is decoded. It runs only JavaScript, so it can be ended at any moment. */
async function draw(prepare: () => Promise<Commission>, { signal, onProgress }: Watch): Promise<Artwork> {
  signal?.throwIfAborted();
  const worker = idleWorker ?? new Worker(new URL('./stylize.worker.ts', import.meta.url));
  idleWorker = undefined;
  worker.ref();
  const reports = on(worker, 'message', { signal, close: ['exit'] }) as AsyncIterable<[Report]>;
  try {
    const commission = await prepare();
    worker.postMessage(commission, [commission.frame.rgb.buffer as ArrayBuffer]);
    onProgress?.(0.15);
    for await (const [report] of reports) {
      if (typeof report === 'number') onProgress?.(report);
      else {
        idleWorker = worker;
        return report;
      }
    }
    throw new Error('The drawing thread ended without a picture');
  } finally {
    if (idleWorker) worker.unref();
    else await worker.terminate();
  }
}

export const stylize: ImageModel['stylize'] = async (file, style, lettering, watch = {}) => {
  const image = sharp(file);
  const size = (await image.metadata()).autoOrient;
  const scene = withArea(size, SCENE_PIXELS);
  const prepare = async (): Promise<Commission> => {
    const [frame, study] = await Promise.all([
      decode(image, size.width * size.height < LEAST_PIXELS ? withArea(size, LEAST_PIXELS) : size),
      decode(image, scene),
    ]);
    return { frame, study, style, lettering };
  };
  const { picture, overlay } = await inTurn(draw, prepare, watch);
  watch.onProgress?.(0.9);
  const layers = overlay ? [await overlayOf(overlay, scene, size)] : [];
  return (
    sharp(picture.rgb, { raw: { width: picture.width, height: picture.height, channels: 3 } })
      .resize({ ...size, fit: 'fill' })
      .composite(layers)
      // Optimised coding would save 2% of the bytes for four times the time.
      .jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer()
  );
};
