import { implement } from '@orpc/server';
import { logContract } from '@surf/core/log';
import { signedIn, type RequestContext } from '../request.ts';
import { recentClips } from './clip-samples.ts';
import { logCsv } from './csv.ts';
import { surfDays } from './days.ts';
import { logEntries } from './entries.ts';
import { yearInReview } from './year.ts';

const api = implement(logContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  entries: api.entries.handler(({ context: { ctx, userId }, input }) => logEntries(ctx, userId, input)),
  days: api.days.handler(async ({ context: { ctx, userId } }) => ({ days: await surfDays(ctx.db, userId) })),
  year: api.year.handler(({ context: { ctx, userId }, input }) => yearInReview(ctx, userId, input.year)),
  csv: api.csv.handler(({ context: { ctx, userId, locale } }) => logCsv(ctx, userId, locale)),
  recentClips: api.recentClips.handler(({ context: { ctx, userId }, input }) =>
    recentClips(ctx, userId, input.id),
  ),
});
