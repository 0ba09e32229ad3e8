import { channelsOf, type Picture, type Rect } from '../picture.ts';

const PADDING = 114;
const WHOLE = 256;

/**
 * Three numbers for each place along one side of the input: where the two pixels to blend start, and the second one's
 * share of `WHOLE`. The first is -1 outside the picture.
 */
function taps(count: number, start: number, zoom: number, limit: number, stride: number): Int32Array {
  const found = new Int32Array(3 * count).fill(-1);
  // When shrinking, the two lie apart, so that more of the pixels count.
  const spread = zoom < 0.6 ? 0.25 / zoom : 0;
  const offsetOf = (pixel: number): number => stride * Math.min(limit - 1, Math.max(0, pixel));
  for (let place = 0; place < count; place++) {
    const at = start + (place + 0.5) / zoom - 0.5;
    if (at < -1 || at > limit) continue;
    found[3 * place] = offsetOf(spread ? Math.round(at - spread) : Math.floor(at));
    found[3 * place + 1] = offsetOf(spread ? Math.round(at + spread) : Math.floor(at) + 1);
    found[3 * place + 2] = WHOLE * (spread ? 0.5 : at - Math.floor(at));
  }
  return found;
}

/** Planes of blue, green and red from 0 to 255, as YOLOX was trained. */
export function detectorInput(
  picture: Picture,
  part: Rect,
  zoom: number,
  width: number,
  height: number,
): Float32Array {
  const { data } = picture;
  const channels = channelsOf(picture);
  const input = new Float32Array(3 * width * height).fill(PADDING);
  const columns = taps(width, part.x, zoom, picture.width, channels);
  const rows = taps(height, part.y, zoom, picture.height, channels * picture.width);
  for (let line = 0; line < 3 * height; line++) {
    const y = line % height;
    if (rows[3 * y] === -1) continue;
    const colour = 2 - Math.floor(line / height);
    const upper = (rows[3 * y] ?? 0) + colour;
    const lower = (rows[3 * y + 1] ?? 0) + colour;
    const down = rows[3 * y + 2] ?? 0;
    for (let x = 0; x < width; x++) {
      const left = columns[3 * x] ?? -1;
      if (left < 0) continue;
      const right = columns[3 * x + 1] ?? 0;
      const across = columns[3 * x + 2] ?? 0;
      const top = (data[upper + left] ?? 0) * (WHOLE - across) + (data[upper + right] ?? 0) * across;
      const bottom = (data[lower + left] ?? 0) * (WHOLE - across) + (data[lower + right] ?? 0) * across;
      input[line * width + x] = (top * (WHOLE - down) + bottom * down) >> 16;
    }
  }
  return input;
}
