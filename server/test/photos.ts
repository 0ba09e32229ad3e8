import sharp from 'sharp';
import { hash } from '../src/services/image-model/raster/noise.ts';

const [WIDTH, HEIGHT] = [640, 480];

/** A drawing with a camera's noise over it, as a JPEG. */
export async function photoOf(drawing: string, noise = 14): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${drawing}</svg>`;
  const clean = await sharp(Buffer.from(svg)).flatten().removeAlpha().raw().toBuffer();
  const noisy = Uint8ClampedArray.from(
    clean,
    (value, i) => value + noise * (hash(Math.floor(i / 3), 0) - 0.5),
  );
  return sharp(noisy, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export const ground = (colour: string): string => `<rect width="100%" height="100%" fill="${colour}"/>`;
export const SAND = ground('#c9b48a');
export const HORIZON =
  '<rect width="640" height="130" fill="#a9cdf0"/><rect y="130" width="640" height="60" fill="#1f5f86"/>';
export const LITTER =
  '<rect x="230" y="300" width="130" height="44" rx="14" fill="#1668d8" transform="rotate(-15 300 320)"/><path d="m380 340 60-12 14 50-66 16z" fill="#fff"/>';

export const litterPhoto = (): Promise<Buffer> => photoOf(SAND + LITTER);
export const sceneryPhoto = (): Promise<Buffer> => photoOf(SAND + HORIZON);
