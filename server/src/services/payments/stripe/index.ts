import Stripe from 'stripe';
import type { ServiceTools } from '../../tools.ts';
import type { Payments } from '../payments.ts';
import { stripeCheckouts } from './checkouts.ts';
import { stripeEvents } from './events.ts';
import { stripePayouts } from './payouts.ts';

interface StripeSettings {
  key: string;
  webhookSecrets: string[];
  apiUrl: string;
}

/** Stripe Connect with separate charges and transfers. Yen has no minor unit, so amounts pass unchanged. */
export function stripePayments(
  { key, webhookSecrets, apiUrl }: StripeSettings,
  tools: Pick<ServiceTools, 'clock' | 'log'>,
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
    ...stripePayouts(stripe, tools),
    ...stripeEvents(stripe, webhookSecrets, tools),
  };
}
