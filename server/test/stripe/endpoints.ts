import { accountEndpoints } from './accounts.ts';
import {
  balanceOf,
  byId,
  insist,
  newId,
  nowS,
  StripeRefusal,
  type Endpoint,
  type StripeBooks,
  type StripeObjects,
} from './objects.ts';

const list = (data: object[]): object => ({ object: 'list', data: data.toReversed(), has_more: false });
const sum = (amounts: number[]): number => amounts.reduce((total, amount) => total + amount, 0);

const matching = (params: URLSearchParams, name: RegExp): string[] =>
  [...params].filter(([key]) => name.test(key)).map(([, value]) => value);

const metadataOf = (params: URLSearchParams): Record<string, string> =>
  Object.fromEntries(
    [...params]
      .filter(([key]) => key.startsWith('metadata['))
      .map(([key, value]) => [key.slice(9, -1), value]),
  );

const ofIntent = (items: { payment_intent: unknown }[], params: URLSearchParams): object =>
  list(
    items.filter(
      (item) => !params.has('payment_intent') || item.payment_intent === params.get('payment_intent'),
    ),
  );

const since = <Item extends { created: number }>(items: Item[], params: URLSearchParams): Item[] =>
  items.filter(({ created }) => created >= Number(params.get('created[gte]')));

export function createRefund(books: StripeBooks, intentId: unknown, amount: number, metadata = {}): object {
  const charge = byId(books.charges, byId(books.intents, intentId).latest_charge);
  const earlier = books.refunds.filter(
    (refund) => refund.payment_intent === intentId && refund.status !== 'failed',
  );
  insist(
    amount + sum(earlier.map((refund) => refund.amount)) <= charge.amount,
    'The refund is greater than the unrefunded amount',
  );
  insist(
    books.disputes.every((dispute) => dispute.payment_intent !== intentId || dispute.status === 'won'),
    'The charge is disputed',
  );
  const refund: StripeObjects['refund'] = {
    id: newId('re'),
    object: 'refund',
    amount,
    status: 'succeeded',
    created: nowS(),
    metadata,
    payment_intent: charge.payment_intent,
  };
  books.refunds.push(refund);
  books.move('refund', -amount);
  books.announce('charge.refunded', charge);
  return refund;
}

const createSession: Endpoint = (books, params) => {
  const amounts = matching(params, /\[unit_amount\]$/).map(Number);
  const lifetimeS = Number(params.get('expires_at')) - nowS();
  insist(amounts.length > 0 && amounts.length <= 100, 'A session has 1 to 100 lines');
  insist(
    matching(params, /\[currency\]$/).every((currency) => currency === 'jpy'),
    'This account sells in yen',
  );
  insist(lifetimeS >= 30 * 60 && lifetimeS <= 24 * 3600, 'expires_at must be 30 minutes to 24 hours ahead');
  insist(String(params.get('custom_text[submit][message]')).length <= 1200, 'The message is too long');
  const metadata = Object.values(metadataOf(params));
  insist(
    metadata.length <= 50 && metadata.every(({ length }) => length <= 500),
    'Metadata has 50 values of 500 characters',
  );
  const id = newId('cs');
  const session: StripeObjects['session'] = {
    ...{
      id,
      object: 'checkout.session',
      url: `https://checkout.example/${id}`,
      status: 'open',
      payment_status: 'unpaid',
    },
    ...{
      payment_intent: null,
      amount_total: sum(amounts),
      metadata: metadataOf(params),
      expires_at: nowS() + lifetimeS,
      created: nowS(),
    },
  };
  books.sessions.push(session);
  return session;
};

const readSession: Endpoint = (books, params, id) => {
  const session = byId(books.sessions, id);
  if (!session.payment_intent || !matching(params, /^expand/).includes('payment_intent.latest_charge'))
    return session;
  const intent = byId(books.intents, session.payment_intent);
  const charge = books.charges.find((candidate) => candidate.id === intent.latest_charge) ?? null;
  return { ...session, payment_intent: { ...intent, latest_charge: charge } };
};

const createTransfer: Endpoint = (books, params) => {
  const account = byId(books.accounts, params.get('destination'));
  insist(params.get('currency') === 'jpy', 'This account holds yen');
  insist(
    account.configuration?.recipient?.capabilities?.stripe_balance?.stripe_transfers?.status === 'active' &&
      !books.closedAccounts.has(account.id),
    'The destination cannot receive transfers',
  );
  if (Number(params.get('amount')) > balanceOf(books))
    throw Object.assign(new StripeRefusal('You have insufficient available funds'), {
      code: 'balance_insufficient',
    });
  const transfer: StripeObjects['transfer'] = {
    ...{ id: newId('tr'), object: 'transfer', amount: Number(params.get('amount')), destination: account.id },
    ...{
      transfer_group: params.get('transfer_group'),
      metadata: metadataOf(params),
      amount_reversed: 0,
      created: nowS(),
    },
  };
  books.transfers.push(transfer);
  books.move('transfer', -transfer.amount);
  books.announce('transfer.created', transfer);
  return transfer;
};

export const endpoints: Record<string, Endpoint | undefined> = {
  'POST /v1/checkout/sessions': createSession,
  'GET /v1/checkout/sessions/:id': readSession,
  'GET /v1/checkout/sessions': (books, params): object =>
    ofIntent(
      since(books.sessions, params).filter(({ status }) => status === (params.get('status') ?? status)),
      params,
    ),
  'POST /v1/refunds': (books, params): object =>
    createRefund(books, params.get('payment_intent'), Number(params.get('amount')), metadataOf(params)),
  'GET /v1/refunds': (books, params): object => ofIntent(since(books.refunds, params), params),
  'GET /v1/disputes': (books, params): object => ofIntent(books.disputes, params),
  ...accountEndpoints,
  'POST /v1/transfers': createTransfer,
  'GET /v1/transfers': (books, params): object =>
    list(
      books.transfers.filter(
        (transfer) => transfer.transfer_group === (params.get('transfer_group') ?? transfer.transfer_group),
      ),
    ),
  'GET /v1/balance_transactions': (books, params): object => list(since(books.transactions, params)),
  'GET /v1/events': (books, params): object =>
    list(
      books.events.filter(
        ({ created, type }) =>
          created >= Number(params.get('created[gte]')) && matching(params, /^types/).includes(type),
      ),
    ),
};
