import { implement } from '@orpc/server';
import { profileContract } from '@surf/core/profile';
import { and, eq } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import type { Limit } from '../../platform/rate-limit/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { deleteAccount } from './delete-account.ts';
import { exportData } from './export-data.ts';
import { printOrders } from './tables.ts';

const exportsPerPerson: Limit = { name: 'data-exports', times: 10, perS: 3600 };

const api = implement(profileContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  printOrders: api.printOrders.handler(async ({ context: { ctx, userId }, input }) => {
    const paging = newestFirst(printOrders.createdAt, printOrders.id, input);
    const rows = await ctx.db
      .select()
      .from(printOrders)
      .where(and(eq(printOrders.userId, userId), paging.where))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(
      rows,
      (row) => [row.createdAt, row.id],
      (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    );
  }),
  exportData: api.exportData.handler(async ({ context: { ctx, userId } }) => {
    await ctx.rateLimit(exportsPerPerson, userId);
    return exportData(ctx, userId);
  }),
  deleteAccount: api.deleteAccount.handler(async ({ context: { ctx, userId } }) => {
    await deleteAccount(ctx, userId);
    return { ok: true };
  }),
});
