-- The ledger is the only writer of users.art_tries. Updating that row first makes one person's entries take turns.
create function apply_art_try() returns trigger language plpgsql as $$
begin
  update users set art_tries = art_tries + new.delta where id = new.user_id and deleted_at is null;
  if (select sum(delta) from art_try_ledger where user_id = new.user_id and pot = new.pot) < 0 then
    raise check_violation using message = format('There are no %s tries left', new.pot);
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger apply_art_try after insert on art_try_ledger for each row execute function apply_art_try();
--> statement-breakpoint
create function refuse_art_try_change() returns trigger language plpgsql as $$
begin
  raise exception 'art_try_ledger is append-only: add an entry instead';
end $$;
--> statement-breakpoint
create trigger refuse_art_try_change before update or delete or truncate on art_try_ledger
  for each statement execute function refuse_art_try_change();
