import { readCrop, type Crop } from './crops.ts';
import type { Lettering } from './lettering.ts';

const slug = (...parts: (string | number | null | undefined)[]): string =>
  parts
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    ?.join('-') ?? '';

interface Named {
  frameMs: number;
  look: string;
  artStyle?: string | null;
  crop?: Crop;
  lettering?: Lettering | null;
}

/** `kugenuma-2026-11-01-1250-mono-square.jpg`, for a frame 1250 ms into its clip. `day` is the day at the spot. */
export function frameFileName(spotName: string, day: string, frame: Named): string {
  const { shape, x, y, zoom } = readCrop(frame.crop ?? 'original');
  const [across, down] = [Math.round(x * 1000), Math.round(y * 1000)];
  const whole = shape === 'original' ? [] : [shape, across === 500 ? null : across];
  const crop = zoom > 1 ? [shape, across, down, Math.round(zoom * 100)] : whole;
  const lettering = frame.lettering === 'none' ? null : frame.lettering;
  return `${slug(spotName, day, frame.frameMs, frame.artStyle ?? frame.look, ...crop, lettering)}.jpg`;
}

export const reelFileName = (spotName: string, day: string, id: string): string =>
  `${slug(spotName, day, 'reel', id.slice(-6))}.mp4`;
