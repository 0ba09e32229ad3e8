import { priceSchema } from '../clips/index.ts';

/** A typed price, also in full-width digits or with a yen sign and commas. Null unless it is one that can be set. */
export function parsePrice(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/[¥円,\s]/g, '');
  return /^\d+$/.test(digits) ? (priceSchema.safeParse(Number(digits)).data ?? null) : null;
}
