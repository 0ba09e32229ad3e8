import { useEffect, useMemo } from 'react';
import type { Graphics } from '../picture/graphics';
import { decodeJpeg } from '../picture/images';
import type { SkImage } from '../picture/skia-types';

/** Long enough for the present frame to reach the screen first. */
const AHEAD_DELAY_MS = 50;

interface Decoded {
  image?: SkImage;
  error?: unknown;
}

/** Whoever takes an image out of here disposes of it. */
const decodedAhead = new Map<Uint8Array, Decoded>();

function takeAhead(jpeg: Uint8Array): Decoded | undefined {
  const decoded = decodedAhead.get(jpeg);
  decodedAhead.delete(jpeg);
  return decoded;
}

function decode({ Skia }: Graphics, jpeg: Uint8Array): Decoded {
  try {
    return takeAhead(jpeg) ?? { image: decodeJpeg(Skia, jpeg) };
  } catch (error) {
    return { error };
  }
}

/** Gives the image while rendering, so that a step's number and picture arrive in the same commit. */
export function useDecoded(graphics: Graphics, jpeg: Uint8Array | undefined): Decoded {
  const decoded = useMemo(() => (jpeg ? decode(graphics, jpeg) : {}), [graphics, jpeg]);
  useEffect(() => () => decoded.image?.dispose(), [decoded]);
  return decoded;
}

/** Readies the frame that `useDecoded` is likely to be given next. */
export function useDecodeAhead(graphics: Graphics, jpeg: Uint8Array | undefined): void {
  useEffect(() => {
    if (!jpeg) return;
    const timer = setTimeout(() => decodedAhead.set(jpeg, decode(graphics, jpeg)), AHEAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      takeAhead(jpeg)?.image?.dispose();
    };
  }, [graphics, jpeg]);
}
