import type { Fix } from '@surf/core/waves';
import { trackRefusal } from './refusal.ts';

/** Over two days at one fix a second. */
const MAX_FIXES = 200_000;
/** Loggers that write several fixes a second add noise and nothing else. */
const MIN_STEP_MS = 900;
/** Outside these, the watch's clock was never set. */
const [EARLIEST, LATEST] = [Date.UTC(1990, 0, 2), Date.UTC(2100, 0)];

/** Takes each point of a file, with NaN for what it lacks. */
export type AddPoint = (point: Fix) => void;

/** The usable fixes among the points that `read` gives. */
export async function collectFixes(read: (add: AddPoint) => Promise<void> | void): Promise<Fix[]> {
  const fixes: Fix[] = [];
  let [placed, timed] = [0, 0];
  await read(({ at, lat, lon }) => {
    // Some watches write 0, 0 until they have a fix.
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180) || (lat === 0 && lon === 0)) return;
    placed++;
    if (!(at >= EARLIEST && at < LATEST)) return;
    timed++;
    if (Math.abs(at - (fixes.at(-1)?.at ?? 0)) < MIN_STEP_MS) return;
    if (fixes.push({ at, lat, lon }) > MAX_FIXES) throw trackRefusal('track_too_long');
  });
  if (placed === 0) throw trackRefusal('no_positions');
  if (timed < placed / 2) throw trackRefusal('no_times');
  return fixes.sort((a, b) => a.at - b.at).filter(({ at }, index) => at !== fixes[index - 1]?.at);
}
