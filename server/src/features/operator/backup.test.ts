import { readFile, rm, writeFile } from 'node:fs/promises';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startMinio } from '../../../../scripts/minio.ts';
import { findProgram } from '../../../../scripts/system-tools.ts';
import { buyClips, publishClip } from '../../../test/actions.ts';
import { useEverything } from '../../../test/belongings.ts';
import { createDatabase } from '../../../test/database.ts';
import { apiClient, startServer } from '../../../test/server.ts';
import { sampleVideo } from '../../../test/videos.ts';
import { readSettings } from '../../settings.ts';
import { dispatchCommand } from '../../wiring/commands.ts';
import { restore } from '../../wiring/restore.ts';

const dir = mkdtempSync(path.join(tmpdir(), 'surf-backup-'));
const backup = path.join(dir, 'backup');
const SURF_SECRET = 'the same secret on the old and the new server';
let person, its, exported, database, minio, target, restored;

// The source is always the embedded database and disk, so on Postgres this is also the move to Postgres and S3.
beforeAll(async () => {
  const source = await startServer({ DATABASE_URL: '', SURF_SECRET });
  person = await source.person('Beach camera');
  its = await useEverything(source, person);
  exported = await person.api.profile.exportData();
  const result = await dispatchCommand(source.ctx.settings, {
    usage: 'backup <dir>',
    input: { dir: backup },
  });
  await source.stop();
  if (result.failed) throw new Error(result.summary);
  database = process.env.TEST_DATABASE_URL && (await createDatabase(process.env.TEST_DATABASE_URL));
  minio = database && findProgram('minio') ? await startMinio() : null;
  for (const [name, value] of Object.entries(minio?.env ?? {}))
    if (name.startsWith('AWS')) vi.stubEnv(name, value);
  target = {
    ...minio?.env,
    DATABASE_URL: database ? database.url : '',
    SURF_DATA_DIR: path.join(dir, 'data'),
    SURF_SECRET,
  };
});
afterAll(async () => {
  await restored?.stop();
  if (database) await database.drop();
  await minio?.stop();
  vi.unstubAllEnvs();
  await rm(dir, { recursive: true });
});

test('a damaged backup is refused, and the whole one then restores to a server that carries on', async () => {
  const sessions = path.join(backup, 'tables/sessions.jsonl');
  const whole = await readFile(sessions);
  await writeFile(sessions, '');
  await expect(restore(readSettings(target), backup)).rejects.toThrow('0 of the 1 rows of sessions');
  await writeFile(sessions, whole);
  await restore(readSettings(target), backup);
  await expect(restore(readSettings(target), backup)).rejects.toThrow('in use');

  restored = await startServer(target);
  const api = apiClient(restored.url, person.accessToken);
  expect({ ...(await api.profile.exportData()), exportedAt: null }).toEqual({
    ...exported,
    exportedAt: null,
  });
  const original = await fetch((await api.purchases.download({ id: its.boughtId })).url);
  expect(Buffer.from(await original.arrayBuffer()).equals(await readFile(await sampleVideo()))).toBe(true);

  const another = await publishClip(await restored.person(), {
    spotId: its.spotId,
    recordedStart: '2026-11-02T08:00:00Z',
  });
  expect((await buyClips({ api }, another)).state).toBe('paid');
  expect((await restored.command('audit')).failed).toBeFalsy();
});
