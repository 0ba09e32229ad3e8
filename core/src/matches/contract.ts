import { oc } from '@orpc/contract';
import { z } from 'zod';
import { clipCardSchema } from '../clips/index.ts';
import { byId, done, id, isoTime, MAX_PAGE_SIZE, pageOf, pageQuery } from '../common/index.ts';

const verdictSchema = z.enum(['me', 'not_me']);
export type Verdict = z.infer<typeof verdictSchema>;

/** A clip on sale, and how it stands with whoever is looking. */
export const offerSchema = clipCardSchema.extend({
  owned: z.boolean(),
  /** The viewer is its filmer. */
  own: z.boolean(),
  verdict: verdictSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

const matchSchema = offerSchema.extend({
  sessionId: id,
  sessionSpotId: id,
  sessionStartAt: isoTime,
  sessionEndAt: isoTime.nullable(),
  /** Someone else has bought it, so it comes after the session's other clips. */
  unlikely: z.boolean(),
});
export type Match = z.infer<typeof matchSchema>;

export const daySchema = z.iso.date().refine((date) => date >= '1990' && date < '2100', {
  error: 'Expected a day between 1990 and 2099',
});

export const matchesContract = {
  list: oc
    .route({
      method: 'GET',
      path: '/matches',
      summary: 'Might be you: newest session first, clips in time order',
    })
    .input(pageQuery)
    .output(pageOf(matchSchema)),
  nearMisses: oc
    .route({ method: 'GET', path: '/near-misses', summary: 'As /matches, at the other spots within 2 km' })
    .input(pageQuery)
    .output(pageOf(matchSchema)),
  version: oc
    .route({
      method: 'GET',
      path: '/matches/version',
      summary: 'Changes when the latest sessions or their clips do; poll this rather than the list',
    })
    .output(z.object({ version: z.string() })),
  offer: oc.route({ method: 'GET', path: '/clips/{id}/offer' }).input(byId).output(offerSchema),
  judge: oc
    .route({ method: 'PUT', path: '/verdicts', summary: 'Mark clips Me or Not me; null takes the mark off' })
    .input(z.object({ clipIds: z.array(id).min(1).max(MAX_PAGE_SIZE), verdict: verdictSchema.nullable() }))
    .output(done),
  picks: oc
    .route({ method: 'GET', path: '/picks', summary: 'Clips marked Me and not yet bought, newest first' })
    .input(pageQuery)
    .output(pageOf(offerSchema)),
  spotDays: oc
    .route({ method: 'GET', path: '/spots/{id}/clip-days', summary: 'The latest 30 days that have clips' })
    .input(byId)
    .output(z.object({ days: z.array(z.string()) })),
  spotClips: oc
    .route({ method: 'GET', path: '/spots/{id}/clips', summary: "One day's clips, in the spot's zone" })
    .input(pageQuery.extend({ id, day: daySchema }))
    .output(pageOf(offerSchema)),
};
