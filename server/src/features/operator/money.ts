import { formatYen, id } from '@surf/core/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { runPayouts } from '../earnings/index.ts';
import type { Command, CommandResult } from '../feature.ts';
import { refundPurchases, settleCheckout, takeDownClip, type PurchaseRow } from '../purchases/index.ts';

const yenOf = (rows: { amountJpy: number }[]): string =>
  formatYen(rows.reduce((sum, row) => sum + row.amountJpy, 0));

const payouts: Command = {
  usage: 'payouts run',
  description: 'Send every requested payout',
  options: { '--dry-run': 'list what would be sent, and change nothing' },
  async run(ctx, input) {
    const rows = await runPayouts(ctx, z.object({ dryRun: z.boolean().default(false) }).parse(input));
    const counts = [...Map.groupBy(rows, ({ outcome }) => outcome)].map(
      ([outcome, group]) => `${outcome} ${group.length} (${yenOf(group)})`,
    );
    return {
      rows,
      failed: rows.some(({ outcome }) => outcome === 'failed' || outcome === 'no answer'),
      summary: rows.length > 0 ? `Payouts: ${counts.join(', ')}.` : 'No payouts are waiting.',
    };
  },
};

/** Jobs would send the money too, but the operator should hear at once how it went. */
async function sendRefunds(ctx: Context, refunded: PurchaseRow[]): Promise<CommandResult> {
  const rows = [];
  for (const { id: purchase, checkoutId, amountJpy } of refunded) {
    const outcome = await settleCheckout(ctx, checkoutId).then(
      () => 'refunded',
      (error: Error) => `access ended; the refund will be retried (${error.message})`,
    );
    rows.push({ purchase, amountJpy, outcome });
  }
  return {
    rows,
    failed: rows.some(({ outcome }) => outcome !== 'refunded'),
    summary: `Purchases refunded: ${rows.length} (${yenOf(rows)}).`,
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
