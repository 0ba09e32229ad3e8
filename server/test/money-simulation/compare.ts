import { sql } from 'drizzle-orm';
import type { Db } from '../../src/platform/database/index.ts';

/** Reads the stand-in's own tables, with none of the server's code, and names every difference from ours. */
export async function compareWithProvider(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ difference: string }>(sql`
    with held as (
      select id, amount_jpy
        - (select coalesce(sum((refund ->> 'amountJpy')::int), 0) from jsonb_array_elements(refunds) refund)
        - case when dispute ->> 'state' <> 'won' then (dispute ->> 'amountJpy')::int else 0 end as jpy,
        coalesce(dispute ->> 'state', 'won') = 'won' as undisputed,
        exists (select from jsonb_array_elements(refunds) refund where refund ->> 'ours' = 'false') as by_dashboard
      from stand_in_checkouts where paid_at is not null),
    theirs as (
      select id, jpy from held
      union all select id, -amount_jpy from stand_in_payouts where status = 'sent'),
    ours as (
      select coalesce(checkout_id, payout_id) as id, sum(cash_jpy) as jpy from ledger_entries group by 1),
    kept as (select checkout_id as id, sum(amount_jpy) as jpy from purchases where state = 'paid' group by 1)
    select format('%s: the provider has %s yen and the books %s', id, coalesce(theirs.jpy, 0), coalesce(ours.jpy, 0)) as difference
    from theirs full join ours using (id) where coalesce(theirs.jpy, 0) <> coalesce(ours.jpy, 0)
    union all
    select format('%s: the buyer is %s yen out of pocket and has clips for %s', id, held.jpy, coalesce(kept.jpy, 0))
    from held left join kept using (id)
    where undisputed and (held.jpy > coalesce(kept.jpy, 0) or held.jpy < coalesce(kept.jpy, 0) and not by_dashboard)
    union all
    select format('%s: the checkout is still open', id) from checkouts where state = 'pending' or owed_jpy > 0
    union all
    select format('%s: the payout is still open', id) from payouts where state = 'requested'`);
  return rows.map(({ difference }) => difference);
}
