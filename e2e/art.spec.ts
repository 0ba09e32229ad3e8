import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { artistsOf } from '../server/test/art.ts';
import { litterPhoto, sceneryPhoto } from '../server/test/photos.ts';
import { expect, openAs, test } from './support/test.ts';

test('acceptance 9: with no tries, Generate offers a pack or a clean-up, and a pack pays for a picture', async ({
  page,
  server,
}) => {
  const { clipId, artist } = await artistsOf(server);
  const surfer = await artist();
  await openAs(page, server, surfer, `/art?clipId=${clipId}&frameMs=400&crop=square&lettering=latin`);
  const generate = page.getByRole('button', { name: 'Generate' });
  await page.getByRole('radio', { name: 'Minimal' }).click();
  await generate.click();
  const prompt = page.getByRole('dialog');
  await expect(prompt.getByRole('heading', { name: 'No tries left' })).toBeVisible();
  await expect(prompt.getByRole('button', { name: /Beach clean-up/ })).toBeVisible();

  await test.step('the app dies between paying and being credited', async () => {
    await page.route('**/api/art/packs', (route) => route.abort());
    await prompt.getByRole('button', { name: '5 tries, Buy for ¥300' }).click();
    await expect(prompt.getByText('Your purchase is safe')).toBeVisible();
    await page.unroute('**/api/art/packs');
    await page.reload();
    await expect(page.getByRole('button', { name: '5 tries left' })).toBeVisible();
  });

  await test.step('a failure uses no try', async () => {
    const model = server.ctx.imageModel;
    server.ctx.imageModel = { ...model, stylize: () => Promise.reject(new Error('The model broke')) };
    await generate.click();
    await expect(page.getByText('Try not used'))
      .toBeVisible()
      .finally(() => (server.ctx.imageModel = model));
    await expect(page.getByRole('button', { name: '5 tries left' })).toBeVisible();
  });

  await page.getByRole('radio', { name: 'Minimal' }).click();
  await generate.click();
  await page.waitForURL('**/frames/*');
  const { items } = await surfer.api.studio.list({});
  expect(items).toMatchObject([{ artStyle: 'minimal', lettered: true, width: 2481, height: 2481 }]);
  expect(page.url()).toContain(items[0].id);
  expect((await surfer.api.accounts.me()).artTries).toBe(4);
});

test('a drawing of the tapped rider is followed into the gallery, even after a lost reply', async ({
  page,
  server,
}) => {
  const { clipId, artist } = await artistsOf(server);
  const surfer = await artist(2);
  const model = server.ctx.imageModel;
  const held = Promise.withResolvers();
  const riders = [];
  server.ctx.imageModel = {
    ...model,
    async stylize(frame, style, _lettering, { previewSide, rider }) {
      if (!previewSide) riders.push(rider);
      if (!previewSide && style === 'ukiyo-e') await held.promise;
      return frame;
    },
  };
  try {
    await openAs(page, server, surfer, `/art?clipId=${clipId}&frameMs=400`);
    await expect(page.getByRole('radio', { name: 'Pastel' }).locator('img')).toBeVisible();
    const frame = page.getByRole('img', { name: 'Your frame' });
    const { width, height } = await frame.boundingBox();
    await frame.click({ position: { x: width / 4, y: height / 2 } });
    await page.route('**/api/art/generations', (route) =>
      route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
    );
    await page.getByRole('button', { name: 'Generate' }).click();
    await expect(page.getByRole('button', { name: '1 try left' })).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });

    await page.goto(new URL('/frames', page.url()).href);
    await expect(page.getByRole('progressbar', { name: 'Drawing in Ukiyo-e…' })).toBeVisible();
    held.reject(new Error('The model broke'));
    await expect(page.getByText('Try not used')).toBeVisible();
    expect(riders).toEqual([{ x: expect.closeTo(0.25, 1), y: expect.closeTo(0.5, 1) }]);
    expect((await surfer.api.accounts.me()).artTries).toBe(2);
  } finally {
    held.resolve();
    server.ctx.imageModel = model;
  }
});

test('acceptance 10: an accepted litter photo adds 2 tries, and no image is kept', async ({
  page,
  server,
}) => {
  const surfer = await server.person();
  const { lat, lon } = await server.spot();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 36.65, longitude: 138.18 });
  await openAs(page, server, surfer, '/cleanup');
  await expect(page.getByText('counts within 2 km of a surf spot')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
  await page.goto(new URL('/', page.url()).href);
  await page.getByRole('button', { name: /Beach clean-up/ }).click();

  const photograph = async (buffer) => {
    // The browser's camera is pointed at the photo.
    await page.evaluate(
      async (bytes) => {
        const photo = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
        const canvas = Object.assign(document.createElement('canvas'), {
          width: photo.width,
          height: photo.height,
        });
        setInterval(() => canvas.getContext('2d').drawImage(photo, 0, 0), 100);
        navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
      },
      [...buffer],
    );
    await page.getByRole('button', { name: 'Take a photo' }).click();
    await page.getByRole('button', { name: 'Take it' }).click();
  };
  const dataFiles = async () =>
    (await readdir(server.ctx.settings.SURF_DATA_DIR, { recursive: true })).filter(
      (file) => !file.startsWith('database'),
    );
  await server.idle();
  const before = await dataFiles();

  // The server runs in this process, so it takes this empty folder as its temporary one.
  const [systemTemp, ownTemp] = [tmpdir(), await mkdtemp(path.join(tmpdir(), 'surf-watched-'))];
  process.env.TMPDIR = ownTemp;
  try {
    await photograph(await sceneryPhoto());
    await expect(page.getByText('This looks like scenery')).toBeVisible();
    await photograph(await litterPhoto());
    await expect(page.getByText('Accepted: +2 tries')).toBeVisible();
    expect(await readdir(ownTemp)).toEqual([]);
  } finally {
    process.env.TMPDIR = systemTemp;
    await rm(ownTemp, { recursive: true });
  }
  expect((await surfer.api.accounts.me()).artTries).toBe(2);
  expect(before).toEqual(expect.arrayContaining(await dataFiles()));

  // A JPEG's first bytes as hex, base64 and a JSON array, in any row of any table, the job queue's included.
  const jpegStart = 'ffd8ff(e0|db)|/9j/4A|/9j/2w|255, ?216, ?255';
  const { db } = server.ctx;
  const tables = await db.execute(
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  for (const { schemaname, tablename } of tables.rows) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    expect(
      (await db.execute(sql`select from ${table} t where t::text ~ ${jpegStart}`)).rows,
      tablename,
    ).toEqual([]);
  }

  await page.reload();
  await expect(page.getByText('Done for today')).toBeVisible();
});
