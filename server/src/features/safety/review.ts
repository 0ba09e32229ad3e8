import { id, userText, type Localized } from '@surf/core/common';
import { MAX_REPORT_NOTE } from '@surf/core/safety';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import type { Command, CommandResult } from '../feature.ts';
import { pageReports } from '../filmers/tables.ts';
import { notifyAll } from '../notifications/index.ts';
import { purchases, refundPurchases, takeDownClip } from '../purchases/index.ts';
import { reports } from './tables.ts';

const LISTED = 200;

const outcomeSchema = z.enum(['dismiss', 'remove', 'refund']);
type Outcome = z.infer<typeof outcomeSchema>;

const told: Record<Outcome, Localized> = {
  dismiss: {
    en: 'We looked into it and have left things as they are.',
    ja: '内容を確認しましたが、今回は対応を見送りました。',
  },
  remove: {
    en: 'The clip has been removed. Thank you.',
    ja: 'クリップを削除しました。ご報告ありがとうございました。',
  },
  refund: { en: 'Your purchase is being refunded.', ja: 'ご購入代金を返金します。' },
};

/** Closes the open reports that `which` chooses, tells their senders, and gives their number. */
async function close(
  ctx: Context,
  tx: Db,
  which: SQL,
  outcome: Outcome,
  resolution?: string,
): Promise<number> {
  const closed = await tx
    .update(reports)
    .set({ state: outcome === 'dismiss' ? 'dismissed' : 'upheld', resolvedAt: ctx.clock.now(), resolution })
    .where(and(which, eq(reports.state, 'open')))
    .returning();
  await notifyAll(
    ctx,
    tx,
    // These are all of one clip, so someone who reported it twice is told once.
    [...new Set(closed.map(({ reporterId }) => reporterId))].map((reporterId) => ({
      userId: reporterId,
      kind: 'report_resolved',
      title: { en: 'We reviewed your report', ja: 'ご報告を確認しました' },
      body: told[outcome],
      path: outcome === 'refund' ? '/purchases' : '/inbox',
    })),
  );
  return closed.length;
}

const resolveInput = z.object({ id, outcome: outcomeSchema, note: userText(MAX_REPORT_NOTE).optional() });

async function resolve(
  ctx: Context,
  { id, outcome, note }: z.infer<typeof resolveInput>,
): Promise<CommandResult> {
  const [report] = await ctx.db.select().from(reports).where(eq(reports.id, id));
  if (!report) return { failed: true, summary: 'No report has that id. See: surf reports list' };
  if (report.state !== 'open') return { failed: true, summary: `That report was ${report.state} already.` };

  if (outcome === 'remove') {
    return ctx.db.transaction(async (tx) => {
      const paid = await takeDownClip(ctx, tx, report.clipId);
      const closed = await close(ctx, tx, eq(reports.clipId, report.clipId), outcome, note);
      return { summary: `The clip is removed. Reports closed: ${closed}. Refunds queued: ${paid.length}.` };
    });
  }
  if (outcome === 'refund') {
    const [purchase] = await ctx.db
      .select()
      .from(purchases)
      .where(
        and(
          eq(purchases.clipId, report.clipId),
          eq(purchases.buyerId, report.reporterId),
          eq(purchases.state, 'paid'),
        ),
      );
    if (!purchase) return { failed: true, summary: 'The reporter has no paid purchase of this clip.' };
    await refundPurchases(ctx, purchase.id);
  }
  await ctx.db.transaction((tx) => close(ctx, tx, eq(reports.id, id), outcome, note));
  return {
    summary:
      outcome === 'refund' ? 'The refund is queued and the report closed.' : 'The report is dismissed.',
  };
}

const listCommand: Command = {
  usage: 'reports list',
  description: 'List the open reports, oldest first',
  options: { '--all': 'list the latest reports in every state instead' },
  async run({ db }, input) {
    const { rows } = await db.execute(sql`
        select report_id as "id", to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"') as "at", state,
          reason, note, reporter_email as "reporter", clip_id as "clip", reports_of_clip as "reportsOfClip"
        from operator_reports
        ${input.all ? sql`order by created_at desc` : sql`where state = 'open' order by created_at`} limit ${LISTED}`);
    const open = await db.$count(reports, eq(reports.state, 'open'));
    const ofPages = await db.$count(pageReports, isNull(pageReports.resolvedAt));
    const more = ofPages > 0 ? ` Of filmers’ pages: ${ofPages}. See: surf pages reports` : '';
    return { rows, summary: `Open reports: ${open}.${more}` };
  },
};

const showCommand: Command = {
  usage: 'reports show <id>',
  description: 'Show one report, with a 15-minute link to the clip’s preview',
  async run(ctx, input) {
    const { rows } = await ctx.db.execute<{ preview_key: string | null }>(sql`
        select operator_reports.*, preview_key from operator_reports join clips on clips.id = clip_id
        where report_id = ${z.object({ id }).parse(input).id}`);
    if (!rows[0]) return { failed: true, summary: 'No report has that id. See: surf reports list' };
    const { preview_key: key, ...report } = rows[0];
    return {
      rows: Object.entries(report).map(([field, value]) => ({ field, value })),
      summary: key ? `Preview: ${await ctx.storage.signedUrl(key)}` : 'The clip has been removed.',
    };
  },
};

const resolveCommand: Command = {
  usage: 'reports resolve <id> <outcome>',
  description: 'Close a report: dismiss it, remove the clip and refund its buyers, or refund the reporter',
  options: { '--note <text>': 'the reason, kept for operators only' },
  run: (ctx, input) => resolve(ctx, resolveInput.parse(input)),
};

export const reviewCommands = [listCommand, showCommand, resolveCommand];
