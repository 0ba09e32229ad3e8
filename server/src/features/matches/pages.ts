import { createHash } from 'node:crypto';
import { DAY_MS, id, instant, plusMs, type Page, type PageQuery } from '@surf/core/common';
import type { Match } from '@surf/core/matches';
import { and, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/paging.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { byTime, presentMatches, rankSessions, type RankedClip } from './ranked.ts';
import { walkMatches, walkNearMisses, type Walker } from './session-clips.ts';
import { pagedOrders } from './tables.ts';

/** The session's start and id, its stored order unless that was by time, and the last clip's start and id. */
const cursorSchema = z.tuple([instant, id, z.guid().nullable(), z.number(), id]);
type Cursor = z.infer<typeof cursorSchema>;

/** Gives the id under which the order is kept, or null if it is time order, which needs no keeping. */
async function keepOrder(
  { db, clock }: Context,
  userId: string,
  ranked: RankedClip[],
): Promise<string | null> {
  if (ranked.every((clip, index) => byTime(ranked[index - 1] ?? clip, clip) <= 0)) return null;
  const [clipIds, createdAt] = [ranked.map((clip) => clip.id), clock.now()];
  // One order is written once a day, however often it is asked for.
  const orderId = createHash('md5')
    .update([userId, Math.floor(createdAt.getTime() / DAY_MS), ...clipIds].join())
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  if ((await db.$count(pagedOrders, eq(pagedOrders.id, orderId))) === 0)
    await db.insert(pagedOrders).values({ id: orderId, userId, clipIds, createdAt }).onConflictDoNothing();
  return orderId;
}

export const forgetOrders: Job = {
  name: 'matches.forget-orders',
  cron: '41 18 * * *',
  async run({ db, clock }) {
    await db.delete(pagedOrders).where(lt(pagedOrders.createdAt, plusMs(clock.now(), -2 * DAY_MS)));
  },
};

/** The session's clips after the cursor's, in the order that its first page had. Those that came since follow by time. */
async function remainder(
  { db }: Context,
  userId: string,
  ranked: RankedClip[],
  [, , orderId, startS, clipId]: Cursor,
): Promise<RankedClip[]> {
  let order: string[] = [];
  if (orderId) {
    const own = and(eq(pagedOrders.id, orderId), eq(pagedOrders.userId, userId));
    const [kept] = await db.select({ clipIds: pagedOrders.clipIds }).from(pagedOrders).where(own);
    order = kept?.clipIds ?? ranked.map((clip) => clip.id);
  }
  const places = new Map(order.map((each, place) => [each, place]));
  const placeOf = (clip: { id: string }): number => places.get(clip.id) ?? order.length;
  const compare: typeof byTime = (a, b) => placeOf(a) - placeOf(b) || byTime(a, b);
  return ranked.filter((clip) => compare(clip, { id: clipId, startS }) > 0).sort(compare);
}

const lister =
  (walker: Walker) =>
  async (ctx: Context, userId: string, { cursor, limit }: PageQuery): Promise<Page<Match>> => {
    const after = readCursor(cursor, cursorSchema);
    const from = after ? { startAt: after[0], id: after[1] } : undefined;
    const rows: RankedClip[] = [];
    let orderId: string | null = null;
    for (const ranked of await rankSessions(ctx, walker, { userId, from, clipCount: limit + 1 })) {
      const resumed = after && ranked[0]?.session.id === after[1];
      const hadRoom = rows.length < limit;
      rows.push(...(resumed ? await remainder(ctx, userId, ranked, after) : ranked).slice(0, limit + 1));
      if (hadRoom && rows.length >= limit)
        orderId = resumed ? after[2] : await keepOrder(ctx, userId, ranked);
      if (rows.length > limit) break;
    }
    const { items, nextCursor } = await toPage(
      rows,
      limit,
      ({ session, startS, id: clipId }) => [session.startAt, session.id, orderId, startS, clipId],
      (clip) => clip,
    );
    return { items: await presentMatches(ctx, userId, items), nextCursor };
  };

export const listMatches = lister(walkMatches);
export const listNearMisses = lister(walkNearMisses);
