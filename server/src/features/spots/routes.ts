import { implement } from '@orpc/server';
import { spotsContract } from '@surf/core/spots';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/paging.ts';
import type { RequestContext } from '../request.ts';
import { getSpot } from './spots.ts';
import { spots } from './tables.ts';

const api = implement(spotsContract).$context<RequestContext>();

export const routes = api.router({
  list: api.list.handler(async ({ context: { ctx }, input: { lat, lon, cursor, limit } }) => {
    const offset = readCursor(cursor, z.int32().min(0)) ?? 0;
    const order =
      lat === undefined || lon === undefined
        ? spots.slug
        : sql`sind(${spots.lat}) * sind(${lat}) + cosd(${spots.lat}) * cosd(${lat}) * cosd(${spots.lon} - ${lon}) desc`;
    const rows = await ctx.db
      .select()
      .from(spots)
      .orderBy(order, spots.id)
      .offset(offset)
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      () => offset + limit,
      (spot) => spot,
    );
  }),
  get: api.get.handler(({ context: { ctx }, input }) => getSpot(ctx.db, input.id)),
});
