import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, done, id, latitude, longitude, pageOf, pageQuery, userText } from '../common/index.ts';

export const spotSchema = z.object({
  id,
  name: z.string(),
  nameJa: z.string().nullable(),
  region: z.string(),
  regionJa: z.string().nullable(),
  /** The name in hiragana. */
  reading: z.string().nullable(),
  /** Separated by slashes. */
  otherNames: z.string().nullable(),
  town: z.string().nullable(),
  townJa: z.string().nullable(),
  /** The stretch of coast that surfers name, such as Shonan. */
  area: z.string().nullable(),
  areaJa: z.string().nullable(),
  /** The compass bearing from the beach out to sea. */
  facesDeg: z.number().nullable(),
  lat: z.number(),
  lon: z.number(),
  countryCode: z.string(),
  timeZone: z.string(),
  forecastEnabled: z.boolean(),
});
export type Spot = z.infer<typeof spotSchema>;

export const MAX_SPOT_NAME = 80;
export const MAX_SUGGESTION_NOTE = 500;

/** A missing spot, or with `spotId` a better pin for a known one. */
export const suggestionSchema = z.object({
  id,
  spotId: id.optional(),
  name: userText(MAX_SPOT_NAME).min(1),
  lat: latitude,
  lon: longitude,
  note: userText(MAX_SUGGESTION_NOTE).default(''),
});

export const spotsContract = {
  list: oc
    .route({ method: 'GET', path: '/spots', summary: 'Spots, nearest first when a position is given' })
    .input(pageQuery.extend({ lat: latitude.optional(), lon: longitude.optional() }))
    .output(pageOf(spotSchema)),
  get: oc.route({ method: 'GET', path: '/spots/{id}' }).input(byId).output(spotSchema),
  suggest: oc
    .route({ method: 'POST', path: '/spot-suggestions', summary: 'Suggest a missing spot or a better pin' })
    .input(suggestionSchema)
    .output(done),
  map: oc
    .route({ method: 'GET', path: '/map', summary: 'The public Mapbox token, if the operator has set one' })
    .output(z.object({ mapboxToken: z.string().nullable() })),
};
