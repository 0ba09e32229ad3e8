import type { NewClip } from '@surf/core/clips';
import { groupIntoOutings, reachOf, type Filmed } from '@surf/core/outings';
import { and, between, eq, inArray, ne, notInArray } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { clips, notCancelled, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import {
  addCamera,
  clipsOf,
  findOuting,
  isOuting,
  linksOf,
  mergeOuting,
  moveInto,
  startOuting,
} from './store.ts';
import { shareLinks } from './sharing/tables.ts';
import { outings, type OutingRow } from './tables.ts';

// Everything here runs in the filmer's turn (`inTurn`), so that two requests cannot each start the same outing.

type Visit = (Filmed & { spotId: string })[];

/** The outings that the grouping rule puts a visit in, oldest first. Clips in `unplaced` have no say. */
async function outingsReached(
  tx: Db,
  filmerId: string,
  visit: Visit,
  unplaced: string[] = [],
): Promise<OutingRow[]> {
  const { spotId, placeholder } = onlyRow(visit);
  const { fromMs, toMs } = reachOf(visit);
  const near = tx
    .select({ id: clips.outingId })
    .from(clips)
    .where(
      and(
        eq(clips.filmerId, filmerId),
        eq(clips.spotId, spotId),
        between(clips.recordedStart, new Date(fromMs), new Date(toMs)),
        (placeholder ? eq : ne)(clips.timeSource, 'unknown'),
        notCancelled,
        notInArray(clips.id, unplaced),
      ),
    );
  return tx
    .select()
    .from(outings)
    .where(and(eq(outings.filmerId, filmerId), eq(outings.spotId, spotId), inArray(outings.id, near)))
    .orderBy(outings.createdAt, outings.id);
}

/** Clips can arrive in any order, so a late one may show that two outings are one. The oldest stays. */
async function unite(tx: Db, reached: OutingRow[]): Promise<OutingRow | undefined> {
  const [oldest, ...others] = reached;
  for (const other of others) if (oldest && !other.named) await mergeOuting(tx, other, oldest);
  return oldest;
}

const isEmptyBut = async (tx: Db, outing: OutingRow, ids: string[]): Promise<boolean> =>
  (await tx.$count(clips, and(clipsOf(outing), ne(clips.state, 'removed'), notInArray(clips.id, ids)))) === 0;

/** The outing that a client names, unless that has clips at another spot. */
async function namedOuting(
  ctx: Context,
  tx: Db,
  wanted: Pick<OutingRow, 'filmerId' | 'id' | 'spotId'>,
): Promise<OutingRow | undefined> {
  const { spotId } = wanted;
  const outing = (await findOuting(tx, wanted.filmerId, wanted.id)) ?? (await startOuting(ctx, tx, wanted));
  if (outing.spotId === spotId) return outing;
  if (!(await isEmptyBut(tx, outing, []))) return undefined;
  return onlyRow(await tx.update(outings).set({ spotId }).where(isOuting(outing)).returning());
}

/** The outing and camera of a clip that is about to be registered. */
export async function placeNewClip(
  ctx: Context,
  tx: Db,
  filmerId: string,
  { outingId, spotId, camera, recordedStart, timeSource }: NewClip,
): Promise<Pick<ClipRow, 'outingId' | 'cameraId'>> {
  const visit = [{ spotId, startMs: Date.parse(recordedStart), placeholder: timeSource === 'unknown' }];
  const outing =
    (outingId ? await namedOuting(ctx, tx, { filmerId, spotId, id: outingId }) : undefined) ??
    (await unite(tx, await outingsReached(tx, filmerId, visit))) ??
    (await startOuting(ctx, tx, { filmerId, spotId }));
  return { outingId: outing.id, cameraId: await addCamera(tx, outing, camera) };
}

const visitsOf = (rows: ClipRow[]): (ClipRow & Filmed)[][] =>
  groupIntoOutings(
    rows.map((clip) => ({
      ...clip,
      startMs: clip.recordedStart.getTime(),
      placeholder: clip.timeSource === 'unknown',
    })),
  );

/** A clip at a wrong time may have held two visits together. They part, unless a card may already show them both. */
async function splitAtGaps(ctx: Context, tx: Db, outing: OutingRow): Promise<void> {
  if (outing.named || (await tx.$count(shareLinks, linksOf(tx, outing))) > 0) return;
  const rows = await tx
    .select()
    .from(clips)
    .where(and(clipsOf(outing), ne(clips.state, 'removed')));
  for (const visit of visitsOf(rows).slice(1)) {
    const own = await startOuting(ctx, tx, { filmerId: outing.filmerId, spotId: outing.spotId });
    await moveInto(
      tx,
      own,
      inArray(
        clips.id,
        visit.map(({ id }) => id),
      ),
    );
  }
}

/**
 * Puts clips whose spot or time has changed in the outings that they now belong to.
 * An outing whose clips all move goes with them, so its printed card still shows them.
 */
export async function placeMovedClips(
  ctx: Context,
  tx: Db,
  filmerId: string,
  moved: ClipRow[],
): Promise<void> {
  const homeOf = async (id: string): Promise<OutingRow> => orNotFound(await findOuting(tx, filmerId, id));
  const leaving: ClipRow[] = [];
  for (const [outingId, own] of Map.groupBy(moved, (clip) => clip.outingId)) {
    const { named, spotId } = await homeOf(outingId);
    leaving.push(...own.filter((clip) => !named || clip.spotId !== spotId));
  }
  let unplaced = leaving.map(({ id }) => id);

  for (const visit of visitsOf(leaving)) {
    const { spotId } = onlyRow(visit);
    const ids = visit.map(({ id }) => id);
    const emptied = new Map<string, OutingRow>();
    for (const outingId of new Set(visit.map((clip) => clip.outingId))) {
      const outing = await homeOf(outingId);
      if (await isEmptyBut(tx, outing, unplaced)) emptied.set(outing.id, outing);
    }
    const reached = await outingsReached(tx, filmerId, visit, unplaced);
    const carried = [...emptied.values()].filter(({ id }) => !reached.some((outing) => outing.id === id));
    const home = {
      ...((await unite(tx, reached)) ??
        carried.shift() ??
        (await startOuting(ctx, tx, { filmerId, spotId }))),
      spotId,
    };
    await tx.update(outings).set({ spotId }).where(isOuting(home));
    unplaced = unplaced.filter((id) => !ids.includes(id));
    await moveInto(tx, home, inArray(clips.id, ids));
    for (const outing of carried) await mergeOuting(tx, outing, home);
  }
  for (const id of new Set(leaving.map(({ outingId }) => outingId)))
    await splitAtGaps(ctx, tx, await homeOf(id));
}
