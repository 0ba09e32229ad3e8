import type { z } from 'zod';
import { priceSchema } from '../clips/index.ts';

/** A typed number, also in full-width digits or with a yen sign and commas. Null unless `schema` takes it. */
export function parseWhole(text: string, schema: z.ZodType<number>): number | null {
  const digits = text.normalize('NFKC').replace(/[¥円,\s]/g, '');
  return /^\d+$/.test(digits) ? (schema.safeParse(Number(digits)).data ?? null) : null;
}

export const parsePrice = (text: string): number | null => parseWhole(text, priceSchema);
