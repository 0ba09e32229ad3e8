import { sql } from 'drizzle-orm';
import { listTables, loadTable, writeRows } from '../src/features/operator/table-files.ts';
import type { Db } from '../src/platform/database/index.ts';

/**
 * Backs our tables up into `dir`, as `surf backup` does, and gives a way to restore them under the running server.
 * The stand-in's tables are left as they are, since a real provider does not go back in time with us.
 */
export async function backUpTables(db: Db, dir: string): Promise<() => Promise<void>> {
  const tables = (await listTables(db)).filter((table) => !table.startsWith('stand_in_'));
  await db.transaction(async (tx) => {
    for (const table of tables) await writeRows(tx, dir, table, sql`table ${sql.identifier(table)}`);
  });
  return () =>
    db.transaction(async (tx) => {
      const names = tables.map((table) => sql.identifier(table));
      for (const name of names) await tx.execute(sql`alter table ${name} disable trigger user`);
      await tx.execute(sql`truncate ${sql.join(names, sql`, `)}`);
      for (const table of tables) await loadTable(tx, dir, table);
    });
}
