import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { check } from 'proper-lockfile';
import { expect, test, vi } from 'vitest';
import { migrationsDir } from '../paths.ts';
import { withScratchDir } from '../scratch.ts';
import { openEmbedded } from './embedded.ts';

test('the embedded database holds its folder’s lock, and syncs each commit to disk', () =>
  withScratchDir(async (dir) => {
    const database = await openEmbedded(dir, migrationsDir);
    expect(await check(dir)).toBe(true);

    await database.query('create table counted (n int)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    syncBuiltinESMExports();
    for (let n = 0; n < 5; n++) await database.query('insert into counted values ($1)', [n]);
    const syncs = fsync.mock.calls.length;
    fsync.mockRestore();
    syncBuiltinESMExports();
    expect(syncs).toBeGreaterThanOrEqual(5);

    await database.close();
    expect(await check(dir)).toBe(false);
  }));
