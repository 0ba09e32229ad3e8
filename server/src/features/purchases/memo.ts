import { id } from '@surf/core/common';
import { channelSchema, refundReasonSchema } from '@surf/core/purchases';
import { z } from 'zod';
import type { CheckoutRow, PurchaseRow } from './tables.ts';

// What the provider keeps for us, so that a restored database can rebuild what it lost.
// Old memos stay at the provider for good, so a field can be added but never changed.

const checkoutMemoSchema = z.object({
  buyerId: id,
  channel: channelSchema,
  locale: z.enum(['en', 'ja']),
  /** Each clip, what it cost, and its own price if that was more. */
  lines: z.array(z.tuple([id, z.int().min(0), z.int().nullable()])).min(1),
});
const refundMemoSchema = z.array(z.tuple([id, refundReasonSchema]));

function read<Memo>(schema: z.ZodType<Memo>, memo: string | null | undefined): Memo | null {
  try {
    return schema.parse(JSON.parse(memo ?? ''));
  } catch {
    return null;
  }
}

const byClip = (lines: PurchaseRow[]): PurchaseRow[] =>
  lines.toSorted((a, b) => (a.clipId < b.clipId ? -1 : 1));

export const checkoutMemo = ({ buyerId, channel, locale }: CheckoutRow, lines: PurchaseRow[]): string =>
  JSON.stringify({
    buyerId,
    channel,
    locale,
    lines: byClip(lines).map((line) => [line.clipId, line.amountJpy, line.listPriceJpy]),
  });

export const readCheckoutMemo = (memo: string | null): z.infer<typeof checkoutMemoSchema> | null =>
  read(checkoutMemoSchema, memo);

export const refundMemo = (lines: PurchaseRow[]): string =>
  JSON.stringify(
    byClip(lines).flatMap(({ clipId, refundReason }) => (refundReason ? [[clipId, refundReason]] : [])),
  );

/** The clips that a refund was for, each with its reason. */
export const readRefundMemo = (memo: string | null | undefined): z.infer<typeof refundMemoSchema> =>
  read(refundMemoSchema, memo) ?? [];
