import { oc } from '@orpc/contract';
import { z } from 'zod';
import { id, instant, isoTime, latitude, longitude, pageOf, pageQuery } from '../common/index.ts';

export const sessionSchema = z.object({
  id,
  spotId: id,
  startAt: isoTime,
  endAt: isoTime.nullable(),
  state: z.enum(['active', 'closed']),
  source: z.enum(['checkin', 'manual']),
});
export type Session = z.infer<typeof sessionSchema>;

export const checkInSchema = z.object({ id, spotId: id, lat: latitude, lon: longitude, at: instant });
export const manualSessionSchema = z.object({ id, spotId: id, startAt: instant, endAt: instant });
export type CheckIn = z.infer<typeof checkInSchema>;
export type ManualSession = z.infer<typeof manualSessionSchema>;

export const sessionsContract = {
  checkIn: oc.route({ method: 'POST', path: '/check-ins' }).input(checkInSchema).output(sessionSchema),
  checkOut: oc
    .route({ method: 'POST', path: '/sessions/{id}/check-out' })
    .input(z.object({ id, at: instant }))
    .output(sessionSchema),
  add: oc.route({ method: 'POST', path: '/sessions' }).input(manualSessionSchema).output(sessionSchema),
  list: oc.route({ method: 'GET', path: '/sessions' }).input(pageQuery).output(pageOf(sessionSchema)),
};
