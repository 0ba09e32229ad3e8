import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buyClips, publishClip } from '../../../test/actions.ts';
import { startServer } from '../../../test/server.ts';

let server, spotId;
beforeAll(async () => {
  server = await startServer();
  spotId = (await server.spot()).id;
});
afterAll(() => server.stop());

async function filmerAt(handle, name = 'Kai') {
  const filmer = await server.person(name);
  await filmer.api.accounts.update({ handle });
  return filmer;
}
const film = (filmer) => publishClip(filmer, { spotId, recordedStart: '2026-03-01T08:00:00+09:00' });
const textAt = async (path) => (await fetch(server.url + path)).text();
const pageOf = (handle) => server.anonymous.filmers.page({ handle });

test.for([
  ['admin', 'handle_reserved'],
  ['Sup-port1', 'handle_reserved'],
  ['surf_clips.jp', 'handle_reserved'],
  ['ab', 'invalid_input'],
  ['a/b/c', 'invalid_input'],
  ['kаi', 'invalid_input'],
  ['x'.repeat(31), 'invalid_input'],
])('the handle %s is refused, and nothing else in the request is saved', async ([handle, code]) => {
  const { api } = await server.person('Before');
  await expect(api.accounts.update({ handle, displayName: 'After' })).rejects.toMatchObject({ code });
  expect(await api.accounts.me()).toMatchObject({ handle: null, displayName: 'Before' });
});

test('a handle has one owner for good, and an old one still leads to them', async () => {
  const rivals = [await server.person(), await server.person()];
  const tries = await Promise.allSettled(rivals.map(({ api }) => api.accounts.update({ handle: '＠Ｕmi' })));
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const [owner, stranger] = tries[0].status === 'fulfilled' ? rivals : rivals.toReversed();
  const expectTaken = () =>
    expect(stranger.api.accounts.update({ handle: 'umi' })).rejects.toMatchObject({ code: 'handle_taken' });

  await owner.api.accounts.update({ handle: 'umi.films' });
  await expectTaken();
  for (const path of ['/@umi', '/@UMI.films', '/%40umi'])
    expect(await textAt(path)).toContain(`og:url" content="${server.url}/@umi.films"`);

  await owner.api.accounts.update({ handle: null });
  expect((await fetch(`${server.url}/@umi`)).status).toBe(404);
  await owner.api.accounts.update({ handle: 'umi' });
  await owner.api.profile.deleteAccount();
  expect((await fetch(`${server.url}/@umi`)).status).toBe(404);
  await expectTaken();
  expect((await server.ctx.db.execute(sql`select from handles where handle like 'umi%'`)).rows).toEqual([]);
});

test("a filmer's words stay text, and their one link leads to Instagram", async () => {
  const words = '<script>$& "x"</script>';
  const { api } = await filmerAt('words', words);
  await api.filmers.update({ about: `${words} https://example.com`, homeSpotIds: [spotId, spotId] });
  const response = await fetch(`${server.url}/@words`);
  expect(response.headers.get('x-robots-tag')).toContain('noindex');
  for (const page of [await response.text(), await textAt('/cards/words')]) {
    expect(page).toContain('<h1>&lt;script&gt;$&amp; &quot;x&quot;&lt;/script&gt;</h1>');
    expect(page).not.toMatch(/<script>\$|href="https:\/\/example/);
  }
  for (const instagram of ['https://instagram.com.example.com/a', 'javascript:a', 'a/../b', '..'])
    await expect(api.filmers.update({ instagram })).rejects.toMatchObject({ code: 'invalid_input' });
  await api.filmers.update({ instagram: 'https://www.instagram.com/kai.films/?igsh=1' });
  expect(await pageOf('words')).toMatchObject({ instagram: 'kai.films', homeSpots: [{ id: spotId }] });
});

test('the picture is encoded anew without its tags, and goes when it is replaced or its owner leaves', async () => {
  const filmer = await filmerAt('portrait');
  const send = async (bytes) =>
    fetch((await filmer.api.filmers.startPicture()).uploadUrl, { method: 'PUT', body: bytes });
  const stored = async () =>
    (await Array.fromAsync(server.ctx.storage.keys())).filter((key) => key.includes(filmer.id));
  const photo = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Artist: 'Home address' } })
    .jpeg()
    .toBuffer();
  expect((await send('<svg xmlns="http://www.w3.org/2000/svg"/>')).status).toBe(415);
  await send(photo);
  await send(photo);
  await server.idle();
  expect(await stored()).toHaveLength(1);
  const shown = await fetch(/og:image" content="([^"]+)"/.exec(await textAt('/@portrait'))[1]);
  const { width, height, exif } = await sharp(Buffer.from(await shown.arrayBuffer())).metadata();
  expect([width, height, exif]).toEqual([512, 512, undefined]);
  await filmer.api.profile.deleteAccount();
  await server.idle();
  expect(await stored()).toEqual([]);
});

