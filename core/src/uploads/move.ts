import { instantOf, shiftStamp, type Stamp } from './clock.ts';

export interface Movable {
  id: string;
  stamp: Stamp | null;
  /** 0 when unknown. */
  durationS: number;
}

/**
 * "This clip was really at `wallClock`": gives each clip its new time, by id. Clips keep the gaps between them.
 * Those with no time of their own are laid end to end around the named one, in the order given.
 */
export function moveClips(
  clips: Movable[],
  { clipId, wallClock }: { clipId: string; wallClock: string },
  timeZone: string,
): Map<string, Stamp> {
  let cursorMs = clips.flatMap(({ stamp }) => (stamp ? instantOf(stamp, timeZone).getTime() : []))[0] ?? 0;
  const timed = clips.map(({ id, stamp, durationS }) => {
    const startMs = stamp ? instantOf(stamp, timeZone).getTime() : cursorMs;
    cursorMs = startMs + Math.max(1, durationS) * 1000;
    return { id, startMs };
  });
  const namedMs = timed.find(({ id }) => id === clipId)?.startMs ?? 0;
  return new Map(timed.map(({ id, startMs }) => [id, shiftStamp(wallClock, startMs - namedMs, timeZone)]));
}
