import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Router } from '@koa/router';
import { DAY_MS, MINUTE_MS, localDay, JST, plusMs } from '@surf/core/common';
import { eq } from 'drizzle-orm';
import Koa from 'koa';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyClips, logSession, publishClip } from '../../../../test/actions.ts';
import { copyClip } from '../../../../test/clip-copies.ts';
import { apiClient, startServer, type Person, type TestServer } from '../../../../test/server.ts';
import { clips, type ClipRow } from '../../clips/index.ts';
import { mountAppLinks } from './app-links.ts';

// Sharing and safety are tested together, since hiding a clip has to reach every list and link.

let server: TestServer;
let sourceId: string;
let spotId: string;
let filmer: Person, surfer: Person;
let first: ClipRow, second: ClipRow;
let outingId: string, token: string, url: string;
let morning = new Date('2025-03-01T08:00:00+09:00');

const ids = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);
const setState = (clip: ClipRow, state: ClipRow['state']) =>
  server.ctx.db.update(clips).set({ state }).where(eq(clips.id, clip.id));
const report = (who: Person, clip: ClipRow, reason = 'remove_me', id = randomUUID()) =>
  who.api.safety.report({ id, clipId: clip.id, reason, note: '=1+1 <b>' }).then(() => id);
const resolve = (id: string, outcome: string) =>
  server.command('reports resolve <id> <outcome>', { id, outcome });

/** Every list that could show the surfer this outing's clips. They must agree. */
async function seenBy(who: Person): Promise<string[]> {
  const matches = ids(await who.api.matches.list({}));
  expect(ids(await who.api.matches.spotClips({ id: spotId, day: localDay(morning, JST) }))).toEqual(matches);
  expect(ids(await who.api.sharing.clips({ token, personal: true }))).toEqual(matches);
  expect(ids(await who.api.matches.picks({})).filter((id) => !matches.includes(id))).toEqual([]);
  for (const { id } of [first, second]) {
    const replies = await Promise.allSettled([
      who.api.matches.offer({ id }),
      who.api.sharing.clip({ token, id }),
    ]);
    for (const { status } of replies) expect(status).toBe(matches.includes(id) ? 'fulfilled' : 'rejected');
  }
  return matches;
}

async function surferThere(): Promise<Person> {
  const person = await server.person();
  await logSession(person, spotId, morning.toISOString(), plusMs(morning, 60 * MINUTE_MS).toISOString());
  await person.api.matches.judge({ clipIds: [first.id, second.id], verdict: 'me' });
  return person;
}

beforeAll(async () => {
  server = await startServer();
  spotId = (await server.spot()).id;
  sourceId = (await publishClip(await server.person(), { spotId, recordedStart: '2024-01-01T00:00:00Z' })).id;
});
afterAll(() => server.stop());
beforeEach(async () => {
  morning = plusMs(morning, DAY_MS);
  outingId = randomUUID();
  filmer = await server.person('<script>$& "Cam"');
  [first, second] = await copyClip(
    server,
    sourceId,
    [5, 10].map((minutes) => ({
      filmerId: filmer.id,
      outingId,
      recordedStart: plusMs(morning, minutes * MINUTE_MS),
    })),
  );
  surfer = await surferThere();
  ({ url } = await filmer.api.sharing.open({ id: outingId }));
  token = url.split('/').at(-1);
});

