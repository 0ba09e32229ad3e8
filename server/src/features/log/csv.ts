import { JST, localDay, type Locale } from '@surf/core/common';
import { spotName, spotRegion } from '@surf/core/spots';
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toCsv } from '../../platform/csv.ts';
import { orNotFound } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { sessionEnd, sessions, type SessionRow } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { tracks, waveTotals } from '../waves/index.ts';

const words = {
  en: {
    header: [
      'Date',
      'Start',
      'End',
      'Minutes',
      'Spot',
      'Region',
      'Time zone',
      'Rating',
      'Note',
      'Source',
      'Board',
      'Waves',
    ],
    checkin: 'Check-in',
    manual: 'Manual',
    watch: 'Watch',
  },
  ja: {
    header: [
      '日付',
      '開始',
      '終了',
      '時間（分）',
      'ポイント',
      '地域',
      'タイムゾーン',
      '評価',
      'メモ',
      '記録方法',
      'ボード',
      '波の本数',
    ],
    checkin: 'チェックイン',
    manual: '手入力',
    watch: 'ウォッチ',
  },
};

/** Postgres converts thousands of times several times faster than Intl does. */
const onSpotClock = (time: SQLWrapper, pattern: string): SQL<string> =>
  sql`to_char(${time} at time zone ${spots.timeZone}, ${pattern})`;

type Line = Pick<SessionRow, 'spotId' | 'rating' | 'note' | 'source' | 'board'> & {
  /** The day and the time, with a space between. */
  start: string;
  end: string | null;
  minutes: number;
  waves: { count: number } | null;
};

/** Oldest first, with each spot's own clock. */
export async function logCsv(
  { db, clock }: Context,
  userId: string,
  locale: Locale,
): Promise<{ fileName: string; csv: string }> {
  const now = clock.now();
  const end = sessionEnd(now);
  // As plain SQL: drizzle's mapping of each cell would be a fifth of the time.
  const { rows: found } = await db.execute<Line>(sql`
    select ${onSpotClock(sessions.startAt, 'YYYY-MM-DD HH24:MI')} as start,
      case when ${sessions.endAt} is not null or ${end} < ${now.toISOString()} then ${onSpotClock(end, 'HH24:MI')} end as "end",
      greatest(0, floor(date_part('epoch', ${end} - ${sessions.startAt}) / 60 + 0.5))::int as minutes,
      ${sessions.spotId} as "spotId", ${sessions.rating}, ${sessions.note}, ${sessions.source}, ${sessions.board},
      case when ${sessions.id} in (select ${tracks.sessionId} from ${tracks} where ${tracks.userId} = ${userId})
        then ${waveTotals(sql`${sessions.id}`)} end as waves
    from ${sessions} join ${spots} on ${spots.id} = ${sessions.spotId}
    where ${sessions.userId} = ${userId} order by ${sessions.startAt}, ${sessions.id}`);
  const visited = await db
    .select()
    .from(spots)
    .where(inArray(spots.id, [...new Set(found.map(({ spotId }) => spotId))]));
  const spotsById = new Map(visited.map((spot) => [spot.id, spot]));
  const lines = found.map(({ start, end, minutes, spotId, rating, note, source, board, waves }) => {
    const spot = orNotFound(spotsById.get(spotId));
    const place = [spotName(spot, locale), spotRegion(spot, locale), spot.timeZone];
    return [
      ...start.split(' '),
      end,
      minutes,
      ...place,
      rating,
      note,
      words[locale][source],
      board,
      waves?.count ?? null,
    ];
  });
  return { fileName: `surf-log-${localDay(now, JST)}.csv`, csv: toCsv([words[locale].header, ...lines]) };
}
