export interface OnCamera {
  id: string;
  cameraId: string;
  /** Its time does not rest on the camera's clock. */
  proven: boolean;
  /** It has no time yet, so it is not spaced like those that have. */
  placeholder: boolean;
}

const onOneClock = (a: OnCamera, b: OnCamera): boolean =>
  a.cameraId === b.cameraId && a.proven === b.proven && a.placeholder === b.placeholder;

/** The clips that a correction of `picked` moves: its camera's, proven ones aside. A proven clip moves alone. */
export const correctedWith = <Clip extends OnCamera>(picked: Clip, clips: Clip[]): Clip[] =>
  picked.proven ? [picked] : clips.filter((clip) => onOneClock(clip, picked));

export interface Spaced {
  id: string;
  /** By the clip's own clock, however wrong. */
  startMs: number | null;
  /** 0 when unknown. */
  durationS: number;
}

/**
 * "This clip really began at `startMs`": gives each clip its new start, by id. Clips keep the gaps between them,
 * and one with no time of its own follows the one before it.
 */
export function moveTogether(clips: Spaced[], really: { id: string; startMs: number }): Map<string, number> {
  let cursorMs = clips.find(({ startMs }) => startMs !== null)?.startMs ?? 0;
  const timed = clips.map(({ id, startMs: own, durationS }) => {
    const startMs = own ?? cursorMs;
    cursorMs = startMs + Math.round(Math.max(1, durationS) * 1000);
    return { id, startMs };
  });
  const shiftMs = really.startMs - (timed.find(({ id }) => id === really.id)?.startMs ?? 0);
  return new Map(timed.map(({ id, startMs }) => [id, startMs + shiftMs]));
}
