import { channelsOf, type Frame, type Picture } from '../picture.ts';
import type { Box } from '../rides.ts';

/** In levels of 255. Compression leaves a bar a little above black. */
const BLACK = 20;
const SAMPLES = 24;
/** A caption or a logo may take up the rest of a line. */
const LEAST_BLACK = 12;
/** As a share of a side. A thinner bar does no harm, and a smaller change is noise at its edge. */
const NOTICED = 0.03;
/** With more than this black at each end, it is a fade or a title. */
const THICKEST = 0.42;

/** The thickness in pixels of the bars at both ends of a side, given where a line's samples are. */
function barsAlong(
  picture: Picture,
  lines: number,
  pixelAt: (line: number, along: number) => number,
): number {
  const { data } = picture;
  const channels = channelsOf(picture);
  const isBar = (line: number): boolean => {
    let black = 0;
    for (let sample = 0; sample < SAMPLES; sample++) {
      const at = channels * pixelAt(line, (sample + 0.5) / SAMPLES);
      if (Math.max(data[at] ?? 0, data[at + 1] ?? 0, data[at + 2] ?? 0) <= BLACK) black++;
    }
    return black >= LEAST_BLACK;
  };
  let bar = 0;
  while (bar < lines / 2 && isBar(bar) && isBar(lines - 1 - bar)) bar++;
  return bar;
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
    const x = barsAlong(frame, width, (column, along) => middle(along, height) * width + column) / width;
    const y = barsAlong(frame, height, (row, along) => row * width + middle(along, width)) / height;
    if (Math.max(x, y) < THICKEST && Math.max(Math.abs(x - area.x), Math.abs(y - area.y)) > NOTICED)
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
