import { JST, localDay, MINUTE_MS, type Locale } from '@surf/core/common';
import { asOf, sessionLengthMs, toClockTimes } from '@surf/core/sessions';
import { spotName, spotRegion } from '@surf/core/spots';
import { eq, inArray } from 'drizzle-orm';
import { toCsv } from '../../platform/csv.ts';
import { orNotFound } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { presentSession, sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';

const words = {
  en: {
    header: ['Date', 'Start', 'End', 'Minutes', 'Spot', 'Region', 'Time zone', 'Rating', 'Note', 'Source'],
    checkin: 'Check-in',
    manual: 'Manual',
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
    ],
    checkin: 'チェックイン',
    manual: '手入力',
  },
};

/** Oldest first, with each spot's own clock. */
export async function logCsv(
  { db, clock }: Context,
  userId: string,
  locale: Locale,
): Promise<{ fileName: string; csv: string }> {
  const now = clock.now();
  const found = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.startAt, sessions.id);
  const visited = await db
    .select()
    .from(spots)
    .where(inArray(spots.id, [...new Set(found.map(({ spotId }) => spotId))]));
  const spotsById = new Map(visited.map((spot) => [spot.id, spot]));
  const lines = found.map((row) => {
    const spot = orNotFound(spotsById.get(row.spotId));
    const session = asOf(presentSession(row), now);
    const { day, start, end } = toClockTimes(session.startAt, session.endAt ?? now, spot.timeZone);
    return [
      day,
      start,
      session.endAt && end,
      Math.round(sessionLengthMs(session, now) / MINUTE_MS),
      spotName(spot, locale),
      spotRegion(spot, locale),
      spot.timeZone,
      session.rating,
      session.note,
      words[locale][session.source],
    ];
  });
  return { fileName: `surf-log-${localDay(now, JST)}.csv`, csv: toCsv([words[locale].header, ...lines]) };
}
