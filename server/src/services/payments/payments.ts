import type { IncomingHttpHeaders } from 'node:http';
import type { Router } from '@koa/router';
import type { Locale } from '@surf/core/common';
import type { Log } from '../../platform/log.ts';
import { Refusal } from '../../platform/refusal.ts';

/** Sending the same request again must give the same page, so nothing in it may depend on the time of the call. */
export interface CheckoutRequest {
  /** Our checkout's id. */
  purchaseId: string;
  amountJpy: number;
  lines: { name: string; amountJpy: number }[];
  /** Shown by the pay button, with the link. */
  terms: string[];
  legalNotice: { label: string; url: string };
  locale: Locale;
  returnUrl: string;
  expiresAt: Date;
  /** Kept by the provider and given back with the payment, for a database that has lost the checkout. */
  memo: string;
}

export type DisputeState = 'open' | 'won' | 'lost';

/** Everything that has happened to a payment so far. */
export interface Payment {
  status: 'paid';
  paidAt: Date;
  amountJpy: number;
  memo: string | null;
  /** `ours` is false for a refund made in the provider's dashboard. */
  refunds: { id: string; amountJpy: number; ours: boolean; failed: boolean; memo?: string | null }[];
  disputes: { id: string; amountJpy: number; state: DisputeState }[];
}
export type CheckoutStatus = Payment | { status: 'open' | 'failed' };

/** Money that left for a filmer's account. Some or all of it may have come back. */
export interface Transfer {
  status: 'sent';
  accountId: string;
  amountJpy: number;
  returnedJpy: number;
  sentAt: Date;
}
/** `cause` is `platform` when the filmer could not mend it, as when our own balance is short. */
export type PayoutStatus = Transfer | { status: 'refused'; cause: 'account' | 'platform'; reason: string };

/** A change in our balance that is no payment, refund, dispute or payout. Below zero, money left. */
export interface Movement {
  id: string;
  kind: 'provider_fee' | 'own_funds';
  amountJpy: number;
  at: Date;
}

/**
 * Says only what changed. Its present state is then read from the provider,
 * so it does not matter how often or in what order events arrive.
 */
export interface PaymentEvent {
  eventId: string;
  subject: 'checkout' | 'payout' | 'account';
  /** Our id for a checkout or a payout; the provider's for an account. */
  id: string;
  /** The provider's id for a checkout, where it has one of its own. */
  reference?: string;
}

/** A call that rejects may or may not have taken effect. Every one of them is safe to repeat. */
export interface Payments {
  /** The page on which the buyer pays, and the provider's name for it. */
  createCheckout(request: CheckoutRequest): Promise<{ url: string; reference: string }>;
  readCheckout(reference: string): Promise<CheckoutStatus>;
  /** One key refunds once. */
  refund(request: { key: string; reference: string; amountJpy: number; memo?: string }): Promise<void>;
  createAccount(filmerId: string, email?: string | null): Promise<string>;
  /** The page on which a filmer gives, or later changes, their identity and bank details. */
  accountPage(accountId: string, returnUrl: string): Promise<string>;
  /** `filmerId` is null for an account that we did not create. */
  readAccount(accountId: string): Promise<{ ready: boolean; filmerId: string | null }>;
  /** One id pays once. */
  sendPayout(request: { payoutId: string; accountId: string; amountJpy: number }): Promise<PayoutStatus>;
  /** Null when the provider has no record of it. */
  readPayout(payoutId: string): Promise<PayoutStatus | null>;
  /** Refuses a delivery that the provider did not sign. Null for an event that is not about our records. */
  readWebhook(body: Buffer, headers: IncomingHttpHeaders): Promise<PaymentEvent | null>;
  /** What the provider has announced since then, whether or not the webhook arrived. */
  eventsSince(time: Date): Promise<PaymentEvent[]>;
  movementsSince(time: Date): Promise<Movement[]>;
  /** Adds the pages of a provider that runs inside this server. */
  mount?(router: Router): void;
}

export const PAYMENT_WEBHOOK_PATH = '/webhooks/payments';

export const badSignature = (): Refusal =>
  new Refusal(400, 'bad_signature', { en: 'The signature is wrong.', ja: '署名が正しくありません。' });

/** Catches the failure of a call that a user is waiting for. */
export const providerUnreachable =
  (log: Log) =>
  (err: unknown): never => {
    log.error({ err }, 'payment provider failed');
    throw new Refusal(424, 'provider_unavailable', {
      en: 'The payment service is not answering. Nothing was charged. Try again in a moment.',
      ja: '決済サービスに接続できません。料金は請求されていません。しばらくしてからお試しください。',
    });
  };
