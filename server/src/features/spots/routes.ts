import { implement } from '@orpc/server';
import { spotsContract } from '@surf/core/spots';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/paging.ts';
import { Refusal } from '../../platform/refusal.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { nearestSpots } from './nearest.ts';
import { getSpot } from './spots.ts';
import { suggestSpot } from './suggestions.ts';
import { spots } from './tables.ts';

const api = implement(spotsContract).$context<RequestContext>();

export const routes = api.router({
  list: api.list.handler(async ({ context: { ctx }, input: { lat, lon, cursor, limit } }) => {
    if ((lat === undefined) !== (lon === undefined)) {
      throw new Refusal(400, 'invalid_input', {
        en: 'Give both lat and lon, or neither.',
        ja: 'latとlonは両方指定してください。',
      });
    }
    const offset = readCursor(cursor, z.int32().min(0)) ?? 0;
    const rows =
      lat === undefined || lon === undefined
        ? await ctx.db
            .select()
            .from(spots)
            .orderBy(spots.slug)
            .offset(offset)
            .limit(limit + 1)
        : await nearestSpots(ctx.db, { lat, lon }, { offset, limit: limit + 1 });
    return toPage(
      rows,
      limit,
      () => offset + limit,
      (spot) => spot,
    );
  }),
  get: api.get.handler(({ context: { ctx }, input }) => getSpot(ctx.db, input.id)),
  suggest: api.suggest.use(signedIn).handler(async ({ context: { ctx, userId }, input }) => {
    await suggestSpot(ctx, userId, input);
    return { ok: true };
  }),
  map: api.map
    .use(signedIn)
    .handler(({ context: { ctx } }) => ({ mapboxToken: ctx.settings.MAPBOX_TOKEN ?? null })),
});
