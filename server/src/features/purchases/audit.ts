import { EARLY_RATE_BP, EARLY_RATE_UNTIL, STANDARD_RATE_BP } from '@surf/core/purchases';
import { and, eq, exists, gt, ne, sql } from 'drizzle-orm';
import { auditBy, type Audit } from '../audit.ts';
import { clips } from '../clips/index.ts';
import { purchases } from './tables.ts';

export const auditPurchases = auditBy(
  sql`with due as (
        select p.*, (p.state = 'paid' and not exists (
          select from disputes d where d.checkout_id = p.checkout_id and d.state = 'open'))::int as counts
        from purchases p),
      booked as (
        select purchase_id as id, -sum(buyer_jpy) as price, sum(filmer_jpy) as share
        from ledger_entries where purchase_id is not null group by 1)
      select format('Purchase %s is %s at %s yen, but is booked at %s yen with a share of %s',
        id, state, amount_jpy, coalesce(price, 0), coalesce(share, 0)) as mismatch
      from due left join booked using (id)
      where (coalesce(price, 0), coalesce(share, 0))
        <> (counts * amount_jpy, counts * coalesce(floor(amount_jpy * filmer_share_rate), 0))`,
  // A standard rate can be right beside early terms, since a first sale may be imported afterwards.
  sql`select format('Purchase %s has a rate of %s, which its filmer''s terms do not give', p.id, p.filmer_share_rate) as mismatch
      from purchases p left join filmer_terms t using (filmer_id)
      where p.filmer_share_rate is not null and not coalesce(t.first_sale_at <= p.paid_at and (
        p.filmer_share_rate * 10000 = ${STANDARD_RATE_BP}
        or p.filmer_share_rate * 10000 = ${EARLY_RATE_BP} and t.early_rate_until is not null
          and (p.paid_at at time zone 'Asia/Tokyo')::date <= ${EARLY_RATE_UNTIL}::date), false)`,
  sql`with lines as (
        select checkout_id as id, sum(amount_jpy) as total, bool_or(state in ('paid', 'refunded')) as some_paid,
          bool_and(state in ('paid', 'refunded')) as all_paid
        from purchases group by 1),
      booked as (
        select checkout_id as id, sum(cash_jpy) filter (where kind = 'payment') as paid, sum(buyer_jpy) as owed,
          -sum(cash_jpy) filter (where kind in ('chargeback', 'chargeback_won')) as charged_back
        from ledger_entries where checkout_id is not null group by 1),
      disputed as (
        select checkout_id as id, sum(amount_jpy) as amount, bool_or(state = 'open') as is_open
        from disputes where state <> 'won' group by 1)
      select format('Checkout %s %s', id, fault) as mismatch from (
        select id, case
          when total is distinct from amount_jpy then 'does not equal the sum of its purchases'
          when some_paid <> (state = 'paid') or all_paid <> some_paid then format('is %s, but its purchases are not', state)
          when coalesce(paid, 0) <> amount_jpy * (state = 'paid')::int
            then format('is %s at %s yen, but %s yen is booked', state, amount_jpy, coalesce(paid, 0))
          when coalesce(charged_back, 0) <> coalesce(disputed.amount, 0) then 'has chargebacks that differ from its disputes'
          when is_open is not true and greatest(owed, 0) <> owed_jpy
            then format('owes its buyer %s yen by the books, but %s yen is being sent', greatest(owed, 0), owed_jpy)
          end as fault
        from checkouts left join lines using (id) left join booked using (id) left join disputed using (id)) checked
      where fault is not null`,
  sql`select format('Purchase %s is of removed clip %s, and has not been refunded', p.id, c.id) as mismatch
      from purchases p join clips c on c.id = p.clip_id where p.state = 'paid' and c.state = 'removed'`,
);

const BATCH = 50;

export const auditMasters: Audit = async ({ storage, db }, report) => {
  const sale = db
    .select()
    .from(purchases)
    .where(and(eq(purchases.clipId, clips.id), eq(purchases.state, 'paid')));
  for (let after: string | undefined; ;) {
    const batch = await db
      .select({ id: clips.id, masterKey: clips.masterKey })
      .from(clips)
      .where(and(ne(clips.state, 'removed'), exists(sale), after ? gt(clips.id, after) : undefined))
      .orderBy(clips.id)
      .limit(BATCH);
    await Promise.all(
      batch.map(async ({ id, masterKey }) => {
        if (!masterKey || !(await storage.size(masterKey)))
          report(`Clip ${id} is sold, but its master is missing`);
      }),
    );
    if (batch.length < BATCH) return;
    after = batch.at(-1)?.id;
  }
};
