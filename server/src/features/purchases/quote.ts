import { checkoutAmounts } from '@surf/core/purchases';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { clips, filmerStays, sessionPriceColumn } from '../clips/index.ts';
import { ownedBy } from './access.ts';
import type { PurchaseRow } from './tables.ts';

export type NewLine = Pick<PurchaseRow, 'clipId' | 'filmerId' | 'amountJpy' | 'listPriceJpy'>;

/** What a checkout of these clips would hold, latest filmed first. Refuses what this buyer cannot buy. */
export async function quote(
  tx: Db,
  buyerId: string,
  clipIds: string[],
): Promise<{ amountJpy: number; lines: NewLine[] }> {
  // A statement of its own, so that the next one sees what a deletion in flight has removed.
  await tx.$count(clips, and(inArray(clips.id, clipIds), filmerStays));
  const rows = await tx
    .select({ clip: clips, owned: ownedBy(buyerId), sessionPrice: sessionPriceColumn })
    .from(clips)
    .where(and(inArray(clips.id, clipIds), eq(clips.state, 'published')))
    .orderBy(desc(clips.recordedStart));
  if (rows.length < new Set(clipIds).size) {
    throw new Refusal(409, 'clip_unavailable', {
      en: 'A clip is no longer on sale.',
      ja: '販売が終了したクリップがあります。',
    });
  }
  if (rows.some(({ clip }) => !clip.masterKey)) {
    throw new Refusal(409, 'original_pending', {
      en: 'The original is still uploading.',
      ja: 'オリジナルをアップロード中です。',
    });
  }
  if (rows.some(({ clip }) => clip.filmerId === buyerId)) {
    throw new Refusal(409, 'own_clip', {
      en: 'You cannot buy your own clip.',
      ja: '自分のクリップは購入できません。',
    });
  }
  if (rows.some(({ owned }) => owned)) {
    throw new Refusal(409, 'already_owned', {
      en: 'You already own this clip.',
      ja: 'このクリップは購入済みです。',
    });
  }
  const amounts = checkoutAmounts(
    rows.map(({ clip, sessionPrice }) => ({ ...clip, sessionPrice, filmer: { id: clip.filmerId } })),
  );
  const lines = rows.map(({ clip: { id: clipId, filmerId, priceJpy } }) => {
    const amountJpy = amounts.get(clipId) ?? priceJpy;
    return { clipId, filmerId, amountJpy, listPriceJpy: amountJpy < priceJpy ? priceJpy : null };
  });
  return { lines, amountJpy: lines.reduce((sum, line) => sum + line.amountJpy, 0) };
}
