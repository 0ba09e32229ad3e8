import { JST, localDay, type Locale } from '@surf/core/common';
import { spotName, spotRegion } from '@surf/core/spots';
import { eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toCsv } from '../../platform/csv.ts';
import { orNotFound } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { sessionEnd, sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { waveTotals } from '../waves/index.ts';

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

/** Oldest first, with each spot's own clock. */
export async function logCsv(
  { db, clock }: Context,
  userId: string,
  locale: Locale,
): Promise<{ fileName: string; csv: string }> {
  const now = clock.now();
  const end = sessionEnd(now);
  const found = await db
    .select({
      day: onSpotClock(sessions.startAt, 'YYYY-MM-DD'),
      start: onSpotClock(sessions.startAt, 'HH24:MI'),
      end: sql<
        string | null
      >`case when ${sessions.endAt} is not null or ${end} < ${now.toISOString()} then ${onSpotClock(end, 'HH24:MI')} end`,
      minutes: sql<number>`greatest(0, round(extract(epoch from ${end} - ${sessions.startAt}) / 60))::int`,
      spotId: sessions.spotId,
      rating: sessions.rating,
      note: sessions.note,
      source: sessions.source,
      board: sessions.board,
      waves: waveTotals(sql`${sessions.id}`),
    })
    .from(sessions)
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.startAt, sessions.id);
  const visited = await db
    .select()
    .from(spots)
    .where(inArray(spots.id, [...new Set(found.map(({ spotId }) => spotId))]));
  const spotsById = new Map(visited.map((spot) => [spot.id, spot]));
  const lines = found.map(({ day, start, end, minutes, spotId, rating, note, source, board, waves }) => {
    const spot = orNotFound(spotsById.get(spotId));
    const place = [spotName(spot, locale), spotRegion(spot, locale), spot.timeZone];
    return [
      day,
      start,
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
