import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { accountDeleted } from './accounts.ts';
import { handles, users } from './tables.ts';

// Longer than a request or an art job that began before the deletion can go on writing.
const SWEEP_AFTER_S = 10 * 60;

async function erase(ctx: Context, tx: Db, userId: string): Promise<void> {
  await ctx.emit(tx, accountDeleted, { userId });
  const deletions = ctx.dataRules.flatMap(({ table, owner, onDelete }, index) =>
    onDelete === 'delete' && owner
      ? sql`${sql.identifier(`rule_${index}`)} as (delete from ${table} where ${eq(owner, userId)})`
      : [],
  );
  // Foreign keys are checked at the end of a statement, so in one statement the order of the rules cannot matter.
  await tx.execute(sql`with ${sql.join(deletions, sql`, `)} select`);
  await tx.update(handles).set({ handle: null, userId: null }).where(eq(handles.userId, userId));
  await tx
    .update(users)
    .set({
      displayName: '',
      handle: null,
      email: null,
      isFilmer: false,
      artTries: 0,
      locale: 'en',
      mailAboutClips: false,
      windUnit: null,
    })
    .where(eq(users.id, userId));
}

/** Removes what was still being written when the account went. */
export const sweepDeletedAccount: Job<{ userId: string }> = {
  name: 'profile.sweep-deleted-account',
  run: (ctx, { userId }) => ctx.db.transaction((tx) => erase(ctx, tx, userId)),
};

export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    // The strongest lock, which also waits for transactions that have added a row referring to the account.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    await tx.update(users).set({ deletedAt: ctx.clock.now() }).where(eq(users.id, userId));
    await erase(ctx, tx, userId);
    await ctx.queue.send(tx, sweepDeletedAccount, { userId }, { delayS: SWEEP_AFTER_S });
  });
}
