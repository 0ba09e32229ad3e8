import { oc } from '@orpc/contract';
import { z } from 'zod';
import { ownClipSchema, sessionPriceSchema } from '../clips/index.ts';
import { byId, DAY_MS, done, id, instant, isoTime, pageOf, pageQuery } from '../common/index.ts';

/** At least this many, counted over whole hours. Null means "fewer than 3". */
const surfers = z.int().nullable();
/** Paid purchases, and the filmer's share of them. */
const sales = { sales: z.int(), earnedJpy: z.int() };

/** A filmer's clips from one visit. Cancelled clips count nowhere. */
const outingSchema = z.object({
  id,
  spotId: id,
  startAt: isoTime,
  endAt: isoTime,
  sessionPrice: sessionPriceSchema.nullable(),
  /** Of the removed clips, those that an operator took down. */
  takenDown: z.int(),
  clipCount: z.int(),
  /** These add up to `clipCount`. `pending` is uploading or processing; `held` waits for its time. */
  counts: z.object({
    pending: z.int(),
    held: z.int(),
    published: z.int(),
    withdrawn: z.int(),
    removed: z.int(),
  }),
  /** Clips, removed ones aside, whose originals are not verified yet. */
  originalsAwaited: z.int(),
  /** Of those, the ones that have not arrived at all, and the ones that a fault on the server is holding up. */
  originalsMissing: z.int(),
  delayed: z.int(),
  /** Up to four, in time order. */
  thumbUrls: z.array(z.string()),
  /** Those who match at least one published clip. */
  surfers,
  /** Previews watched, counting a viewer once a day for each clip. */
  watched: z.int(),
  /** Clips that someone has marked Me, counted as `surfers` are. */
  marked: surfers,
  ...sales,
});
export type Outing = z.infer<typeof outingSchema>;

const outingClipSchema = ownClipSchema.extend({ cameraName: z.string(), surfers, ...sales });
export type OutingClip = z.infer<typeof outingClipSchema>;

export const outingsContract = {
  watched: oc
    .route({
      method: 'POST',
      path: '/clips/{id}/views',
      summary: 'Count a watched preview; needs no account',
    })
    .input(byId)
    .output(done),
  update: oc
    .route({
      method: 'PATCH',
      path: '/outings/{id}',
      summary: 'Set its session price, also for later outings; null removes it',
    })
    .input(z.object({ id, sessionPrice: sessionPriceSchema.nullable().optional() }))
    .output(outingSchema),
  list: oc
    .route({ method: 'GET', path: '/outings', summary: 'My uploads by outing, newest first' })
    .input(pageQuery)
    .output(pageOf(outingSchema)),
  get: oc.route({ method: 'GET', path: '/outings/{id}' }).input(byId).output(outingSchema),
  clips: oc
    .route({ method: 'GET', path: '/outings/{id}/clips', summary: "An outing's clips in time order" })
    .input(pageQuery.extend({ id }))
    .output(pageOf(outingClipSchema)),
  download: oc
    .route({
      method: 'GET',
      path: '/outings/{id}/download',
      summary: "A 15-minute link to a ZIP of an outing's originals",
    })
    .input(byId)
    .output(z.object({ url: z.string(), fileName: z.string(), clipCount: z.int(), sizeBytes: z.int() })),
  /** By the match rule, over at most 24 hours, leaving out the caller. */
  surfersOut: oc
    .route({ method: 'GET', path: '/spots/{spotId}/surfers-out', summary: 'How many surfers were out then' })
    .input(
      z.object({ spotId: id, from: instant, to: instant }).refine(
        ({ from, to }) => {
          const spanMs = Date.parse(to) - Date.parse(from);
          return spanMs >= 0 && spanMs <= DAY_MS;
        },
        { error: 'Expected `to` within 24 hours after `from`', path: ['to'] },
      ),
    )
    .output(z.object({ surfers })),
};
