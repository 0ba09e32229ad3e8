import { z } from 'zod';
import type { ServiceTools } from '../tools.ts';
import type { Payments } from './payments.ts';
import { standInPayments } from './stand-in/index.ts';
import { stripePayments } from './stripe/index.ts';

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

export const paymentsSettings = {
  STRIPE_SECRET_KEY: z
    .string()
    .regex(/^[sr]k_/, { error: 'Expected a secret or restricted key' })
    .optional(),
  /** Stripe gives the platform's endpoint and the connected accounts' endpoint a secret each. */
  STRIPE_WEBHOOK_SECRETS: commaList.pipe(z.array(z.string().startsWith('whsec_'))).optional(),
  STRIPE_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.stripe.com'),
};
type PaymentsSettings = z.output<z.ZodObject<typeof paymentsSettings>>;

export function choosePayments(settings: PaymentsSettings, tools: ServiceTools): Payments {
  const { STRIPE_SECRET_KEY: key, STRIPE_WEBHOOK_SECRETS: webhookSecrets, STRIPE_API_URL: apiUrl } = settings;
  return key && webhookSecrets
    ? stripePayments({ key, webhookSecrets, apiUrl }, tools)
    : standInPayments(tools);
}
