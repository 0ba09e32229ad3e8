import type { SessionPrice } from '../clips/index.ts';

export interface Priced {
  id: string;
  priceJpy: number;
  /** Two filmers can hold one outing id, so an outing is known by both. */
  filmer: { id: string };
  sessionPrice: (SessionPrice & { outingId: string }) | null;
}

const sum = (amounts: number[]): number => amounts.reduce((total, amount) => total + amount, 0);

/** Whole yen in proportion to the prices. The yen that rounding down leaves go to the largest remainders. */
function spread(totalJpy: number, prices: number[]): number[] {
  const whole = sum(prices);
  const parts = prices.map((price) => ({
    jpy: Math.floor((totalJpy * price) / whole),
    rest: (totalJpy * price) % whole,
  }));
  const leftJpy = totalJpy - sum(parts.map(({ jpy }) => jpy));
  for (const part of [...parts].sort((a, b) => b.rest - a.rest).slice(0, leftJpy)) part.jpy++;
  return parts.map(({ jpy }) => jpy);
}

/** Clips by their outing, for the outings that have a session price. */
export function bySessionPrice<Clip extends Priced>(
  clips: Clip[],
): (SessionPrice & { key: string; clips: Clip[] })[] {
  const outings = new Map<string, SessionPrice & { key: string; clips: Clip[] }>();
  for (const clip of clips) {
    if (!clip.sessionPrice) continue;
    const { outingId, ...price } = clip.sessionPrice;
    const key = `${clip.filmer.id} ${outingId}`;
    const outing = outings.get(key) ?? { ...price, key, clips: [] };
    outing.clips.push(clip);
    outings.set(key, outing);
  }
  return [...outings.values()];
}

/** What each clip costs in one checkout, by its id. A session price covers its outing's dearest clips, if it is cheaper. */
export function checkoutAmounts(clips: Priced[]): Map<string, number> {
  const amounts = new Map(clips.map(({ id, priceJpy }) => [id, priceJpy]));
  for (const { priceJpy, maxClips, clips: own } of bySessionPrice(clips)) {
    const covered = own.sort((a, b) => b.priceJpy - a.priceJpy || (a.id < b.id ? -1 : 1)).slice(0, maxClips);
    const prices = covered.map((clip) => clip.priceJpy);
    if (sum(prices) <= priceJpy) continue;
    const parts = spread(priceJpy, prices);
    covered.forEach(({ id }, index) => amounts.set(id, parts[index] ?? 0));
  }
  return amounts;
}

/** What these clips cost in one checkout. */
export const totalJpy = (clips: Priced[]): number => sum([...checkoutAmounts(clips).values()]);

export const savingJpy = (clips: Priced[]): number =>
  sum(clips.map(({ priceJpy }) => priceJpy)) - totalJpy(clips);
