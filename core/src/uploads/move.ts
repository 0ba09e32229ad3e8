import { fromWallClock, toWallClock } from '../common/index.ts';
import { moveTogether } from '../outings/index.ts';
import { instantOf, type Stamp } from './clock.ts';

export interface Movable {
  id: string;
  stamp: Stamp | null;
  timeZone: string;
  /** 0 when unknown. */
  durationS: number;
}

/** `moveTogether` for stamps. The results are clock readings, so "it was 07:42" stays true at another spot. */
export function moveClips(
  clips: Movable[],
  { clipId, wallClock }: { clipId: string; wallClock: string },
): Map<string, Stamp> {
  const zones = new Map(clips.map(({ id, timeZone }) => [id, timeZone]));
  const zoneOf = (id: string): string => zones.get(id) ?? 'UTC';
  const starts = moveTogether(
    clips.map(({ id, stamp, timeZone, durationS }) => ({
      id,
      durationS,
      startMs: stamp ? instantOf(stamp, timeZone).getTime() : null,
    })),
    { id: clipId, startMs: fromWallClock(wallClock, zoneOf(clipId)).getTime() },
  );
  return new Map([...starts].map(([id, ms]) => [id, toWallClock(new Date(ms), zoneOf(id))]));
}
