import { inArray } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { discardClip, lockOwnClips } from './lifecycle.ts';
import { clips, type ClipRow } from './tables.ts';

export const cancelClips = (ctx: Context, filmerId: string, ids: string[]): Promise<ClipRow[]> =>
  ctx.db.transaction(async (tx) => {
    const result: ClipRow[] = [];
    for (const clip of await lockOwnClips(tx, filmerId, inArray(clips.id, ids))) {
      // No hold begins after verification, so a held clip has never been on sale.
      const neverOnSale = (!clip.masterKey || clip.hold !== null) && clip.problem !== 'taken_down';
      result.push(neverOnSale ? await discardClip(ctx, tx, clip, 'cancelled') : clip);
    }
    return result;
  });
