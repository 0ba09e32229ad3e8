import type { Rect } from '@surf/core/riders';

export interface Point {
  x: number;
  y: number;
}

/** Three bytes a pixel. */
export interface Picture {
  width: number;
  height: number;
  rgb: Uint8Array;
}

export const distance = (from: Point, to: Point): number => Math.hypot(from.x - to.x, from.y - to.y);

/** A square of the frame about its centre, turned clockwise by `angle` radians. */
export interface Window extends Point {
  side: number;
  angle: number;
}

export const centreOf = ({ x, y, w, h }: Rect): Point => ({ x: x + w / 2, y: y + h / 2 });

export const spanOf = ({ w, h }: Rect): number => Math.max(w, h);

export function boxAround(points: Point[]): Rect {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

/** Where a point of the window, from 0 to 1 each way, lies in the frame. */
export function toFrame({ x, y, side, angle }: Window): (u: number, v: number) => Point {
  const [cos, sin] = [side * Math.cos(angle), side * Math.sin(angle)];
  return (u, v) => ({ x: x + (u - 0.5) * cos - (v - 0.5) * sin, y: y + (u - 0.5) * sin + (v - 0.5) * cos });
}

export function toWindow({ x, y, side, angle }: Window): (point: Point) => Point {
  const [cos, sin] = [Math.cos(angle) / side, Math.sin(angle) / side];
  return (point) => ({
    x: 0.5 + (point.x - x) * cos + (point.y - y) * sin,
    y: 0.5 - (point.x - x) * sin + (point.y - y) * cos,
  });
}

/** What shows through the window, `side` pixels square. The frame's border repeats outwards. */
export function cutOut({ width, height, rgb }: Picture, window: Window, side: number): Picture {
  const [part, place] = [new Uint8Array(3 * side * side), toFrame(window)];
  const corner = place(0.5 / side, 0.5 / side);
  const [cos, sin] = [
    (window.side / side) * Math.cos(window.angle),
    (window.side / side) * Math.sin(window.angle),
  ];
  for (let j = 0, pixel = 0; j < part.length; pixel++) {
    const column = pixel % side;
    const row = (pixel - column) / side;
    const u = Math.max(0, Math.min(corner.x + column * cos - row * sin - 0.5, width - 1.001));
    const v = Math.max(0, Math.min(corner.y + column * sin + row * cos - 0.5, height - 1.001));
    const across = u - (u | 0);
    const down = v - (v | 0);
    for (let i = 3 * ((v | 0) * width + (u | 0)), end = i + 3; i < end; i++) {
      const upper = (rgb[i] ?? 0) * (1 - across) + (rgb[i + 3] ?? 0) * across;
      const lower = (rgb[i + 3 * width] ?? 0) * (1 - across) + (rgb[i + 3 * width + 3] ?? 0) * across;
      part[j++] = upper * (1 - down) + lower * down + 0.5;
    }
  }
  return { width: side, height: side, rgb: part };
}
