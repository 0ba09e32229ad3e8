import { oc } from '@orpc/contract';
import { z } from 'zod';
import { clipCardSchema } from '../clips/index.ts';
import { byId, id, isoTime, pageOf, pageQuery } from '../common/index.ts';

export const MAX_CHECKOUT_CLIPS = 100;

const purchaseStateSchema = z.enum(['pending', 'paid', 'failed', 'refunded']);
export const channelSchema = z.enum(['web', 'ios', 'android']);
export type Channel = z.infer<typeof channelSchema>;

const newCheckoutSchema = z.object({
  id,
  clipIds: z.array(id).min(1).max(MAX_CHECKOUT_CLIPS),
  /** The total that the buyer was shown. */
  amountJpy: z.int().min(0),
  channel: channelSchema.default('web'),
});
export type NewCheckout = z.output<typeof newCheckoutSchema>;

/** `provider` is a full refund made in the provider's dashboard. */
export const refundReasonSchema = z.enum(['duplicate', 'unavailable', 'operator', 'provider', 'dispute']);
export type RefundReason = z.infer<typeof refundReasonSchema>;

const purchaseSchema = z.object({
  id,
  clipId: id,
  state: purchaseStateSchema,
  refundReason: refundReasonSchema.nullable(),
  amountJpy: z.int(),
  /** The clip's own price, where a session price made it cost less. */
  listPriceJpy: z.int().nullable(),
  filmer: clipCardSchema.shape.filmer,
  spotId: id,
  recordedStart: isoTime,
  thumbUrl: z.string().nullable(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

const checkoutSchema = z.object({
  id,
  state: z.enum(['pending', 'paid', 'failed']),
  amountJpy: z.int(),
  checkoutUrl: z.string(),
  paidAt: isoTime.nullable(),
  purchases: z.array(purchaseSchema),
});
export type Checkout = z.infer<typeof checkoutSchema>;

const boughtClipSchema = clipCardSchema.extend({ purchaseId: id, paidAt: isoTime });
export type BoughtClip = z.infer<typeof boughtClipSchema>;

const fileSchema = z.object({ fileName: z.string(), sizeBytes: z.int() });
const downloadSchema = fileSchema.extend({
  url: z.string(),
  /** A file that a phone can save: `url` itself where that will do, and null while another is being made. */
  phoneUrl: z.string().nullable(),
  phoneFile: fileSchema.nullable(),
});
export type Download = z.infer<typeof downloadSchema>;

export const purchasesContract = {
  quote: oc
    .route({ method: 'POST', path: '/quotes', summary: 'What a checkout of these clips costs' })
    .input(newCheckoutSchema.pick({ clipIds: true }))
    .output(z.object({ amountJpy: z.int() })),
  startCheckout: oc
    .route({ method: 'POST', path: '/checkouts' })
    .input(newCheckoutSchema)
    .output(checkoutSchema),
  checkout: oc.route({ method: 'GET', path: '/checkouts/{id}' }).input(byId).output(checkoutSchema),
  history: oc
    .route({ method: 'GET', path: '/checkouts', summary: 'The checkouts that were paid' })
    .input(pageQuery)
    .output(pageOf(checkoutSchema)),
  receipt: oc
    .route({
      method: 'GET',
      path: '/checkouts/{id}/receipt',
      summary: 'A 15-minute link to a printable page',
    })
    .input(byId)
    .output(z.object({ url: z.string() })),
  myClips: oc.route({ method: 'GET', path: '/my-clips' }).input(pageQuery).output(pageOf(boughtClipSchema)),
  myClip: oc.route({ method: 'GET', path: '/my-clips/{id}' }).input(byId).output(boughtClipSchema),
  download: oc
    .route({
      method: 'GET',
      path: '/clips/{id}/download',
      summary: 'A 15-minute link to the original, for its buyers and its filmer',
    })
    .input(byId)
    .output(downloadSchema),
};
