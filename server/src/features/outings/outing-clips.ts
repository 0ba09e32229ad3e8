import { id, instant, type Page, type PageQuery } from '@surf/core/common';
import type { OutingClip } from '@surf/core/outings';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/paging.ts';
import { notFound, orNotFound } from '../../platform/refusal.ts';
import { clips, notCancelled, presentOwnClip } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { resultsOf } from './results.ts';
import { clipsOf, findOuting } from './store.ts';
import { cameras } from './tables.ts';

export async function listOutingClips(
  ctx: Context,
  filmerId: string,
  outingId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OutingClip>> {
  const outing = orNotFound(await findOuting(ctx.db, filmerId, outingId));
  const after = readCursor(cursor, z.tuple([instant, id]));
  const later = after ? sql`(${clips.recordedStart}, ${clips.id}) > (${after[0]}, ${after[1]})` : undefined;
  const rows = await ctx.db
    .select()
    .from(clips)
    .where(and(clipsOf(outing), notCancelled, later))
    .orderBy(clips.recordedStart, clips.id)
    .limit(limit + 1);
  if (rows.length === 0 && !after) throw notFound();
  const results = await resultsOf(
    ctx,
    filmerId,
    clips.id,
    rows.map((clip) => clip.id),
  );
  const itsCameras = await ctx.db
    .select()
    .from(cameras)
    .where(and(eq(cameras.filmerId, filmerId), eq(cameras.outingId, outing.id)));
  const names = new Map(itsCameras.map((camera) => [camera.id, camera.name]));
  return toPage(
    rows,
    limit,
    (clip) => [clip.recordedStart, clip.id],
    async (clip) => ({
      ...(await presentOwnClip(ctx, clip)),
      cameraName: names.get(clip.cameraId) ?? '',
      ...results(clip.id),
    }),
  );
}
