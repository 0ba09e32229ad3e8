import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { FeedBusy, type Feed } from '../../services/forecast/index.ts';
import type { Context } from '../context.ts';
import type { Command, Job } from '../feature.ts';
import { spots } from '../spots/index.ts';
import { forecastsUpdated, spotHasForecast, storeForecast } from './store.ts';
import { forecasts } from './tables.ts';

// MET Norway allows 20 calls a second.
const CALL_GAP_MS = 60;
const MAX_FAILURES_IN_A_ROW = 5;

type Tally = Record<'updated' | 'unchanged' | 'failed', number> & { feed: string; problem: string };

/** A failure keeps the data that was there. The longest waiting go first, so a run cut short is made up by the next. */
async function refreshFeed(ctx: Context, feed: Feed, signal?: AbortSignal): Promise<Tally> {
  const due = await ctx.db
    .select({ id: spots.id, lat: spots.lat, lon: spots.lon, lastModified: forecasts.lastModified })
    .from(spots)
    .leftJoin(forecasts, and(eq(forecasts.spotId, spots.id), eq(forecasts.origin, feed.origin)))
    .where(and(spotHasForecast, or(isNull(forecasts.expiresAt), lte(forecasts.expiresAt, ctx.clock.now()))))
    .orderBy(sql`${forecasts.expiresAt} nulls first`, sql`random()`);
  const tally = { feed: feed.origin, updated: 0, unchanged: 0, failed: 0, problem: '' };
  let failuresInARow = 0;
  for (const spot of due) {
    signal?.throwIfAborted();
    const gap = sleep(CALL_GAP_MS);
    try {
      const { edition, expiresAt } = await feed.fetch(spot, spot.lastModified);
      if (edition)
        await storeForecast(ctx.db, { spotId: spot.id, origin: feed.origin, ...edition, expiresAt });
      else {
        await ctx.db
          .update(forecasts)
          .set({ expiresAt })
          .where(and(eq(forecasts.spotId, spot.id), eq(forecasts.origin, feed.origin)));
      }
      tally[edition ? 'updated' : 'unchanged']++;
      failuresInARow = 0;
    } catch (error) {
      tally.failed++;
      tally.problem = (error as Error).message;
      if (error instanceof FeedBusy || ++failuresInARow === MAX_FAILURES_IN_A_ROW) break;
    }
    await gap;
  }
  if (tally.failed > 0) ctx.log.warn(tally, 'forecast refresh incomplete');
  return tally;
}

async function refreshFeeds(ctx: Context, signal?: AbortSignal): Promise<Tally[]> {
  const tallies = await Promise.all(ctx.forecast.feeds.map((feed) => refreshFeed(ctx, feed, signal)));
  if (tallies.some(({ updated }) => updated > 0)) await ctx.emit(ctx.db, forecastsUpdated, null);
  return tallies;
}

export const refreshJob: Job = {
  name: 'forecasts.refresh',
  cron: '13,43 * * * *',
  retries: 0,
  run: async (ctx, _data, signal) => void (await refreshFeeds(ctx, signal)),
};

export const refreshCommand: Command = {
  usage: 'forecasts refresh',
  description: 'Fetch the live forecasts that are due',
  async run(ctx) {
    const rows = await refreshFeeds(ctx);
    if (rows.length === 0)
      return { failed: true, summary: 'No live source is on. Set MET_NORWAY_CONTACT or OPEN_METEO_KEY.' };
    const failed = rows.some((row) => row.failed > 0);
    return {
      rows,
      failed,
      summary: failed ? 'Some forecasts could not be fetched.' : 'Forecasts are up to date.',
    };
  },
};
