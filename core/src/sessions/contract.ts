import { oc } from '@orpc/contract';
import { z } from 'zod';
import {
  byId,
  done,
  id,
  instant,
  isoTime,
  latitude,
  longitude,
  pageOf,
  pageQuery,
  userText,
} from '../common/index.ts';

export const MAX_SESSION_NOTE = 1000;
export const MAX_BOARD_NAME = 60;
export const MAX_RATING = 5;

export const sessionSchema = z.object({
  id,
  spotId: id,
  startAt: isoTime,
  endAt: isoTime.nullable(),
  state: z.enum(['active', 'closed']),
  source: z.enum(['checkin', 'manual', 'watch']),
  /** Its end is a guess: the time limit, the next check-in or being far away closed it. */
  autoClosed: z.boolean(),
  board: z.string(),
  note: z.string(),
  rating: z.int().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

const checkInSchema = z.object({ id, spotId: id, lat: latitude, lon: longitude, at: instant });
const checkOutSchema = z.object({
  id,
  at: instant,
  /** The surfer did not say so: the app found itself far away, and reckoned back. */
  guessed: z.boolean().optional(),
});
const manualSessionSchema = z.object({
  id,
  spotId: id,
  startAt: instant,
  endAt: instant,
  board: userText(MAX_BOARD_NAME).optional(),
  note: userText(MAX_SESSION_NOTE).optional(),
  rating: z.int().min(1).max(MAX_RATING).nullable().optional(),
});
const sessionEditSchema = manualSessionSchema.partial().extend({ id });
export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckOut = z.infer<typeof checkOutSchema>;
export type ManualSession = z.infer<typeof manualSessionSchema>;
export type SessionEdit = z.infer<typeof sessionEditSchema>;

export const sessionsContract = {
  checkIn: oc
    .route({
      method: 'POST',
      path: '/check-ins',
      summary: 'Start a session. The position is checked, not stored',
    })
    .input(checkInSchema)
    .output(sessionSchema),
  checkOut: oc
    .route({ method: 'POST', path: '/sessions/{id}/check-out' })
    .input(checkOutSchema)
    .output(sessionSchema),
  resume: oc
    .route({ method: 'POST', path: '/sessions/{id}/resume', summary: 'Undo a check-out' })
    .input(byId)
    .output(sessionSchema),
  add: oc
    .route({ method: 'POST', path: '/sessions', summary: 'Add a past session' })
    .input(manualSessionSchema)
    .output(sessionSchema),
  edit: oc.route({ method: 'PATCH', path: '/sessions/{id}' }).input(sessionEditSchema).output(sessionSchema),
  remove: oc.route({ method: 'DELETE', path: '/sessions/{id}' }).input(byId).output(done),
  get: oc.route({ method: 'GET', path: '/sessions/{id}' }).input(byId).output(sessionSchema),
  list: oc.route({ method: 'GET', path: '/sessions' }).input(pageQuery).output(pageOf(sessionSchema)),
};
