import type { Position } from '../common/index.ts';

/** What a map looks at. Zoom is Mapbox's and MapLibre's: at 0 the world is 512 points wide. */
export interface Camera extends Position {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const MAX_MERCATOR_LAT = 85;
export const worldWidth = (zoom: number): number => 512 * 2 ** zoom;

/** Web Mercator, in points from the world's north-west corner. */
export function project({ lat, lon }: Position, zoom: number): Point {
  const radians = (Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)) * Math.PI) / 180;
  return {
    x: (0.5 + lon / 360) * worldWidth(zoom),
    y: (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * worldWidth(zoom),
  };
}

export function unproject({ x, y }: Point, zoom: number): Position {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y / worldWidth(zoom)) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x / worldWidth(zoom) - 0.5) * 360,
  };
}

/** How far from the middle of the map a position is drawn, the short way round the world. */
export function offsetFrom(camera: Camera, position: Position): Point {
  const [middle, point] = [project(camera, camera.zoom), project(position, camera.zoom)];
  const [x, world] = [point.x - middle.x, worldWidth(camera.zoom)];
  return { x: x - Math.round(x / world) * world, y: point.y - middle.y };
}

export interface Pin<S> {
  spot: S;
  /** How many spots the pin stands for. */
  count: number;
  /** False where its name would run into another pin or name. */
  named: boolean;
}

const PIN_SPACING = 44;
const NAME: Size = { width: 104, height: 44 };

/** The pins in view. Spots too close to tap apart share the pin of the earliest in the list. */
export function placePins<S extends Position>(spots: readonly S[], camera: Camera, size: Size): Pin<S>[] {
  const pins: (Pin<S> & Point)[] = [];
  for (const spot of spots) {
    const { x, y } = offsetFrom(camera, spot);
    if (Math.abs(x) > size.width / 2 || Math.abs(y) > size.height / 2) continue;
    const shared = pins.find((pin) => Math.hypot(pin.x - x, pin.y - y) < PIN_SPACING);
    if (shared) shared.count++;
    else pins.push({ spot, count: 1, named: false, x, y });
  }
  // A name hangs under its pin, so it can meet the pins below it and the names beside it.
  for (const pin of pins) {
    pin.named = !pins.some((other) => {
      const [across, down] = [Math.abs(other.x - pin.x), other.y - pin.y];
      if (other === pin) return false;
      if (other.named && across < NAME.width && Math.abs(down) < NAME.height / 2) return true;
      if (other.named && across < NAME.width * 0.6 && down < 0 && down > -NAME.height) return true;
      return across < NAME.width * 0.55 && down > NAME.height / 4 && down < NAME.height;
    });
  }
  return pins.map(({ spot, count, named }) => ({ spot, count, named }));
}
