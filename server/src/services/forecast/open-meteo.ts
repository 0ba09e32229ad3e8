import { HOUR_MS, plusMs } from '@surf/core/common';
import { z } from 'zod';
import type { Clock } from '../../platform/clock.ts';
import { askFeed, coordinates } from './request.ts';
import type { Feed } from './source.ts';

// Its wave models run a few times a day, and calls are paid for.
const REFRESH_MS = 3 * HOUR_MS;

const values = z.array(z.number().nullable()).default([]);
const variables = {
  wave_height: values,
  wave_period: values,
  sea_level_height_msl: values,
  sea_surface_temperature: values,
};
const replySchema = z.object({
  utc_offset_seconds: z.int(),
  // Times are local and carry no offset.
  hourly: z.object({ time: z.array(z.iso.datetime({ local: true })), ...variables }),
});

export const openMeteoMarine = (baseUrl: string, apikey: string, clock: Clock): Feed => ({
  origin: 'open-meteo',
  async fetch(place) {
    const [latitude, longitude] = coordinates(place);
    const hourly = Object.keys(variables).join();
    const query = new URLSearchParams({ latitude, longitude, hourly, forecast_days: '4', apikey });
    const response = await askFeed(new URL(`/v1/marine?${query.toString()}`, baseUrl));
    const reply = replySchema.parse(await response.json());
    const { time: times, ...series } = reply.hourly;
    const readings = times.map((time, index) => ({
      ...Object.fromEntries(Object.entries(series).map(([name, list]) => [name, list[index] ?? null])),
      time: plusMs(`${time}Z`, -reply.utc_offset_seconds * 1000).toISOString(),
    }));
    return {
      edition: { issuedAt: clock.now(), readings, lastModified: null },
      expiresAt: plusMs(clock.now(), REFRESH_MS),
    };
  },
});
