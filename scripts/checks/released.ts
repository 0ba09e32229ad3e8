/**
 * Opens the data folder and restores the backup that each release stored, and holds both against what its users saw.
 * Usage: node scripts/checks/released.ts SHARED_DIR
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_PAGE_SIZE } from '@surf/core/common';
import { z } from 'zod';
import { startSignIn } from '../../server/src/features/auth/index.ts';
import { announceToSession } from '../../server/src/features/matches/new-clips.ts';
import { notifications } from '../../server/src/features/notifications/tables.ts';
import { sessions } from '../../server/src/features/sessions/index.ts';
import { withScratchDir } from '../../server/src/platform/scratch.ts';
import { readSettings } from '../../server/src/settings.ts';
import { restore } from '../../server/src/wiring/restore.ts';
import { createDatabase } from '../../server/test/database.ts';
import { apiClient, startServer, type TestServer } from '../../server/test/server.ts';
import { startPostgres } from '../postgres.ts';

const rows = z.array(z.record(z.string(), z.unknown()));
const accountSchema = z.looseObject({ me: z.looseObject({ id: z.string() }) });
const linksSchema = z.record(z.string(), rows);
const all = { limit: MAX_PAGE_SIZE };

const sha256At = async (url: string): Promise<string> =>
  hash('sha256', Buffer.from(await (await fetch(url)).arrayBuffer()));

async function shownTo(server: TestServer, userId: string): Promise<Record<string, unknown>> {
  const { accessToken } = await startSignIn(server.ctx, userId);
  const api = apiClient(server.url, () => accessToken);
  const downloads = (await api.purchases.myClips(all)).items.map(async ({ id }) => ({
    id,
    sha256: await sha256At((await api.purchases.download({ id })).url),
  }));
  const frames = (await api.studio.list(all)).items.map(async ({ id, imageUrl }) => ({
    id,
    sha256: await sha256At(imageUrl),
  }));
  return {
    me: await api.accounts.me(),
    sessions: (await api.sessions.list(all)).items,
    clips: (await api.clips.list(all)).items.filter(({ state }) => state !== 'uploading'),
    matches: (await api.matches.list(all)).items,
    downloads: await Promise.all(downloads),
    frames: await Promise.all(frames),
    earnings: await api.earnings.summary(),
    boughtTries: (await api.art.tries()).bought,
    alerts: (await api.alerts.list()).items,
    blocks: (await api.safety.blocked(all)).items,
  };
}

/** Replies may have gained fields, but a list holds exactly what it held. */
function assertSame(shown: unknown, seen: unknown, what: string): void {
  if (Array.isArray(seen)) assert.equal(rows.parse(shown).length, seen.length, `${what}: how many`);
  assert.partialDeepStrictEqual(inIdOrder(shown), inIdOrder(seen), `${what}: ${JSON.stringify(shown)}`);
}

const inIdOrder = (value: unknown): unknown =>
  Array.isArray(value) ? rows.parse(value).sort((a, b) => String(a.id).localeCompare(String(b.id))) : value;

async function check(name: string, env: Record<string, string>, seenFile: string): Promise<void> {
  const { links, ...accounts } = z
    .record(z.string(), z.unknown())
    .parse(JSON.parse(readFileSync(seenFile, 'utf8')));
  const server = await startServer({ DATABASE_URL: '', ...env });
  try {
    const { db } = server.ctx;
    for (const [token, seen] of Object.entries(linksSchema.parse(links))) {
      assertSame((await server.anonymous.sharing.clips({ token, ...all })).items, seen, `link ${token}`);
      assert.equal((await fetch(`${server.url}/card/${token}`, { redirect: 'manual' })).status, 200);
    }
    for (const [email, account] of Object.entries(accounts)) {
      const seen = accountSchema.parse(account);
      const shown = await shownTo(server, seen.me.id);
      for (const part of Object.keys(seen)) assertSame(shown[part], seen[part], `${email} ${part}`);
    }
    await server.idle();
    const told = await db.$count(notifications);
    for (const { id } of await db.select().from(sessions))
      await server.runJob(announceToSession, { sessionId: id });
    assert.equal(await db.$count(notifications), told, 'Surfers were told again of clips that they knew of');
    const audit = await server.command('audit');
    assert.ok(!audit.failed, JSON.stringify(audit));
    console.log(`ok  ${name}`);
  } finally {
    await server.stop();
  }
}

const [sharedDir] = process.argv.slice(2);
if (!sharedDir) throw new Error('Give the shared folder as the first argument');
const archives = globSync(path.join(sharedDir, 'released/*/stored.tar.xz'));
assert.ok(archives.length > 0, 'No released data was found');
const postgres = await startPostgres();
try {
  for (const archive of archives) {
    const release = path.basename(path.dirname(archive));
    const seenFile = path.join(path.dirname(archive), 'seen.json');
    await withScratchDir(async (dir) => {
      execFileSync('tar', ['-xf', archive, '-C', dir]);
      await check(`${release} opened`, { SURF_DATA_DIR: path.join(dir, 'data') }, seenFile);
      const targets = { embedded: '', Postgres: (await createDatabase(postgres.url)).url };
      for (const [kind, url] of Object.entries(targets)) {
        const env = { SURF_DATA_DIR: path.join(dir, kind), DATABASE_URL: url };
        await restore(readSettings(env), path.join(dir, 'backup'));
        await check(`${release} restored to ${kind}`, env, seenFile);
      }
    });
  }
} finally {
  postgres.stop();
}
