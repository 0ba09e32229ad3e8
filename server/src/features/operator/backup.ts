import { createWriteStream, existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform/database/index.ts';
import { migrationsDir } from '../../platform/paths.ts';
import type { Storage } from '../../services/storage/index.ts';
import type { Context } from '../context.ts';
import type { Command } from '../feature.ts';
import { spots } from '../spots/index.ts';
import { listTables, loadTable, readBatches, writeRows } from './table-files.ts';

/** Written last, so a backup that has one is whole. */
const manifestSchema = z.object({
  format: z.literal(1),
  rows: z.record(z.string(), z.int()),
  files: z.int(),
});
type Manifest = z.infer<typeof manifestSchema>;

const OPEN_JOBS = 'open-jobs';

async function dumpDatabase(db: Db, dir: string): Promise<Manifest['rows']> {
  const rows: Manifest['rows'] = {};
  await db.transaction(
    async (tx) => {
      for (const table of await listTables(tx))
        rows[table] = await writeRows(tx, dir, table, sql`table ${sql.identifier(table)}`);
      await writeRows(
        tx,
        dir,
        OPEN_JOBS,
        sql`select name, data, priority, start_after as "startAfter", group_id as owner from pgboss.job where state <= 'active' and name not like '\\_\\_%'`,
      );
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  return rows;
}

async function copyFiles(storage: Storage, dir: string): Promise<number> {
  let count = 0;
  for await (const key of storage.keys()) {
    const file = path.join(dir, key);
    await mkdir(path.dirname(file), { recursive: true });
    try {
      await pipeline(await storage.get(key), createWriteStream(file, { flush: true }));
      count++;
    } catch (error) {
      // The server keeps running, so a listed file may since have been deleted.
      if ((await storage.size(key)) !== null) throw error;
    }
  }
  return count;
}

export const backupCommand: Command = {
  usage: 'backup <dir>',
  description: 'Copy the database and the files into a new folder',
  async run(ctx, input) {
    const { dir } = z.object({ dir: z.string() }).parse(input);
    await mkdir(dir, { recursive: true, mode: 0o700 });
    if ((await readdir(dir)).length > 0) return { failed: true, summary: `${dir} is not empty` };
    for (const part of ['tables', 'files']) await mkdir(path.join(dir, part));
    await cp(migrationsDir, path.join(dir, 'migrations'), { recursive: true });
    // Rows first: a file is stored before any row names it. Restoring mends the uploads that moved on meanwhile.
    const rows = await dumpDatabase(ctx.db, path.join(dir, 'tables'));
    const manifest: Manifest = {
      format: 1,
      rows,
      files: await copyFiles(ctx.storage, path.join(dir, 'files')),
    };
    await writeFile(path.join(dir, 'manifest.json'), JSON.stringify(manifest), { flush: true });
    return { summary: `Backed up ${Object.keys(rows).length} tables and ${manifest.files} files to ${dir}` };
  },
};

export async function readManifest(dir: string): Promise<Manifest> {
  const file = path.join(dir, 'manifest.json');
  if (!existsSync(file)) throw new Error(`${dir} is not a finished backup: it has no manifest.json.`);
  const ours = await readdir(migrationsDir);
  if ((await readdir(path.join(dir, 'migrations'))).some((name) => !ours.includes(name))) {
    throw new Error('This backup was made by a newer version. Upgrade, then restore it.');
  }
  return manifestSchema.parse(JSON.parse(await readFile(file, 'utf8')));
}

/** Fills a database that has the backup's own schema. The rows go last and at once, so a failed restore can be run again. */
export async function loadBackup(db: Db, storage: Storage, dir: string, manifest: Manifest): Promise<void> {
  if ((await db.$count(spots)) > 0)
    throw new Error('This database is in use. Restore into a new database or data folder.');
  const filesDir = path.join(dir, 'files');
  const entries = (await readdir(filesDir, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );
  if (entries.length < manifest.files)
    throw new Error(`The backup holds ${entries.length} of its ${manifest.files} files.`);
  for (const entry of entries) {
    const file = path.join(entry.parentPath, entry.name);
    await storage.put(path.relative(filesDir, file), { path: file });
  }
  await db.transaction(async (tx) => {
    for (const table of await listTables(tx)) {
      const count = await loadTable(tx, path.join(dir, 'tables'), table);
      if (count !== manifest.rows[table])
        throw new Error(`The backup holds ${count} of the ${manifest.rows[table]} rows of ${table}.`);
    }
  });
}

export async function requeueJobs(ctx: Context, dir: string): Promise<void> {
  for await (const lines of readBatches(path.join(dir, 'tables'), OPEN_JOBS)) {
    for (const line of lines) {
      const { name, data, startAfter, priority, owner } = JSON.parse(line) as {
        name: string;
        data: object;
        priority: number;
        startAfter: string;
        owner?: string | null;
      };
      await ctx.queue.boss.send(name, data, {
        priority,
        startAfter: new Date(startAfter),
        ...(owner && { group: { id: owner } }),
      });
    }
  }
}
