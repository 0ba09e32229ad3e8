import { useEffect, useState } from 'react';
import type { Graphics } from '../picture/graphics';
import type { SkImage } from '../picture/skia-types';
import { useFullFrame, useRun } from './queries';
import type { FrameSource } from './source';
import { useDecodeAhead, useDecoded } from './use-decoded';

/** Someone who stays this long on a frame is likely to save it, so its full size is fetched ahead. */
const DWELL_MS = 400;
const DRAG_REST_MS = 200;

/** Whether `value` has been the same for `ms`. */
function useRested(value: number, ms: number): boolean {
  const [rested, setRested] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setRested(value), ms);
    return () => {
      clearTimeout(timer);
      setRested(null);
    };
  }, [value, ms]);
  return rested === value;
}

export interface Still {
  /** The frame on screen. It trails the wanted one while that loads. */
  small: { index: number; image: SkImage } | null;
  /** The same frame as a JPEG of the source's size, once someone has stayed on it. */
  full: Uint8Array | undefined;
  error: unknown;
  isLoading: boolean;
  isPaused: boolean;
  retry: () => unknown;
}

export type Motion = 'resting' | 'dragging' | 'playing';

/** Loads the wanted frame, then the runs on either side of it, so that a step finds its frame in memory. */
export function useStill(graphics: Graphics, source: FrameSource, index: number, motion: Motion): Still {
  const slowed = useRested(motion === 'dragging' ? index : -1, DRAG_REST_MS);
  const run = useRun(source, index, motion === 'resting' || (motion === 'dragging' && slowed));
  const resting = motion === 'resting' && run.isSuccess;
  const first = index - (index % source.runFrames);
  const [after, before] = [first + source.runFrames, first - source.runFrames];
  const nearerAfter = index - first >= source.runFrames / 2 || first === 0;
  const nearer = useRun(source, nearerAfter ? after : before, resting);
  const nearerDone = nearer.isSuccess || !nearer.isEnabled;

  const jpeg = run.data?.[index - first];
  const [shown, setShown] = useState<{ index: number; jpeg: Uint8Array; heading: 1 | -1 } | null>(null);
  if (jpeg && jpeg !== shown?.jpeg && motion !== 'playing')
    setShown({ index, jpeg, heading: shown && index < shown.index ? -1 : 1 });
  const { image, error } = useDecoded(graphics, shown?.jpeg);

  // The next step most likely goes the way of the last.
  const next = index + (shown?.heading ?? 1);
  const nextRun = useRun(source, next, false);
  useDecodeAhead(graphics, resting ? nextRun.data?.[next % source.runFrames] : undefined);

  // One request at a time, the most useful first.
  const dwelt = useRested(index, DWELL_MS);
  const full = useFullFrame(source, index, resting && dwelt && nearerDone);
  const nextFull = useFullFrame(source, next, resting && dwelt && full.isSuccess);
  const fetchingFull = full.isFetching || nextFull.isFetching;
  useRun(source, nearerAfter ? before : after, resting && nearerDone && !fetchingFull);

  return {
    small: shown && image ? { index: shown.index, image } : null,
    full: dwelt ? full.data : undefined,
    error: run.error ?? error ?? (run.isSuccess && !jpeg ? new Error('The frame is missing') : null),
    isLoading: run.isFetching,
    isPaused: run.isPaused,
    retry: run.refetch,
  };
}
