import { implement } from '@orpc/server';
import { profileContract } from '@surf/core/accounts';
import { eq } from 'drizzle-orm';
import { newestRows } from '../../platform/newest-rows.ts';
import type { Limit } from '../../platform/rate-limit/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { deleteAccount } from './delete-account.ts';
import { exportData } from './export-data.ts';
import { printOrders } from './print-orders/tables.ts';

const exportsPerPerson: Limit = { name: 'data-exports', times: 10, perS: 3600 };

const api = implement(profileContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  printOrders: api.printOrders.handler(({ context: { ctx, userId }, input }) =>
    newestRows(
      ctx.db,
      { from: printOrders, by: 'createdAt', where: eq(printOrders.userId, userId) },
      input,
      (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    ),
  ),
  exportData: api.exportData.handler(async ({ context: { ctx, userId } }) => {
    await ctx.rateLimit(exportsPerPerson, userId);
    return exportData(ctx, userId);
  }),
  deleteAccount: api.deleteAccount.handler(async ({ context: { ctx, userId } }) => {
    await deleteAccount(ctx, userId);
    return { ok: true };
  }),
});
