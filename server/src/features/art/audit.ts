import { sql } from 'drizzle-orm';
import { auditBy } from '../audit.ts';

export const auditTries = auditBy(
  sql`select format('Account %s shows %s art tries, but its ledger holds %s', u.id, u.art_tries, coalesce(l.total, 0)) as mismatch
      from users u left join (select user_id, sum(delta) total from art_try_ledger group by 1) l on l.user_id = u.id
      where u.deleted_at is null and u.art_tries <> coalesce(l.total, 0)`,
  sql`select format('Art generation %s (%s) changed the tries by %s', g.id, g.state, coalesce(sum(l.delta), 0)) as mismatch
      from art_generations g left join art_try_ledger l on l.generation_id = g.id
      group by g.id having coalesce(sum(l.delta), 0) <> case when g.state = 'failed' then 0 else -1 end`,
  sql`select format('Art pack %s holds %s tries, but %s were credited', p.id, p.tries, coalesce(sum(l.delta), 0)) as mismatch
      from art_packs p left join art_try_ledger l on l.pack_id = p.id
      group by p.id having coalesce(sum(l.delta), 0) not between case when p.refunded then 0 else p.tries end and p.tries`,
);
