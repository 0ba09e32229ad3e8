import { randomUUID } from 'node:crypto';
import { formatYen, id } from '@surf/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { auditBy } from '../audit.ts';
import type { Context } from '../context.ts';
import type { Command } from '../feature.ts';
import { refundLostCheckout } from '../purchases/index.ts';
import { catchUp } from './catch-up.ts';
import { follow } from './follow.ts';
import { movementEntry, post } from './ledger/index.ts';
import { isUnsettled, strays, type Stray } from './tables.ts';

export const unsettledStrays = (db: Db): Promise<Stray[]> =>
  db.select().from(strays).where(isUnsettled).orderBy(strays.foundAt, strays.cashJpy, strays.id);

export const auditStrays = auditBy(
  sql`select format('%s %s of %s yen is at the provider but not in the books: %s. Run: surf settle',
        case subject when 'checkout' then 'Payment' else 'Payout' end, id, abs(cash_jpy - booked_jpy), reason) as mismatch
      from ${strays} where ${isUnsettled} order by found_at, id`,
);

/** Makes the platform bear it, or own it, so that the books' cash is the provider's again. */
const bookAsOwn = (ctx: Context, strayId: string): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const byId = eq(strays.id, strayId);
    const [stray] = await tx.select().from(strays).where(and(byId, isUnsettled)).for('update');
    if (!stray) return;
    const amountJpy = stray.cashJpy - stray.bookedJpy;
    await post(tx, [
      movementEntry({ id: `${strayId}/${randomUUID()}`, kind: 'own_funds', amountJpy, at: ctx.clock.now() }),
    ]);
    await tx.update(strays).set({ bookedJpy: stray.cashJpy }).where(byId);
  });

async function settle(ctx: Context, listed: Stray, keep: boolean): Promise<string> {
  await follow(ctx, listed);
  const stray = onlyRow(await ctx.db.select().from(strays).where(eq(strays.id, listed.id)));
  const amountJpy = stray.cashJpy - stray.bookedJpy;
  if (amountJpy === 0) return 'nothing left to settle';
  if (keep || !stray.reference || amountJpy < 0) {
    await bookAsOwn(ctx, stray.id);
    return amountJpy < 0 ? 'booked as the platform’s loss' : 'booked as the platform’s money';
  }
  await refundLostCheckout(ctx, { id: stray.id, reference: stray.reference }, amountJpy);
  await follow(ctx, stray);
  return 'refunded';
}

const settleInput = z.object({
  only: id.optional(),
  keep: z.boolean().default(false),
  dryRun: z.boolean().default(false),
});

export const settleCommand: Command = {
  usage: 'settle',
  description:
    'Settle what the provider has and the books lack: refund each payment, and write off each payout',
  options: {
    '--only <id>': 'this payment or payout alone',
    '--keep': 'refund nothing: book payments as the platform’s own, as for another shop’s',
    '--dry-run': 'list them, and settle nothing',
  },
  async run(ctx, input) {
    const { only, keep, dryRun } = settleInput.parse(input);
    const { failures } = await catchUp(ctx);
    const rows = [];
    for (const stray of await unsettledStrays(ctx.db)) {
      if (only && stray.id !== only) continue;
      const outcome = dryRun
        ? 'waiting'
        : await settle(ctx, stray, keep).catch((error: Error) => {
            failures.push(`${stray.subject} ${stray.id}: ${error.message}`);
            return 'failed';
          });
      const kind = stray.subject === 'checkout' ? 'payment' : 'payout';
      rows.push({
        id: stray.id,
        kind,
        amountJpy: Math.abs(stray.cashJpy - stray.bookedJpy),
        reason: stray.reason,
        outcome,
      });
    }
    const yen = formatYen(rows.reduce((sum, row) => sum + row.amountJpy, 0));
    const summary = `Not in the books: ${rows.length} (${yen}). Still unsettled: ${await ctx.db.$count(strays, isUnsettled)}.`;
    return { rows, failed: failures.length > 0, summary: [summary, ...failures].join('\n') };
  },
};
