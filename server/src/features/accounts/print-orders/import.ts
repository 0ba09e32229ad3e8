import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { emailSchema } from '@surf/core/auth';
import { id, JST, userText } from '@surf/core/common';
import { and, isNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../../platform/database/index.ts';
import { readSpreadsheet, refuseRows, timeCell } from '../../../platform/spreadsheet.ts';
import { users } from '../tables.ts';
import type { Command } from '../../feature.ts';
import { printOrders } from './tables.ts';

const rowSchema = z
  .object({
    order: userText(100),
    email: emailSchema.optional(),
    user_id: id.optional(),
    product: userText(200),
    state: userText(50),
    created_at: timeCell(JST),
  })
  .refine((row) => row.email ?? row.user_id, { error: 'Give the customer in an email or a user_id column.' });
type Row = z.output<typeof rowSchema>;

const headings = {
  order: ['id', 'order id', 'order number', 'reference', '注文番号'],
  email: ['mail', 'email address', 'メールアドレス'],
  product: ['item', '商品', '商品名'],
  state: ['status', '状態', 'ステータス'],
  created_at: ['date', 'ordered at', 'order date', '注文日', '注文日時'],
};

/** Account ids, by id and by address. */
async function accountsIn(db: Db, rows: Row[]): Promise<Map<string | null | undefined, string>> {
  const [ids, emails] = [rows.flatMap((row) => row.user_id ?? []), rows.flatMap((row) => row.email ?? [])];
  const named = or(
    sql`${users.id} = any(${sql.param(ids)})`,
    sql`${users.email} = any(${sql.param(emails)})`,
  );
  const found = await db
    .select()
    .from(users)
    .where(and(named, isNull(users.deletedAt)));
  return new Map(found.flatMap((user) => [user.id, user.email].map((key) => [key, user.id] as const)));
}

const inputSchema = z.object({
  file: z.string(),
  dryRun: z.boolean().default(false),
  skipUnknown: z.boolean().default(false),
});

export const importPrintOrders: Command = {
  usage: 'print-orders import <file>',
  description: 'Add or update past print orders from a CSV file',
  options: {
    '--skip-unknown': 'Pass over orders whose customer has no account',
    '--dry-run': 'Check the file and change nothing',
  },
  async run({ db }, input) {
    const { file, dryRun, skipUnknown } = inputSchema.parse(input);
    const rows = readSpreadsheet(await readFile(file), rowSchema, headings);
    const accounts = await accountsIn(
      db,
      rows.map(({ value }) => value),
    );
    const orders = new Map<string, typeof printOrders.$inferInsert>();
    const [unknown, clashes]: [string[], string[]] = [[], []];
    for (const { where, value } of rows) {
      const { order: reference, product, state, created_at: createdAt } = value;
      const userId = accounts.get(value.user_id ?? value.email);
      if (!userId) {
        unknown.push(`${where}: the customer has no account. --skip-unknown passes over such orders.`);
        continue;
      }
      const order = { reference, userId, product, state, createdAt };
      if (!isDeepStrictEqual(orders.get(reference) ?? order, order))
        clashes.push(`${where}: an earlier row gives other values for order ${reference}.`);
      orders.set(reference, order);
    }
    refuseRows(skipUnknown ? clashes : [...clashes, ...unknown]);
    if (!dryRun) {
      await db.transaction(async (tx) => {
        for (const order of orders.values())
          await tx
            .insert(printOrders)
            .values(order)
            .onConflictDoUpdate({ target: printOrders.reference, set: order });
      });
    }
    const skipped = unknown.length > 0 ? `, and passed over ${unknown.length} with no account` : '';
    return { summary: `${dryRun ? 'Would import' : 'Imported'} ${orders.size} print order(s)${skipped}.` };
  },
};
