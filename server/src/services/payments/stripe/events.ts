import { DAY_MS, plusMs } from '@surf/core/common';
import Stripe from 'stripe';
import { z } from 'zod';
import type { ServiceTools } from '../../tools.ts';
import { badSignature, type PaymentEvent, type Payments } from '../payments.ts';
import { idOf, secondsOf } from './fields.ts';

/** The platform's endpoint subscribes to these, and the connected accounts' endpoint to `account.updated`. */
const PLATFORM_EVENTS: Stripe.Event.Type[] = [
  'checkout.session.completed',
  'checkout.session.async_payment_succeeded',
  'checkout.session.async_payment_failed',
  'checkout.session.expired',
  'charge.refunded',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.funds_withdrawn',
  'charge.dispute.closed',
  'transfer.created',
  'transfer.reversed',
];
const TOLERANCE_S = 300;
/** Stripe keeps events for 30 days. */
const EVENTS_KEPT_MS = 29 * DAY_MS;

/** An endpoint may be pinned to an older API version than the SDK, so only fields that all versions have are read. */
const eventObject = z.object({
  id: z.string().optional(),
  metadata: z.record(z.string(), z.string()).nullish(),
  payment_intent: z.string().nullish(),
});

type About = Omit<PaymentEvent, 'eventId'> | null;

const aboutSession = (session?: Pick<z.infer<typeof eventObject>, 'id' | 'metadata'>): About =>
  session?.metadata?.purchaseId
    ? { subject: 'checkout', id: session.metadata.purchaseId, reference: session.id }
    : null;

const aboutTransfer = ({ metadata }: z.infer<typeof eventObject>): About =>
  metadata?.payoutId ? { subject: 'payout', id: metadata.payoutId } : null;

export function stripeEvents(
  stripe: Stripe,
  secrets: string[],
  { clock }: Pick<ServiceTools, 'clock'>,
): Pick<Payments, 'readWebhook' | 'eventsSince'> {
  const aboutPayment = async (intentId?: string | null): Promise<About> =>
    intentId
      ? aboutSession((await stripe.checkout.sessions.list({ payment_intent: intentId, limit: 1 })).data[0])
      : null;

  async function aboutEvent({ type, data }: Stripe.Event): Promise<About> {
    const object = eventObject.parse(data.object);
    if (type === 'account.updated') return object.id ? { subject: 'account', id: object.id } : null;
    if (!PLATFORM_EVENTS.includes(type)) return null;
    if (type.startsWith('checkout.')) return aboutSession(object);
    return type.startsWith('transfer.') ? aboutTransfer(object) : aboutPayment(object.payment_intent);
  }

  function verify(body: Buffer, header: string): Stripe.Event {
    for (const secret of secrets) {
      try {
        return stripe.webhooks.constructEvent(
          body,
          header,
          secret,
          TOLERANCE_S,
          undefined,
          clock.now().getTime(),
        );
      } catch (error) {
        if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
      }
    }
    throw badSignature();
  }

  return {
    async readWebhook(body, headers) {
      const event = verify(body, String(headers['stripe-signature']));
      const about = await aboutEvent(event);
      return about && { ...about, eventId: event.id };
    },
    async eventsSince(time) {
      const found: { created: number; event: PaymentEvent }[] = [];
      async function read<Item extends { id: string; created: number }>(
        items: AsyncIterable<Item>,
        aboutItem: (item: Item) => About | Promise<About>,
      ): Promise<void> {
        for await (const item of items) {
          const about = await aboutItem(item);
          if (about) found.push({ created: item.created, event: { ...about, eventId: item.id } });
        }
      }
      const since = { created: { gte: secondsOf(time) }, limit: 100 };
      await read(stripe.events.list({ ...since, types: PLATFORM_EVENTS }), aboutEvent);
      // The events of an old backup's time are gone, so the objects stand in for them.
      if (time < plusMs(clock.now(), -EVENTS_KEPT_MS)) {
        const ofPayment = (item: Stripe.Refund | Stripe.Dispute): Promise<About> =>
          aboutPayment(idOf(item.payment_intent));
        const aDayBefore = { ...since, created: { gte: Math.max(0, secondsOf(plusMs(time, -DAY_MS))) } };
        await read(stripe.checkout.sessions.list({ ...aDayBefore, status: 'complete' }), aboutSession);
        await read(stripe.refunds.list(since), ofPayment);
        await read(stripe.disputes.list({ limit: 100 }), ofPayment);
        await read(stripe.transfers.list({ limit: 100 }), aboutTransfer);
      }
      // Stripe lists the newest first.
      return found
        .reverse()
        .sort((a, b) => a.created - b.created)
        .map(({ event }) => event);
    },
  };
}
