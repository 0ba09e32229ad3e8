import { implement } from '@orpc/server';
import { alertsContract, changedAlert, type SpotAlert } from '@surf/core/alerts';
import { hasForecast } from '@surf/core/forecasts';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { getSpot } from '../spots/index.ts';
import { spotAlerts } from './tables.ts';

const api = implement(alertsContract).$context<RequestContext>().use(signedIn);

const alertOf = (userId: string, spotId: string): SQL | undefined =>
  and(eq(spotAlerts.userId, userId), eq(spotAlerts.spotId, spotId));

async function saveAlert(db: Db, userId: string, input: SpotAlert): Promise<SpotAlert> {
  const spot = await getSpot(db, input.spotId);
  if (!hasForecast(spot)) {
    throw new Refusal(422, 'no_forecast', {
      en: 'Alerts are only for spots in Japan that have a forecast.',
      ja: 'アラートは、予報のある国内のポイントでのみ設定できます。',
    });
  }
  const alert = { ...input, spotId: spot.id, windFrom: [...new Set(input.windFrom)] };
  await db
    .insert(spotAlerts)
    .values({ ...alert, userId })
    .onConflictDoUpdate({ target: [spotAlerts.userId, spotAlerts.spotId], set: alert });
  return alert;
}

export const routes = api.router({
  list: api.list.handler(async ({ context: { ctx, userId } }) => ({
    items: await ctx.db.select().from(spotAlerts).where(eq(spotAlerts.userId, userId)),
    nextCursor: null,
  })),
  set: api.set.handler(({ context: { ctx, userId }, input }) => saveAlert(ctx.db, userId, input)),
  change: api.change.handler(({ context: { ctx, userId }, input }) =>
    inTurn(ctx, userId, async (tx) => {
      const [saved] = await tx.select().from(spotAlerts).where(alertOf(userId, input.spotId));
      return saveAlert(tx, userId, changedAlert(saved, input));
    }),
  ),
  remove: api.remove.handler(async ({ context: { ctx, userId }, input }) => {
    await ctx.db.delete(spotAlerts).where(alertOf(userId, input.spotId));
    return { ok: true };
  }),
});
