import { userText } from '@surf/core/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { reconcile } from '../payments/index.ts';
import type { Command } from '../feature.ts';

const audit: Command = {
  usage: 'audit',
  description: 'Recompute the books and check the files; exits non-zero on any mismatch',
  async run(ctx) {
    const rows: { mismatch: string }[] = [];
    for (const check of ctx.audits) await check(ctx, (mismatch) => void rows.push({ mismatch }));
    const failed = rows.length > 0;
    return { rows, failed, summary: failed ? `Mismatches found: ${rows.length}.` : 'No mismatches.' };
  },
};

const reconcileNow: Command = {
  usage: 'reconcile',
  description: 'Ask the payment provider about everything left open, as the server does each minute',
  async run(ctx) {
    const { missedEvents, asked, failures } = await reconcile(ctx);
    return {
      rows: failures.map((failure) => ({ failure })),
      failed: failures.length > 0,
      summary: `Missed events: ${missedEvents}. Open items asked about: ${asked}. Failures: ${failures.length}.`,
    };
  },
};

const VIEWS = [
  'books',
  'sales',
  'filmers',
  'payouts',
  'owed',
  'disputes',
  'refunds-due',
  'delayed-clips',
  'commands',
] as const;
const showInput = z.object({
  view: z.enum(VIEWS),
  find: userText(200).default(''),
  limit: z.coerce.number().int().min(1).max(100_000).default(50),
});

/** Database tools cannot connect to the embedded database, so the views can be read this way too. */
const show: Command = {
  usage: 'show <view>',
  description: `Print one of the operator's views: ${VIEWS.join(', ')}`,
  options: {
    '--find <text>': 'only rows that hold this text, such as an address or an id',
    '--limit <rows>': 'at most this many rows (default 50)',
  },
  async run({ db }, input) {
    const { view, find, limit } = showInput.parse(input);
    const { rows } = await db.execute<{ row: Record<string, unknown> }>(sql`
      select row_to_json(v) as row from ${sql.identifier(`operator_${view.replace('-', '_')}`)} v
      where ${find ? sql`strpos(lower(v::text), lower(${find})) > 0` : sql`true`} limit ${limit}`);
    return { rows: rows.map(({ row }) => row), summary: `Rows shown: ${rows.length}.` };
  },
};

export const bookCommands = [audit, reconcileNow, show];
