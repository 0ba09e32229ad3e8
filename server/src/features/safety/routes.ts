import { implement } from '@orpc/server';
import { safetyContract, type NewReport } from '@surf/core/safety';
import { and, eq, inArray } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import { idTaken, notFound, orNotFound, Refusal } from '../../platform/refusal.ts';
import { handles, users } from '../accounts/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { ownedBy } from '../purchases/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { blocks, reports } from './tables.ts';

const REPORT_LIMIT = { name: 'reports', times: 100, perS: 3600 };

async function fileReport(ctx: Context, reporterId: string, report: NewReport): Promise<void> {
  const [known] = await ctx.db.select().from(reports).where(eq(reports.id, report.id));
  if (known && known.reporterId !== reporterId) throw idTaken();
  if (known) return;
  const [clip] = await ctx.db
    .select({ owned: ownedBy(reporterId) })
    .from(clips)
    .where(and(eq(clips.id, report.clipId), inArray(clips.state, ['published', 'withdrawn'])));
  if (!orNotFound(clip).owned && report.reason === 'purchase_problem') throw notFound();
  await ctx.rateLimit(REPORT_LIMIT, reporterId);
  await ctx.db
    .insert(reports)
    .values({ ...report, reporterId, state: 'open', createdAt: ctx.clock.now() })
    .onConflictDoNothing();
}

async function blockFilmer(ctx: Context, userId: string, filmerId: string): Promise<void> {
  if (filmerId === userId) {
    throw new Refusal(409, 'own_account', {
      en: 'You cannot block yourself.',
      ja: '自分自身はブロックできません。',
    });
  }
  // Only someone with clips or a page can be blocked, or the list of blocks would give out any account's name.
  const [clip] = await ctx.db
    .select({ id: clips.id })
    .from(clips)
    .where(eq(clips.filmerId, filmerId))
    .limit(1);
  if (!clip && (await ctx.db.$count(handles, eq(handles.userId, filmerId))) === 0) throw notFound();
  await ctx.db.insert(blocks).values({ userId, filmerId, createdAt: ctx.clock.now() }).onConflictDoNothing();
}

const api = implement(safetyContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  report: api.report.handler(async ({ context: { ctx, userId }, input }) => {
    await fileReport(ctx, userId, input);
    return { ok: true };
  }),
  block: api.block.handler(async ({ context: { ctx, userId }, input }) => {
    await blockFilmer(ctx, userId, input.id);
    return { ok: true };
  }),
  unblock: api.unblock.handler(async ({ context: { ctx, userId }, input }) => {
    await ctx.db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.filmerId, input.id)));
    return { ok: true };
  }),
  blocked: api.blocked.handler(async ({ context: { ctx, userId }, input }) => {
    const paging = newestFirst(blocks.createdAt, blocks.filmerId, input);
    const rows = await ctx.db
      .select({ id: users.id, name: users.displayName, isDemo: users.isDemo, at: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.filmerId))
      .where(and(eq(blocks.userId, userId), paging.where))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(
      rows,
      (row) => [row.at, row.id],
      (row) => ({ ...row, blockedAt: row.at.toISOString() }),
    );
  }),
});
