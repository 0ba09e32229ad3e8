export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: number[]): number => (values.length > 0 ? sum(values) / values.length : 0);

/** The value that this share of the others lie under; 0 when there are none. */
export const quantile = (values: number[], share: number): number =>
  [...values].sort((a, b) => a - b)[Math.round((values.length - 1) * share)] ?? 0;

export const median = (values: number[]): number => quantile(values, 0.5);

/** 0 at `from` and 1 at `to`, level beyond them. */
export const ramp = (value: number, from: number, to: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));

/** The items, which are in order of time, that lie this near to `t`. */
export function within<Timed extends { t: number }>(items: Timed[], t: number, reachS: number): Timed[] {
  const placeOf = (time: number): number => {
    let [low, high] = [0, items.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((items[middle]?.t ?? 0) < time) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return items.slice(placeOf(t - reachS), placeOf(t + reachS + 1e-6));
}
