import { sql } from 'drizzle-orm';
import { auditBy } from '../../audit.ts';

export const auditLedger = auditBy(
  sql`select format('Entry %s does not balance', id) as mismatch
      from ledger_entries where cash_jpy <> buyer_jpy + filmer_jpy + platform_jpy + payout_jpy`,
  sql`with recomputed as (
        select filmer_id, (at at time zone 'Asia/Tokyo')::date as day,
          count(*) filter (where kind = 'sale') as sales,
          coalesce(sum(filmer_jpy) filter (where purchase_id is not null), 0) as earned_jpy,
          sum(payout_jpy) as paying_out_jpy, -sum(cash_jpy) as paid_out_jpy
        from ledger_entries where filmer_id is not null group by 1, 2)
      select format('Filmer %s: the totals of %s differ from that day''s entries', filmer_id, day) as mismatch
      from recomputed r full join filmer_days d using (filmer_id, day)
      where (r.sales, r.earned_jpy, r.paying_out_jpy, r.paid_out_jpy)
        is distinct from (d.sales, d.earned_jpy, d.paying_out_jpy, d.paid_out_jpy)`,
);
