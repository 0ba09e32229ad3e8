import type { Router } from '@koa/router';
import { id as ourId } from '@surf/core/common';
import getRawBody from 'raw-body';
import { PAYMENT_WEBHOOK_PATH, type PaymentEvent } from '../../services/payments/index.ts';
import type { Context } from '../context.ts';
import { refreshCheckout } from '../purchases/index.ts';
import { refreshAccount, refreshPayout } from '../earnings/index.ts';
import { providerEvents } from './tables.ts';

const refreshers = { checkout: refreshCheckout, payout: refreshPayout, account: refreshAccount };

/** Webhooks and the events that reconciliation finds both come through here. */
export async function handleEvent(ctx: Context, { eventId, subject, id }: PaymentEvent): Promise<void> {
  // Another shop on the same provider account may use ids of another shape.
  if (subject === 'account' || ourId.safeParse(id).success) await refreshers[subject](ctx, id);
  await ctx.db
    .insert(providerEvents)
    .values({ id: eventId, handledAt: ctx.clock.now() })
    .onConflictDoNothing();
}

export function mountWebhook(router: Router, ctx: Context): void {
  router.post(PAYMENT_WEBHOOK_PATH, async (http) => {
    const event = await ctx.payments.readWebhook(await getRawBody(http.req, { limit: '1mb' }), http.headers);
    if (event) await handleEvent(ctx, event);
    http.body = { ok: true };
  });
}
