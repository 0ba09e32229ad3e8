import { formatYen, id } from '@surf/core/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import type { Command, CommandResult } from '../feature.ts';
import { runPayouts } from '../payments/index.ts';
import {
  hasOpenDispute,
  refundPurchases,
  settleCheckout,
  takeDownClip,
  type PurchaseRow,
} from '../purchases/index.ts';

const yenOf = (rows: { amountJpy: number }[]): string =>
  formatYen(rows.reduce((sum, row) => sum + row.amountJpy, 0));

const payouts: Command = {
  usage: 'payouts run',
  description: 'Send every payout that is requested, monthly or owed to a deleted filmer',
  options: { '--dry-run': 'list what would be sent, and send nothing' },
  async run(ctx, input) {
    const rows = await runPayouts(ctx, z.object({ dryRun: z.boolean().default(false) }).parse(input));
    const counts = [...Map.groupBy(rows, ({ outcome }) => outcome)].map(
      ([outcome, group]) => `${outcome} ${group.length} (${yenOf(group)})`,
    );
    return {
      rows,
      failed: rows.some(({ outcome }) => ['failed', 'no answer', 'held'].includes(outcome)),
      summary: rows.length > 0 ? `Payouts: ${counts.join(', ')}.` : 'No payouts are waiting.',
    };
  },
};

/** Jobs would send the money too, but the operator should hear at once how it went. */
async function sendRefunds(ctx: Context, refunded: PurchaseRow[]): Promise<CommandResult> {
  const rows = [];
  for (const { id: purchase, checkoutId, amountJpy } of refunded) {
    const outcome = await settleCheckout(ctx, checkoutId).then(
      async () =>
        (await hasOpenDispute(ctx.db, checkoutId))
          ? 'access ended; no money moved, since the payment is disputed. It is sent back if you win'
          : 'refunded',
      (error: Error) => `access ended; the refund will be retried (${error.message})`,
    );
    rows.push({ purchase, amountJpy, outcome });
  }
  const done = rows.filter(({ outcome }) => outcome === 'refunded');
  const waiting = rows.filter((row) => !done.includes(row));
  const rest = waiting.length > 0 ? ` Not sent yet: ${waiting.length} (${yenOf(waiting)}).` : '';
  return {
    rows,
    failed: waiting.length > 0,
    summary: `Purchases refunded: ${done.length} (${yenOf(done)}).${rest}`,
  };
}

const refund: Command = {
  usage: 'refund <id>',
  description: 'Refund a purchase, or all of a checkout (the number on its receipt)',
  async run(ctx, input) {
    const refunded = await refundPurchases(ctx, z.object({ id }).parse(input).id);
    if (refunded.length > 0) return sendRefunds(ctx, refunded);
    return {
      failed: true,
      summary: 'Nothing with that id is paid. Look it up with: surf show sales --find TEXT',
    };
  },
};

const removeClip: Command = {
  usage: 'clips remove <id>',
  description: 'Remove a clip for everyone, delete its files and refund its buyers',
  async run(ctx, input) {
    const clipId = z.object({ id }).parse(input).id;
    if ((await ctx.db.$count(clips, eq(clips.id, clipId))) === 0)
      return { failed: true, summary: 'No clip has that id.' };
    const result = await sendRefunds(ctx, await ctx.db.transaction((tx) => takeDownClip(ctx, tx, clipId)));
    return { ...result, summary: `The clip is removed. ${result.summary}` };
  },
};

export const moneyCommands = [payouts, refund, removeClip];
