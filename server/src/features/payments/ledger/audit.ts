import { sql } from 'drizzle-orm';
import { auditBy } from '../../audit.ts';

export const auditLedger = auditBy(
  sql`select format('Entry %s does not balance', id) as mismatch
      from ledger_entries where cash_jpy <> buyer_jpy + filmer_jpy + platform_jpy + payout_jpy`,
  // A purchase's entries credit and reverse it in turn, so an odd number of them means that it stands.
  sql`with standing as (
        select filmer_id, (min(at) filter (where kind = 'sale') at time zone 'Asia/Tokyo')::date as day, count(*) % 2 as sales
        from ledger_entries where purchase_id is not null group by filmer_id, purchase_id),
      recomputed as (
        select filmer_id, day, sum(sales) as sales, sum(earned) as earned_jpy, sum(paying) as paying_out_jpy, sum(paid) as paid_out_jpy
        from (
          select filmer_id, (at at time zone 'Asia/Tokyo')::date as day, 0 as sales,
            filmer_jpy * (purchase_id is not null)::int as earned, payout_jpy as paying, -cash_jpy as paid
          from ledger_entries where filmer_id is not null
          union all select filmer_id, day, sales, 0, 0, 0 from standing) parts
        group by 1, 2)
      select format('Filmer %s: the totals of %s differ from that day''s entries', filmer_id, day) as mismatch
      from recomputed r full join filmer_days d using (filmer_id, day)
      where (r.sales, r.earned_jpy, r.paying_out_jpy, r.paid_out_jpy)
        is distinct from (d.sales, d.earned_jpy, d.paying_out_jpy, d.paid_out_jpy)`,
);
