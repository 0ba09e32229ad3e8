import type Stripe from 'stripe';
import { byId, insist, newId, StripeRefusal, type Endpoint, type StripeObjects } from './objects.ts';

export function recipient(status: 'active' | 'restricted'): StripeObjects['account']['configuration'] {
  const capability = { status, status_details: [] };
  return {
    recipient: {
      applied: true,
      capabilities: { stripe_balance: { stripe_transfers: capability, payouts: capability } },
    },
  };
}

const createAccount: Endpoint = (books, params) => {
  const asked = JSON.parse(String(params.get('json'))) as Stripe.V2.Core.AccountCreateParams;
  const { fees_collector, losses_collector } = asked.defaults?.responsibilities ?? {};
  insist(
    asked.configuration?.recipient?.capabilities?.stripe_balance?.stripe_transfers?.requested,
    'No capability is requested',
  );
  insist(asked.contact_email && asked.identity?.country, 'A recipient needs a contact address and a country');
  insist(
    fees_collector === 'application' && losses_collector === 'application',
    'The platform answers for an Express account',
  );
  const account = {
    id: newId('acct'),
    object: 'v2.core.account',
    metadata: asked.metadata as Stripe.Metadata,
  } as const;
  books.accounts.push({ ...account, configuration: recipient('restricted') });
  return account;
};

export const accountEndpoints: Record<string, Endpoint> = {
  'POST /v1/accounts'() {
    throw new StripeRefusal('A new platform creates accounts with POST /v2/core/accounts');
  },
  'POST /v2/core/accounts': createAccount,
  'GET /v2/core/accounts/:id'(books, params, id) {
    const account = byId(books.accounts, id);
    return [...params.values()].includes('configuration.recipient')
      ? account
      : { ...account, configuration: null };
  },
  'POST /v2/core/account_links'(books, params) {
    const { account, use_case } = JSON.parse(
      String(params.get('json')),
    ) as Stripe.V2.Core.AccountLinkCreateParams;
    insist(use_case.type in use_case, `use_case.${use_case.type} is missing`);
    return { url: `https://connect.example/${use_case.type}/${byId(books.accounts, account).id}` };
  },
};
