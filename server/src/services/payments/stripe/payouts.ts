import Stripe from 'stripe';
import type { Payments, Transfer } from '../payments.ts';
import { idOf } from './fields.ts';

const presentTransfer = ({ destination, amount, amount_reversed, created }: Stripe.Transfer): Transfer => ({
  status: 'sent',
  accountId: idOf(destination) ?? '',
  amountJpy: amount,
  returnedJpy: amount_reversed,
  sentAt: new Date(created * 1000),
});

/** A payout is a transfer to the filmer's Express account, which Stripe pays to their bank on its own schedule. */
export function stripePayouts(stripe: Stripe): Pick<Payments, 'sendPayout' | 'readPayout'> {
  async function readPayout(payoutId: string): Promise<Transfer | null> {
    const [transfer] = (await stripe.transfers.list({ transfer_group: payoutId, limit: 1 })).data;
    return transfer ? presentTransfer(transfer) : null;
  }

  return {
    readPayout,
    async sendPayout({ payoutId, accountId, amountJpy }) {
      // Stripe forgets an idempotency key after a day, so the key alone would let a late retry pay twice.
      const known = await readPayout(payoutId);
      if (known) return known;
      try {
        const transfer = await stripe.transfers.create(
          {
            amount: amountJpy,
            currency: 'jpy',
            destination: accountId,
            transfer_group: payoutId,
            metadata: { payoutId },
          },
          { idempotencyKey: `payout-${payoutId}` },
        );
        return presentTransfer(transfer);
      } catch (err) {
        // Only this error says that no money moved. After any other, the outcome is unknown.
        if (!(err instanceof Stripe.errors.StripeInvalidRequestError)) throw err;
        const cause = err.code === 'balance_insufficient' ? 'platform' : 'account';
        return { status: 'refused', cause, reason: err.message };
      }
    },
  };
}
