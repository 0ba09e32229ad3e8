create view operator_books as
select
  coalesce(sum(cash_jpy), 0) as cash_jpy,
  coalesce(sum(filmer_jpy), 0) as owed_to_filmers_jpy,
  coalesce(sum(payout_jpy), 0) as payouts_open_jpy,
  coalesce(sum(greatest(buyer_jpy, 0)), 0) as owed_to_buyers_jpy,
  coalesce(sum(platform_jpy), 0) as platform_share_jpy,
  coalesce(sum(least(buyer_jpy, 0)), 0) as platform_losses_jpy
from (
  select sum(cash_jpy) as cash_jpy, sum(filmer_jpy) as filmer_jpy, sum(payout_jpy) as payout_jpy,
    sum(buyer_jpy) as buyer_jpy, sum(platform_jpy) as platform_jpy
  from ledger_entries group by checkout_id) by_checkout;
--> statement-breakpoint
create view operator_sales as
select p.id as purchase_id, p.checkout_id, p.paid_at, p.state, p.refund_reason, p.amount_jpy,
  p.filmer_share_rate, p.filmer_amount_jpy, c.channel, buyer.email as buyer_email,
  filmer.email as filmer_email, p.filmer_id, p.clip_id, c.reference as provider_reference
from purchases p
  join checkouts c on c.id = p.checkout_id
  join users buyer on buyer.id = p.buyer_id
  join users filmer on filmer.id = p.filmer_id
where p.paid_at is not null
order by p.paid_at desc;
--> statement-breakpoint
create view operator_filmers as
select u.id as filmer_id, u.email, u.display_name, u.deleted_at, t.first_sale_at, t.early_rate_until,
  coalesce(a.ready, false) as payout_account_ready, d.sales, d.earned_jpy, held.jpy as on_hold_jpy,
  d.earned_jpy - held.jpy - d.paying_out_jpy - d.paid_out_jpy as available_jpy, d.paying_out_jpy, d.paid_out_jpy
from (
  select filmer_id, sum(sales) as sales, sum(earned_jpy) as earned_jpy,
    sum(paying_out_jpy) as paying_out_jpy, sum(paid_out_jpy) as paid_out_jpy
  from filmer_days group by filmer_id) d
  join users u on u.id = d.filmer_id
  left join filmer_terms t on t.filmer_id = u.id
  left join payout_accounts a on a.filmer_id = u.id
  cross join lateral (
    select coalesce(sum(filmer_jpy), 0) as jpy from ledger_entries e
    where e.filmer_id = u.id and e.available_at > now()) held
order by d.earned_jpy desc;
--> statement-breakpoint
create view operator_payouts as
select p.id as payout_id, p.created_at, p.state, p.amount_jpy, p.released_at, p.filmer_id,
  u.email as filmer_email, a.account_id as provider_account
from payouts p
  join users u on u.id = p.filmer_id
  left join payout_accounts a on a.filmer_id = p.filmer_id
order by p.created_at desc;
--> statement-breakpoint
create view operator_disputes as
select d.id as dispute_id, d.created_at, d.state, d.amount_jpy, d.checkout_id, u.email as buyer_email
from disputes d
  join checkouts c on c.id = d.checkout_id
  join users u on u.id = c.buyer_id
order by d.created_at desc;
--> statement-breakpoint
create view operator_refunds_due as
select c.id as checkout_id, c.paid_at, c.owed_jpy, c.reference as provider_reference, u.email as buyer_email
from checkouts c join users u on u.id = c.buyer_id
where c.owed_jpy > 0
order by c.paid_at desc;
--> statement-breakpoint
create view operator_commands as
select ran_at, command, input, failed, summary from operator_log order by id desc;
--> statement-breakpoint
create trigger append_only before update or delete or truncate on operator_log
  for each statement execute function refuse_change();
