import { sql } from 'drizzle-orm';
import type { Db } from '../../../platform/database/index.ts';
import type { Movement } from '../../../services/payments/index.ts';
import { ledgerEntries } from './tables.ts';

export type Entry = typeof ledgerEntries.$inferInsert;

/** Makes changes to these filmers' money take turns. Always in one order, so that two checkouts cannot deadlock. */
export async function lockFilmers(tx: Db, filmerIds: string[]): Promise<void> {
  for (const filmerId of [...new Set(filmerIds)].sort())
    await tx.execute(sql`select lock_filmer(${filmerId})`);
}

/** Entries that are already in the books are skipped. */
export async function post(tx: Db, entries: Entry[]): Promise<void> {
  if (entries.length > 0) await tx.insert(ledgerEntries).values(entries).onConflictDoNothing();
}

const cashSigns = { payment: 1, repayment: -1, repayment_failed: 1, chargeback: -1, chargeback_won: 1 };

/** Money moving between a buyer and the provider. */
export function cashEntry(
  kind: keyof typeof cashSigns,
  { amountJpy, ...facts }: { checkoutId: string; reference: string; amountJpy: number; at: Date },
): Entry {
  const cashJpy = cashSigns[kind] * amountJpy;
  return { ...facts, kind, cashJpy, buyerJpy: cashJpy };
}

const shareSigns = { sale: 1, refund: -1, dispute: -1, dispute_won: 1 };
export type ShareKind = keyof typeof shareSigns;

interface Sold {
  id: string;
  checkoutId: string;
  filmerId: string;
  amountJpy: number;
  filmerAmountJpy: number;
}

/** A purchase's price moving from its buyer to the filmer and the platform, or back. */
export function shareEntry(
  kind: ShareKind,
  { id, checkoutId, filmerId, amountJpy, filmerAmountJpy }: Sold,
  facts: { at: Date; availableAt: Date; reference?: string },
): Entry {
  const sign = shareSigns[kind];
  return {
    reference: id,
    ...facts,
    kind,
    checkoutId,
    filmerId,
    purchaseId: id,
    buyerJpy: -sign * amountJpy,
    filmerJpy: sign * filmerAmountJpy,
    platformJpy: sign * (amountJpy - filmerAmountJpy),
  };
}

const payoutSigns = {
  payout: { cash: 0, filmer: -1, payout: 1 },
  payout_sent: { cash: -1, filmer: 0, payout: -1 },
  payout_failed: { cash: 0, filmer: 1, payout: -1 },
  payout_returned: { cash: 1, filmer: 1, payout: 0 },
  payout_reduced: { cash: 0, filmer: 1, payout: -1 },
  payout_found: { cash: -1, filmer: -1, payout: 0 },
};

/** `part` is for the kinds that can happen more than once, each time to some of the amount. */
export function payoutEntry(
  kind: keyof typeof payoutSigns,
  { id, filmerId, ...whole }: { id: string; filmerId: string; amountJpy: number },
  at: Date,
  part?: { amountJpy: number; leftJpy: number },
): Entry {
  const { amountJpy } = part ?? whole;
  const signs = payoutSigns[kind];
  return {
    kind,
    at,
    filmerId,
    reference: part ? `${id}/${part.leftJpy}` : id,
    payoutId: id,
    cashJpy: signs.cash * amountJpy,
    filmerJpy: signs.filmer * amountJpy,
    payoutJpy: signs.payout * amountJpy,
  };
}

/** Money that is the platform's own, entering or leaving its balance at the provider. */
export const movementEntry = ({ id, kind, amountJpy, at }: Movement): Entry => ({
  kind,
  at,
  reference: id,
  cashJpy: amountJpy,
  platformJpy: amountJpy,
});
