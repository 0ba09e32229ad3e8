import { implement } from '@orpc/server';
import { localDay } from '@surf/core/common';
import { forecastsContract } from '@surf/core/forecasts';
import type { Feature } from '../feature.ts';
import type { RequestContext } from '../request.ts';
import { getSpot } from '../spots/index.ts';
import { importCommand } from './import.ts';
import { readArea, readForecast } from './read.ts';
import { refreshCommand, refreshJob } from './refresh.ts';
import { storeSamples } from './store.ts';
import { forecasts } from './tables.ts';
import { tidesOn } from './tides.ts';

export { readForecast } from './read.ts';
export { forecastsUpdated } from './store.ts';

const api = implement(forecastsContract).$context<RequestContext>();

export const forecastsFeature: Feature = {
  routes: {
    forecasts: api.router({
      get: api.get.handler(async ({ context: { ctx }, input }) =>
        readForecast(ctx.db, await getSpot(ctx.db, input.spotId), ctx.clock.now()),
      ),
      area: api.area.handler(async ({ context: { ctx }, input }) => ({
        items: await readArea(ctx.db, input.area, ctx.clock.now()),
      })),
      tides: api.tides.handler(async ({ context: { ctx }, input }) => {
        const spot = await getSpot(ctx.db, input.spotId);
        return tidesOn(spot, input.day ?? localDay(ctx.clock.now(), spot.timeZone));
      }),
    }),
  },
  prepare: storeSamples,
  jobs: [refreshJob],
  commands: [importCommand, refreshCommand],
  data: [{ table: forecasts, onDelete: { keep: 'Names nobody' } }],
};
