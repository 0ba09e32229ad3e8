import { HOUR_MS, plusMs } from '@surf/core/common';
import { z } from 'zod';
import type { Clock } from '../../platform/clock.ts';
import { askFeed, coordinates } from './request.ts';
import type { Feed } from './source.ts';

const time = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const details = z.object({
  air_temperature: z.number().nullish(),
  wind_speed: z.number().min(0).nullish(),
  wind_from_direction: z.number().min(0).max(360).nullish(),
});

/** A Locationforecast 2.0 reply, compact or complete. */
export const metNorwayReply = z
  .object({
    properties: z.object({
      meta: z.object({ updated_at: time }),
      timeseries: z.array(z.object({ time, data: z.object({ instant: z.object({ details }) }) })).min(1),
    }),
  })
  .transform(({ properties: { meta, timeseries } }) => ({
    issuedAt: meta.updated_at,
    readings: timeseries.map((step) => ({ time: step.time.toISOString(), ...step.data.instant.details })),
  }));

/** MET Norway's terms ask for a User-Agent that says how to reach the operator. */
export const metNorway = (baseUrl: string, contact: string, clock: Clock): Feed => ({
  origin: 'met-norway',
  async fetch(place, lastModified) {
    const [lat, lon] = coordinates(place);
    const url = new URL(`/weatherapi/locationforecast/2.0/compact?lat=${lat}&lon=${lon}`, baseUrl);
    const response = await askFeed(url, {
      'User-Agent': `SurfClips/1 ${contact}`,
      ...(lastModified && { 'If-Modified-Since': lastModified }),
    });
    const expires = Date.parse(response.headers.get('Expires') ?? '');
    const expiresAt = Number.isNaN(expires) ? plusMs(clock.now(), HOUR_MS) : new Date(expires);
    if (response.status === 304) return { edition: null, expiresAt };
    const reply = metNorwayReply.parse(await response.json());
    return { edition: { ...reply, lastModified: response.headers.get('Last-Modified') }, expiresAt };
  },
});
