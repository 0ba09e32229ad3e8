import { JST, userText } from '@surf/core/common';
import { earlyRateUntil } from '@surf/core/purchases';
import { eq, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import {
  encodingOption,
  readSpreadsheet,
  readTextFile,
  refuseRows,
  timeCell,
  type CheckedRow,
} from '../../platform/spreadsheet.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Command, CommandResult } from '../feature.ts';
import { lockFilmers } from '../payments/ledger/index.ts';
import { recordFirstSale } from '../purchases/index.ts';

const firstSaleSchema = z.object({ filmer: userText(320).toLowerCase(), firstSaleAt: timeCell(JST) });
const headings = {
  filmer: ['email', 'filmer id', 'メール', 'メールアドレス'],
  firstSaleAt: ['first sale', 'date', '初回販売日', '初回販売日時'],
};

function importFirstSales(
  ctx: Context,
  sales: CheckedRow<z.output<typeof firstSaleSchema>>[],
): Promise<CommandResult> {
  return ctx.db.transaction(async (tx) => {
    const problems: string[] = [];
    const found: { filmerId: string; soldAt: Date }[] = [];
    for (const { where, value } of sales) {
      const named = or(
        eq(users.email, value.filmer),
        z.uuid().safeParse(value.filmer).success ? eq(users.id, value.filmer) : sql`false`,
      );
      const [user] = await tx.select({ id: users.id }).from(users).where(named);
      if (!user) problems.push(`${where}: no account has the address or id ${value.filmer}`);
      else if (value.firstSaleAt > ctx.clock.now()) problems.push(`${where}: that time has not come yet.`);
      else found.push({ filmerId: user.id, soldAt: value.firstSaleAt });
    }
    refuseRows(problems);
    await lockFilmers(
      tx,
      found.map(({ filmerId }) => filmerId),
    );
    const rows = [];
    for (const { filmerId, soldAt } of found) {
      const first = await recordFirstSale(tx, filmerId, soldAt);
      rows.push({ filmerId, firstSaleAt: first.toISOString(), earlyRateUntil: earlyRateUntil(first) });
    }
    return { rows, summary: `First sales recorded: ${rows.length}. Sales already paid keep their rates.` };
  });
}

export const firstSaleCommands: Command[] = [
  {
    usage: 'first-sale set <filmer> <time>',
    description: 'Give a filmer (address or id) an earlier first sale; a time with no zone is JST',
    run: (ctx, { filmer, time }) =>
      importFirstSales(ctx, [
        { where: 'Filmer', value: firstSaleSchema.parse({ filmer, firstSaleAt: time }) },
      ]),
  },
  {
    usage: 'first-sale import <file>',
    description: 'The same from CSV with the columns email and firstSaleAt',
    options: encodingOption,
    run: async (ctx, input) =>
      importFirstSales(ctx, readSpreadsheet(await readTextFile(input), firstSaleSchema, headings)),
  },
];
