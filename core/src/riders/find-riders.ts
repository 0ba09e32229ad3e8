import { decideRides } from './deciding/decide.ts';
import { runsIn, type Run } from './deciding/runs.ts';
import type { Detect, Frame } from './picture.ts';
import type { Riders } from './rides.ts';
import { watch } from './seeing/watch.ts';
import type { Shot } from './trail.ts';

/** The rate at which `findRiders` wants its frames. It copes with half of it. */
export const TRACKING_FPS = 10;

/**
 * Finds the rides in footage of any length. A frame is not read again once the next is asked for. Without a
 * detector it goes by motion and white water alone, and misses riders who hardly move in the picture.
 */
export async function findRiders(
  frames: AsyncIterable<Frame> | Iterable<Frame>,
  detect?: Detect,
): Promise<Riders> {
  const decided: Riders[] = [];
  let current: { shot: Shot; runs: Run[] } | undefined;
  for await (const { trail, shot } of watch(frames, detect)) {
    if (current && current.shot !== shot) decided.push(decideRides(current.runs, current.shot));
    if (current?.shot !== shot) current = { shot, runs: [] };
    current.runs.push(...runsIn(trail));
  }
  if (current) decided.push(decideRides(current.runs, current.shot));
  return {
    rides: decided.flatMap(({ rides }) => rides),
    boxes: decided.flatMap(({ boxes }) => boxes),
    others: decided.flatMap(({ others }) => others),
  };
}
