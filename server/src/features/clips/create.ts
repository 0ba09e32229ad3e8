import { randomUUID } from 'node:crypto';
import { clipProblems, sizeProblem, type NewClip } from '@surf/core/clips';
import { HOUR_MS, plusMs } from '@surf/core/common';
import { Upload } from '@tus/server';
import { and, between, eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { idTaken, Refusal } from '../../platform/refusal.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { getSpot } from '../spots/index.ts';
import { clips, type ClipRow } from './tables.ts';

async function outingNear(tx: Db, filmerId: string, spotId: string, time: Date): Promise<string> {
  const nearby = between(clips.recordedStart, plusMs(time, -3 * HOUR_MS), plusMs(time, 3 * HOUR_MS));
  const [neighbour] = await tx
    .select({ outingId: clips.outingId })
    .from(clips)
    .where(and(eq(clips.filmerId, filmerId), eq(clips.spotId, spotId), nearby))
    .limit(1);
  return neighbour?.outingId ?? randomUUID();
}

/** Registers a clip and opens its upload. Sending the same id again gives the same clip. */
export async function createClip(ctx: Context, filmerId: string, input: NewClip): Promise<ClipRow> {
  const problem = sizeProblem(input.sizeBytes);
  if (problem) throw new Refusal(422, problem, clipProblems[problem]);
  await getSpot(ctx.db, input.spotId);
  const recordedStart = new Date(input.recordedStart);

  return ctx.db.transaction(async (tx) => {
    await tx.update(users).set({ isFilmer: true }).where(eq(users.id, filmerId));
    const [known] = await tx.select().from(clips).where(eq(clips.id, input.id));
    if (known && known.filmerId !== filmerId) throw idTaken();
    if (known) return known;
    const outingId = input.outingId ?? (await outingNear(tx, filmerId, input.spotId, recordedStart));
    const clip = onlyRow(
      await tx
        .insert(clips)
        .values({
          ...input,
          filmerId,
          outingId,
          recordedStart,
          recordedEnd: recordedStart,
          state: 'uploading',
          createdAt: ctx.clock.now(),
        })
        .returning(),
    );
    await ctx.storage.uploads.create(new Upload({ id: clip.id, size: clip.sizeBytes, offset: 0 }));
    return clip;
  });
}
