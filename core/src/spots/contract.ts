import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, id, latitude, longitude, pageOf, pageQuery } from '../common/index.ts';

export const spotSchema = z.object({
  id,
  name: z.string(),
  nameJa: z.string().nullable(),
  region: z.string(),
  regionJa: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  countryCode: z.string(),
  timeZone: z.string(),
  forecastEnabled: z.boolean(),
});
export type Spot = z.infer<typeof spotSchema>;

export const spotsContract = {
  list: oc
    .route({ method: 'GET', path: '/spots', summary: 'Spots, nearest first when a position is given' })
    .input(pageQuery.extend({ lat: latitude.optional(), lon: longitude.optional() }))
    .output(pageOf(spotSchema)),
  get: oc.route({ method: 'GET', path: '/spots/{id}' }).input(byId).output(spotSchema),
};
