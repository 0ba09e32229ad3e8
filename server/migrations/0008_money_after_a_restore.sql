ALTER TYPE "public"."entry_kind" ADD VALUE 'payout_reduced';--> statement-breakpoint
ALTER TYPE "public"."entry_kind" ADD VALUE 'payout_found';--> statement-breakpoint
ALTER TYPE "public"."entry_kind" ADD VALUE 'provider_fee';--> statement-breakpoint
ALTER TYPE "public"."entry_kind" ADD VALUE 'own_funds';--> statement-breakpoint
CREATE TABLE "provider_strays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"subject" text NOT NULL,
	"reference" text,
	"cash_jpy" integer NOT NULL,
	"booked_jpy" integer DEFAULT 0 NOT NULL,
	"reason" text NOT NULL,
	"filmer_ids" uuid[],
	"found_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD COLUMN "monthly" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "sent_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "requested_jpy" integer;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "returned_jpy" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "problem" text;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "provider_cursor" ADD COLUMN "movements_read_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "list_price_jpy" integer;--> statement-breakpoint
ALTER TABLE "stand_in_payouts" ADD COLUMN "reversed_jpy" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "stand_in_payouts" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;
--> statement-breakpoint
update payouts p set sent_at = e.at from ledger_entries e where e.payout_id = p.id and e.kind = 'payout_sent';
--> statement-breakpoint
update payouts p set returned_jpy = amount_jpy, problem = 'returned' where state = 'failed' and sent_at is not null;
--> statement-breakpoint
-- The kinds are compared as text, since a transaction cannot use the enum values that it adds.
alter table ledger_entries
  drop constraint fits_its_kind,
  add constraint fits_its_kind check (case
    when kind::text in ('payment', 'repayment', 'repayment_failed', 'chargeback', 'chargeback_won') then
      checkout_id is not null and num_nonnulls(purchase_id, payout_id, filmer_id, available_at) = 0
      and (filmer_jpy, platform_jpy, payout_jpy) = (0, 0, 0)
      and sign(cash_jpy) = case when kind::text in ('repayment', 'chargeback') then -1 else 1 end
      and (kind::text <> 'payment' or reference = checkout_id::text)
    when kind::text in ('sale', 'refund', 'dispute', 'dispute_won') then
      num_nulls(checkout_id, purchase_id, filmer_id, available_at) = 0 and payout_id is null
      and (cash_jpy, payout_jpy) = (0, 0)
      and sign(filmer_jpy) in (0, case when kind::text in ('refund', 'dispute') then -1 else 1 end)
      and (kind::text not in ('sale', 'refund') or reference = purchase_id::text)
    when kind::text in ('provider_fee', 'own_funds') then
      num_nonnulls(checkout_id, purchase_id, payout_id, filmer_id, available_at) = 0
      and (buyer_jpy, filmer_jpy, payout_jpy) = (0, 0, 0)
    else
      num_nulls(payout_id, filmer_id) = 0 and num_nonnulls(checkout_id, purchase_id, available_at) = 0
      and (buyer_jpy, platform_jpy) = (0, 0)
      and case when kind::text in ('payout_reduced', 'payout_returned') then split_part(reference, '/', 1) else reference end = payout_id::text
      and (kind::text, sign(cash_jpy), sign(filmer_jpy), sign(payout_jpy)) in (
        ('payout', 0, -1, 1), ('payout_sent', -1, 0, -1), ('payout_failed', 0, 1, -1), ('payout_returned', 1, 1, 0),
        ('payout_reduced', 0, 1, -1), ('payout_found', -1, -1, 0))
  end);
--> statement-breakpoint
drop trigger amount_is_final on payouts;
--> statement-breakpoint
create trigger amount_is_final before update of amount_jpy, filmer_id on payouts
  for each row when (old.sent_at is not null or old.filmer_id <> new.filmer_id) execute function refuse_change();
