import type { Box, Riders } from '@surf/core/riders';
import { generateVideo } from './videos.ts';

/** Whole, even pixels in each frame at 360 lines and up, so the box is exactly where the rider is drawn. */
const riderAt = (t: number): Box => ({ x: 0.25 + (t * 60) / 640, y: 0.5, w: 0.025, h: 0.1 });

/** Four seconds of a red block that crosses a blue sea. */
export const redRider = (height: number): Promise<string> =>
  generateVideo('ride.mp4', [
    ...[
      '-f',
      'lavfi',
      '-i',
      'color=0x206080:size=640x360:rate=15',
      '-f',
      'lavfi',
      '-i',
      'color=red:size=16x36:rate=15',
    ],
    ...['-filter_complex', `overlay='160.5+60*t':180,scale=-2:${height}:flags=neighbor`],
    ...[
      '-t',
      '4',
      '-c:v',
      'libx264',
      '-preset',
      'ultrafast',
      '-g',
      '20',
      '-pix_fmt',
      'yuv420p',
      '-colorspace',
      'bt709',
    ],
  ]);

/** What a tracker would say if the block rode at these times. */
export const redRiderTrack = (...rides: [startS: number, endS: number][]): Riders => ({
  rides: rides.map(([startS, endS]) => ({ startS, endS, bestS: (startS + endS) / 2, confidence: 1 })),
  boxes: Array.from({ length: 40 }, (_, step) => ({ t: step / 10, ...riderAt(step / 10) })).filter(({ t }) =>
    rides.some(([startS, endS]) => t >= startS && t <= endS),
  ),
  others: [],
});

/** The middle and the height of what is red in rows of RGB, as fractions of the picture. */
export function whereIsRed(
  pixels: Buffer,
  { width, height }: { width: number; height: number },
): { x: number; y: number; height: number } {
  const rows = new Set<number>();
  let [count, sumX, sumY] = [0, 0, 0];
  for (let index = 0; index < width * height; index++) {
    if (pixels.readUInt8(3 * index) < pixels.readUInt8(3 * index + 2) + 60) continue;
    const row = Math.floor(index / width);
    rows.add(row);
    [count, sumX, sumY] = [count + 1, sumX + (index % width) + 0.5, sumY + row + 0.5];
  }
  return { x: sumX / count / width, y: sumY / count / height, height: rows.size / height };
}
