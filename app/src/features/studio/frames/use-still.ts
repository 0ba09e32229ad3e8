import { useEffect, useMemo, useState } from 'react';
import type { Graphics } from '../picture/graphics';
import { decodeJpeg } from '../picture/images';
import type { SkImage } from '../picture/skia-types';
import { useFullFrame, useRun } from './queries';
import type { FrameSource } from './source';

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

/** Decodes while rendering, so that a step's number and picture arrive in the same commit. */
export function useDecoded(
  { Skia }: Graphics,
  jpeg?: Uint8Array | null,
): { image?: SkImage; error?: unknown } {
  const decoded = useMemo(() => {
    try {
      return jpeg ? { image: decodeJpeg(Skia, jpeg) } : {};
    } catch (error) {
      return { error };
    }
  }, [Skia, jpeg]);
  useEffect(() => () => decoded.image?.dispose(), [decoded]);
  return decoded;
}

export interface Still {
  /** The frame on screen. It trails the wanted one while that loads. */
  small: { index: number; image: SkImage } | null;
  /** The same frame as a JPEG of the source's size, once someone has stayed on it. */
  full: Uint8Array | null;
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
  const dwelt = useRested(index, DWELL_MS);
  const full = useFullFrame(source, resting && dwelt && nearerDone ? index : null);
  useRun(source, nearerAfter ? before : after, resting && nearerDone && !full.isFetching);

  const jpeg = run.data?.[index - first];
  const [shown, setShown] = useState<{ index: number; jpeg: Uint8Array } | null>(null);
  if (jpeg && jpeg !== shown?.jpeg && motion !== 'playing') setShown({ index, jpeg });
  const { image, error } = useDecoded(graphics, shown?.jpeg);
  return {
    small: shown && image ? { index: shown.index, image } : null,
    full: full.data ?? null,
    error: run.error ?? error ?? (run.isSuccess && !jpeg ? new Error('The frame is missing') : null),
    isLoading: run.isFetching,
    isPaused: run.isPaused,
    retry: run.refetch,
  };
}
