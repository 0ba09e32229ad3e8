import { randomUUID } from 'node:crypto';
import { plusMs } from '@surf/core/common';
import type { KitColour } from '@surf/core/matches';
import { appearances } from '../src/features/matches/tables.ts';
import { tracks, waves, type WaveRow } from '../src/features/waves/index.ts';
import type { Db } from '../src/platform/database/index.ts';

const RIDE_S = 3;

/** Gives a session a track with a short wave at each of these times. */
export async function addWaves(
  db: Db,
  userId: string,
  sessionId: string,
  takeOffs: Date[],
): Promise<WaveRow[]> {
  const spans = takeOffs.map((startAt) => ({
    userId,
    sessionId,
    startAt,
    endAt: plusMs(startAt, RIDE_S * 1000),
  }));
  const trackId = randomUUID();
  for (const first of spans.slice(0, 1)) await db.insert(tracks).values({ ...first, id: trackId, path: [] });
  return db
    .insert(waves)
    .values(spans.map((span) => ({ ...span, trackId, distanceM: 30, topSpeedKmh: 20 })))
    .returning();
}

const SUITS = ['black', 'red', 'blue'] as const satisfies KitColour[];

/** Gives each clip one ride, from its start, by a rider in the wetsuit that `suitOf` names and on a white board. */
export async function dress(
  db: Db,
  clips: { id: string }[],
  suitOf: (index: number) => (typeof SUITS)[number],
): Promise<void> {
  const rows = clips.map(({ id }, index): typeof appearances.$inferInsert => {
    const suit = suitOf(index);
    const appearance = { body: SUITS.map((each) => (each === suit ? 130 : 0)), board: [70] };
    return {
      clipId: id,
      rides: [{ startS: 0, endS: RIDE_S, x: 0.5, appearance }],
      colours: { wetsuit: [suit], board: ['white'] },
    };
  });
  await db.insert(appearances).values(rows);
}
