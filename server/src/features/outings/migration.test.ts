import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createDatabase } from '../../../test/database.ts';
import { apiClient, startServer } from '../../../test/server.ts';
import { migrationsDir } from '../../platform/paths.ts';
import { readSettings } from '../../settings.ts';
import { openTools } from '../../wiring/tools.ts';
import { startSignIn } from '../auth/index.ts';
import { announceToSession } from '../matches/new-clips.ts';
import { notifications } from '../notifications/tables.ts';

const RELEASED_MIGRATIONS = 5;
const dir = await mkdtemp(path.join(tmpdir(), 'surf-migration-'));
const postgres = process.env.TEST_DATABASE_URL && (await createDatabase(process.env.TEST_DATABASE_URL));
const env = { SURF_DATA_DIR: path.join(dir, 'data'), DATABASE_URL: postgres ? postgres.url : '' };
let server;
afterAll(async () => {
  await server?.stop();
  if (postgres) await postgres.drop();
  await rm(dir, { recursive: true });
});

async function storeAsReleased(statements: string[]): Promise<void> {
  const migrations = path.join(dir, 'migrations');
  await cp(migrationsDir, migrations, { recursive: true });
  const file = path.join(migrations, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(file, 'utf8'));
  await writeFile(
    file,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, RELEASED_MIGRATIONS) }),
  );
  const { database } = await openTools(readSettings(env), { migrations });
  for (const statement of statements) await database.query(statement, []);
  await database.close();
}

test('outings that shared an id or spanned two spots keep their links, and nobody hears of them twice', async () => {
  const [filmer, other, surfer, here, there, outingId, sessionId, first, strayed, theirs, future] =
    Array.from({ length: 11 }, () => randomUUID());
  const clip = (id, filmerId, spotId, start) => `
    insert into clips (id, filmer_id, spot_id, outing_id, recorded_start, recorded_end, price_jpy, state,
      preview_key, master_key, original_received, file_name, size_bytes, created_at)
    values ('${id}', '${filmerId}', '${spotId}', '${outingId}', '${start}', '${start}', 500, 'published',
      'p', 'm', true, 'a.mp4', 9, now())`;
  await storeAsReleased([
    ...[filmer, other, surfer].map((id) => `insert into users (id, created_at) values ('${id}', now())`),
    ...[here, there].map(
      (id) => `insert into spots (id, slug, name, region, country_code, lat, lon, time_zone, forecast_enabled)
        values ('${id}', '${id}', 'Beach', 'Chiba', 'JP', 35, 140, 'Asia/Tokyo', false)`,
    ),
    clip(first, filmer, here, '2026-05-01T07:00+09'),
    clip(strayed, filmer, there, '2026-05-01T07:30+09'),
    clip(theirs, other, here, '2026-05-01T07:00+09'),
    clip(future, other, here, '2099-05-01T07:00+09'),
    `insert into share_links values ('mine', '${filmer}', '${outingId}', true), ('theirs', '${other}', '${outingId}', true)`,
    `insert into sessions (id, user_id, spot_id, start_at, end_at, state, source)
      values ('${sessionId}', '${surfer}', '${there}', '2026-05-01T07:00+09', '2026-05-01T08:00+09', 'closed', 'manual')`,
    `insert into announced_batches values ('${surfer}', md5('${filmer}${outingId}')::uuid)`,
  ]);

  server = await startServer(env);
  const shown = async (token) => (await server.anonymous.sharing.clips({ token })).items.map(({ id }) => id);
  expect([await shown('mine'), await shown('theirs')]).toEqual([[first, strayed], [theirs]]);
  const as = (id) => apiClient(server.url, async () => (await startSignIn(server.ctx, id)).accessToken);
  expect((await as(filmer).outings.list({})).items).toMatchObject([
    { spotId: there, clipCount: 1 },
    { id: outingId, spotId: here, clipCount: 1 },
  ]);
  expect(await as(other).clips.get({ id: future })).toMatchObject({ outingId, hold: 'time_future' });

  await server.runJob(announceToSession, { sessionId });
  expect((await as(surfer).matches.list({})).items).toMatchObject([{ id: strayed }]);
  expect(await server.ctx.db.$count(notifications)).toBe(0);
}, 120_000);
