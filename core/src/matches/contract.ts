import { oc } from '@orpc/contract';
import { z } from 'zod';
import { clipCardSchema } from '../clips/index.ts';
import { byId, done, id, isoTime, MAX_PAGE_SIZE, pageOf, pageQuery } from '../common/index.ts';
import { kitColoursSchema } from './appearance.ts';

const verdictSchema = z.enum(['me', 'not_me']);
export type Verdict = z.infer<typeof verdictSchema>;

/** A clip on sale, and how it stands with whoever is looking. */
export const offerSchema = clipCardSchema.extend({
  owned: z.boolean(),
  /** The viewer is its filmer. */
  own: z.boolean(),
  verdict: verdictSchema.nullable(),
  /** Me puts a clip in the basket. Taking it out, or buying it, leaves the mark. */
  inBasket: z.boolean(),
  /** Of its riders, where they could be made out. */
  colours: kitColoursSchema,
});
export type Offer = z.infer<typeof offerSchema>;

const reasonSchema = z.enum(['wave', 'likeness']);
export type Reason = z.infer<typeof reasonSchema>;

const unlikelySchema = z.enum(['another', 'sold']);
export type Unlikely = z.infer<typeof unlikelySchema>;

/** Why a clip is where it is among its session's. */
const placeSchema = z.object({
  /** Its ride begins with one of the surfer's waves, or its rider looks like the surfer. */
  reason: reasonSchema.nullable(),
  /** The take-off of that wave. */
  waveStartAt: isoTime.nullable(),
  /** It comes after the session's other clips. */
  unlikely: z.boolean(),
  /** Someone else has bought it, or the surfer's marks show its rider to be another person. */
  unlikelyBecause: unlikelySchema.nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const standingSchema = offerSchema
  .pick({ id: true, verdict: true, inBasket: true })
  .extend(placeSchema.shape);
export type Standing = z.infer<typeof standingSchema>;

const matchSchema = offerSchema.extend({
  ...placeSchema.shape,
  /** Shared by one outing's clips. A notice of new clips names these. */
  batch: z.string(),
  sessionId: id,
  sessionSpotId: id,
  sessionStartAt: isoTime,
  sessionEndAt: isoTime.nullable(),
});
export type Match = z.infer<typeof matchSchema>;

export const daySchema = z.iso.date().refine((date) => date >= '1990' && date < '2100', {
  error: 'Expected a day between 1990 and 2099',
});

const clipIds = z.array(id).min(1).max(MAX_PAGE_SIZE);

export const matchesContract = {
  list: oc
    .route({
      method: 'GET',
      path: '/matches',
      summary: 'Might be you: newest session first, and its likeliest clips first',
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
    .output(
      z.object({
        version: z.string(),
        /** Changes with the surfer's marks and basket. */
        marks: z.string(),
      }),
    ),
  standings: oc
    .route({
      method: 'GET',
      path: '/sessions/{id}/standings',
      summary: "The order of a session's matches and their marks, without the clips themselves",
    })
    .input(byId)
    .output(z.object({ items: z.array(standingSchema) })),
  offer: oc.route({ method: 'GET', path: '/clips/{id}/offer' }).input(byId).output(offerSchema),
  judge: oc
    .route({ method: 'PUT', path: '/verdicts', summary: 'Mark clips Me or Not me; null takes the mark off' })
    .input(z.object({ clipIds, verdict: verdictSchema.nullable() }))
    .output(done),
  setBasket: oc
    .route({
      method: 'PUT',
      path: '/basket',
      summary: 'Take clips marked Me out of the basket, or put them back',
    })
    .input(z.object({ clipIds, inBasket: z.boolean() }))
    .output(done),
  picks: oc
    .route({ method: 'GET', path: '/picks', summary: 'The basket, newest first' })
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
