import type { Entry } from './entries';

export const GAP = 2;
export const TILE_SHAPE = 3 / 2;
export const LINE_HEIGHTS = { heading: 64, part: 60, fold: 56 };

export interface Cell {
  entry: Entry;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Every size is known in advance, so that jumping to a time and keeping a place are exact at any length. */
export function layOut(entries: Entry[], width: number, columns: number, fontScale: number): Cell[] {
  const pitch = (width + GAP) / columns;
  const tileHeight = Math.round((pitch - GAP) / TILE_SHAPE);
  let [top, bottom, column] = [0, 0, 0];
  return entries.map((entry) => {
    const isTile = entry.kind === 'tile';
    if (isTile && entry.opensRow) column = 0;
    const line = LINE_HEIGHTS[entry.kind === 'heading' || entry.kind === 'fold' ? entry.kind : 'part'];
    if (!isTile || column === 0) top = bottom;
    const left = isTile ? Math.round(column * pitch) : 0;
    const right = isTile ? Math.round((column + 1) * pitch) - GAP : width;
    const height = isTile ? tileHeight : Math.round(line * Math.max(1, fontScale));
    bottom = top + height + GAP;
    column = isTile ? (column + 1) % columns : 0;
    return { entry, left, top, width: right - left, height };
  });
}

export const bottomOf = (cell: Cell | undefined): number => (cell ? cell.top + cell.height : 0);

export const cellsBetween = (cells: Cell[], from: number, to: number): Cell[] =>
  cells.filter((cell) => bottomOf(cell) > from && cell.top < to);

/** The offset at which what was at the top of `before` is there again. At the very top, new clips are let in. */
export function keepPlace(before: Cell[], after: Cell[], offset: number): number {
  if (offset <= 0) return 0;
  const moved = new Map(after.map((cell) => [cell.entry.key, cell]));
  const anchor = before.find((cell) => bottomOf(cell) > offset && moved.has(cell.entry.key));
  const now = anchor && moved.get(anchor.entry.key);
  if (!anchor || !now) return Math.min(offset, after.at(-1)?.top ?? 0);
  // A tile that has shrunk must not slip out of view.
  return Math.max(0, now.top + Math.min(offset - anchor.top, now.height - 1));
}