describe('a shared outing', () => {
  test('opens with no account, and holds only its own clips', async () => {
    const other = await server.person();
    const [sameOutingId] = await copyClip(server, sourceId, [
      { filmerId: other.id, outingId, recordedStart: morning },
    ]);
    await buyClips(surfer, first);
    const page = await server.anonymous.sharing.clips({ token });
    expect(page.items).toMatchObject([first, second].map(({ id }) => ({ id, owned: false, verdict: null })));
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`${surfer.id}|master`));
    expect((await fetch(page.items[0].previewUrl)).status).toBe(200);
    await expect(server.anonymous.sharing.clip({ token, id: sameOutingId.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('is shared only by its filmer, and keeps one link', async () => {
    expect((await filmer.api.sharing.open({ id: outingId })).url).toBe(url);
    await expect(surfer.api.sharing.open({ id: outingId })).rejects.toMatchObject({ status: 404 });
    await expect(surfer.api.sharing.set({ id: outingId, enabled: false })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('has a link preview that is not indexed and keeps a name as text', async () => {
    const response = await fetch(url);
    const page = await response.text();
    expect(response.headers.get('x-robots-tag')).toContain('noindex');
    expect(page).toMatch(/og:title" content="2 surf clips from Kugenuma, March \d+, 2025"/);
    expect(page).toContain('Filmed by &lt;script&gt;$&amp; &quot;Cam&quot;');
    const cover = await fetch(/og:image" content="([^"]+)"/.exec(page)[1]);
    expect((await sharp(Buffer.from(await cover.arrayBuffer())).metadata()).format).toBe('jpeg');
    const card = await (await fetch(`${server.url}/card/${token}`)).text();
    expect(card).toContain((await filmer.api.sharing.open({ id: outingId })).qr.path);
    expect(card).not.toContain('<script>');
  });

  test('is claimed for the apps that are configured', async () => {
    const router = new Router();
    mountAppLinks(router, {
      APPLE_TEAM_ID: 'T',
      APPLE_BUNDLE_ID: 'app',
      GOOGLE_PLAY_PACKAGE: 'app',
      ANDROID_CERT_SHA256: 'AB',
    });
    await using configured = new Koa().use(router.routes()).listen(0, '127.0.0.1');
    await once(configured, 'listening');
    const files = {
      'apple-app-site-association': {
        applinks: { details: [{ appIDs: ['T.app'], components: [{ '/': '/o/*' }, { '/': '/@*' }] }] },
      },
      'assetlinks.json': [{ target: { package_name: 'app', sha256_cert_fingerprints: ['AB'] } }],
    };
    for (const [name, body] of Object.entries(files)) {
      const reply = await fetch(`http://127.0.0.1:${configured.address().port}/.well-known/${name}`);
      expect(await reply.json()).toMatchObject(body);
      expect((await fetch(`${server.url}/.well-known/${name}`)).status).toBe(404);
    }
  });

  async function expectNothingShown(): Promise<void> {
    for (const page of [url, `${url}/cover.jpg`, `${url}/${first.id}`, `${server.url}/card/${token}`]) {
      const response = await fetch(page);
      expect(response.status).toBe(404);
      expect(await response.text()).not.toMatch(/og:|Kugenuma/);
    }
    await expect(server.anonymous.sharing.outing({ token })).rejects.toMatchObject({ status: 404 });
    await expect(server.anonymous.sharing.clip({ token, id: first.id })).rejects.toMatchObject({
      status: 404,
    });
  }

  test('shows nothing while it is off, and the same link works again', async () => {
    await filmer.api.sharing.set({ id: outingId, enabled: false });
    expect((await filmer.api.sharing.open({ id: outingId })).enabled).toBe(false);
    await expectNothingShown();
    await expect(server.anonymous.sharing.clips({ token })).rejects.toMatchObject({ status: 404 });
    await filmer.api.sharing.set({ id: outingId, enabled: true });
    expect((await fetch(url)).status).toBe(200);
  });

  test('withdrawn and removed clips leave every list, link and link preview', async () => {
    await setState(first, 'withdrawn');
    expect(await seenBy(surfer)).toEqual([second.id]);
    expect(await (await fetch(url)).text()).toContain('1 surf clip from');
    await setState(second, 'removed');
    expect(await seenBy(surfer)).toEqual([]);
    await expectNothingShown();
  });

  test('a stale sign-in is refused rather than shown what it has hidden, and a bad token is no error of ours', async () => {
    const stale = apiClient(server.url, () => 'expired');
    await expect(stale.sharing.clips({ token, personal: true })).rejects.toMatchObject({ status: 401 });
    expect((await fetch(`${server.url}/o/%00`)).status).toBe(404);
  });
});

describe('safety', () => {
  test('a reported clip goes for the reporter alone, and enters the queue once', async () => {
    const id = await report(surfer, first);
    await report(surfer, first, 'remove_me', id);
    expect(await seenBy(surfer)).toEqual([second.id]);
    expect(await seenBy(await surferThere())).toEqual([first.id, second.id]);
    await expect(report(filmer, first, 'other', id)).rejects.toMatchObject({ code: 'id_taken' });

    const { rows } = await server.command('reports list');
    expect(rows.filter(({ clip }) => clip === first.id)).toMatchObject([
      { id, reason: 'remove_me', note: '=1+1 <b>' },
    ]);
    const { summary } = await server.command('reports show <id>', { id });
    expect((await fetch(summary.replace('Preview: ', ''))).headers.get('content-type')).toBe('video/mp4');

    expect((await resolve(id, 'dismiss')).failed).toBeUndefined();
    expect((await resolve(id, 'remove')).failed).toBe(true);
    expect((await server.command('reports list')).rows.map((row) => row.id)).not.toContain(id);
    expect(await seenBy(surfer)).toEqual([second.id]);
  });

  test('removing a reported clip refunds its buyer, closes all its reports and tells their senders', async () => {
    const [buyer, bystander] = [await surferThere(), await surferThere()];
    const checkout = await buyClips(buyer, first);
    await report(bystander, first, 'inappropriate');
    expect((await resolve(await report(surfer, first), 'remove')).summary).toContain('Reports closed: 2');
    await server.idle();
    expect(await seenBy(buyer)).toEqual([second.id]);
    expect((await buyer.api.purchases.checkout({ id: checkout.id })).purchases).toMatchObject([
      { state: 'refunded' },
    ]);
    expect((await bystander.api.notifications.list({})).items).toContainEqual(
      expect.objectContaining({ kind: 'report_resolved' }),
    );
  });

  test('only a buyer reports a purchase; it hides nothing, and can end in a refund', async () => {
    await expect(report(surfer, first, 'purchase_problem')).rejects.toMatchObject({ status: 404 });
    await buyClips(surfer, first);
    const id = await report(surfer, first, 'purchase_problem');
    expect(await seenBy(surfer)).toEqual([first.id, second.id]);
    expect((await resolve(await report(filmer, first, 'other'), 'refund')).failed).toBe(true);
    await resolve(id, 'refund');
    await expect(surfer.api.purchases.download({ id: first.id })).rejects.toMatchObject({ status: 404 });
  });

  test('a block hides all of a filmer’s clips until it is lifted', async () => {
    await surfer.api.safety.block({ id: filmer.id });
    await surfer.api.safety.block({ id: filmer.id });
    expect(await seenBy(surfer)).toEqual([]);
    expect((await surfer.api.matches.spotDays({ id: spotId })).days).not.toContain(localDay(morning, JST));
    expect(ids(await surfer.api.safety.blocked({}))).toEqual([filmer.id]);
    await surfer.api.safety.unblock({ id: filmer.id });
    expect(await seenBy(surfer)).toEqual([first.id, second.id]);
  });

  test('blocking cannot be used to learn a surfer’s name', async () => {
    await expect(filmer.api.safety.block({ id: surfer.id })).rejects.toMatchObject({ status: 404 });
    await expect(filmer.api.safety.block({ id: filmer.id })).rejects.toMatchObject({ code: 'own_account' });
  });
});
