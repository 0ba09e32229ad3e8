import { reachOf } from '../outings/index.ts';
import { instantOf, type Stamp } from './clock.ts';

export interface Groupable {
  fileName: string;
  stamp: Stamp | null;
  /** Whether the file proves its time. */
  trusted: boolean;
  spotId: string | null;
}

const timeMs = ({ stamp }: Groupable): number => (stamp ? instantOf(stamp, 'UTC').getTime() : 0);

/** Clips of different kinds came from different clocks, and one correction must not move both. */
const clockKind = ({ stamp, trusted }: Groupable): number =>
  trusted ? 0 : !stamp ? 3 : stamp.endsWith('Z') ? 1 : 2;

/** Splits clips into outings, each in the order of filming. A clip with no place joins its neighbours in time. */
export function groupIntoOutings<Clip extends Groupable>(clips: Clip[]): Clip[][] {
  const sorted = [...clips].sort(
    (a, b) =>
      clockKind(a) - clockKind(b) ||
      timeMs(a) - timeMs(b) ||
      a.fileName.localeCompare(b.fileName, 'en', { numeric: true }),
  );
  const outings: { spotId: string | null; last: Clip; clips: Clip[] }[] = [];
  for (const clip of sorted) {
    const outing = outings.findLast(
      ({ spotId, last }) =>
        clockKind(last) === clockKind(clip) &&
        timeMs(clip) <= reachOf([{ spotId, startMs: timeMs(last), placeholder: false }]).toMs &&
        (!spotId || !clip.spotId || spotId === clip.spotId),
    );
    if (outing) {
      outing.clips.push(clip);
      outing.last = clip;
      outing.spotId ??= clip.spotId;
    } else outings.push({ spotId: clip.spotId, last: clip, clips: [clip] });
  }
  return outings.map((outing) => outing.clips);
}
