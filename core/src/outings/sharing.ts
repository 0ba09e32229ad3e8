import { oc } from '@orpc/contract';
import { z } from 'zod';
import { clipCardSchema } from '../clips/index.ts';
import { byId, id, isoTime, pageOf, pageQuery } from '../common/index.ts';
import { offerSchema } from '../matches/index.ts';
import { spotSchema } from '../spots/index.ts';

export const shareTokenSchema = z.string().regex(/^[\w-]{1,40}$/);

export const printedLinkSchema = z.object({
  url: z.string(),
  /** A page with the QR card, for printing. */
  cardUrl: z.string(),
  /** The link's QR code: an SVG path on a square of `size` units, margin included. */
  qr: z.object({ size: z.int(), path: z.string() }),
});
export type PrintedLink = z.infer<typeof printedLinkSchema>;

const shareSchema = printedLinkSchema.extend({
  enabled: z.boolean(),
  /** On the filmer's page, while the link is on. */
  listed: z.boolean(),
});
export type Share = z.infer<typeof shareSchema>;

const sharedOutingSchema = z.object({
  filmer: clipCardSchema.shape.filmer,
  spot: spotSchema.pick({ id: true, name: true, nameJa: true, timeZone: true }),
  startAt: isoTime,
  clipCount: z.int(),
  /** Changes with its clips, their prices and the viewer's marks. */
  version: z.string(),
  /** The viewer has blocked its filmer, and is shown no clips. */
  blocked: z.boolean(),
});
export type SharedOuting = z.infer<typeof sharedOutingSchema>;

const visit = z.object({
  token: shareTokenSchema,
  /** Needs a sign-in, and applies that account's marks, purchases, reports and blocks. */
  personal: z.boolean().default(false),
});

export const sharingContract = {
  open: oc
    .route({
      method: 'POST',
      path: '/outings/{id}/share',
      summary: "The outing's link, made on the first call",
    })
    .input(byId)
    .output(shareSchema),
  set: oc
    .route({
      method: 'PUT',
      path: '/outings/{id}/share',
      summary: "Turn the link on or off, or list it on the filmer's page",
    })
    .input(z.object({ id, enabled: z.boolean().optional(), listed: z.boolean().optional() }))
    .output(shareSchema),
  outing: oc.route({ method: 'GET', path: '/shared/{token}' }).input(visit).output(sharedOutingSchema),
  clips: oc
    .route({ method: 'GET', path: '/shared/{token}/clips' })
    .input(visit.extend(pageQuery.shape))
    .output(pageOf(offerSchema)),
  clip: oc
    .route({ method: 'GET', path: '/shared/{token}/clips/{id}' })
    .input(visit.extend({ id }))
    .output(offerSchema),
};
