import { oc } from '@orpc/contract';
import { z } from 'zod';
import { id, isoTime } from '../common/index.ts';

const level = z.object({ at: isoTime, heightCm: z.int() });

const tidesSchema = z.object({
  /** Empty outside Japan. Heights are above the chart datum, as in the agency's tables. */
  extremes: z.array(level.extend({ kind: z.enum(['high', 'low']) })),
  /** Every 20 minutes, from midnight to midnight. */
  curve: z.array(level),
  /** 大潮, 中潮, 小潮, 長潮 or 若潮. */
  cycle: z.enum(['spring', 'middle', 'neap', 'long', 'young']),
  sunrise: isoTime.nullable(),
  sunset: isoTime.nullable(),
  /** The gauge whose tide this is. */
  station: z.object({ name: z.string(), nameJa: z.string() }).nullable(),
  timeZone: z.string(),
});
export type Tides = z.infer<typeof tidesSchema>;

const calendarDay = z.iso
  .date()
  .refine((day) => day >= '1990' && day < '2100', { error: 'Expected a day between 1990 and 2099' });

export const tidesRoute = oc
  .route({
    method: 'GET',
    path: '/spots/{spotId}/tides',
    summary: 'The tide and the sun on a day at a spot; today by default',
  })
  .input(z.object({ spotId: id, day: calendarDay.optional() }))
  .output(tidesSchema);
