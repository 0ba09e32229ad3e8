import { sql } from 'drizzle-orm';
import { auditBy } from '../audit.ts';
import { on, type Feature } from '../feature.ts';
import { keptForTheBooks as onDelete } from '../payments/ledger/index.ts';
import { shareTakenBack } from '../purchases/index.ts';
import { deletedFilmerCommands } from './deleted-filmers.ts';
import { trimPayout } from './payout-books.ts';
import { routes } from './routes.ts';
import { payoutAccounts, payouts } from './tables.ts';

export { refreshAccount } from './account.ts';
export { sendPayouts, type Hold, type RunLine } from './payout-run.ts';
export { rebuildPayout, refreshPayout, sendPayout } from './payouts.ts';

const auditPayouts = auditBy(
  sql`with booked as (
        select payout_id as id, sum(payout_jpy) as paying, -sum(cash_jpy) as paid
        from ledger_entries where payout_id is not null group by 1)
      select format('Payout %s is %s at %s yen, but %s yen is booked as on its way and %s yen as paid',
        id, state, amount_jpy, coalesce(paying, 0), coalesce(paid, 0)) as mismatch
      from payouts left join booked using (id)
      where (paying, paid) is distinct from
        (amount_jpy * (state = 'requested')::int, (amount_jpy - returned_jpy) * (state = 'sent')::int)`,
);

const { amountJpy, state, createdAt } = payouts;

export const earningsFeature: Feature = {
  routes: { earnings: routes },
  commands: deletedFilmerCommands,
  listeners: [on(shareTakenBack, (ctx, tx, { filmerId }) => trimPayout(ctx, tx, filmerId, 'refund'))],
  audits: [auditPayouts],
  data: [
    { table: payouts, owner: payouts.filmerId, onDelete, exported: { amountJpy, state, createdAt } },
    {
      table: payoutAccounts,
      owner: payoutAccounts.filmerId,
      onDelete: { keep: 'The provider’s id only, so that what is still owed can be paid' },
    },
  ],
};
