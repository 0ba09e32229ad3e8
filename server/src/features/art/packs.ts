import { PACKS, type Receipt } from '@surf/core/art';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { badReceipt, storeUnavailable, type StorePurchase } from '../../services/receipts/index.ts';
import { lockUser } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { artPacks, artTryLedger, type ArtPack } from './tables.ts';
import { countTries, recordTries } from './tries.ts';

export const triesIn = ({ productId, quantity }: StorePurchase): number =>
  quantity * (PACKS.find((pack) => pack.productId === productId)?.tries ?? 0);

/** Brings the ledger in line with the pack. A refund takes back only the bought tries that are left. */
async function balance(ctx: Context, tx: Db, pack: ArtPack): Promise<number> {
  const { userId } = pack;
  const { credited } = onlyRow(
    await tx
      .select({ credited: sql<number>`coalesce(sum(${artTryLedger.delta}), 0)::int` })
      .from(artTryLedger)
      .where(and(eq(artTryLedger.userId, userId), eq(artTryLedger.packId, pack.id))),
  );
  const delta = pack.refunded
    ? -Math.min(credited, (await countTries(tx, userId)).bought)
    : pack.tries - credited;
  if (delta !== 0)
    await recordTries(ctx, tx, {
      userId,
      packId: pack.id,
      delta,
      pot: 'bought',
      reason: delta > 0 ? 'purchase' : 'refund',
    });
  return Math.max(0, delta);
}

interface Outcome {
  state: StorePurchase['state'];
  added: number;
}

/** The one place where a store's word changes tries. Words may repeat and come in any order. */
export function settlePack(ctx: Context, userId: string, purchase: StorePurchase): Promise<Outcome> {
  const { store, transactionId, productId, asOf } = purchase;
  const refunded = purchase.state === 'refunded';
  return ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [known] = await tx
      .select()
      .from(artPacks)
      .where(and(eq(artPacks.store, store), eq(artPacks.transactionId, transactionId)));
    // Only Apple takes a refund back. Google goes on calling a voided purchase bought.
    const isNews =
      !known ||
      (known.refunded !== refunded &&
        (refunded ? asOf >= known.asOf : store === 'apple' && asOf > known.asOf));
    if (known && !isNews) {
      if (asOf > known.asOf && store === 'apple')
        await tx.update(artPacks).set({ asOf }).where(eq(artPacks.id, known.id));
      return { state: known.refunded ? 'refunded' : 'bought', added: 0 };
    }
    const pack = onlyRow(
      await tx
        .insert(artPacks)
        .values({
          userId,
          store,
          transactionId,
          productId,
          tries: triesIn(purchase),
          refunded,
          asOf,
          createdAt: ctx.clock.now(),
        })
        .onConflictDoUpdate({ target: [artPacks.store, artPacks.transactionId], set: { refunded, asOf } })
        .returning(),
    );
    return { state: purchase.state, added: await balance(ctx, tx, pack) };
  });
}

export async function redeemReceipt(ctx: Context, userId: string, receipt: Receipt): Promise<Outcome> {
  const store = ctx.receipts[receipt.store];
  if (!store) throw receipt.store === 'stand-in' ? badReceipt() : storeUnavailable();
  const purchase = await store.verify(receipt);
  if (triesIn(purchase) <= 0) throw badReceipt();
  if (purchase.buyerId !== userId) {
    throw new Refusal(403, 'other_buyer', {
      en: 'This pack was bought with another account. Sign in to that one to get its tries.',
      ja: 'このパックは別のアカウントで購入されています。購入したアカウントでログインしてください。',
    });
  }
  return purchase.state === 'pending' ? { state: 'pending', added: 0 } : settlePack(ctx, userId, purchase);
}
