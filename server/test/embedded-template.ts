import { hash, randomUUID } from 'node:crypto';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { cp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { openEmbedded } from '../src/platform/database/index.ts';
import { migrationsDir } from '../src/platform/paths.ts';

const root = path.resolve(import.meta.dirname, '../..');
const madeFrom = [
  path.join(root, 'package-lock.json'),
  ...globSync([`${migrationsDir}/*.sql`, `${migrationsDir}/meta/_journal.json`]).sort(),
];
const template = path.join(
  root,
  '.cache',
  `database-${hash('sha1', Buffer.concat(madeFrom.map((file) => readFileSync(file))))}`,
);

/** Puts an empty, migrated database at `dir`. Copying one is far quicker than initialising one for each test server. */
export async function copyEmptyDatabase(dir: string): Promise<void> {
  if (!existsSync(template)) {
    const draft = `${template}.${randomUUID()}`;
    await (await openEmbedded(draft, migrationsDir)).close();
    // Another test worker may have got there first.
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  await cp(template, dir, { recursive: true });
}
