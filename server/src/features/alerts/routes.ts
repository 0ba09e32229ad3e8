import { implement } from '@orpc/server';
import { alertsContract } from '@surf/core/alerts';
import { hasForecast } from '@surf/core/forecasts';
import { and, eq } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { getSpot } from '../spots/index.ts';
import { spotAlerts } from './tables.ts';

const api = implement(alertsContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  list: api.list.handler(async ({ context: { ctx, userId } }) => ({
    items: await ctx.db.select().from(spotAlerts).where(eq(spotAlerts.userId, userId)),
    nextCursor: null,
  })),
  set: api.set.handler(async ({ context: { ctx, userId }, input }) => {
    const spot = await getSpot(ctx.db, input.spotId);
    if (!hasForecast(spot)) {
      throw new Refusal(422, 'no_forecast', {
        en: 'Alerts are only for spots in Japan that have a forecast.',
        ja: 'アラートは、予報のある国内のポイントでのみ設定できます。',
      });
    }
    const alert = { ...input, spotId: spot.id, windFrom: [...new Set(input.windFrom)] };
    await ctx.db
      .insert(spotAlerts)
      .values({ ...alert, userId })
      .onConflictDoUpdate({ target: [spotAlerts.userId, spotAlerts.spotId], set: alert });
    return alert;
  }),
  remove: api.remove.handler(async ({ context: { ctx, userId }, input }) => {
    await ctx.db
      .delete(spotAlerts)
      .where(and(eq(spotAlerts.userId, userId), eq(spotAlerts.spotId, input.spotId)));
    return { ok: true };
  }),
});
