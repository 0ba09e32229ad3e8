import { randomUUID } from 'node:crypto';
import { formatYen, id, userText } from '@surf/core/common';
import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Command } from '../feature.ts';
import { balanceOf, lockFilmers, movementEntry, payoutEntry, post } from '../payments/ledger/index.ts';
import { openAccountPage } from './account.ts';
import { openPayout } from './payout-request.ts';
import { payouts } from './tables.ts';

async function checkDeleted({ db }: Context, filmerId: string): Promise<void> {
  if ((await db.$count(users, and(eq(users.id, filmerId), isNotNull(users.deletedAt)))) === 0)
    throw new Error('No deleted account has that id. See: surf show owed');
}

const account: Command = {
  usage: 'payouts account <filmer> <email>',
  description:
    'Print a link on which a deleted filmer gives or mends their bank details; the next run then pays them',
  async run(ctx, input) {
    const { filmer, email } = z.object({ filmer: id, email: z.email() }).parse(input);
    await checkDeleted(ctx, filmer);
    const link = await openAccountPage(ctx, filmer, 'web', email);
    return { rows: [{ link }], summary: 'The link lasts a few minutes. Give it only to the filmer.' };
  },
};

const settle: Command = {
  usage: 'payouts settle <filmer>',
  description: 'Record that you have paid a deleted filmer all that is available from your own bank',
  options: { '--note <text>': 'how it was paid, such as the bank’s reference' },
  async run(ctx, input) {
    const { filmer: filmerId, note } = z.object({ filmer: id, note: userText(200).optional() }).parse(input);
    await checkDeleted(ctx, filmerId);
    return ctx.db.transaction(async (tx) => {
      await lockFilmers(tx, [filmerId]);
      const at = ctx.clock.now();
      const { availableJpy: amountJpy, payingOutJpy } = await balanceOf(tx, filmerId, at);
      if (payingOutJpy > 0)
        return { failed: true, summary: 'A payout to them is open. First: surf payouts run' };
      if (amountJpy <= 0)
        return { failed: true, summary: 'Nothing is available to them now. See: surf show owed' };
      const payout = await openPayout(tx, { id: randomUUID(), filmerId, amountJpy }, at);
      // Nothing leaves the provider: what it held for the filmer becomes the platform's.
      await post(tx, [
        payoutEntry('payout_sent', payout, at),
        movementEntry({ id: payout.id, kind: 'own_funds', amountJpy, at }),
      ]);
      const reason = ['Paid by the operator', note].filter(Boolean).join(': ');
      await tx.update(payouts).set({ state: 'sent', sentAt: at, reason }).where(eq(payouts.id, payout.id));
      return { summary: `Recorded as paid: ${formatYen(amountJpy)}.` };
    });
  },
};

export const deletedFilmerCommands = [account, settle];
