import type Stripe from 'stripe';
import type { Payments } from '../payments.ts';

type Accounts = Pick<Payments, 'createAccount' | 'accountPage' | 'readAccount'>;

/** Accounts v2, which also reads the accounts that v1 made. A filmer only receives transfers, so is a recipient. */
export function stripeAccounts(stripe: Stripe): Accounts {
  const { accounts, accountLinks } = stripe.v2.core;

  const readAccount: Accounts['readAccount'] = async (accountId) => {
    // A configuration is null in the reply unless it is asked for.
    const { configuration, metadata } = await accounts.retrieve(accountId, {
      include: ['configuration.recipient'],
    });
    const balance = configuration?.recipient?.capabilities?.stripe_balance;
    return {
      ready: balance?.stripe_transfers?.status === 'active' && balance.payouts?.status === 'active',
      filmerId: metadata?.filmerId ?? null,
    };
  };

  return {
    readAccount,
    async createAccount(filmerId, email) {
      const account = await accounts.create(
        {
          contact_email: email ?? undefined,
          dashboard: 'express',
          identity: { country: 'jp' },
          defaults: {
            currency: 'jpy',
            responsibilities: { fees_collector: 'application', losses_collector: 'application' },
          },
          configuration: {
            recipient: { capabilities: { stripe_balance: { stripe_transfers: { requested: true } } } },
          },
          metadata: { filmerId },
        },
        { idempotencyKey: `recipient-${filmerId}` },
      );
      return account.id;
    },
    async accountPage(account, returnUrl) {
      const link = await accountLinks.create({
        account,
        use_case: (await readAccount(account)).ready
          ? { type: 'account_dashboard', account_dashboard: { refresh_url: returnUrl } }
          : {
              type: 'account_onboarding',
              account_onboarding: { refresh_url: returnUrl, return_url: returnUrl },
            },
      });
      return link.url;
    },
  };
}
