alter table ledger_entries
  add foreign key (checkout_id) references checkouts (id),
  add foreign key (purchase_id) references purchases (id),
  add foreign key (payout_id) references payouts (id),
  add constraint fits_its_kind check (case
    when kind in ('payment', 'repayment', 'repayment_failed', 'chargeback', 'chargeback_won') then
      checkout_id is not null and num_nonnulls(purchase_id, payout_id, filmer_id, available_at) = 0
      and (filmer_jpy, platform_jpy, payout_jpy) = (0, 0, 0)
      and sign(cash_jpy) = case when kind in ('repayment', 'chargeback') then -1 else 1 end
      and (kind <> 'payment' or reference = checkout_id::text)
    when kind in ('sale', 'refund', 'dispute', 'dispute_won') then
      num_nulls(checkout_id, purchase_id, filmer_id, available_at) = 0 and payout_id is null
      and (cash_jpy, payout_jpy) = (0, 0)
      and sign(filmer_jpy) = case when kind in ('refund', 'dispute') then -1 else 1 end
      and (kind not in ('sale', 'refund') or reference = purchase_id::text)
    else
      num_nulls(payout_id, filmer_id) = 0 and num_nonnulls(checkout_id, purchase_id, available_at) = 0
      and (buyer_jpy, platform_jpy) = (0, 0) and reference = payout_id::text
      and (kind::text, sign(cash_jpy), sign(filmer_jpy), sign(payout_jpy)) in (
        ('payout', 0, -1, 1), ('payout_sent', -1, 0, -1), ('payout_failed', 0, 1, -1), ('payout_returned', 1, 1, 0))
  end);
--> statement-breakpoint
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is not allowed: the record is final', tg_op, tg_table_name;
end $$;
--> statement-breakpoint
create trigger append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_change();
--> statement-breakpoint
create trigger sale_is_final before update of amount_jpy, filmer_share_rate, filmer_amount_jpy, filmer_id, paid_at
  on purchases for each row when (old.paid_at is not null) execute function refuse_change();
--> statement-breakpoint
create trigger amount_is_final before update of amount_jpy, filmer_id on payouts
  for each row execute function refuse_change();
--> statement-breakpoint
create function lock_filmer(filmer uuid) returns void language sql as $$
  select pg_advisory_xact_lock(hashtextextended('filmer ' || filmer, 0))
$$;
--> statement-breakpoint
create function accept_entry() returns trigger language plpgsql as $$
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
      and (booked.paying, booked.paid) in ((0, 0), (p.amount_jpy, 0), (0, p.amount_jpy))
  ) then
    raise exception 'payout % must be booked at exactly its amount, and settled once', new.payout_id;
  end if;

  insert into filmer_days as d (filmer_id, day, sales, earned_jpy, paying_out_jpy, paid_out_jpy)
  values (new.filmer_id, (new.at at time zone 'Asia/Tokyo')::date, (new.kind = 'sale')::int,
    case when new.purchase_id is null then 0 else new.filmer_jpy end, new.payout_jpy, -new.cash_jpy)
  on conflict (filmer_id, day) do update set
    sales = d.sales + excluded.sales, earned_jpy = d.earned_jpy + excluded.earned_jpy,
    paying_out_jpy = d.paying_out_jpy + excluded.paying_out_jpy, paid_out_jpy = d.paid_out_jpy + excluded.paid_out_jpy;

  if new.kind = 'payout' and
    (select sum(earned_jpy - paying_out_jpy - paid_out_jpy) from filmer_days where filmer_id = new.filmer_id)
    < (select coalesce(sum(filmer_jpy), 0) from ledger_entries where filmer_id = new.filmer_id and available_at > new.at)
  then
    raise exception 'payout % is more than its filmer has available', new.payout_id;
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger accept_entry after insert on ledger_entries
  for each row when (new.filmer_id is not null) execute function accept_entry();
