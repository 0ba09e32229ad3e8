import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, id, isoTime, pageOf, pageQuery } from '../common/index.ts';
import { sessionSchema } from '../sessions/index.ts';
import { trackSchema, waveSchema, waveTotalsSchema } from '../waves/index.ts';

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

/** A clip that the surfer bought, whose picture is then clean, or marked Me. */
const ownClipSchema = z.object({ id, thumbUrl: z.string(), bought: z.boolean() });
export type OwnPicture = z.infer<typeof ownClipSchema>;

const logEntrySchema = sessionSchema.extend({
  /** How many clips Might be you lists for it. */
  clipCount: z.int(),
  /** The first few of the surfer's own, bought ones first. */
  clips: z.array(ownClipSchema),
  /** Null without a watch track. */
  waveTotals: waveTotalsSchema.nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const sessionPageSchema = logEntrySchema.extend({
  tracks: z.array(trackSchema),
  waves: z.array(
    waveSchema.extend({
      /** The likeliest clip of it. */
      clip: ownClipSchema.nullable(),
    }),
  ),
  /** What a real source last gave for the hour nearest the session's middle. Never the sample. */
  wind: z
    .object({
      at: isoTime,
      windKt: z.number(),
      fromDeg: z.number().nullable(),
      origin: z.enum(['import', 'met-norway']),
    })
    .nullable(),
});
export type SessionPage = z.infer<typeof sessionPageSchema>;

export const TOP_SPOTS = 5;
const spotTotals = z.array(z.object({ spotId: id, sessions: z.int(), hours: z.number() }));

const yearInReviewSchema = z.object({
  year: z.int(),
  sessions: z.int(),
  /** Time that two sessions share counts once. */
  hours: z.number(),
  days: z.int(),
  spots: z.int(),
  longestStreak: z.int(),
  clipsBought: z.int(),
  clips: z.array(ownClipSchema),
  waveTotals: waveTotalsSchema.nullable(),
  /** Sessions in each month, from January. */
  months: z.array(z.int()),
  topSpots: spotTotals,
  /** The rest. A year that an earlier release left in the offline cache has none. */
  otherSpots: spotTotals.optional(),
});
export type YearInReview = z.infer<typeof yearInReviewSchema>;

export const logContract = {
  entries: oc
    .route({ method: 'GET', path: '/log', summary: 'Sessions with their clips, newest first' })
    .input(pageQuery.extend({ day: logDay.optional() }))
    .output(pageOf(logEntrySchema)),
  session: oc
    .route({ method: 'GET', path: '/log/sessions/{id}', summary: 'A session with its track, waves and wind' })
    .input(byId)
    .output(sessionPageSchema),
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
    .output(clipSample.extend({ today: z.object({ clipCount: z.int(), lastAt: isoTime }).nullable() })),
};
