import type { DataExport } from '@surf/core/accounts';
import { eq, getTableName, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { spots } from '../spots/tables.ts';

/** Every column that a data rule exports, and the names of the spots that those rows refer to. */
export async function exportData(ctx: Context, userId: string): Promise<DataExport> {
  const data: DataExport['data'] = {};
  for (const { table, owner, exported } of ctx.dataRules) {
    if (!owner || !exported) continue;
    const name = getTableName(table);
    data[name] = [
      ...(data[name] ?? []),
      ...(await ctx.db.select(exported).from(table).where(eq(owner, userId))),
    ];
  }
  const spotIds = new Set(Object.values(data).flatMap((rows) => rows.flatMap((row) => row.spotId ?? [])));
  data.spots = await ctx.db
    .select({ id: spots.id, name: spots.name, nameJa: spots.nameJa, timeZone: spots.timeZone })
    .from(spots)
    .where(sql`${spots.id} = any(${sql.param([...spotIds])})`);
  return { exportedAt: ctx.clock.now().toISOString(), data };
}
