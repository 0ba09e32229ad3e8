import { firstWindow, hoursToAlertOn, isDailySummary, type WindRule } from '@surf/core/alerts';
import { HOUR_MS, isNight, JST, localDay, plusMs, toWallClock, type Locale } from '@surf/core/common';
import {
  compassName,
  compassPoint,
  shoreWind,
  shoreWindNames,
  windIn,
  windUnitFor,
  type ForecastHour,
  type WindUnit,
} from '@surf/core/forecasts';
import { spotName } from '@surf/core/spots';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/index.ts';
import type { Job } from '../feature.ts';
import { readForecast } from '../forecasts/index.ts';
import { notifyAll, type Notice } from '../notifications/index.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { spotAlerts } from './tables.ts';

function range(values: number[], dash: string): string {
  const [low, high] = [Math.round(Math.min(...values)), Math.round(Math.max(...values))];
  return low === high ? String(low) : `${low}${dash}${high}`;
}

const clockAt = (time: Date | string): string => toWallClock(time, JST).slice(11, 16);

function wording(
  spot: SpotRow,
  rule: WindRule,
  hours: ForecastHour[],
  chosen: WindUnit | null,
): Pick<Notice, 'title' | 'body'> {
  const [en, ja] = [spotName(spot, 'en'), spotName(spot, 'ja')];
  const knots = hours.map(({ windKt }) => windKt);
  const air = hours.flatMap(({ airC }) => airC ?? []);
  const degrees = hours.find(({ windKt }) => windKt === Math.max(...knots))?.windFromDeg ?? null;
  const from = degrees === null ? null : compassName(compassPoint(degrees));
  const [start, end] = [clockAt(hours[0]?.time ?? ''), clockAt(plusMs(hours.at(-1)?.time ?? '', HOUR_MS))];
  const speed = (locale: Locale, dash: string): string => {
    const unit = windUnitFor(chosen, locale);
    return `${range(
      knots.map((value) => windIn(unit, value)),
      dash,
    )} ${unit}`;
  };
  const shore = shoreWind(degrees, spot.facesDeg);
  const effect = shore && shoreWindNames[shore];
  return {
    title: isDailySummary(rule)
      ? { en: `Today at ${en}`, ja: `今日の${ja}` }
      : { en: `Your wind is on at ${en}`, ja: `${ja}、いい風になりそうです` },
    body: {
      en: `${start}–${end}: wind ${speed('en', '–')}${from ? ` from the ${from.en}` : ''}${effect ? `, ${effect.en.toLowerCase()}` : ''}${air.length > 0 ? `, ${range(air, ' to ')}°C` : ''}.`,
      ja: `${start}〜${end}、${from ? `${from.ja}の` : ''}風 ${speed('ja', '〜')}${effect ? `（${effect.ja}）` : ''}${air.length > 0 ? `、気温${range(air, '〜')}℃` : ''}。`,
    },
  };
}

export const sendWindAlerts: Job = {
  name: 'alerts.wind',
  cron: '1,31 * * * *',
  async run(ctx) {
    const now = ctx.clock.now();
    if (isNight(now)) return;
    const enabled = eq(spotAlerts.enabled, true);
    const watchedIds = ctx.db.select({ id: spotAlerts.spotId }).from(spotAlerts).where(enabled);
    for (const spot of await ctx.db.select().from(spots).where(inArray(spots.id, watchedIds))) {
      const today = hoursToAlertOn(await readForecast(ctx.db, spot, now), now);
      if (today.length === 0) continue;
      const alerts = await ctx.db
        .select({ alert: spotAlerts, unit: users.windUnit })
        .from(spotAlerts)
        .innerJoin(users, eq(users.id, spotAlerts.userId))
        .where(and(enabled, eq(spotAlerts.spotId, spot.id)));
      const shared = {
        kind: 'spot_alert',
        path: `/spots/${spot.id}`,
        spotId: spot.id,
        onceKey: `spot_alert ${spot.id} ${localDay(now, JST)}`,
      };
      const notices = alerts.flatMap(({ alert, unit }) => {
        const hours = firstWindow(alert, today);
        return hours.length > 0
          ? { ...shared, userId: alert.userId, ...wording(spot, alert, hours, unit) }
          : [];
      });
      await ctx.db.transaction((tx) => notifyAll(ctx, tx, notices));
    }
  },
};
