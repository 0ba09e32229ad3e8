import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, id, pageOf, pageQuery } from '../common/index.ts';
import { sessionSchema } from '../sessions/index.ts';

export const FIRST_LOG_YEAR = 1989;
const LAST_LOG_YEAR = 2100;
/** A clip counts as recent at its spot for this long after it was filmed. */
export const RECENT_CLIP_DAYS = 7;

const year = z.int().min(FIRST_LOG_YEAR).max(LAST_LOG_YEAR);
export const logDay = z.iso.date().refine((day) => year.safeParse(Number(day.slice(0, 4))).success, {
  error: `Expected a day between ${FIRST_LOG_YEAR} and ${LAST_LOG_YEAR}`,
});

/** How many clips there are, and the first few. */
const clipSample = z.object({ clipCount: z.int(), clips: z.array(z.object({ id, thumbUrl: z.string() })) });
export type ClipSample = z.infer<typeof clipSample>;

const logEntrySchema = sessionSchema.extend(clipSample.shape);
export type LogEntry = z.infer<typeof logEntrySchema>;

const yearInReviewSchema = z.object({
  year: z.int(),
  sessions: z.int(),
  /** Time that two sessions share counts once. */
  hours: z.number(),
  days: z.int(),
  spots: z.int(),
  longestStreak: z.int(),
  clipsBought: z.int(),
  /** Sessions in each month, from January. */
  months: z.array(z.int()),
  topSpots: z.array(z.object({ spotId: id, sessions: z.int(), hours: z.number() })),
});
export type YearInReview = z.infer<typeof yearInReviewSchema>;

export const logContract = {
  entries: oc
    .route({ method: 'GET', path: '/log', summary: 'Sessions with their clips, newest first' })
    .input(pageQuery.extend({ day: logDay.optional() }))
    .output(pageOf(logEntrySchema)),
  days: oc
    .route({ method: 'GET', path: '/log/days', summary: "Every day with a session, in its spot's zone" })
    .output(z.object({ days: z.array(z.string()) })),
  year: oc
    .route({ method: 'GET', path: '/log/years/{year}', summary: 'Year in review' })
    .input(z.object({ year }))
    .output(yearInReviewSchema),
  csv: oc
    .route({ method: 'GET', path: '/log/csv', summary: 'The whole log as a spreadsheet' })
    .output(z.object({ fileName: z.string(), csv: z.string() })),
  recentClips: oc
    .route({
      method: 'GET',
      path: '/spots/{id}/recent-clips',
      summary: 'Clips filmed at a spot in the last week',
    })
    .input(byId)
    .output(clipSample),
};
