import type { Position } from '@surf/core/common';
import type { ImportedTrack, PathPoint, Surf } from '@surf/core/waves';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { idTaken, Refusal } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { sessionForTrack } from '../sessions/index.ts';
import { wavesChanged } from './events.ts';
import { readSurf } from './files/index.ts';
import { wavesWhere } from './read.ts';
import { tracks, waves, type TrackRow } from './tables.ts';

/** Between rides a surfer moves little, so one position in this many milliseconds draws the map. */
const PADDLING_STEP_MS = 5000;

/** Says where the surf was, so that the surfer can suggest the spot. */
export class NoSpotNearby extends Refusal {
  readonly position: Position;

  constructor(position: Position) {
    super(422, 'no_spot_nearby', {
      en: 'No known spot lies within 1 km of this track. Suggest the spot, and import the track again once it is added.',
      ja: 'この記録から1km以内に、登録済みのポイントがありません。ポイントを提案し、追加されたらもう一度取り込んでください。',
    });
    this.position = position;
  }
}

function pathOf({ fixes, waves: rides, startAt }: Surf): PathPoint[] {
  const path: PathPoint[] = [];
  let [keptAt, next] = [-Infinity, 0];
  for (const { at, lat, lon } of fixes) {
    while ((rides[next]?.endAt ?? Infinity) < at) next++;
    if (at < (rides[next]?.startAt ?? Infinity) && at - keptAt < PADDLING_STEP_MS) continue;
    path.push([(at - startAt) / 1000, Number(lat.toFixed(6)), Number(lon.toFixed(6))]);
    keptAt = at;
  }
  return path;
}

/** Nobody is in two surfs at once, so a track that shares time with a stored one is that surf, in whatever format. */
async function sameSurf(tx: Db, userId: string, surf: Surf): Promise<TrackRow | undefined> {
  const [known] = await tx
    .select()
    .from(tracks)
    .where(
      and(
        eq(tracks.userId, userId),
        lt(tracks.startAt, new Date(surf.endAt)),
        gt(tracks.endAt, new Date(surf.startAt)),
      ),
    )
    .orderBy(tracks.startAt)
    .limit(1);
  return known;
}

async function storeTrack(
  ctx: Context,
  tx: Db,
  { userId, id }: Pick<TrackRow, 'userId' | 'id'>,
  surf: Surf,
): Promise<TrackRow> {
  const session = await sessionForTrack(ctx, tx, userId, surf);
  if (!session) throw new NoSpotNearby(surf.peak);
  const owner = { userId, sessionId: session.id };
  const dated = ({
    startAt,
    endAt,
  }: Pick<Surf, 'startAt' | 'endAt'>): Pick<TrackRow, 'startAt' | 'endAt'> => ({
    startAt: new Date(startAt),
    endAt: new Date(endAt),
  });
  const [track] = await tx
    .insert(tracks)
    .values({ id, ...owner, ...dated(surf), shoreDeg: surf.shoreDeg, path: pathOf(surf) })
    .onConflictDoNothing()
    .returning();
  if (!track) throw idTaken();
  if (surf.waves.length > 0)
    await tx
      .insert(waves)
      .values(surf.waves.map((wave) => ({ ...wave, ...dated(wave), ...owner, trackId: id })));
  await ctx.emit(tx, wavesChanged, owner);
  return track;
}

/** The file itself is never stored. */
export async function importTrack(
  ctx: Context,
  whose: Pick<TrackRow, 'userId' | 'id'>,
  file: Buffer,
): Promise<ImportedTrack> {
  const surf = await readSurf(file);
  return inTurn(ctx, whose.userId, async (tx) => {
    const track = (await sameSurf(tx, whose.userId, surf)) ?? (await storeTrack(ctx, tx, whose, surf));
    return { sessionId: track.sessionId, waves: await wavesWhere(tx, eq(waves.trackId, track.id)) };
  });
}
