import type { Size } from '@surf/core/studio';

export const MAX_ZOOM = 4;

/** How near the picture is seen, and which point of it (0 to 1 each way) is in the middle. */
export interface Viewport {
  zoom: number;
  x: number;
  y: number;
}
export const WHOLE: Viewport = { zoom: 1, x: 0.5, y: 0.5 };

export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

/** In points: the window on the picture, and where the picture lies behind it. */
export interface Layout extends Size {
  /** Points for each of the source's pixels. */
  scale: number;
  left: number;
  top: number;
}

export function layOut(picture: Size, room: Size, { zoom, x, y }: Viewport): Layout {
  const scale = Math.min(room.width / picture.width, room.height / picture.height) * zoom;
  const [across, down] = [picture.width * scale, picture.height * scale];
  const [width, height] = [Math.floor(Math.min(room.width, across)), Math.floor(Math.min(room.height, down))];
  return {
    width,
    height,
    scale,
    left: clamp(width / 2 - x * across, width - across, 0),
    top: clamp(height / 2 - y * down, height - down, 0),
  };
}

/** The viewport after the picture is dragged by so many points. */
export function pan(picture: Size, room: Size, viewport: Viewport, dx: number, dy: number): Viewport {
  const { width, height, scale, left, top } = layOut(picture, room, viewport);
  return {
    zoom: viewport.zoom,
    x: (width / 2 - left - dx) / (picture.width * scale),
    y: (height / 2 - top - dy) / (picture.height * scale),
  };
}
