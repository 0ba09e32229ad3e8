import { toPlane, type Track, type Vector, type Wave } from '@surf/core/waves';

export const MAP = { width: 360, height: 280 };
export const SAND_HEIGHT = 34;
const MARGIN = 22;
/** A longer silence is left as a gap in the line. */
const MAX_JOIN_MS = 30_000;
const SCALES_M = [10, 20, 50, 100, 200, 500, 1000];

interface MapLayout {
  paddling: string;
  rides: Map<string, { line: string; start: Vector; end: Vector }>;
  /** How far the map is turned clockwise from north up. Null where it is not turned, for want of a shore. */
  turnDeg: number | null;
  scale: { metres: number; length: number };
}

type Timed = Vector & { at: number };

const lineThrough = (points: Timed[], maxJoinMs = Infinity): string =>
  points
    .map(({ x, y, at }, index) => {
      const joined = index > 0 && at - (points[index - 1]?.at ?? 0) <= maxJoinMs;
      return `${joined ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');

/** Fits the tracks into the map, turned so that the waves run down it to the beach. */
export function layOutMap(tracks: Track[], waves: Wave[]): MapLayout {
  const shoreDeg = tracks.find((track) => track.shoreDeg !== null)?.shoreDeg ?? null;
  const turnDeg = shoreDeg === null ? null : 180 - shoreDeg;
  const turn = ((turnDeg ?? 0) * Math.PI) / 180;
  const [, lat = 0, lon = 0] = tracks[0]?.path[0] ?? [];
  const turned = tracks.flatMap(({ startAt, path }) =>
    path.map(([seconds, ...position]) => {
      const { x, y } = toPlane({ lat, lon }, { lat: position[0], lon: position[1] });
      const at = Math.round(Date.parse(startAt) + seconds * 1000);
      return { at, x: x * Math.cos(turn) + y * Math.sin(turn), y: x * Math.sin(turn) - y * Math.cos(turn) };
    }),
  );
  const extent = (axis: keyof Vector): { middle: number; size: number } => {
    const low = turned.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    const high = turned.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
    return { middle: (low + high) / 2, size: Math.max(40, high - low) };
  };
  const [across, down] = [extent('x'), extent('y')];
  const seaHeight = MAP.height - SAND_HEIGHT;
  const zoom = Math.min((MAP.width - 2 * MARGIN) / across.size, (seaHeight - 2 * MARGIN) / down.size);
  const points = turned.map(({ at, x, y }) => ({
    at,
    x: MAP.width / 2 + (x - across.middle) * zoom,
    y: seaHeight / 2 + (y - down.middle) * zoom,
  }));
  const rides: MapLayout['rides'] = new Map();
  for (const wave of waves) {
    const [from, to] = [Date.parse(wave.startAt), Date.parse(wave.endAt)];
    const ride = points.filter(({ at }) => at >= from && at <= to);
    const [start, end] = [ride[0], ride.at(-1)];
    if (start && end) rides.set(wave.id, { line: lineThrough(ride), start, end });
  }
  const metres = SCALES_M.findLast((length) => length * zoom <= 100) ?? 10;
  return {
    paddling: lineThrough(points, MAX_JOIN_MS),
    rides,
    turnDeg,
    scale: { metres, length: metres * zoom },
  };
}
