import { randomUUID } from 'node:crypto';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { clips, refileClips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { filmerTerms } from '../purchases/tables.ts';
import { shareLinks } from './sharing/tables.ts';
import { cameras, mergedOutings, outings, type OutingRow } from './tables.ts';

export const isOuting = ({ filmerId, id }: Pick<OutingRow, 'filmerId' | 'id'>): SQL | undefined =>
  and(eq(outings.filmerId, filmerId), eq(outings.id, id));

export const clipsOf = ({ filmerId, id }: Pick<OutingRow, 'filmerId' | 'id'>): SQL | undefined =>
  and(eq(clips.filmerId, filmerId), eq(clips.outingId, id));

/** An outing's link, and those of the outings that were merged into it. */
export function linksOf(db: Db, { filmerId, id }: OutingRow): SQL | undefined {
  const merged = db
    .select({ id: mergedOutings.outingId })
    .from(mergedOutings)
    .where(and(eq(mergedOutings.filmerId, filmerId), eq(mergedOutings.intoId, id)));
  return and(
    eq(shareLinks.filmerId, filmerId),
    or(eq(shareLinks.outingId, id), inArray(shareLinks.outingId, merged)),
  );
}

/** The filmer's outing with this id, or the one that it has been merged into. */
export async function findOuting(db: Db, filmerId: string, id: string): Promise<OutingRow | undefined> {
  const mergedInto = db
    .select({ id: mergedOutings.intoId })
    .from(mergedOutings)
    .where(and(eq(mergedOutings.filmerId, filmerId), eq(mergedOutings.outingId, id)));
  const [outing] = await db
    .select()
    .from(outings)
    .where(and(eq(outings.filmerId, filmerId), eq(outings.id, sql`coalesce(${mergedInto}, ${id})`)));
  return outing;
}

export const startOuting = async (
  ctx: Context,
  tx: Db,
  { filmerId, spotId, id }: { filmerId: string; spotId: string; id?: string },
): Promise<OutingRow> =>
  onlyRow(
    await tx
      .insert(outings)
      .values({
        filmerId,
        spotId,
        id: id ?? randomUUID(),
        named: Boolean(id),
        createdAt: ctx.clock.now(),
        sessionPrice: sql`(select ${filmerTerms.sessionPrice} from ${filmerTerms} where ${filmerTerms.filmerId} = ${filmerId})`,
      })
      .returning(),
  );

/** Gives the id of the outing's row for this camera, or of the one that clips with no camera share. */
export async function addCamera(
  tx: Db,
  outing: OutingRow,
  camera?: { id: string; name?: string },
): Promise<string> {
  const id = camera?.id ?? outing.id;
  await tx
    .insert(cameras)
    .values({ filmerId: outing.filmerId, outingId: outing.id, id, name: camera?.name })
    .onConflictDoNothing();
  return id;
}

/** Puts the clips that `which` picks in an outing, each with its camera. */
export async function moveInto(tx: Db, outing: OutingRow, which: SQL | undefined): Promise<void> {
  const used = await tx
    .selectDistinct({ camera: cameras })
    .from(clips)
    .innerJoin(
      cameras,
      and(
        eq(cameras.filmerId, clips.filmerId),
        eq(cameras.outingId, clips.outingId),
        eq(cameras.id, clips.cameraId),
      ),
    )
    .where(which);
  for (const { camera } of used) {
    const cameraId = await addCamera(tx, outing, camera.id === camera.outingId ? undefined : camera);
    await refileClips(tx, and(which, eq(clips.outingId, camera.outingId), eq(clips.cameraId, camera.id)), {
      outingId: outing.id,
      cameraId,
    });
  }
}

/** `into` takes the other's clips, id and links, and any of its settings that it lacks itself. */
export async function mergeOuting(tx: Db, merged: OutingRow, into: OutingRow): Promise<void> {
  const { filmerId } = into;
  await moveInto(tx, into, clipsOf(merged));
  await tx
    .update(mergedOutings)
    .set({ intoId: into.id })
    .where(and(eq(mergedOutings.filmerId, filmerId), eq(mergedOutings.intoId, merged.id)));
  await tx.insert(mergedOutings).values({ filmerId, outingId: merged.id, intoId: into.id });
  const kept = onlyRow(await tx.select().from(outings).where(isOuting(into)));
  const lacking = Object.entries(merged).filter(([key]) => kept[key as keyof OutingRow] === null);
  if (lacking.length > 0) await tx.update(outings).set(Object.fromEntries(lacking)).where(isOuting(into));
}
