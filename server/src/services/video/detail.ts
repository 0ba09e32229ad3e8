/** Brightness, row by row. */
export interface Plane {
  width: number;
  height: number;
  data: Uint8Array | Float32Array;
}

export function halve({ width: fullWidth, height: fullHeight, data: full }: Plane): Plane {
  const [width, height] = [fullWidth >> 1, fullHeight >> 1];
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = 2 * y * fullWidth; x < width; x++, at += 2) {
      const below = at + fullWidth;
      data[y * width + x] =
        ((full[at] ?? 0) + (full[at + 1] ?? 0) + (full[below] ?? 0) + (full[below + 1] ?? 0)) / 4;
    }
  }
  return { width, height, data };
}

/** How far a pixel stands out from its four neighbours. */
const detailAt = ({ data, width }: Plane, at: number): number =>
  (data[at] ?? 0) -
  ((data[at - 1] ?? 0) + (data[at + 1] ?? 0) + (data[at - width] ?? 0) + (data[at + width] ?? 0)) / 4;

const TILES_A_SIDE = 4;
/** In squared levels of brightness. Fainter detail is the copy's own compression noise, and is taken as kept. */
const FAINT = { overall: 0.4, tile: 2 };

/**
 * The share of the copy's finest detail that the original has in the same places, over the picture and in its worst
 * tile. Blur loses it, and neither a mosaic's edges nor added grain can stand in for it. An original that is
 * `softer` has that detail more weakly than the copy, which tells blur from a copy that is only noisy.
 */
export function detailKept(
  original: Plane,
  copy: Plane,
): { overall: number; worstTile: number; softer: boolean } {
  const { width, height } = copy;
  const whole = { shared: 0, shown: 0, pixels: 0 };
  const share = ({ shared, shown, pixels }: typeof whole, faint: number): number =>
    (shared + faint * pixels) / (shown + faint * pixels) || 0;
  const edge = (length: number, tile: number): number => 1 + Math.floor(((length - 2) * tile) / TILES_A_SIDE);
  let [worstTile, held] = [Infinity, 0];
  for (let tile = 0; tile < TILES_A_SIDE ** 2; tile++) {
    const [column, row] = [tile % TILES_A_SIDE, Math.floor(tile / TILES_A_SIDE)];
    const [left, right, bottom] = [edge(width, column), edge(width, column + 1), edge(height, row + 1)];
    let [shared, shown, pixels] = [0, 0, 0];
    for (let y = edge(height, row); y < bottom; y++) {
      for (let at = y * width + left; at < y * width + right; at++, pixels++) {
        const detail = detailAt(copy, at);
        const own = detailAt(original, at);
        held += own * own;
        shared += detail * own;
        shown += detail * detail;
      }
    }
    if (pixels > 0) worstTile = Math.min(worstTile, share({ shared, shown, pixels }, FAINT.tile));
    whole.shared += shared;
    whole.shown += shown;
    whole.pixels += pixels;
  }
  return {
    overall: whole.pixels > 0 ? share(whole, FAINT.overall) : 1,
    worstTile,
    softer: held < 0.8 * whole.shared,
  };
}
