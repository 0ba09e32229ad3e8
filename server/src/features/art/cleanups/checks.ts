import { setTimeout as sleep } from 'node:timers/promises';
import { CLEANUP_TRIES } from '@surf/core/art';
import { DAY_MS, fromWallClock, JST, localDay, plusMs } from '@surf/core/common';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../platform/database/index.ts';
import { idTaken, Refusal } from '../../../platform/refusal.ts';
import { MODEL_LIMIT_MS, type LitterVerdict } from '../../../services/image-model/index.ts';
import { inTurn } from '../../accounts/index.ts';
import { recordTries } from '../tries.ts';
import type { Context } from '../../context.ts';
import { cleanupChecks } from './tables.ts';

const ATTEMPTS = { name: 'clean-up photos', times: 10, perS: 3600 };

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

async function judge(ctx: Context, photo: Buffer): Promise<LitterVerdict> {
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
