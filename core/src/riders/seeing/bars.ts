import { median } from '../numbers.ts';
import { channelsOf, type Frame, type Picture } from '../picture.ts';
import type { Box } from '../rides.ts';

/** In levels of 255. A file with its range mislabelled shows black as 16. */
const LIGHTEST_BAR = 20;
const NOISE = 4;
const EDGE = 20;
const SAMPLES = 15;
/** As a share of a side. A thinner bar does no harm, and a smaller change is noise at its edge. */
const NOTICED = 0.03;
/** An upright picture in a wide frame leaves bars of 0.34. */
const THICKEST = 0.42;

/**
 * The share of a side that the bars at each of its ends take up, given where a line's samples are. NaN where the
 * dark gives way to the picture with no edge, as at dusk or in a fade.
 */
function barsAlong(
  picture: Picture,
  lines: number,
  pixelAt: (line: number, along: number) => number,
): number {
  const { data } = picture;
  const channels = channelsOf(picture);
  // The median, since a caption or a logo may take up some of a line.
  const lightOf = (line: number): number =>
    median(
      Array.from({ length: SAMPLES }, (_, sample) => {
        const at = channels * pixelAt(line, (sample + 0.5) / SAMPLES);
        return Math.max(data[at] ?? 0, data[at + 1] ?? 0, data[at + 2] ?? 0);
      }),
    );
  const atEnds = (line: number): number[] => [lightOf(line), lightOf(lines - 1 - line)];
  const black = Math.min(...atEnds(0));
  if (black > LIGHTEST_BAR) return 0;
  let bar = 0;
  while (bar < THICKEST * lines && Math.max(...atEnds(bar)) <= black + NOISE) bar++;
  if (bar < NOTICED * lines) return 0;
  return Math.min(...atEnds(bar + Math.ceil(lines / 50))) >= black + EDGE ? bar / lines : NaN;
}

/**
 * Gives a step to call on each frame in turn, which takes off the black bars of a letterbox or a pillarbox. `area` is
 * the part that is left, and stays the same object until the bars change. Each frame is written over by the next.
 */
export function barRemover(): (frame: Frame) => { frame: Frame; area: Box } {
  let area: Box = { x: 0, y: 0, w: 1, h: 1 };
  let data = new Uint8Array(0);
  return (frame) => {
    const { width, height } = frame;
    // Only the middle of each line is read, since its ends may lie in the other pair of bars.
    const middle = (along: number, side: number): number => Math.floor((0.35 + 0.3 * along) * side);
    const x = barsAlong(frame, width, (column, along) => middle(along, height) * width + column);
    const y = barsAlong(frame, height, (row, along) => row * width + middle(along, width));
    if (Math.max(Math.abs(x - area.x), Math.abs(y - area.y)) >= NOTICED)
      area = { x, y, w: 1 - 2 * x, h: 1 - 2 * y };
    if (area.x + area.y === 0) return { frame, area };

    const [left, top] = [Math.round(area.x * width), Math.round(area.y * height)];
    const size = { width: width - 2 * left, height: height - 2 * top };
    const channels = channelsOf(frame);
    const rowBytes = size.width * channels;
    if (data.length !== rowBytes * size.height) data = new Uint8Array(rowBytes * size.height);
    for (let row = 0; row < size.height; row++) {
      const from = ((top + row) * width + left) * channels;
      data.set(frame.data.subarray(from, from + rowBytes), row * rowBytes);
    }
    return { frame: { t: frame.t, ...size, data }, area };
  };
}
