import { channelsOf, type Picture, type Rect } from '@surf/core/riders';

const PADDING = 114;

/** For each place along one side of the input: the two source pixels to blend, and the second one's weight. */
function taps(count: number, start: number, zoom: number, limit: number): [number, number, number][] {
  // When shrinking, the two lie apart, so that more of the pixels count.
  const spread = zoom < 0.6 ? 0.25 / zoom : 0;
  const inside = (place: number): number => Math.min(limit - 1, Math.max(0, place));
  return Array.from({ length: count }, (_, place) => {
    const at = start + (place + 0.5) / zoom - 0.5;
    if (at < -1 || at > limit) return [-1, -1, 0];
    if (spread) return [inside(Math.round(at - spread)), inside(Math.round(at + spread)), 0.5];
    return [inside(Math.floor(at)), inside(Math.floor(at) + 1), at - Math.floor(at)];
  });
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
  const columns = taps(width, part.x, zoom, picture.width);
  const lefts = Int32Array.from(columns, ([left]) => left * channels);
  const rights = Int32Array.from(columns, ([, right]) => right * channels);
  const weights = Float32Array.from(columns, ([, , weight]) => weight);
  taps(height, part.y, zoom, picture.height).forEach(([above, below, down], y) => {
    if (above < 0) return;
    for (let colour = 0; colour < 3; colour++) {
      const upper = above * picture.width * channels + colour;
      const lower = below * picture.width * channels + colour;
      const row = ((2 - colour) * height + y) * width;
      for (let x = 0; x < width; x++) {
        const left = lefts[x] ?? -1;
        if (left < 0) continue;
        const right = rights[x] ?? 0;
        const across = weights[x] ?? 0;
        const top = (data[upper + left] ?? 0) * (1 - across) + (data[upper + right] ?? 0) * across;
        const bottom = (data[lower + left] ?? 0) * (1 - across) + (data[lower + right] ?? 0) * across;
        input[row + x] = top * (1 - down) + bottom * down;
      }
    }
  });
  return input;
}
