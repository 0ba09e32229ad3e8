import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Bank } from '../../src/services/payments/stand-in/bank.ts';
import type { Webhook } from '../../src/services/payments/stand-in/index.ts';
import { recipient } from './accounts.ts';
import { createRefund, endpoints } from './endpoints.ts';
import {
  byId,
  emptyBooks,
  newId,
  nowS,
  StripeRefusal,
  type StripeBooks,
  type StripeObjects,
} from './objects.ts';

const KEY = 'sk_test_loopback';
const SECRETS = { platform: 'whsec_platform', connect: 'whsec_connect' };

export interface LoopbackStripe {
  settings: { key: string; webhookSecrets: string[]; apiUrl: string };
  books: StripeBooks;
  /** What buyers, banks and the dashboard do. Payments and payouts go by our ids. */
  bank: Omit<Bank, 'sendPayout'>;
  webhookFor(event: object, signedAtS?: number): Webhook;
  /** Carries out the next `count` writes, and drops the connection instead of answering. */
  loseReplies(count: number): void;
  forgetIdempotencyKeys(): void;
  stop(): void;
}

function outsiders(books: StripeBooks): LoopbackStripe['bank'] {
  const sessionOf = (purchaseId: string): StripeObjects['session'] =>
    byId(books.sessions, books.sessions.find(({ metadata }) => metadata?.purchaseId === purchaseId)?.id);
  const act =
    <Args extends unknown[]>(work: (...args: Args) => unknown) =>
    (...args: Args): Promise<void> =>
      Promise.resolve(void work(...args));
  return {
    pay: act((purchaseId, outcome) => {
      const session = sessionOf(purchaseId);
      if (outcome === 'failed')
        return books.announce('checkout.session.expired', Object.assign(session, { status: 'expired' }));
      const [intentId, chargeId] = [newId('pi'), newId('ch')];
      const amount = session.amount_total ?? 0;
      books.intents.push({
        id: intentId,
        object: 'payment_intent',
        status: 'succeeded',
        latest_charge: chargeId,
      });
      books.charges.push({
        id: chargeId,
        object: 'charge',
        amount,
        currency: 'jpy',
        created: nowS(),
        payment_intent: intentId,
      });
      Object.assign(session, {
        status: 'complete',
        payment_status: 'paid',
        payment_intent: intentId,
        url: null,
      });
      books.move('charge', amount, Math.round(amount * 0.036));
      books.announce('checkout.session.completed', session);
    }),
    refund: act((purchaseId, { amountJpy }) =>
      createRefund(books, sessionOf(purchaseId).payment_intent, amountJpy),
    ),
    dispute: act((purchaseId, state) => {
      const { payment_intent, amount_total } = sessionOf(purchaseId);
      const amount = amount_total ?? 0;
      if (state === 'won') books.move('adjustment', amount, 0, 'dispute_reversal');
      if (state === 'open') books.move('adjustment', -amount, 1500, 'dispute');
      if (state === 'open')
        books.disputes.push({
          id: newId('dp'),
          object: 'dispute',
          amount,
          created: nowS(),
          status: 'needs_response',
          payment_intent,
        });
      for (const dispute of books.disputes.filter(
        (candidate) => candidate.payment_intent === payment_intent,
      )) {
        if (state !== 'open') dispute.status = state;
        books.announce(state === 'open' ? 'charge.dispute.created' : 'charge.dispute.closed', dispute);
      }
    }),
    setUpAccount: act((accountId, bank) => {
      if (bank === 'closed') books.closedAccounts.add(accountId);
      byId(books.accounts, accountId).configuration = recipient('active');
      // A v2 account is still announced in the first version's shape.
      const account = { id: accountId, object: 'account' };
      books.announce('account.updated', account);
    }),
    returnPayout: act((payoutId, amountJpy) => {
      for (const transfer of books.transfers.filter(({ transfer_group }) => transfer_group === payoutId)) {
        const reversed = amountJpy ?? transfer.amount - transfer.amount_reversed;
        transfer.amount_reversed += reversed;
        books.move('transfer_refund', reversed);
        books.announce('transfer.reversed', transfer);
      }
    }),
  };
}

/** The part of Stripe's API that the adapter uses, as its documentation describes it. */
export async function startStripe(): Promise<LoopbackStripe> {
  const books = emptyBooks();
  const replies = new Map<string, { body: string; reply: [number, string] }>();
  let repliesToLose = 0;

  function answer(request: IncomingMessage, body: string): [number, string] {
    const { pathname, searchParams } = new URL(String(request.url), 'http://stripe');
    const [id = ''] = /(?:cs|acct)_\w+/.exec(pathname) ?? [];
    const endpoint = endpoints[`${request.method} ${id ? pathname.replace(id, ':id') : pathname}`];
    const earlier = replies.get(String(request.headers['idempotency-key']));
    try {
      if (request.headers.authorization !== `Bearer ${KEY}`) throw new StripeRefusal('Invalid API key', 401);
      if (!endpoint) throw new StripeRefusal(`Unrecognized request URL ${pathname}`, 404);
      if (earlier && earlier.body !== body)
        throw new StripeRefusal('The key had other parameters', 400, 'idempotency_error');
      return (
        earlier?.reply ?? [
          200,
          JSON.stringify(
            endpoint(
              books,
              body ? new URLSearchParams(pathname.startsWith('/v2') ? { json: body } : body) : searchParams,
              id,
            ),
          ),
        ]
      );
    } catch (error) {
      const { status = 500, type = 'api_error', message, code } = error as Partial<StripeRefusal>;
      return [status, JSON.stringify({ error: { type, message, code } })];
    }
  }

  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const reply = answer(request, body);
      const key = request.headers['idempotency-key'];
      if (typeof key === 'string' && !replies.has(key)) replies.set(key, { body, reply });
      if (request.method === 'POST' && repliesToLose-- > 0) return response.destroy();
      return response.writeHead(reply[0], { 'Content-Type': 'application/json' }).end(reply[1]);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    books,
    bank: outsiders(books),
    settings: {
      key: KEY,
      webhookSecrets: Object.values(SECRETS),
      apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    },
    webhookFor(event, signedAtS = nowS()) {
      const body = JSON.stringify(event);
      const secret = body.includes('"account.updated"') ? SECRETS.connect : SECRETS.platform;
      const signature = createHmac('sha256', secret).update(`${signedAtS}.${body}`).digest('hex');
      return { body, headers: { 'stripe-signature': `t=${signedAtS},v1=${signature}` } };
    },
    loseReplies: (count) => void (repliesToLose = count),
    forgetIdempotencyKeys: () => replies.clear(),
    stop: () => server.close().closeAllConnections(),
  };
}
