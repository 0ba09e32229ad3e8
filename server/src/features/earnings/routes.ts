import { implement } from '@orpc/server';
import { earningsContract, type Payout } from '@surf/core/earnings';
import { eq } from 'drizzle-orm';
import { newestRows } from '../../platform/newest-rows.ts';
import { providerUnreachable } from '../../services/payments/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { openAccountPage, setMonthly } from './account.ts';
import { listOutingEarnings } from './by-outing.ts';
import { requestPayout } from './payout-request.ts';
import { listSales } from './sales.ts';
import { yearStatement } from './statement.ts';
import { summarize } from './summary.ts';
import { payouts, type PayoutRow } from './tables.ts';

const presentPayout = (payout: PayoutRow): Payout => ({
  ...payout,
  createdAt: payout.createdAt.toISOString(),
  sentAt: payout.sentAt?.toISOString() ?? null,
});

const api = implement(earningsContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  summary: api.summary.handler(({ context: { ctx, userId } }) => summarize(ctx, userId)),
  sales: api.sales.handler(({ context: { ctx, userId }, input }) => listSales(ctx, userId, input)),
  outings: api.outings.handler(({ context: { ctx, userId }, input }) =>
    listOutingEarnings(ctx, userId, input),
  ),
  schedule: api.schedule.handler(async ({ context: { ctx, userId }, input }) => {
    await setMonthly(ctx.db, userId, input.monthly);
    return { ok: true };
  }),
  statement: api.statement.handler(async ({ context: { ctx, userId, locale }, input: { year } }) => ({
    fileName: `surf-clips-earnings-${year}.csv`,
    csv: await yearStatement(ctx.db, userId, year, locale),
  })),
  payouts: api.payouts.handler(({ context: { ctx, userId }, input }) =>
    newestRows(
      ctx.db,
      { from: payouts, by: 'createdAt', where: eq(payouts.filmerId, userId) },
      input,
      presentPayout,
    ),
  ),
  requestPayout: api.requestPayout.handler(async ({ context: { ctx, userId }, input }) =>
    presentPayout(await requestPayout(ctx, { ...input, filmerId: userId })),
  ),
  setUpAccount: api.setUpAccount.handler(async ({ context: { ctx, userId }, input }) => ({
    url: await openAccountPage(ctx, userId, input.channel).catch(providerUnreachable(ctx.log)),
  })),
});
