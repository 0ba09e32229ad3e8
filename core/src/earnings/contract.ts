import { oc } from '@orpc/contract';
import { z } from 'zod';
import { done, id, isoTime, pageOf, pageQuery } from '../common/index.ts';
import { channelSchema } from '../purchases/index.ts';

const earningsSchema = z.object({
  /** The filmer's share of all sales, less refunds and disputes. It is the sum of the next four. */
  earnedJpy: z.int(),
  onHoldJpy: z.int(),
  /** Below zero after a refund of money that was already paid out. */
  availableJpy: z.int(),
  payingOutJpy: z.int(),
  paidOutJpy: z.int(),
  /** Earned and not yet paid out. */
  unpaidJpy: z.int(),
  /** The share of a sale made now, in basis points. */
  rateBp: z.int(),
  /** The last JST day of that rate, if it ends. */
  rateUntil: z.string().nullable(),
  holdDays: z.int(),
  minPayoutJpy: z.int(),
  payoutAccount: z.enum(['none', 'incomplete', 'ready']),
  /** The last twelve JST weeks, oldest first, each named by its Monday. */
  weeks: z.array(z.object({ start: z.string(), earnedJpy: z.int(), sales: z.int() })),
  /** The JST months that have earnings or refunds, oldest first. A refund counts against the month it was made in. */
  months: z.array(z.object({ month: z.string(), earnedJpy: z.int(), sales: z.int() })),
  /** A payout is requested for the filmer each month. */
  monthly: z.boolean(),
  /** The years that have a statement, newest first. */
  years: z.array(z.int()),
});
export type Earnings = z.infer<typeof earningsSchema>;

const saleSchema = z.object({
  id,
  clipId: id,
  outingId: id,
  /** The clip is still on sale. */
  listed: z.boolean(),
  spotId: id,
  thumbUrl: z.string().nullable(),
  priceJpy: z.int(),
  rateBp: z.int(),
  shareJpy: z.int(),
  state: z.enum(['on_hold', 'available', 'disputed', 'refunded']),
  paidAt: isoTime,
  availableAt: isoTime,
});
export type Sale = z.infer<typeof saleSchema>;

const outingEarningsSchema = z.object({
  id,
  spotId: id,
  filmedAt: isoTime,
  thumbUrl: z.string().nullable(),
  sales: z.int(),
  earnedJpy: z.int(),
});
export type OutingEarnings = z.infer<typeof outingEarningsSchema>;

/** `account` and `platform` say whose fault a refusal was. `already_paid` comes to light after a restore. */
const payoutProblemSchema = z.enum(['refund', 'already_paid', 'account', 'platform', 'returned']);
export type PayoutProblem = z.infer<typeof payoutProblemSchema>;

const payoutSchema = z.object({
  id,
  amountJpy: z.int(),
  state: z.enum(['requested', 'sent', 'failed']),
  createdAt: isoTime,
  sentAt: isoTime.nullable(),
  /** What was asked for, where the amount has been lowered since. */
  requestedJpy: z.int().nullable(),
  returnedJpy: z.int(),
  problem: payoutProblemSchema.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

export const earningsContract = {
  summary: oc.route({ method: 'GET', path: '/earnings' }).output(earningsSchema),
  sales: oc.route({ method: 'GET', path: '/earnings/sales' }).input(pageQuery).output(pageOf(saleSchema)),
  outings: oc
    .route({ method: 'GET', path: '/earnings/outings', summary: 'Earnings by outing, newest first' })
    .input(pageQuery)
    .output(pageOf(outingEarningsSchema)),
  schedule: oc
    .route({ method: 'PUT', path: '/payout-schedule', summary: 'Have a payout requested each month, or not' })
    .input(z.object({ monthly: z.boolean() }))
    .output(done),
  statement: oc
    .route({ method: 'GET', path: '/earnings/statements/{year}', summary: 'One JST year as CSV' })
    .input(z.object({ year: z.int().min(2000).max(2099) }))
    .output(z.object({ fileName: z.string(), csv: z.string() })),
  payouts: oc.route({ method: 'GET', path: '/payouts' }).input(pageQuery).output(pageOf(payoutSchema)),
  requestPayout: oc
    .route({ method: 'POST', path: '/payouts' })
    .input(z.object({ id, amountJpy: z.int32().min(1) }))
    .output(payoutSchema),
  setUpAccount: oc
    .route({ method: 'POST', path: '/payout-account', summary: 'A link to the provider’s account page' })
    .input(z.object({ channel: channelSchema.default('web') }))
    .output(z.object({ url: z.string() })),
};
