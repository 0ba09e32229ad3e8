import type { Track, Wave, WaveTotals } from '@surf/core/waves';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { tracks, waves, type WaveRow } from './tables.ts';

export const presentWave = ({ id, startAt, endAt, distanceM, topSpeedKmh, struckOut }: WaveRow): Wave => ({
  id,
  startAt: startAt.toISOString(),
  endAt: endAt.toISOString(),
  distanceM,
  topSpeedKmh,
  struckOut,
});

export const wavesWhere = async (db: Db, where: SQL): Promise<Wave[]> =>
  (await db.select().from(waves).where(where).orderBy(waves.startAt)).map(presentWave);

export async function tracksOfSession(
  db: Db,
  sessionId: string,
): Promise<{ tracks: Track[]; waves: Wave[] }> {
  const rows = await db.select().from(tracks).where(eq(tracks.sessionId, sessionId)).orderBy(tracks.startAt);
  return {
    tracks: rows.map((row) => ({
      ...row,
      startAt: row.startAt.toISOString(),
      endAt: row.endAt.toISOString(),
    })),
    waves: await wavesWhere(db, eq(waves.sessionId, sessionId)),
  };
}

/** A column: the totals of a session's id, or of a query that gives several. Null where none has a track. */
export const waveTotals = (sessionIds: SQL): SQL<WaveTotals | null> => sql`(
  select json_build_object(
    'count', count(wave.id), 'longestM', coalesce(max(wave.distance_m), 0), 'topSpeedKmh', coalesce(max(wave.top_speed_kmh), 0))
  from ${tracks} track left join ${waves} wave on wave.track_id = track.id and not wave.struck_out
  where track.session_id in (${sessionIds})
  having count(*) > 0)`;
