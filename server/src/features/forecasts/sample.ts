import { DAY_MS, HOUR_MS } from '@surf/core/common';
import { FORECAST_SPAN_MS } from '@surf/core/forecasts';
import type { Reading } from '../../services/forecast/index.ts';

const RADIANS = Math.PI / 180;
const MONSOON = { fromDeg: 325, speedMs: 3.5 };

/** 1 in early August, and -1 in early February. */
const summerAt = (timeMs: number): number =>
  Math.cos((2 * Math.PI * (timeMs - Date.UTC(2026, 7, 5))) / (365.25 * DAY_MS));

/** Moves a reading to another time of year: the air follows the season, and winter adds its north-west wind. */
function inSeason(reading: Reading, timeMs: number, lat: number): Reading {
  const summer = summerAt(timeMs);
  const warming = (5.8 + 0.38 * (lat - 26)) * (summer - summerAt(Date.parse(reading.time)));
  const monsoonMs = MONSOON.speedMs * Math.max(0, -summer);
  const [east = 0, north = 0] = [Math.sin, Math.cos].map(
    (part) =>
      (reading.wind_speed ?? 0) * part((reading.wind_from_direction ?? 0) * RADIANS) +
      monsoonMs * part(MONSOON.fromDeg * RADIANS),
  );
  return {
    time: new Date(timeMs).toISOString(),
    air_temperature: Number(((reading.air_temperature ?? 0) + warming).toFixed(1)),
    wind_speed: Math.hypot(east, north),
    wind_from_direction: Math.round(Math.atan2(east, north) / RADIANS + 360) % 360,
  };
}

/** The sample plays in a loop of two days, so each reading keeps its hour of the day. */
export function playSample(readings: Reading[], lat: number, now: Date): Reading[] {
  const from = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  const moved = readings.map((reading) => {
    const time = Date.parse(reading.time);
    return inSeason(reading, time + Math.ceil((from - time) / FORECAST_SPAN_MS) * FORECAST_SPAN_MS, lat);
  });
  return moved.sort((a, b) => a.time.localeCompare(b.time));
}
