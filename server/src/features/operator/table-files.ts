import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';

const BATCH = 1000;
const fileOf = (dir: string, table: string): string => path.join(dir, `${table}.jsonl`);

/** Our tables, each after those it refers to. */
export async function listTables(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive depths(oid, depth) as (
      select oid, 0 from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
      union
      select conrelid, depth + 1 from depths join pg_constraint on confrelid = depths.oid and conrelid <> confrelid where depth < 50
    )
    select relname as name from depths join pg_class using (oid) group by relname order by max(depth), relname`);
  return rows.map(({ name }) => name);
}

/** Writes a query's rows as JSON lines, a batch at a time. Needs a transaction. */
export async function writeRows(tx: Db, dir: string, name: string, query: SQL): Promise<number> {
  await using file = await open(fileOf(dir, name), 'w');
  await tx.execute(
    sql`declare dump no scroll cursor for select row_to_json(dumped)::text as line from (${query}) dumped`,
  );
  let count = 0;
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(sql.raw(`fetch ${BATCH} from dump`));
    if (rows.length === 0) break;
    await file.appendFile(rows.map(({ line }) => `${line.replaceAll('\n', ' ')}\n`).join(''));
    count += rows.length;
  }
  await tx.execute(sql`close dump`);
  await file.sync();
  return count;
}

export async function* readBatches(dir: string, name: string): AsyncGenerator<string[]> {
  let batch: string[] = [];
  for await (const line of createInterface(createReadStream(fileOf(dir, name)))) {
    if (batch.push(line) < BATCH) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Loads a table as it was. Its triggers stay off, since what they derive is in the backup already. */
export async function loadTable(tx: Db, dir: string, name: string): Promise<number> {
  const table = sql.identifier(name);
  const { rows: columns } = await tx.execute<{ name: string; sequence: string | null }>(sql`
    select attname as name, pg_get_serial_sequence(attrelid::regclass::text, attname) as sequence from pg_attribute
    where attrelid = quote_ident(${name})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);
  const list = sql.join(
    columns.map((column) => sql.identifier(column.name)),
    sql`, `,
  );
  let count = 0;
  await tx.execute(sql`alter table ${table} disable trigger user`);
  await tx.execute(sql`delete from ${table}`);
  for await (const lines of readBatches(dir, name)) {
    await tx.execute(sql`insert into ${table} (${list}) overriding system value
      select ${list} from json_populate_recordset(null::${table}, ${`[${lines.join(',')}]`}::text::json)`);
    count += lines.length;
  }
  await tx.execute(sql`alter table ${table} enable trigger user`);
  for (const { name: column, sequence } of columns) {
    if (sequence)
      await tx.execute(sql`select setval(${sequence}, max(${sql.identifier(column)})) from ${table}`);
  }
  return count;
}
