import { handleSchema, pagePath } from '@surf/core/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Limit } from '../../platform/rate-limit/index.ts';
import { idTaken, notFound } from '../../platform/refusal.ts';
import { holderOf, inTurn, users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Command } from '../feature.ts';
import { notifyAll, type Notice } from '../notifications/index.ts';
import { savePage } from './page.ts';
import { pageIsOpen } from './shown.ts';
import { pageReports } from './tables.ts';

const REPORTS: Limit = { name: 'page-reports', times: 20, perS: 3600 };
const LISTED = 200;

type NewReport = Pick<typeof pageReports.$inferSelect, 'id' | 'filmerId' | 'reason' | 'note'>;

export async function reportPage(ctx: Context, reporterId: string, report: NewReport): Promise<void> {
  const [known] = await ctx.db.select().from(pageReports).where(eq(pageReports.id, report.id));
  if (known && known.reporterId !== reporterId) throw idTaken();
  if (known) return;
  if (!(await pageIsOpen(ctx.db, report.filmerId))) throw notFound();
  await ctx.rateLimit(REPORTS, reporterId);
  await inTurn(ctx, reporterId, (tx) =>
    tx
      .insert(pageReports)
      .values({ ...report, reporterId, createdAt: ctx.clock.now() })
      .onConflictDoNothing(),
  );
}

const listCommand: Command = {
  usage: 'pages reports',
  description: 'List the open reports of filmers’ pages, oldest first',
  async run({ db, publicUrl }) {
    const open = isNull(pageReports.resolvedAt);
    const found = await db
      .select({ report: pageReports, handle: users.handle })
      .from(pageReports)
      .innerJoin(users, eq(users.id, pageReports.filmerId))
      .where(open)
      .orderBy(pageReports.createdAt)
      .limit(LISTED);
    const rows = found.map(({ report: { createdAt, reason, note }, handle }) => ({
      at: createdAt.toISOString(),
      handle,
      page: handle && publicUrl + pagePath(handle),
      reason,
      note,
    }));
    return { rows, summary: `Open reports of pages: ${await db.$count(pageReports, open)}.` };
  },
};

const REVIEWED = {
  kind: 'report_resolved',
  path: '/inbox',
  title: { en: 'We reviewed your report', ja: 'ご報告を確認しました' },
};
const OUTCOMES = {
  hide: {
    en: 'The page has been taken down. Thank you.',
    ja: 'ページを非公開にしました。ご報告ありがとうございました。',
  },
  show: {
    en: 'We looked into it and have left the page up.',
    ja: '内容を確認しましたが、今回は対応を見送りました。',
  },
};
const TAKEN_DOWN: Omit<Notice, 'userId'> = {
  kind: 'page_taken_down',
  path: '/my-page',
  title: { en: 'Your page was taken down', ja: '撮影者ページを非公開にしました' },
  body: {
    en: 'It broke the terms of use. Your clips are still on sale.',
    ja: '利用規約に反する内容があったためです。クリップの販売は続いています。',
  },
};

const resolveCommand: Command = {
  usage: 'pages resolve <handle> <outcome>',
  description: 'Close a page’s reports, and hide the page or show it',
  async run(ctx, input) {
    const { handle, outcome } = z
      .object({ handle: handleSchema, outcome: z.enum(['hide', 'show']) })
      .parse(input);
    const filmerId = await holderOf(ctx.db, handle);
    if (!filmerId) return { failed: true, summary: 'No page has that handle. See: surf pages reports' };
    return inTurn(ctx, filmerId, async (tx) => {
      const hidden = outcome === 'hide';
      const goesDown = hidden && (await pageIsOpen(tx, filmerId));
      await savePage(tx, filmerId, { hidden });
      const closed = await tx
        .update(pageReports)
        .set({ resolvedAt: ctx.clock.now() })
        .where(and(eq(pageReports.filmerId, filmerId), isNull(pageReports.resolvedAt)))
        .returning();
      await notifyAll(ctx, tx, [
        ...[...new Set(closed.map(({ reporterId }) => reporterId))].map((userId) => ({
          ...REVIEWED,
          body: OUTCOMES[outcome],
          userId,
        })),
        ...(goesDown ? [{ ...TAKEN_DOWN, userId: filmerId }] : []),
      ]);
      return { summary: `The page is ${hidden ? 'hidden' : 'shown'}. Reports closed: ${closed.length}.` };
    });
  },
};

export const pageCommands = [listCommand, resolveCommand];
