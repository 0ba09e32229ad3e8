import type { Router } from '@koa/router';
import { id as ourId } from '@surf/core/common';
import getRawBody from 'raw-body';
import { PAYMENT_WEBHOOK_PATH, type PaymentEvent } from '../../services/payments/index.ts';
import type { Context } from '../context.ts';
import { follow } from './follow.ts';
import { providerEvents } from './tables.ts';

/** Webhooks and the events that reconciliation finds both come through here. */
export async function handleEvent(ctx: Context, event: PaymentEvent): Promise<void> {
  // Another shop on the same provider account may use ids of another shape.
  if (event.subject === 'account' || ourId.safeParse(event.id).success) await follow(ctx, event);
  await ctx.db
    .insert(providerEvents)
    .values({ id: event.eventId, handledAt: ctx.clock.now() })
    .onConflictDoNothing();
}

export function mountWebhook(router: Router, ctx: Context): void {
  router.post(PAYMENT_WEBHOOK_PATH, async (http) => {
    const event = await ctx.payments.readWebhook(await getRawBody(http.req, { limit: '1mb' }), http.headers);
    if (event) await handleEvent(ctx, event);
    http.body = { ok: true };
  });
}
