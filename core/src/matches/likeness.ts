import { similarity, type Appearance } from './appearance.ts';

/** A morning with few clips is judged as if it also had this many strangers, each this similar to anyone. */
const STRANGERS = { count: 20, similarity: 0.012 };

/** A rider who is known to be somebody, and how far that is trusted. */
export interface Example {
  appearance: Appearance;
  weight: number;
}

/**
 * For each rider, how many times more like the example it is than the morning's riders are on the whole.
 * So a red wetsuit says much where everyone else wears black, and a black one little.
 */
function timesAsLike(riders: (Appearance | null)[], example: Appearance): number[] {
  const similarities = riders.map((rider) => (rider && rider !== example ? similarity(rider, example) : NaN));
  const compared = similarities.filter((each) => each >= 0);
  const sum = compared.reduce((a, b) => a + b, STRANGERS.count * STRANGERS.similarity);
  return similarities.map((each) => (each * (compared.length + STRANGERS.count)) / sum);
}

/** The weighted mean over examples of one person. It is 1, which says nothing, for a rider who cannot be compared. */
export function likenessToOne(riders: (Appearance | null)[], examples: Example[]): number[] {
  const rows = examples.map(({ appearance, weight }) => ({ weight, times: timesAsLike(riders, appearance) }));
  return riders.map((_, index) => {
    let [sum, weights] = [0, 0];
    for (const { weight, times } of rows) {
      const each = times[index] ?? NaN;
      if (Number.isNaN(each)) continue;
      sum += weight * each;
      weights += weight;
    }
    return (sum + Math.max(0, 1 - weights)) / Math.max(1, weights);
  });
}

/** The greatest over examples of different people, or 0. */
export function likenessToAny(riders: (Appearance | null)[], examples: Appearance[]): number[] {
  const rows = examples.map((example) => timesAsLike(riders, example));
  return riders.map((_, index) => rows.reduce((most, times) => Math.max(most, times[index] || 0), 0));
}

/** About two surfers' rides in a morning. */
const NEAREST = 10;

/** How similar a rider is to those most like them. Someone with many lookalikes is the less likely to be any one of them. */
export function crowding(rider: Appearance, riders: (Appearance | null)[]): number {
  const similarities = Float64Array.from(riders, (other) =>
    other && other !== rider ? similarity(rider, other) : 0,
  );
  const nearest = similarities.sort().slice(-NEAREST);
  return STRANGERS.similarity + nearest.reduce((sum, each) => sum + each, 0) / NEAREST;
}
