import { implement } from '@orpc/server';
import { logContract } from '@surf/core/log';
import { signedIn, type RequestContext } from '../request.ts';
import { recentClips } from './recent-clips.ts';
import { logCsv } from './csv.ts';
import { surfDays } from './days.ts';
import { logEntries, sessionPage } from './entries.ts';
import { yearInReview } from './year.ts';

const api = implement(logContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  entries: api.entries.handler(({ context: { ctx, userId }, input }) => logEntries(ctx, userId, input)),
  session: api.session.handler(({ context: { ctx, userId }, input }) => sessionPage(ctx, userId, input.id)),
  days: api.days.handler(async ({ context: { ctx, userId } }) => ({ days: await surfDays(ctx.db, userId) })),
  year: api.year.handler(({ context: { ctx, userId }, input }) => yearInReview(ctx, userId, input.year)),
  csv: api.csv.handler(({ context: { ctx, userId, locale } }) => logCsv(ctx, userId, locale)),
  recentClips: api.recentClips.handler(({ context: { ctx, userId }, input }) =>
    recentClips(ctx, userId, input.id),
  ),
});
