import { sql } from 'drizzle-orm';
import type { Db } from '../../src/platform/database/index.ts';
import type { Movement } from '../../src/services/payments/index.ts';

/** Reads the stand-in's own tables, with none of the server's code, and names every difference from ours. */
export async function compareWithProvider(db: Db, fees: Movement[]): Promise<string[]> {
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
      union all select id, reversed_jpy - amount_jpy from stand_in_payouts where status = 'sent'
      union all select * from jsonb_to_recordset(${JSON.stringify(fees)}::text::jsonb) as fee (id uuid, "amountJpy" int)),
    ours as (
      select coalesce(checkout_id, payout_id, left(reference, 36)::uuid) as id, sum(cash_jpy) as jpy from ledger_entries group by 1),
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

/** The provider's other payouts to this account that the books do not have as sent. Paying now could pay them again. */
export async function unbookedPayouts(
  db: Db,
  { payoutId, accountId }: { payoutId: string; accountId: string },
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from stand_in_payouts theirs
    where account_id = ${accountId} and status = 'sent'
      and not exists (select from payouts where id = theirs.id and state = 'sent' and amount_jpy = theirs.amount_jpy)
      and not exists (select from stand_in_payouts where id = ${payoutId})`);
  return rows.map(({ id }) => id);
}