test('only listed outings show, with their pictures in the HTML, and clips and receipts lead back', async () => {
  const [filmer, buyer] = [await filmerAt('lists'), await server.person()];
  const clip = await film(filmer);
  const id = clip.outingId;
  const { url } = await filmer.api.sharing.open({ id });
  expect((await pageOf('lists')).outings).toEqual([]);
  await filmer.api.sharing.set({ id, listed: true });
  expect((await pageOf('lists')).outings).toMatchObject([{ token: url.split('/').at(-1), clipCount: 1 }]);
  for (const page of [`${server.url}/@lists`, url, `${url}/${clip.id}`]) {
    const text = await (await fetch(page)).text();
    for (const pattern of [/<div id="root">.*<img src="([^"]+)"/s, /og:image" content="([^"]+)"/]) {
      const picture = await fetch(pattern.exec(text)[1].replaceAll('&amp;', '&'));
      expect(picture.headers.get('content-type')).toBe('image/jpeg');
    }
  }
  await filmer.api.sharing.set({ id, enabled: false });
  expect((await pageOf('lists')).outings).toEqual([]);

  expect((await buyer.api.matches.offer({ id: clip.id })).filmer.handle).toBe('lists');
  const receipt = await buyer.api.purchases.receipt({ id: (await buyClips(buyer, clip)).id });
  expect(await (await fetch(receipt.url)).text()).toContain(`href="${server.url}/@lists"`);
});

test("a blocked filmer's page and link say so, and a reported page can be taken down", async () => {
  const [filmer, { api }] = [await filmerAt('rude'), await server.person()];
  const visit = () => api.filmers.page({ handle: 'rude', personal: true });
  await filmer.api.filmers.update({ about: 'Rude words' });
  await api.safety.block({ id: filmer.id });
  expect(await visit()).toMatchObject({ blocked: true, about: '' });
  const { url } = await filmer.api.sharing.open({ id: (await film(filmer)).outingId });
  const token = url.split('/').at(-1);
  expect(await api.sharing.outing({ token })).toMatchObject({ blocked: true, filmer: { id: filmer.id } });
  await api.safety.unblock({ id: filmer.id });
  expect(await visit()).toMatchObject({ blocked: false, about: 'Rude words' });

  await api.filmers.report({ id: randomUUID(), filmerId: filmer.id, reason: 'inappropriate' });
  expect((await server.command('reports list')).summary).toContain('surf pages reports');
  expect((await server.command('pages reports')).rows).toMatchObject([{ handle: 'rude' }]);
  await server.command('pages resolve <handle> <outcome>', { handle: 'rude', outcome: 'hide' });
  await filmer.api.accounts.update({ handle: 'rude2' });
  for (const path of ['/@rude', '/@rude2', '/cards/rude2'])
    expect((await fetch(server.url + path)).status).toBe(404);
  expect((await api.notifications.list({})).items).toMatchObject([{ kind: 'report_resolved' }]);
  await server.command('pages resolve <handle> <outcome>', { handle: 'rude', outcome: 'show' });
  expect((await visit()).filmer.handle).toBe('rude2');
});
