import { isDeepStrictEqual } from 'node:util';
import { emailSchema } from '@surf/core/auth';
import { id, JST, userText } from '@surf/core/common';
import { and, isNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../../platform/database/index.ts';
import {
  checkRows,
  csvRows,
  encodingOption,
  readTextFile,
  refuseRows,
  timeCell,
  type RawRow,
} from '../../../platform/spreadsheet.ts';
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

/** Shops write a row for each item, and some give the order's own details on the first row only. */
function fillOrders(rows: RawRow[]): RawRow[] {
  const first = new Map(rows.toReversed().map(({ cells }) => [cells.order, cells]));
  return rows.map((row) => ({
    ...row,
    cells: { ...first.get(row.cells.order), product: undefined, ...row.cells },
  }));
}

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
  dryRun: z.boolean().default(false),
  skipUnknown: z.boolean().default(false),
});

export const importPrintOrders: Command = {
  usage: 'print-orders import <file>',
  description: 'Add or update past print orders from a CSV file',
  options: {
    '--skip-unknown': 'Pass over orders whose customer has no account',
    '--dry-run': 'Print what was read, and change nothing',
    ...encodingOption,
  },
  async run({ db }, input) {
    const { dryRun, skipUnknown } = inputSchema.parse(input);
    const rows = checkRows(fillOrders(csvRows(await readTextFile(input), rowSchema, headings)), rowSchema);
    const accounts = await accountsIn(
      db,
      rows.map(({ value }) => value),
    );
    const found = new Map<
      string,
      { details: Omit<typeof printOrders.$inferInsert, 'product'>; items: Set<string> }
    >();
    const [unknown, clashes]: [string[], string[]] = [[], []];
    for (const { where, value } of rows) {
      const { order: reference, product, state, created_at: createdAt } = value;
      const userId = accounts.get(value.user_id ?? value.email);
      if (!userId) {
        unknown.push(`${where}: the customer has no account. --skip-unknown passes over such orders.`);
        continue;
      }
      const details = { reference, userId, state, createdAt };
      const order = found.get(reference) ?? { details, items: new Set() };
      if (!isDeepStrictEqual(order.details, details))
        clashes.push(`${where}: an earlier row gives other values for order ${reference}.`);
      order.items.add(product);
      found.set(reference, order);
    }
    refuseRows(skipUnknown ? clashes : [...clashes, ...unknown]);
    const orders = [...found.values()].map(({ details, items }) => ({
      ...details,
      product: [...items].join(', '),
    }));
    if (!dryRun) {
      await db.transaction(async (tx) => {
        for (const order of orders)
          await tx
            .insert(printOrders)
            .values(order)
            .onConflictDoUpdate({ target: printOrders.reference, set: order });
      });
    }
    const skipped = unknown.length > 0 ? `, and passed over ${unknown.length} with no account` : '';
    return {
      summary: `${dryRun ? 'Would import' : 'Imported'} ${orders.length} print order(s)${skipped}.`,
      ...(dryRun && { rows: orders.map(({ userId, ...order }) => order) }),
    };
  },
};
