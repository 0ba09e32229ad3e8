import { eq } from 'drizzle-orm';
import type { Payment, PaymentEvent } from '../../services/payments/index.ts';
import type { Context } from '../context.ts';
import { rebuildPayout, refreshAccount, refreshPayout } from '../earnings/index.ts';
import { payouts } from '../earnings/tables.ts';
import { checkouts, rebuildCheckout, refreshCheckout } from '../purchases/index.ts';
import { strays, type Stray } from './tables.ts';

type Finding = Pick<Stray, 'id' | 'subject' | 'reference' | 'cashJpy' | 'reason' | 'filmerIds'>;

async function keep(ctx: Context, finding: Finding): Promise<void> {
  await ctx.db
    .insert(strays)
    .values({ ...finding, foundAt: ctx.clock.now() })
    .onConflictDoUpdate({ target: strays.id, set: finding });
}

/** The books have it under its own id now, so they need nothing more for it. */
async function release(ctx: Context, id: string): Promise<void> {
  await ctx.db.update(strays).set({ cashJpy: 0 }).where(eq(strays.id, id));
}

const heldJpy = ({ amountJpy, refunds, disputes }: Payment): number =>
  [...refunds.filter(({ failed }) => !failed), ...disputes.filter(({ state }) => state !== 'won')].reduce(
    (left, taken) => left - taken.amountJpy,
    amountJpy,
  );

async function followCheckout(ctx: Context, id: string, reference: string): Promise<void> {
  const [known] = await ctx.db.select().from(checkouts).where(eq(checkouts.id, id));
  if (!known?.reference) {
    const payment = await ctx.payments.readCheckout(reference);
    if (payment.status !== 'paid') return;
    const obstacle = await rebuildCheckout(ctx, { id, reference }, payment);
    if (obstacle)
      return keep(ctx, { ...obstacle, id, subject: 'checkout', reference, cashJpy: heldJpy(payment) });
    await release(ctx, id);
  }
  await refreshCheckout(ctx, id);
}

async function followPayout(ctx: Context, id: string): Promise<void> {
  if ((await ctx.db.$count(payouts, eq(payouts.id, id))) > 0) return refreshPayout(ctx, id);
  const transfer = await ctx.payments.readPayout(id);
  if (transfer?.status !== 'sent') return;
  const obstacle = await rebuildPayout(ctx, id, transfer);
  if (!obstacle) return release(ctx, id);
  const cashJpy = transfer.returnedJpy - transfer.amountJpy;
  await keep(ctx, { ...obstacle, id, subject: 'payout', reference: null, cashJpy });
}

/** Brings our record into line with the provider's. One that we lack is rebuilt or, failing that, kept as a stray. */
export function follow(
  ctx: Context,
  { subject, id, reference }: Pick<PaymentEvent, 'subject' | 'id'> & { reference?: string | null },
): Promise<void> {
  if (subject === 'account') return refreshAccount(ctx, id);
  return subject === 'payout' ? followPayout(ctx, id) : followCheckout(ctx, id, reference ?? id);
}
