import { overlap, type Detect, type Frame, type Rect } from './picture.ts';
import type { RiderBox, Riders } from './rides.ts';

/** The rate at which `findRiders` wants its frames. */
export const TRACKING_FPS = 10;

const LOST_AFTER_S = 1;

/** Follows the clearest person, and takes each unbroken stretch for a ride. */
export async function findRiders(frames: AsyncIterable<Frame>, detect: Detect): Promise<Riders> {
  const stretches: RiderBox[][] = [];
  let last: (Rect & { t: number }) | undefined;
  let index = 0;
  for await (const frame of frames) {
    const { t, width, height } = frame;
    if (last && t - last.t > LOST_AFTER_S) last = undefined;
    if (index++ % (last ? 1 : TRACKING_FPS) !== 0) continue;
    const near = last;
    const side = near ? 3.5 * Math.max(near.w, near.h) : 0;
    const found = near
      ? await detect(
          frame,
          { x: near.x + (near.w - side) / 2, y: near.y + (near.h - side) / 2, w: side, h: side },
          192 / side,
        )
      : await detect(frame, { x: 0, y: 0, w: width, h: height }, 768 / Math.max(width, height));
    const merit = (box: Rect & { score: number }): number => box.score + (near ? overlap(box, near) : 0);
    const [best] = found
      .filter(({ kind, score }) => kind === 'person' && score > 0.25)
      .sort((a, b) => merit(b) - merit(a));
    if (!best) continue;
    if (!near) stretches.push([]);
    last = { ...best, t };
    stretches
      .at(-1)
      ?.push({ t, x: best.x / width, y: best.y / height, w: best.w / width, h: best.h / height });
  }
  const ridden = stretches.filter((boxes) => boxes.length >= TRACKING_FPS);
  return {
    rides: ridden.map((boxes) => ({
      startS: boxes[0]?.t ?? 0,
      endS: boxes.at(-1)?.t ?? 0,
      bestS: boxes[boxes.length >> 1]?.t ?? 0,
      confidence: 0.6,
    })),
    boxes: ridden.flat(),
    others: [],
  };
}
