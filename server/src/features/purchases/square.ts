import { formatYen } from '@surf/core/common';
import type { RefundReason } from '@surf/core/purchases';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { ledgerEntries, post, shareEntry, type Entry } from '../payments/ledger/index.ts';
import { notify } from '../notifications/index.ts';
import { endPurchases } from './end-purchases.ts';
import { shareTakenBack } from './events.ts';
import { checkouts, disputes, purchases, type PurchaseRow } from './tables.ts';

const sum = (entries: Entry[], account: 'cashJpy' | 'buyerJpy'): number =>
  entries.reduce((total, entry) => total + (entry[account] ?? 0), 0);

/** The entry, if any, that makes a purchase's books say what they should: sold, or not. */
function correction(
  purchase: PurchaseRow,
  entries: Entry[],
  { disputed, at }: { disputed: boolean; at: Date },
): Entry | null {
  const { id, state, filmerAmountJpy } = purchase;
  const own = entries.filter(({ purchaseId }) => purchaseId === id);
  const availableAt = own[0]?.availableAt;
  // Its entries credit and reverse it in turn. Their sum cannot tell, since a session price can leave a share of nothing.
  const isCredited = own.length % 2 === 1;
  if (!availableAt || filmerAmountJpy === null || isCredited === (state === 'paid' && !disputed)) return null;
  const sold = { ...purchase, filmerAmountJpy };
  if (state === 'refunded') return shareEntry('refund', sold, { at, availableAt });
  // One payment can be disputed more than once, so these are numbered.
  return shareEntry(isCredited ? 'dispute' : 'dispute_won', sold, {
    at,
    availableAt,
    reference: `${id}/${own.length}`,
  });
}

function tellFilmer(ctx: Context, tx: Db, { kind, filmerJpy = 0 }: Entry, userId: string): Promise<void> {
  const yen = formatYen(Math.abs(filmerJpy));
  const taken = { en: `${yen} has come off your earnings.`, ja: `収益から${yen}を差し引きました。` };
  const returned = { en: `${yen} is back in your earnings.`, ja: `${yen}を収益に戻しました。` };
  const title =
    kind === 'refund'
      ? { en: 'A sale was refunded', ja: '売れたクリップが返金になりました' }
      : kind === 'dispute'
        ? { en: 'A buyer disputed a payment', ja: '支払いに異議が申し立てられました' }
        : { en: 'A dispute ended in your favour', ja: '異議申し立てが退けられました' };
  return notify(ctx, tx, {
    userId,
    kind: 'sale',
    title,
    body: kind === 'dispute_won' ? returned : taken,
    path: '/earnings',
  });
}

/**
 * Brings a paid, locked checkout's purchases and entries into line with what is known about it,
 * and gives what is due back to its buyer. Running it again changes nothing.
 */
export async function squareCheckout(ctx: Context, tx: Db, checkoutId: string): Promise<number> {
  const entries: Entry[] = await tx
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.checkoutId, checkoutId));
  const hasChargeback = entries.some(({ kind }) => kind === 'chargeback');
  const states = hasChargeback
    ? await tx.select().from(disputes).where(eq(disputes.checkoutId, checkoutId))
    : [];
  const disputed = states.some(({ state }) => state === 'open');
  const lost = states.some(({ state }) => state === 'lost');
  const fullyRefunded = !disputed && sum(entries, 'cashJpy') <= 0;
  const allEnded: RefundReason | null = lost ? 'dispute' : fullyRefunded ? 'provider' : null;
  if (allEnded) await endPurchases(ctx, tx, checkoutId, allEnded);

  const lines = await tx
    .select({ purchase: purchases, clipState: clips.state })
    .from(purchases)
    .innerJoin(clips, eq(clips.id, purchases.clipId))
    .where(eq(purchases.checkoutId, checkoutId));
  const poorer = new Set<string>();
  for (const { purchase, clipState } of lines) {
    if (purchase.state === 'paid' && clipState === 'removed') {
      await endPurchases(ctx, tx, checkoutId, 'unavailable', eq(purchases.id, purchase.id));
      purchase.state = 'refunded';
    }
    const entry = correction(purchase, entries, { disputed, at: ctx.clock.now() });
    if (!entry) continue;
    entries.push(entry);
    await post(tx, [entry]);
    await tellFilmer(ctx, tx, entry, purchase.filmerId);
    if (entry.kind !== 'dispute_won') poorer.add(purchase.filmerId);
  }
  for (const filmerId of poorer) await ctx.emit(tx, shareTakenBack, { filmerId });

  // A provider refunds nothing of a payment that is disputed or charged back.
  const owedJpy = disputed || lost ? 0 : Math.max(0, sum(entries, 'buyerJpy'));
  await tx.update(checkouts).set({ owedJpy, needsSquaring: false }).where(eq(checkouts.id, checkoutId));
  return owedJpy;
}
