import { eq, or, sql } from 'drizzle-orm';
import { type Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { clips, removeClip } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { notify } from '../notifications/index.ts';
import { spots } from '../spots/index.ts';
import { endPurchases, hasOpenDispute } from './end-purchases.ts';
import { lineName } from './lines.ts';
import { lockCheckout, refreshCheckout, settleLater } from './settle.ts';
import { squareCheckout } from './square.ts';
import { checkouts, purchases, type PurchaseRow } from './tables.ts';

/** Refunds a paid purchase, or every one of a checkout, and gives them. Access ends at once; a job sends the money. */
export async function refundPurchases(ctx: Context, id: string): Promise<PurchaseRow[]> {
  const named = or(eq(purchases.id, id), eq(purchases.checkoutId, id));
  const [found] = await ctx.db.select().from(purchases).where(named).limit(1);
  if (!found) return [];
  const { checkoutId } = found;
  // There may be a dispute that we have not heard of. A provider that is down must not keep access open.
  await refreshCheckout(ctx, checkoutId).catch((err: unknown) =>
    ctx.log.warn({ err, checkoutId }, 'not refreshed'),
  );
  return ctx.db.transaction(async (tx) => {
    await lockCheckout(tx, checkoutId);
    if (await hasOpenDispute(tx, checkoutId)) {
      throw new Refusal(409, 'disputed', {
        en: 'This payment is disputed, so the provider cannot refund it. Nothing has changed. To let the buyer have the money, accept the dispute in the provider’s dashboard.',
        ja: 'このお支払いは異議申し立て中のため、返金できません。',
      });
    }
    const refunded = await endPurchases(ctx, tx, checkoutId, 'operator', named);
    if (refunded.length === 0) return [];
    await squareCheckout(ctx, tx, checkoutId);
    await ctx.queue.send(tx, settleLater, { checkoutId });
    return refunded;
  });
}

async function announceTakedown(ctx: Context, tx: Db, clipId: string): Promise<void> {
  const { filmerId, outingId, recordedStart } = clips;
  const [clip] = await tx
    .select({ filmerId, outingId, recordedStart, spot: spots })
    .from(clips)
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .where(eq(clips.id, clipId));
  // Its filmer may have deleted it since it was reported.
  if (!clip) return;
  await notify(ctx, tx, {
    userId: clip.filmerId,
    kind: 'clip_taken_down',
    title: { en: 'One of your clips was taken down', ja: 'クリップが運営により削除されました' },
    body: {
      en: `${lineName(clip, 'en')}: we removed it after a review. Anyone who bought it is refunded.`,
      ja: `${lineName(clip, 'ja')}：内容を確認のうえ削除しました。購入者には返金します。`,
    },
    path: `/outings/${clip.outingId}`,
    onceKey: `taken-down:${clipId}`,
  });
}

/** Removes a clip for everyone and has its buyers refunded by jobs. Gives the purchases that were paid. */
export async function takeDownClip(ctx: Context, tx: Db, clipId: string): Promise<PurchaseRow[]> {
  await removeClip(ctx, tx, clipId);
  await announceTakedown(ctx, tx, clipId);
  const rows = await tx
    .select()
    .from(purchases)
    .where(eq(purchases.clipId, clipId))
    .orderBy(purchases.checkoutId);
  for (const { checkoutId } of rows.filter(({ state }) => state !== 'refunded')) {
    // The mark lets reconciliation finish what the job cannot. Updating unpaid rows too waits for a payment in flight.
    const [marked] = await tx
      .update(checkouts)
      .set({ needsSquaring: sql`${checkouts.state} = 'paid'` })
      .where(eq(checkouts.id, checkoutId))
      .returning();
    if (marked?.needsSquaring) await ctx.queue.send(tx, settleLater, { checkoutId });
  }
  return rows.filter(({ state }) => state === 'paid');
}
