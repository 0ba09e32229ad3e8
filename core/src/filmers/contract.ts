import { oc } from '@orpc/contract';
import { z } from 'zod';
import { clipCardSchema } from '../clips/index.ts';
import { byId, done, id, instant, isoTime, userText } from '../common/index.ts';
import { daySchema } from '../matches/index.ts';
import { printedLinkSchema } from '../outings/index.ts';
import { MAX_REPORT_NOTE } from '../safety/index.ts';
import { spotSchema } from '../spots/index.ts';
import { aboutSchema, instagramSchema, MAX_HOME_SPOTS } from './rules.ts';

const filmer = clipCardSchema.shape.filmer;
const place = spotSchema.pick({ id: true, name: true, nameJa: true, timeZone: true });
export type Place = z.infer<typeof place>;
const sample = { clipCount: z.int(), clips: z.array(z.object({ id, thumbUrl: z.string() })) };

/** A filmer at a spot, now or later. */
const planSchema = z.object({ id, filmer, spot: place, startAt: isoTime, endAt: isoTime });
export type Plan = z.infer<typeof planSchema>;

const listedOutingSchema = z.object({ token: z.string(), spot: place, startAt: isoTime, ...sample });
export type ListedOuting = z.infer<typeof listedOutingSchema>;

const profile = {
  about: z.string(),
  /** A name on Instagram, or empty. */
  instagram: z.string(),
  pictureUrl: z.string().nullable(),
  homeSpots: z.array(place),
  plans: z.array(planSchema),
};

const filmerPageSchema = z.object({
  ...profile,
  /** `handle` is the present one, whichever of the filmer's was asked for. */
  filmer: filmer.extend({ handle: z.string() }),
  /** The latest 60. */
  outings: z.array(listedOutingSchema),
  /** These four are about the visitor. A blocked filmer's page holds nothing but the name. */
  own: z.boolean(),
  blocked: z.boolean(),
  following: z.boolean(),
  waiting: z.boolean(),
});
export type FilmerPage = z.infer<typeof filmerPageSchema>;

const ownPageSchema = z.object({
  ...profile,
  /** Null until a handle is chosen with `PATCH /me`. */
  link: printedLinkSchema.nullable(),
  listsNew: z.boolean(),
  /** An operator has taken the page down. */
  hidden: z.boolean(),
  followers: z.int(),
});
export type OwnPage = z.infer<typeof ownPageSchema>;

/** At least `surfers` have asked, as counted on the hour. Fewer than three are left out. */
const demandSchema = z.object({ spot: place, day: z.string(), surfers: z.int() });
export type Demand = z.infer<typeof demandSchema>;

const happeningSchema = z.object({
  /** Clips of the last week's sessions that the surfer has neither marked nor bought. */
  waiting: z.object(sample),
  /** The surfer's latest session, if it ended in the last two days and has no clips. */
  unfilmed: z.object({ sessionId: id, spotId: id }).nullable(),
  /** These two are of spots nearby and followed, and of followed filmers. */
  plans: z.array(planSchema),
  filmedToday: z.array(z.object({ spot: place, clipCount: z.int(), thumbUrl: z.string().nullable() })),
  /** Every spot with a filmer now or within a week, for the map. */
  pins: z.array(z.object({ spotId: id, now: z.boolean() })),
});
export type Happening = z.infer<typeof happeningSchema>;

export const pageReportReasonSchema = z.enum(['impersonation', 'inappropriate', 'other']);
export type PageReportReason = z.infer<typeof pageReportReasonSchema>;

const followed = z.object({ id, following: z.boolean() });

export const filmersContract = {
  page: oc
    .route({ method: 'GET', path: '/filmers/{handle}', summary: "A filmer's page; needs no account" })
    .input(z.object({ handle: z.string().max(100), personal: z.boolean().default(false) }))
    .output(filmerPageSchema),
  mine: oc.route({ method: 'GET', path: '/me/page' }).output(ownPageSchema),
  update: oc
    .route({ method: 'PATCH', path: '/me/page' })
    .input(
      z
        .object({
          about: aboutSchema,
          instagram: instagramSchema,
          homeSpotIds: z.array(id).max(MAX_HOME_SPOTS),
          listsNew: z.boolean(),
        })
        .partial(),
    )
    .output(ownPageSchema),
  startPicture: oc
    .route({ method: 'POST', path: '/me/page/picture', summary: 'Where to PUT a JPEG, PNG or WebP' })
    .output(z.object({ uploadUrl: z.string() })),
  removePicture: oc.route({ method: 'DELETE', path: '/me/page/picture' }).output(done),
  report: oc
    .route({ method: 'POST', path: '/page-reports' })
    .input(
      z.object({
        id,
        filmerId: id,
        reason: pageReportReasonSchema,
        note: userText(MAX_REPORT_NOTE).default(''),
      }),
    )
    .output(done),
  follows: oc
    .route({ method: 'GET', path: '/follows', summary: 'The filmers and spots that I follow' })
    .output(z.object({ filmers: z.array(filmer), spots: z.array(place) })),
  followFilmer: oc.route({ method: 'PUT', path: '/follows/filmers/{id}' }).input(followed).output(done),
  followSpot: oc.route({ method: 'PUT', path: '/follows/spots/{id}' }).input(followed).output(done),
  awaitClips: oc
    .route({
      method: 'PUT',
      path: '/waits/{id}',
      summary: "Tell me when this filmer's clips of today are up",
    })
    .input(z.object({ id, waiting: z.boolean() }))
    .output(done),
  plan: oc
    .route({
      method: 'POST',
      path: '/filming-plans',
      summary: 'A plan to film; with no times, "filming here now"',
    })
    .input(z.object({ id, spotId: id, times: z.object({ startAt: instant, endAt: instant }).optional() }))
    .output(done),
  endPlan: oc.route({ method: 'DELETE', path: '/filming-plans/{id}' }).input(byId).output(done),
  atSpot: oc
    .route({ method: 'GET', path: '/spots/{id}/filming' })
    .input(byId)
    .output(z.object({ plans: z.array(planSchema), following: z.boolean(), askedDays: z.array(z.string()) })),
  ask: oc
    .route({
      method: 'PUT',
      path: '/spots/{id}/filmer-requests/{day}',
      summary: 'Ask for a filmer, within a week',
    })
    .input(z.object({ id, day: daySchema, asking: z.boolean() }))
    .output(done),
  demand: oc
    .route({ method: 'GET', path: '/filmer-requests', summary: 'Where filmers are wanted, home spots first' })
    .output(z.object({ items: z.array(demandSchema) })),
  happening: oc
    .route({ method: 'GET', path: '/happening', summary: 'What Home shows' })
    .input(z.object({ nearSpotId: id.optional() }))
    .output(happeningSchema),
};
