import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { eq, getTableName, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buyClips, logSession, publishClip } from '../../../test/actions.ts';
import { importFile } from '../../../test/imports.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { sampleVideo } from '../../../test/videos.ts';
import { accountForEmail, startSignIn } from '../auth/index.ts';
import { sessions } from '../sessions/index.ts';
import { sweepDeletedAccount } from './delete-account.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const query = async <Row>(statement: string) =>
  (await server.ctx.db.execute(sql.raw(statement))).rows as Row[];
const importOrders = (csv: string, options = {}) =>
  importFile(server, 'print-orders import <file>', csv, options);

async function tables(schemas = "'public'") {
  const found = await query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in (${schemas})`,
  );
  return found.map(({ name }) => name.replace('public.', ''));
}

/** The tables, the job queue's included, that have the text anywhere in a row. */
async function tablesHolding(text: string) {
  const found: string[] = [];
  for (const table of await tables("'public', 'pgboss'")) {
    if ((await query(`select from ${table} as row where row::text ilike '%${text}%' limit 1`)).length > 0)
      found.push(table);
  }
  return found;
}

/** Stored files, with their bytes. The embedded database's own folder is searched by query instead. */
async function storedFiles() {
  const dir = server.ctx.settings.SURF_DATA_DIR;
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const kept = files.filter((file) => !file.startsWith(path.join(dir, 'database')));
  return Promise.all(kept.map(async (file) => ({ file, content: await readFile(file) })));
}
const filesHolding = async (text: string) =>
  (await storedFiles())
    .filter(({ file, content }) => file.includes(text) || content.includes(text))
    .map(({ file }) => file);

describe('data rules', () => {
  test('every table has one', async () => {
    const ruled = server.ctx.dataRules.map(({ table }) => getTableName(table));
    expect((await tables()).filter((table) => !ruled.includes(table))).toEqual([]);
  });

  test('a rule that deletes or exports names its owner, as does one for any table that refers to accounts', async () => {
    const referring = await query<{ name: string }>(
      "select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
    );
    const owned = server.ctx.dataRules.filter(({ owner }) => owner).map(({ table }) => getTableName(table));
    const needy = server.ctx.dataRules.filter((rule) => rule.onDelete === 'delete' || rule.exported);
    expect(needy.filter(({ owner }) => !owner).map(({ table }) => getTableName(table))).toEqual([]);
    expect(referring.filter(({ name }) => !owned.includes(name))).toEqual([]);
  });
});

describe('someone who has surfed, filmed, sold and bought', () => {
  const NAME = 'Leaverton';
  const at = (time: string) => `2026-05-05T${time}:00+09:00`;
  const frameId = randomUUID();
  let leaver: Person, other: Person;
  let soldId: string, unsoldId: string, unfinishedId: string, spotId: string;

  beforeAll(async () => {
    [leaver, other] = [await server.person(`${NAME} camera`), await server.person('Beach camera')];
    const spot = await server.spot();
    spotId = spot.id;
    const { api } = leaver;
    const film = async (filmer: Person, seconds: number, fileName: string) =>
      publishClip(filmer, {
        spotId,
        recordedStart: at('08:00'),
        fileName,
        file: await sampleVideo({ seconds }),
      });
    const [sold, unsold, bought] = await Promise.all([
      film(leaver, 3, `${NAME} 1.mp4`),
      film(leaver, 4, `${NAME} 2.mp4`),
      film(other, 3, 'ride.mp4'),
    ]);
    const unfinished = { id: randomUUID(), spotId, recordedStart: at('08:10'), priceJpy: 500, sizeBytes: 99 };
    await api.clips.create({ ...unfinished, fileName: `${NAME} 3.mp4` });
    [soldId, unsoldId, unfinishedId] = [sold.id, unsold.id, unfinished.id];

    await api.sessions.add({
      id: randomUUID(),
      spotId,
      startAt: at('07:30'),
      endAt: at('09:00'),
      note: `${NAME} was here`,
    });
    await logSession(other, spotId, at('07:30'), at('09:00'));
    await buyClips(other, sold);
    await buyClips(leaver, bought);
    const { uploadUrl } = await api.studio.save({
      id: frameId,
      clipId: bought.id,
      frameMs: 0,
      look: 'mono',
      lettered: false,
    });
    const jpeg = await sharp({ create: { width: 320, height: 180, channels: 3, background: 'grey' } })
      .jpeg()
      .toBuffer();
    await fetch(uploadUrl, {
      method: 'PUT',
      headers: { 'Content-Type': 'image/jpeg' },
      body: new Uint8Array(jpeg),
    });
    await api.alerts.set({ spotId, enabled: true });
    await api.spots.suggest({
      id: randomUUID(),
      name: 'A reef',
      lat: spot.lat,
      lon: spot.lon,
      note: `From ${NAME}`,
    });
    await api.safety.report({
      id: randomUUID(),
      clipId: bought.id,
      reason: 'purchase_problem',
      note: `I am ${NAME}`,
    });
    await api.safety.block({ id: other.id });
    await other.api.safety.block({ id: leaver.id });
    await api.earnings.setUpAccount({});
    const { refreshToken } = await startSignIn(server.ctx, leaver.id);
    await api.notifications.registerDevice({ pushToken: `ExponentPushToken[${NAME}]`, refreshToken });
    await importOrders(
      `order,email,product,state,date\nP-1,${leaver.email},Print for ${NAME},shipped,2025-03-01`,
    );
    await server.idle();
  });

  test('gets an export of their own data, with no secret and nobody else in it', async () => {
    const { data } = await leaver.api.profile.exportData();
    expect(data).toMatchObject({
      users: [{ email: leaver.email }],
      sessions: [{ spotId, note: `${NAME} was here` }],
      spots: [{ id: spotId, name: 'Kugenuma' }],
      clips: { length: 3 },
      saved_frames: [{ id: frameId }],
      spot_alerts: [{ spotId }],
      print_orders: [{ reference: 'P-1' }],
    });
    expect(JSON.stringify(data)).not.toMatch(new RegExp(`${other.email}|Beach camera|PushToken|master\\.`));
  });

  test('after deletion is named in no table or file, and only sold clips and sales remain', async () => {
    expect(await tablesHolding(NAME)).toEqual(
      expect.arrayContaining(['users', 'sessions', 'clips', 'devices']),
    );
    for (const id of [unsoldId, frameId]) expect(await filesHolding(id)).not.toEqual([]);

    await leaver.api.profile.deleteAccount();
    await server.idle();

    for (const text of [NAME, leaver.email])
      expect([await tablesHolding(text), await filesHolding(text)]).toEqual([[], []]);
    for (const id of [unsoldId, unfinishedId, frameId, leaver.id]) expect(await filesHolding(id)).toEqual([]);
    const stillReferring = (await tablesHolding(leaver.id)).filter((table) => !table.startsWith('pgboss.'));
    const books = [
      'checkouts',
      'purchases',
      'ledger_entries',
      'filmer_days',
      'filmer_terms',
      'payout_accounts',
      'stand_in_accounts',
      'stand_in_checkouts',
    ];
    // A report stays, without its note, because the operator still has to act on it.
    expect(stillReferring.sort()).toEqual(
      ['users', 'clips', 'outings', 'cameras', 'reports', ...books].sort(),
    );
    expect(await query(`select id, state::text from clips where filmer_id = '${leaver.id}'`)).toEqual([
      { id: soldId, state: 'withdrawn' },
    ]);
  });

  test('leaves their buyer the clip, and the books in order', async () => {
    const { url } = await other.api.purchases.download({ id: soldId });
    expect(
      Buffer.from(await (await fetch(url)).arrayBuffer()).equals(await readFile(await sampleVideo())),
    ).toBe(true);
    expect((await other.api.earnings.summary()).earnedJpy).toBeGreaterThan(0);
    expect((await server.command('audit')).failed).toBeFalsy();
  });

  test('is signed out everywhere, and their address starts a new account', async () => {
    await expect(leaver.api.accounts.me()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await accountForEmail(server.ctx, leaver.email, 'en')).not.toBe(leaver.id);
  });

  test('loses in the sweep what was still being written', async () => {
    const { db } = server.ctx;
    const time = new Date();
    await db.insert(sessions).values({
      id: randomUUID(),
      userId: leaver.id,
      spotId,
      startAt: time,
      endAt: time,
      state: 'closed',
      source: 'manual',
    });
    await server.runJob(sweepDeletedAccount, { userId: leaver.id });
    expect(await db.$count(sessions, eq(sessions.userId, leaver.id))).toBe(0);
    expect((await server.command('audit')).failed).toBeFalsy();
  });
});

describe('print orders', () => {
  const HEADER = '注文番号,メールアドレス,商品名,ステータス,注文日\r\n';

  test('are imported, updated by a second import, and seen only by their customer', async () => {
    const [customer, other] = [await server.person(), await server.person()];
    await importOrders(`${HEADER}007,${customer.email.toUpperCase()},"Poster, A2",paid,2025/3/1`);
    await importOrders(
      `id,userId,product,state,createdAt\n007,${customer.id},"Poster, A2",shipped,2025-03-01`,
    );
    expect((await customer.api.profile.printOrders({})).items).toMatchObject([
      { reference: '007', product: 'Poster, A2', state: 'shipped', createdAt: '2025-02-28T15:00:00.000Z' },
    ]);
    expect((await other.api.profile.printOrders({})).items).toEqual([]);
  });

  test.each([
    ['2,stranger@example.com,Mug,paid,2025-03-01', 'Line 3: the customer has no account'],
    ['2,,Mug,paid,2025-03-01', 'Line 3: Give the customer'],
    ['2,not an address,Mug,paid,2025-03-01', 'Line 3: email is "not an address"'],
    ['2,EMAIL,Mug,paid,last spring', 'Line 3: created_at is "last spring"'],
    ['1,EMAIL,Poster,paid,2025-04-01', 'Line 3: an earlier row gives other values for order 1'],
  ])('the row %s is named and nothing changes', async (row, message) => {
    const { email, api } = await server.person();
    const result = await importOrders(
      `${HEADER}1,EMAIL,Mug,paid,2025-03-01\n${row}`.replaceAll('EMAIL', email),
    );
    expect(result).toMatchObject({ failed: true, summary: expect.stringContaining(message) });
    expect((await api.profile.printOrders({})).items).toEqual([]);
  });

  test('--skip-unknown imports the rest', async () => {
    const { email } = await server.person();
    const csv = `${HEADER}8,${email},Mug,paid,2025-03-01\n9,stranger@example.com,Mug,paid,2025-03-01`;
    expect((await importOrders(csv, { skipUnknown: true })).summary).toBe(
      'Imported 1 print order(s), and passed over 1 with no account.',
    );
  });
});

test('rows for the items of one order make one order that names them all', async () => {
  const { email, api } = await server.person();
  await importOrders(
    `order,email,product,state,created_at\nI5,${email},Poster,shipped,2026/3/14 9:05\nI5,${email},Mug,shipped,2026/3/14 9:05\nI5,,Canvas,,`,
  );
  expect((await api.profile.printOrders({})).items).toMatchObject([{ product: 'Poster, Mug, Canvas' }]);
});
