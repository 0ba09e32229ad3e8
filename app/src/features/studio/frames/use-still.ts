import { useEffect, useState } from 'react';
import type { Graphics } from '../picture/graphics';
import type { SkImage } from '../picture/skia-types';
import { useFullFrame, useRun } from './queries';
import type { FrameSource } from './source';

/** Someone who stays this long on a frame is likely to save it, so its full size is decoded ahead. */
const DWELL_MS = 600;
const DRAG_REST_MS = 200;

interface Decoded {
  index: number;
  image: SkImage;
}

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

/** Keeps the last decoded frame, with its own number, until the next is ready. */
function useDecoded(
  graphics: Graphics,
  index: number,
  jpeg: Uint8Array | undefined,
): [Decoded | null, unknown] {
  const [decoded, setDecoded] = useState<Decoded | null>(null);
  const [failure, setFailure] = useState<{ jpeg: Uint8Array; error: unknown } | null>(null);
  useEffect(() => {
    if (!jpeg) return;
    let wanted = true;
    graphics.decode(jpeg).then(
      (image) => (wanted ? setDecoded({ index, image }) : image.dispose()),
      (error: unknown) => setFailure({ jpeg, error }),
    );
    return () => void (wanted = false);
  }, [graphics, index, jpeg]);
  useEffect(() => () => decoded?.image.dispose(), [decoded]);
  return [decoded, failure?.jpeg === jpeg ? failure?.error : null];
}

export interface Still {
  /** The frame on screen. It trails the wanted one while that loads. */
  small: Decoded | null;
  /** The same frame at the source's size, once someone has stayed on it. */
  full: SkImage | null;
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
  const fullJpeg = useFullFrame(source, index, resting && dwelt && nearerDone);
  useRun(source, nearerAfter ? before : after, resting && nearerDone && !fullJpeg.isFetching);

  const jpeg = run.data?.[index - first];
  const [small, decodeError] = useDecoded(graphics, index, jpeg);
  const [full] = useDecoded(graphics, index, dwelt ? fullJpeg.data : undefined);
  return {
    small,
    full: full && full.index === small?.index ? full.image : null,
    error: run.error ?? decodeError ?? (run.isSuccess && !jpeg ? new Error('The frame is missing') : null),
    isLoading: run.isFetching,
    isPaused: run.isPaused,
    retry: run.refetch,
  };
}
