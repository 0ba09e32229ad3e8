import type Stripe from 'stripe';
import type { Movement, Payments } from '../payments.ts';
import { secondsOf } from './fields.ts';

/** Their amounts are booked from the checkout or the payout, and only their fees from here. */
const BOOKED_TYPES: Stripe.BalanceTransaction.Type[] = [
  'charge',
  'payment',
  'payment_failure_refund',
  'payment_refund',
  'refund',
  'refund_failure',
  'transfer',
  'transfer_cancel',
  'transfer_failure',
  'transfer_refund',
];
const FEE_TYPES: Stripe.BalanceTransaction.Type[] = ['stripe_fee', 'stripe_fx_fee', 'tax_fee'];

function movementsOf({
  id,
  type,
  reporting_category,
  amount,
  fee,
  created,
}: Stripe.BalanceTransaction): Movement[] {
  const at = new Date(created * 1000);
  // A dispute is of the type `adjustment`, like much else.
  const booked = BOOKED_TYPES.includes(type) || ['dispute', 'dispute_reversal'].includes(reporting_category);
  const isFee = FEE_TYPES.includes(type);
  const movements: Movement[] = [
    { id, at, kind: 'provider_fee', amountJpy: (isFee ? amount : 0) - fee },
    { id, at, kind: 'own_funds', amountJpy: booked || isFee ? 0 : amount },
  ];
  return movements.filter(({ amountJpy }) => amountJpy !== 0);
}

export const stripeMovements = (stripe: Stripe): Pick<Payments, 'movementsSince'> => ({
  async movementsSince(time) {
    const movements: Movement[] = [];
    const recent = { created: { gte: secondsOf(time) }, currency: 'jpy', limit: 100 };
    for await (const transaction of stripe.balanceTransactions.list(recent))
      movements.push(...movementsOf(transaction));
    return movements;
  },
});
