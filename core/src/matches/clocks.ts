/** A camera's clock is looked for this far either side of the true time, a second at a time. */
export const MAX_OFFSET_S = 600;
export const OFFSETS = 2 * MAX_OFFSET_S + 1;

export const bell = (x: number, width: number): number =>
  Math.exp(-0.5 * (x / width) ** 2) / (width * Math.sqrt(2 * Math.PI));

/** Most clocks are right to a second or two; the rest have drifted by seconds, or by minutes. */
const priorAt = (offsetS: number): number =>
  0.6 * bell(offsetS, 1) + 0.05 * bell(offsetS, 8) + 0.3 * bell(offsetS, 80) + 0.05 / OFFSETS;

export const PRIOR = Float64Array.from({ length: OFFSETS }, (_, at) => priorAt(at - MAX_OFFSET_S));

/** Fewer take-offs than this make no pattern. */
const ENOUGH_TAKE_OFFS = 15;
/** Each camera is compared with this many of the busiest. */
const REFERENCES = 3;
const PEAK_S = 2;
const SURROUNDINGS_S = 30;

/** The index of the first of the sorted times that is at least `time`. */
export function firstFrom(times: number[], time: number): number {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((times[middle] ?? Infinity) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Two cameras on one beach see the same waves, so their take-offs bunch at the same moments.
 * Gives the seconds by which `other` runs ahead, if one shift stands clear of chance and of the set's other waves.
 */
function lead(reference: number[], other: number[]): number | null {
  const pairs = new Float64Array(OFFSETS);
  for (const time of other) {
    const end = firstFrom(reference, time + MAX_OFFSET_S);
    for (let index = firstFrom(reference, time - MAX_OFFSET_S); index < end; index++) {
      const at = Math.round(time - (reference[index] ?? 0)) + MAX_OFFSET_S;
      pairs[at] = (pairs[at] ?? 0) + 1;
    }
  }
  const around = (at: number, reach: number): number => {
    let sum = 0;
    for (let near = Math.max(0, at - reach); near <= Math.min(OFFSETS - 1, at + reach); near++)
      sum += pairs[near] ?? 0;
    return sum;
  };
  const peaks = pairs.map((_, at) => around(at, PEAK_S));
  const highest = (): number => peaks.reduce((most, peak) => Math.max(most, peak));
  const top = highest();
  const best = peaks.indexOf(top);
  peaks.fill(0, Math.max(0, best - 3 * PEAK_S), best + 3 * PEAK_S + 1);
  const rival = highest();
  const chance = (around(best, SURROUNDINGS_S) * (2 * PEAK_S + 1)) / (2 * SURROUNDINGS_S + 1);
  if (top - chance <= 4 * Math.sqrt(chance) || top - rival < Math.sqrt(top)) return null;
  let moment = 0;
  for (let by = -2 * PEAK_S; by <= 2 * PEAK_S; by++) moment += by * (pairs[best + by] ?? 0);
  return best + Math.round(moment / around(best, 2 * PEAK_S)) - MAX_OFFSET_S;
}

export interface Linked<Camera> {
  camera: Camera;
  /** How far it runs ahead of the first of its group. */
  leadS: number;
}

/** Groups the cameras whose clocks can be told from one another. Take-offs are sorted, in seconds. */
export function linkClocks<Camera extends { takeOffs: number[] }>(cameras: Camera[]): Linked<Camera>[][] {
  const groups: Linked<Camera>[][] = [];
  const join = (camera: Camera): boolean =>
    groups.slice(0, REFERENCES).some((group) => {
      const known = group.flatMap(({ camera: { takeOffs }, leadS }) => takeOffs.map((time) => time - leadS));
      const leadS = lead(
        known.sort((a, b) => a - b),
        camera.takeOffs,
      );
      return leadS !== null && group.push({ camera, leadS });
    });
  for (const camera of cameras.toSorted((a, b) => b.takeOffs.length - a.takeOffs.length)) {
    if (camera.takeOffs.length < ENOUGH_TAKE_OFFS || !join(camera)) groups.push([{ camera, leadS: 0 }]);
  }
  return groups;
}
