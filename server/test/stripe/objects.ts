import { randomUUID } from 'node:crypto';
import type Stripe from 'stripe';

/** The fields that the loopback server answers with. The SDK's types check their names and values. */
export interface StripeObjects {
  session: Pick<
    Stripe.Checkout.Session,
    | 'id'
    | 'object'
    | 'url'
    | 'status'
    | 'payment_status'
    | 'payment_intent'
    | 'amount_total'
    | 'metadata'
    | 'expires_at'
    | 'created'
  >;
  intent: Pick<Stripe.PaymentIntent, 'id' | 'object' | 'status' | 'latest_charge'>;
  charge: Pick<Stripe.Charge, 'id' | 'object' | 'amount' | 'currency' | 'created' | 'payment_intent'>;
  refund: Pick<
    Stripe.Refund,
    'id' | 'object' | 'amount' | 'status' | 'metadata' | 'payment_intent' | 'created'
  >;
  dispute: Pick<Stripe.Dispute, 'id' | 'object' | 'amount' | 'status' | 'payment_intent' | 'created'>;
  transfer: Pick<
    Stripe.Transfer,
    'id' | 'object' | 'amount' | 'destination' | 'transfer_group' | 'metadata' | 'amount_reversed' | 'created'
  >;
  account: Pick<Stripe.V2.Core.Account, 'id' | 'object' | 'configuration' | 'metadata'>;
  transaction: Pick<
    Stripe.BalanceTransaction,
    'id' | 'object' | 'type' | 'reporting_category' | 'amount' | 'fee' | 'net' | 'created'
  >;
  event: Pick<Stripe.Event, 'id' | 'object' | 'type' | 'created'> & { data: { object: { object: string } } };
}

export type StripeBooks = { [Name in keyof StripeObjects as `${Name}s`]: StripeObjects[Name][] } & {
  /** Adds an event that holds the object as it is now. */
  announce(type: Stripe.Event.Type, object: { object: string }): void;
  /** Changes the platform's balance. */
  move(type: Stripe.BalanceTransaction.Type, amount: number, fee?: number, category?: string): void;
  closedAccounts: Set<string>;
};

export const newId = (prefix: string): string => `${prefix}_${randomUUID().replaceAll('-', '')}`;
export const nowS = (): number => Math.floor(Date.now() / 1000);

export function emptyBooks(): StripeBooks {
  const books: StripeBooks = {
    ...{
      sessions: [],
      intents: [],
      charges: [],
      refunds: [],
      disputes: [],
      transfers: [],
      accounts: [],
      transactions: [],
      events: [],
    },
    closedAccounts: new Set(),
    move(type, amount, fee = 0, category = type) {
      const sums = { amount, fee, net: amount - fee };
      books.transactions.push({
        ...sums,
        id: newId('txn'),
        object: 'balance_transaction',
        type,
        reporting_category: category,
        created: nowS(),
      });
    },
    announce(type, object) {
      books.events.push({
        id: newId('evt'),
        object: 'event',
        type,
        created: nowS(),
        data: { object: structuredClone(object) },
      });
    },
  };
  return books;
}

export class StripeRefusal extends Error {
  readonly status: number;
  readonly type: string;
  code?: string;

  constructor(message: string, status = 400, type = 'invalid_request_error') {
    super(message);
    this.status = status;
    this.type = type;
  }
}

export function byId<Item extends { id: string }>(items: Item[], id: unknown): Item {
  const found = items.find((item) => item.id === id);
  if (!found) throw new StripeRefusal(`No such object: ${String(id)}`, 404);
  return found;
}

export const balanceOf = (books: StripeBooks): number =>
  books.transactions.reduce((sum, { net }) => sum + net, 0);

/** The body of a v2 call is JSON, and comes as the one parameter `json`. */
export type Endpoint = (books: StripeBooks, params: URLSearchParams, id: string) => object;

export function insist(condition: unknown, message: string): void {
  if (!condition) throw new StripeRefusal(message);
}
