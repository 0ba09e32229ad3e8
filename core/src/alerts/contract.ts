import { oc } from '@orpc/contract';
import { z } from 'zod';
import { done, id, pageOf } from '../common/index.ts';
import { compassPointSchema } from '../forecasts/index.ts';

export const MAX_ALERT_WIND_KT = 60;
const knots = z.int().min(0).max(MAX_ALERT_WIND_KT).nullable();
const windFrom = z.array(compassPointSchema).max(8);

const spotAlertSchema = z
  .object({
    spotId: id,
    enabled: z.boolean(),
    minWindKt: knots.default(null),
    maxWindKt: knots.default(null),
    /** Where the wind may come from. Empty is anywhere. */
    windFrom: windFrom.default([]),
  })
  .refine(({ minWindKt, maxWindKt }) => (minWindKt ?? 0) <= (maxWindKt ?? Infinity), {
    path: ['maxWindKt'],
    error: 'The maximum wind is below the minimum',
  });
export type SpotAlert = z.output<typeof spotAlertSchema>;

const alertChangeSchema = z
  .object({ enabled: z.boolean(), minWindKt: knots, maxWindKt: knots, windFrom })
  .partial()
  .extend({ spotId: id });
export type AlertChange = z.infer<typeof alertChangeSchema>;

export const newAlert = (spotId: string): SpotAlert => spotAlertSchema.parse({ spotId, enabled: false });

/** A wind limit that is changed pushes the other along, so they never cross. */
export function changedAlert(alert: SpotAlert | undefined, change: AlertChange): SpotAlert {
  const { spotId, ...before } = alert ?? newAlert(change.spotId);
  const { enabled = before.enabled, minWindKt = before.minWindKt, maxWindKt = before.maxWindKt } = change;
  const changed = { spotId, enabled, minWindKt, maxWindKt, windFrom: change.windFrom ?? before.windFrom };
  if ((minWindKt ?? 0) <= (maxWindKt ?? Infinity)) return changed;
  const limit = change.minWindKt ?? maxWindKt;
  return { ...changed, minWindKt: limit, maxWindKt: limit };
}

export const alertsContract = {
  list: oc.route({ method: 'GET', path: '/alerts' }).output(pageOf(spotAlertSchema)),
  set: oc.route({ method: 'PUT', path: '/alerts/{spotId}' }).input(spotAlertSchema).output(spotAlertSchema),
  change: oc
    .route({ method: 'PATCH', path: '/alerts/{spotId}', summary: 'Change only the fields given' })
    .input(alertChangeSchema)
    .output(spotAlertSchema),
  remove: oc
    .route({ method: 'DELETE', path: '/alerts/{spotId}' })
    .input(z.object({ spotId: id }))
    .output(done),
};
