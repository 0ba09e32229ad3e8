import { z } from 'zod';

/** `productId` is a consumable in both stores, which set the real price. `testPriceJpy` is the stand-in's. */
export const PACKS = [
  { productId: 'art_tries_5', tries: 5, testPriceJpy: 300 },
  { productId: 'art_tries_20', tries: 20, testPriceJpy: 900 },
] as const;

export const storeSchema = z.enum(['apple', 'google', 'stand-in']);
export type Store = z.infer<typeof storeSchema>;

export const productIdSchema = z.enum(PACKS.map((pack) => pack.productId));
export type ProductId = z.infer<typeof productIdSchema>;

export const receiptSchema = z.object({
  store: storeSchema,
  productId: productIdSchema,
  /** Apple's signed transaction, or Google's purchase token. */
  token: z
    .string()
    .max(20_000)
    .regex(/^[\w-][\w.-]*$/),
});
export type Receipt = z.infer<typeof receiptSchema>;
