import Stripe from 'stripe';
import type { ServiceTools } from '../../tools.ts';
import type { Payments } from '../payments.ts';
import { stripeAccounts } from './accounts.ts';
import { stripeCheckouts } from './checkouts.ts';
import { stripeEvents } from './events.ts';
import { stripeMovements } from './movements.ts';
import { stripePayouts } from './payouts.ts';

interface StripeSettings {
  key: string;
  webhookSecrets: string[];
  apiUrl: string;
}

/** Stripe Connect with separate charges and transfers. Yen has no minor unit, so amounts pass unchanged. */
export function stripePayments(
  { key, webhookSecrets, apiUrl }: StripeSettings,
  tools: Pick<ServiceTools, 'clock'>,
): Payments {
  const { protocol, hostname, port } = new URL(apiUrl);
  const stripe = new Stripe(key, {
    protocol: protocol === 'http:' ? 'http' : 'https',
    host: hostname,
    ...(port && { port }),
    timeout: 20_000,
    telemetry: false,
  });
  return {
    ...stripeCheckouts(stripe),
    ...stripeAccounts(stripe),
    ...stripePayouts(stripe),
    ...stripeMovements(stripe),
    ...stripeEvents(stripe, webhookSecrets, tools),
  };
}
