import Stripe from 'stripe';
import type { ServiceTools } from '../../tools.ts';
import type { Payments, PayoutStatus } from '../payments.ts';

type Payouts = Pick<
  Payments,
  'createAccount' | 'accountPage' | 'isAccountReady' | 'sendPayout' | 'readPayout'
>;

const isReady = (account: Stripe.Account): boolean =>
  account.payouts_enabled && account.capabilities?.transfers === 'active';

/** A payout is a transfer to the filmer's Express account, which Stripe pays to their bank on its own schedule. */
export function stripePayouts(stripe: Stripe, { log }: Pick<ServiceTools, 'log'>): Payouts {
  async function readPayout(payoutId: string): Promise<PayoutStatus | null> {
    const [transfer] = (await stripe.transfers.list({ transfer_group: payoutId, limit: 1 })).data;
    if (!transfer) return null;
    return transfer.reversed ? 'returned' : 'sent';
  }

  return {
    readPayout,
    async createAccount(filmerId) {
      const account = await stripe.accounts.create(
        {
          country: 'JP',
          controller: {
            stripe_dashboard: { type: 'express' },
            fees: { payer: 'application' },
            losses: { payments: 'application' },
          },
          capabilities: { transfers: { requested: true } },
          metadata: { filmerId },
        },
        { idempotencyKey: `account-${filmerId}` },
      );
      return account.id;
    },
    async accountPage(account, returnUrl) {
      const link = isReady(await stripe.accounts.retrieve(account))
        ? await stripe.accounts.createLoginLink(account)
        : await stripe.accountLinks.create({
            account,
            type: 'account_onboarding',
            return_url: returnUrl,
            refresh_url: returnUrl,
          });
      return link.url;
    },
    isAccountReady: async (accountId) => isReady(await stripe.accounts.retrieve(accountId)),
    async sendPayout({ payoutId, accountId, amountJpy }) {
      // Stripe forgets an idempotency key after a day, so the key alone would let a late retry pay twice.
      const known = await readPayout(payoutId);
      if (known) return known;
      try {
        await stripe.transfers.create(
          {
            amount: amountJpy,
            currency: 'jpy',
            destination: accountId,
            transfer_group: payoutId,
            metadata: { payoutId },
          },
          { idempotencyKey: `payout-${payoutId}` },
        );
        return 'sent';
      } catch (err) {
        // Only this error says that no money moved. After any other, the outcome is unknown.
        if (!(err instanceof Stripe.errors.StripeInvalidRequestError)) throw err;
        log.error({ payoutId, code: err.code, reason: err.message }, 'Stripe refused a payout');
        return 'refused';
      }
    },
  };
}
