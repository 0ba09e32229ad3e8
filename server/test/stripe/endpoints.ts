import { byId, newId, nowS, StripeRefusal, type StripeBooks, type StripeObjects } from './objects.ts';

type Endpoint = (books: StripeBooks, params: URLSearchParams, id: string) => object;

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
  list(items.filter((item) => item.payment_intent === params.get('payment_intent')));

function insist(condition: boolean, message: string): void {
  if (!condition) throw new StripeRefusal(message);
}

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
    metadata,
    payment_intent: charge.payment_intent,
  };
  books.refunds.push(refund);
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
    account.payouts_enabled && !books.closedAccounts.has(account.id),
    'The destination cannot receive transfers',
  );
  const transfer: StripeObjects['transfer'] = {
    ...{ id: newId('tr'), object: 'transfer', amount: Number(params.get('amount')), destination: account.id },
    ...{ transfer_group: params.get('transfer_group'), metadata: metadataOf(params), reversed: false },
  };
  books.transfers.push(transfer);
  books.announce('transfer.created', transfer);
  return transfer;
};

const createAccount: Endpoint = (books, params) => {
  const capabilities = { transfers: 'inactive' } as const;
  books.accounts.push({
    id: newId('acct'),
    object: 'account',
    payouts_enabled: false,
    capabilities,
    metadata: metadataOf(params),
  });
  return books.accounts.at(-1) ?? {};
};

export const endpoints: Record<string, Endpoint | undefined> = {
  'POST /v1/checkout/sessions': createSession,
  'GET /v1/checkout/sessions/:id': readSession,
  'GET /v1/checkout/sessions': (books, params): object => ofIntent(books.sessions, params),
  'POST /v1/refunds': (books, params): object =>
    createRefund(books, params.get('payment_intent'), Number(params.get('amount')), metadataOf(params)),
  'GET /v1/refunds': (books, params): object => ofIntent(books.refunds, params),
  'GET /v1/disputes': (books, params): object => ofIntent(books.disputes, params),
  'POST /v1/accounts': createAccount,
  'GET /v1/accounts/:id': (books, _params, id): object => byId(books.accounts, id),
  'POST /v1/accounts/:id/login_links': (_books, _params, id): object => ({
    url: `https://connect.example/express/${id}`,
  }),
  'POST /v1/account_links': (_books, params): object => ({
    url: `https://connect.example/setup/${params.get('account')}`,
  }),
  'POST /v1/transfers': createTransfer,
  'GET /v1/transfers': (books, params): object =>
    list(books.transfers.filter((transfer) => transfer.transfer_group === params.get('transfer_group'))),
  'GET /v1/events': (books, params): object =>
    list(
      books.events.filter(
        ({ created, type }) =>
          created >= Number(params.get('created[gte]')) && matching(params, /^types/).includes(type),
      ),
    ),
};