--> statement-breakpoint
create or replace function accept_entry() returns trigger language plpgsql as $$
begin
  perform lock_filmer(new.filmer_id);

  if new.purchase_id is not null and not exists (
    select from purchases p, (
      select -sum(buyer_jpy) as price, sum(filmer_jpy) as share from ledger_entries
      where checkout_id = new.checkout_id and purchase_id = new.purchase_id) booked
    where p.id = new.purchase_id and (p.checkout_id, p.filmer_id) = (new.checkout_id, new.filmer_id)
      and (booked.price, booked.share) in ((0, 0), (p.amount_jpy, p.filmer_amount_jpy))
  ) then
    raise exception 'purchase % must be booked at exactly its price and share, or not at all', new.purchase_id;
  end if;

  if new.payout_id is not null and not exists (
    select from payouts p, (
      select sum(payout_jpy) as paying, -sum(cash_jpy) as paid from ledger_entries
      where payout_id = new.payout_id) booked
    where p.id = new.payout_id and p.filmer_id = new.filmer_id
      and (booked.paying, booked.paid) in ((0, 0), (p.amount_jpy, 0), (0, p.amount_jpy - p.returned_jpy))
  ) then
    raise exception 'payout % must be booked at exactly its amount, and settled once', new.payout_id;
  end if;

  insert into filmer_days as d (filmer_id, day, sales, earned_jpy, paying_out_jpy, paid_out_jpy)
  values (new.filmer_id, (new.at at time zone 'Asia/Tokyo')::date, (new.kind = 'sale')::int,
    case when new.purchase_id is null then 0 else new.filmer_jpy end, new.payout_jpy, -new.cash_jpy)
  on conflict (filmer_id, day) do update set
    sales = d.sales + excluded.sales, earned_jpy = d.earned_jpy + excluded.earned_jpy,
    paying_out_jpy = d.paying_out_jpy + excluded.paying_out_jpy, paid_out_jpy = d.paid_out_jpy + excluded.paid_out_jpy;

  if new.kind in ('refund', 'dispute', 'dispute_won') then
    update filmer_days d set sales = sales + case new.kind when 'dispute_won' then 1 else -1 end
    from purchases p
    where p.id = new.purchase_id and d.filmer_id = new.filmer_id and d.day = (p.paid_at at time zone 'Asia/Tokyo')::date;
  end if;

  if new.kind = 'payout' and
    (select sum(earned_jpy - paying_out_jpy - paid_out_jpy) from filmer_days where filmer_id = new.filmer_id)
    < (select coalesce(sum(filmer_jpy), 0) from ledger_entries where filmer_id = new.filmer_id and available_at > new.at)
  then
    raise exception 'payout % is more than its filmer has available', new.payout_id;
  end if;
  return null;
end $$;
--> statement-breakpoint
update filmer_days d set sales = d.sales - reversed.sales
from (
  select e.filmer_id, (p.paid_at at time zone 'Asia/Tokyo')::date as day, sum(case e.kind when 'dispute_won' then -1 else 1 end) as sales
  from ledger_entries e join purchases p on p.id = e.purchase_id where e.kind <> 'sale' group by 1, 2) reversed
where (d.filmer_id, d.day) = (reversed.filmer_id, reversed.day);
--> statement-breakpoint
create or replace view operator_books as
select
  coalesce(sum(cash_jpy), 0) as cash_jpy,
  coalesce(sum(filmer_jpy), 0) as owed_to_filmers_jpy,
  coalesce(sum(payout_jpy), 0) as payouts_open_jpy,
  coalesce(sum(greatest(buyer_jpy, 0)), 0) as owed_to_buyers_jpy,
  coalesce(sum(platform_jpy), 0) as platform_share_jpy,
  coalesce(sum(least(buyer_jpy, 0)), 0) as platform_losses_jpy,
  coalesce(-sum(fees_jpy), 0) as provider_fees_jpy,
  coalesce(sum(own_funds_jpy), 0) as own_funds_jpy
from (
  select sum(cash_jpy) as cash_jpy, sum(filmer_jpy) as filmer_jpy, sum(payout_jpy) as payout_jpy,
    sum(buyer_jpy) as buyer_jpy, sum(platform_jpy) as platform_jpy,
    sum(cash_jpy) filter (where kind::text = 'provider_fee') as fees_jpy,
    sum(cash_jpy) filter (where kind::text = 'own_funds') as own_funds_jpy
  from ledger_entries group by checkout_id) by_checkout;
--> statement-breakpoint
create or replace view operator_payouts as
select p.id as payout_id, p.created_at, p.state, p.amount_jpy, p.released_at, p.filmer_id,
  u.email as filmer_email, a.account_id as provider_account, p.sent_at, p.requested_jpy, p.returned_jpy, p.reason
from payouts p
  join users u on u.id = p.filmer_id
  left join payout_accounts a on a.filmer_id = p.filmer_id
order by p.created_at desc;
--> statement-breakpoint
create view operator_owed as
select f.filmer_id, f.deleted_at, f.earned_jpy - f.paid_out_jpy as owed_jpy, f.on_hold_jpy, f.payout_account_ready,
  (select reason from payouts p where p.filmer_id = f.filmer_id and state = 'failed' order by created_at desc limit 1) as last_failure
from operator_filmers f
where f.deleted_at is not null and f.earned_jpy > f.paid_out_jpy
order by f.deleted_at;
