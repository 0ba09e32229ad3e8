import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { notifyAll } from '../notifications/index.ts';
import { verdicts } from './tables.ts';

/** Clears the Me marks, and so the baskets, of a clip whose picture is not the one that was marked. */
export async function takeBackMarks(ctx: Context, tx: Db, clip: ClipRow): Promise<void> {
  const marked = await tx
    .delete(verdicts)
    .where(and(eq(verdicts.clipId, clip.id), eq(verdicts.verdict, 'me')))
    .returning({ userId: verdicts.userId });
  await notifyAll(
    ctx,
    tx,
    marked.map(({ userId }) => ({
      userId,
      kind: 'clip_changed',
      title: { en: 'A clip that you marked has changed', ja: '「自分」を付けたクリップの映像が変わりました' },
      body: {
        en: 'Its original differs from the preview that you saw, so it has left your basket. Watch it again before you buy.',
        ja: 'オリジナルがプレビューと異なっていたため、カートから外しました。購入前に新しいプレビューをご確認ください。',
      },
      path: `/preview/${clip.id}`,
      spotId: clip.spotId,
      onceKey: `changed:${clip.id}`,
    })),
  );
}
