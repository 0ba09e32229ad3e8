import type { Feature } from '../../feature.ts';
import { auditLedger } from './audit.ts';
import { filmerDays, ledgerEntries } from './tables.ts';

export * from './balance.ts';
export * from './entries.ts';
export { filmerDays, ledgerEntries, type EntryKind } from './tables.ts';

/** The data rule of every record of money. */
export const keptForTheBooks = { keep: 'Sales records, which refer only to the emptied account' };

const { kind, at, filmerJpy, availableAt } = ledgerEntries;

export const ledgerPart: Feature = {
  audits: [auditLedger],
  data: [
    {
      table: ledgerEntries,
      owner: ledgerEntries.filmerId,
      onDelete: keptForTheBooks,
      exported: { kind, at, filmerJpy, availableAt },
    },
    { table: filmerDays, owner: filmerDays.filmerId, onDelete: keptForTheBooks },
  ],
};
