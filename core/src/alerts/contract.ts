import { oc } from '@orpc/contract';
import { z } from 'zod';
import { done, id, pageOf } from '../common/index.ts';
import { compassPointSchema } from '../forecasts/index.ts';

export const MAX_ALERT_WIND_KT = 60;
const knots = z.int().min(0).max(MAX_ALERT_WIND_KT).nullable().default(null);

export const spotAlertSchema = z
  .object({
    spotId: id,
    enabled: z.boolean(),
    minWindKt: knots,
    maxWindKt: knots,
    /** Where the wind may come from. Empty is anywhere. */
    windFrom: z.array(compassPointSchema).max(8).default([]),
  })
  .refine(({ minWindKt, maxWindKt }) => (minWindKt ?? 0) <= (maxWindKt ?? Infinity), {
    path: ['maxWindKt'],
    error: 'The maximum wind is below the minimum',
  });
export type SpotAlert = z.output<typeof spotAlertSchema>;

export const alertsContract = {
  list: oc.route({ method: 'GET', path: '/alerts' }).output(pageOf(spotAlertSchema)),
  set: oc.route({ method: 'PUT', path: '/alerts/{spotId}' }).input(spotAlertSchema).output(spotAlertSchema),
  remove: oc
    .route({ method: 'DELETE', path: '/alerts/{spotId}' })
    .input(z.object({ spotId: id }))
    .output(done),
};
