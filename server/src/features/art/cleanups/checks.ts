import { setTimeout as sleep } from 'node:timers/promises';
import { CLEANUP_RADIUS_M, CLEANUP_TRIES } from '@surf/core/art';
import {
  DAY_MS,
  distanceM,
  fromWallClock,
  HOUR_MS,
  JST,
  localDay,
  plusMs,
  type Position,
} from '@surf/core/common';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../platform/database/index.ts';
import { withUntrustedImage } from '../../../platform/images.ts';
import { idTaken, Refusal } from '../../../platform/refusal.ts';
import { MODEL_LIMIT_MS, PHOTO_LIMITS, type LitterVerdict } from '../../../services/image-model/index.ts';
import { inTurn } from '../../accounts/index.ts';
import { nearestSpots } from '../../spots/index.ts';
import { recordTries } from '../tries.ts';
import type { Context } from '../../context.ts';
import { cleanupChecks } from './tables.ts';

const ATTEMPTS = { name: 'clean-up photos', times: 10, perS: 3600 };

export async function requireBeach(db: Db, position: Position): Promise<void> {
  const [spot] = await nearestSpots(db, position, { offset: 0, limit: 1 });
  if (spot && distanceM(spot, position) <= CLEANUP_RADIUS_M) return;
  throw new Refusal(422, 'not_at_beach', {
    en: 'A clean-up counts only within 2 km of a surf spot. Take the photo at the beach.',
    ja: 'ビーチクリーンはサーフポイントから2km以内でのみ受け付けます。ビーチで撮影してください。',
  });
}

/** When this person's next photo can count, or null if one can now. */
export async function nextCleanupAt(db: Db, userId: string, now: Date): Promise<Date | null> {
  const day = localDay(now, JST);
  const done = await db.$count(
    cleanupChecks,
    and(eq(cleanupChecks.userId, userId), eq(cleanupChecks.day, day), eq(cleanupChecks.accepted, true)),
  );
  return done > 0 ? plusMs(fromWallClock(day, JST), DAY_MS) : null;
}

/** The verdict that this id already has. Refuses a new one after the day's accepted photo. */
async function earlierVerdict(
  db: Db,
  userId: string,
  id: string,
  now: Date,
): Promise<LitterVerdict | undefined> {
  const doneToday = await nextCleanupAt(db, userId, now);
  const [known] = await db.select().from(cleanupChecks).where(eq(cleanupChecks.id, id));
  if (known && known.userId !== userId) throw idTaken();
  if (known || !doneToday) return known;
  throw new Refusal(409, 'already_today', {
    en: 'Today’s clean-up has been counted. Come back tomorrow.',
    ja: '今日のビーチクリーンは参加済みです。また明日ご参加ください。',
  });
}

/** A camera's date names no zone, and no zone is over 12 hours behind UTC. The app's own photos carry no date. */
async function isOld(photo: Buffer, now: Date): Promise<boolean> {
  const { exif } = await withUntrustedImage(photo, PHOTO_LIMITS, (image) => image.metadata());
  const dates = [...(exif?.toString('latin1') ?? '').matchAll(/(20\d\d):(\d\d):(\d\d) (\d\d:\d\d)/g)];
  return dates.some(
    ([, year, month, day, time]) => new Date(`${year}-${month}-${day}T${time}Z`) < plusMs(now, -13 * HOUR_MS),
  );
}

async function judge(ctx: Context, photo: Buffer): Promise<LitterVerdict> {
  if (await isOld(photo, ctx.clock.now())) return { accepted: false, reason: 'old' };
  const answered = new AbortController();
  const late = sleep(MODEL_LIMIT_MS, null, { signal: answered.signal }).then(() => {
    throw new Refusal(503, 'check_timed_out', {
      en: 'The check took too long. Try again.',
      ja: '確認に時間がかかっています。もう一度お試しください。',
    });
  });
  return Promise.race([ctx.imageModel.checkLitter(photo), late]).finally(() => answered.abort());
}

/** The photo is read only once the cheap refusals are past, and lives no longer than this call. */
export async function checkCleanup(
  ctx: Context,
  userId: string,
  id: string,
  readPhoto: () => Promise<Buffer>,
): Promise<LitterVerdict> {
  const earlier = await earlierVerdict(ctx.db, userId, id, ctx.clock.now());
  if (earlier) return earlier;
  await ctx.rateLimit(ATTEMPTS, userId);
  const { accepted, reason } = await judge(ctx, await readPhoto());

  const now = ctx.clock.now();
  return inTurn(ctx, userId, async (tx) => {
    const meanwhile = await earlierVerdict(tx, userId, id, now);
    if (meanwhile) return meanwhile;
    const added = await tx
      .insert(cleanupChecks)
      .values({ id, userId, accepted, reason, day: localDay(now, JST), createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) throw idTaken();
    if (accepted)
      await recordTries(ctx, tx, { userId, delta: CLEANUP_TRIES, reason: 'cleanup', pot: 'earned' });
    return { accepted, reason };
  });
}
