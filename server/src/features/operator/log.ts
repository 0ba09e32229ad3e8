import type { Context } from '../context.ts';
import type { CommandResult } from '../feature.ts';
import { operatorLog } from './tables.ts';

/** The log outlives accounts, so it keeps no address. A failed import may also quote bytes that Postgres cannot store. */
const storable = (text: string): string =>
  text
    .slice(0, 2000)
    .replace(/[^\s"]+@[^\s"]+/g, '(address)')
    .replaceAll('\0', '')
    .toWellFormed();

export async function logCommand(
  ctx: Context,
  usage: string,
  input: Record<string, unknown>,
  result: CommandResult,
): Promise<void> {
  const values = Object.entries(input).map(([name, value]) => [
    name,
    typeof value === 'string' ? storable(value) : value,
  ]);
  await ctx.db.insert(operatorLog).values({
    ranAt: ctx.clock.now(),
    command: usage,
    input: Object.fromEntries(values),
    failed: result.failed ?? false,
    summary: storable(result.summary),
  });
}
