import type { IncomingHttpHeaders } from 'node:http';
import type { Router } from '@koa/router';

export interface CheckoutRequest {
  /** Our checkout's id. */
  purchaseId: string;
  amountJpy: number;
  returnUrl: string;
}

export interface PaymentEvent {
  purchaseId: string;
  status: 'paid' | 'failed';
}

export interface Payments {
  /** The page on which the buyer pays. */
  createCheckout(request: CheckoutRequest): Promise<{ url: string }>;
  /** Refuses a delivery that the provider did not sign. */
  readWebhook(body: Buffer, headers: IncomingHttpHeaders): PaymentEvent;
  /** Adds the pages of a provider that runs inside this server. */
  mount?(router: Router): void;
}

export const PAYMENT_WEBHOOK_PATH = '/webhooks/payments';
