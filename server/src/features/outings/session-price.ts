import type { SessionPrice } from '@surf/core/clips';
import { orNotFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { filmerTerms } from '../purchases/index.ts';
import { findOuting, isOuting } from './store.ts';
import { outings } from './tables.ts';

/** Sets or removes it, for this outing and for those that the filmer starts later. */
export const setSessionPrice = (
  ctx: Context,
  filmerId: string,
  id: string,
  sessionPrice: SessionPrice | null,
): Promise<void> =>
  inTurn(ctx, filmerId, async (tx) => {
    const outing = orNotFound(await findOuting(tx, filmerId, id));
    await tx.update(outings).set({ sessionPrice }).where(isOuting(outing));
    await tx
      .insert(filmerTerms)
      .values({ filmerId, sessionPrice })
      .onConflictDoUpdate({ target: filmerTerms.filmerId, set: { sessionPrice } });
  });
