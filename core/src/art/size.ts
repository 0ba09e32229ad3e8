import type { Size } from '../studio/index.ts';

/** A3 at 150 dpi. */
const [LONG, SHORT] = [2481, 1754];
/** The most that a saved frame may have. Only a strip over ten times as long as it is wide is held back by it. */
const MOST_PIXELS = 39_000_000;

/** The size of the art made from a frame: of its shape, and large enough to fill A3. A larger frame keeps its size. */
export function artSize({ width, height }: Size): Size {
  const fills = Math.max(LONG / Math.max(width, height), SHORT / Math.min(width, height));
  const scale = Math.max(1, Math.min(fills, Math.sqrt(MOST_PIXELS / (width * height))));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
