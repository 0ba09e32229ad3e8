import sharp from 'sharp';
import type { Picture } from '../raster/colour.ts';
import { modelThread } from '../../models/thread.ts';
import type { Views } from './embed.worker.ts';

const SIDE = 224;
/** A photo is seen whole and by its middle, where a small piece of litter is large enough to know. */
const SHARES = [1, 0.6];

const embed = modelThread<Views, Float32Array[]>(new URL('./embed.worker.ts', import.meta.url));

/** What MobileNet sees in a photo, as a vector of length 1. Null when its file is missing or damaged. */
export async function describePhoto(
  { width, height, rgb }: Picture,
  modelsDir: string,
): Promise<number[] | null> {
  const viewOf = async (share: number): Promise<Uint8Array<ArrayBuffer>> => {
    const [left, top] = [Math.floor((width * (1 - share)) / 2), Math.floor((height * (1 - share)) / 2)];
    const view = sharp(rgb, { raw: { width, height, channels: 3 } })
      .extract({ left, top, width: width - 2 * left, height: height - 2 * top })
      .resize(SIDE, SIDE, { fit: 'fill' });
    return new Uint8Array(await view.raw().toBuffer());
  };
  const [whole, middle = []] = await embed(async () => [
    { modelsDir, side: SIDE, views: await Promise.all(SHARES.map(viewOf)) },
  ]);
  if (!whole) return null;
  // The root keeps a few strong features from outweighing the rest.
  const features = Array.from(whole, (value, i) => Math.sqrt(value + (middle[i] ?? 0)));
  const length = Math.hypot(...features) || 1;
  return features.map((value) => value / length);
}

/** A logistic regression on `describePhoto`, as scripts/fit-litter.ts fits it. */
export interface Head {
  bias: number;
  weights: number[];
}

/** The log odds that the photo shows litter. */
export const litterOdds = ({ bias, weights }: Head, features: number[]): number =>
  features.reduce((sum, value, i) => sum + value * (weights[i] ?? 0), bias);
