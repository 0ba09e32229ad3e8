import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { localDay, HOUR_MS, JST, MINUTE_MS, plusMs } from '@surf/core/common';
import sharp from 'sharp';
import { logSession, publishClip } from '../server/test/actions.ts';
import { copyClip } from '../server/test/clip-copies.ts';
import { expectAccessible } from './support/a11y.ts';
import { expect, openAs, signIn, test } from './support/test.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const standingAt = ({ lat, lon }: { lat: number; lon: number }) => ({ latitude: lat, longitude: lon });

test('a stranger scans the card before the upload, is told, buys four at the session price and follows', async ({
  page,
  server,
}) => {
  const at = (time: string) => new Date(`2026-02-14T${time}+09:00`);
  server.clock.set(at('09:30'));
  const filmer = await server.person('Kai');
  await filmer.api.accounts.update({ handle: 'kai' });
  const { link } = await filmer.api.filmers.update({ about: 'Dawn patrol, most days.', listsNew: true });

  const email = `${randomUUID()}@example.com`;
  await page.goto(link?.url ?? '');
  await expect(page.getByText('No clips here yet')).toBeVisible();
  await button(page, 'Tell me when today’s clips are up').click();
  await signIn(page, server, email);
  await expect(page.getByText('You will hear when today’s clips are up')).toBeVisible();

  const spotId = (await server.spot()).id;
  const first = await publishClip(filmer, {
    spotId,
    recordedStart: at('08:00').toISOString(),
    priceJpy: 1500,
  });
  await copyClip(
    server,
    first.id,
    ['08:10', '08:20', '08:30'].map((time) => ({ recordedStart: at(time) })),
  );
  await filmer.api.outings.update({ id: first.outingId, sessionPrice: { priceJpy: 4000, maxClips: 6 } });
  await server.idle();
  const news = server.mailbox.filter(({ to, subject }) => to === email && subject.includes('are up'));
  expect(news).toHaveLength(1);

  await page.goto(/http\S+/.exec(news[0]?.text ?? '')?.[0] ?? '');
  for (const time of ['8:00', '8:10', '8:20', '8:30'])
    await page.getByRole('checkbox', { name: new RegExp(`^Me: ${time}`) }).click();
  await button(page, /^Basket/).click();
  await button(page, 'Buy 4 clips for ¥4,000').click();
  await button(page, 'Pay').click();
  await expect(page.getByText('All 4 are yours')).toBeVisible();

  await page.getByRole('link', { name: 'Kai' }).first().click();
  await expect(page).toHaveURL(`${server.url}/@kai`);
  await button(page, 'Follow').click();
  await expect.poll(async () => (await filmer.api.filmers.mine()).followers).toBe(1);
  await expectAccessible(page);

  await button(page, 'Report or block').click();
  await button(page, /^Block Kai/).click();
  await button(page, 'Unblock Kai').click();
  await button(page, /^Kugenuma.*4 clips/).click();
  await page.getByRole('button', { name: /^8:10/ }).click();
  await expect.poll(async () => (await filmer.api.outings.get({ id: first.outingId })).watched).toBe(1);
  await page.getByRole('link', { name: 'Kai' }).last().click();
  await expect(page).toHaveURL(`${server.url}/@kai`);
});

test('a first week at an empty spot, for a surfer and for a filmer', async ({
  page,
  context,
  browser,
  server,
}) => {
  const spot = await server.spot('jp-miyazaki-kisakihama');
  const [surfer, filmer] = [await server.person(), await server.person()];
  const ago = (minutes: number) => plusMs(new Date(), -minutes * MINUTE_MS).toISOString();
  const day = localDay(plusMs(new Date(), 48 * HOUR_MS), JST);
  server.clock.set(ago(120));
  for (const { api } of [await server.person(), await server.person(), await server.person()])
    await api.filmers.ask({ id: spot.id, day, asking: true });
  server.clock.set(null);
  await logSession(surfer, spot.id, ago(90), ago(10));

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(standingAt(spot));
  await openAs(page, server, surfer);
  await expect(page.getByText(/^Nobody has posted clips of your session/)).toBeVisible();
  await button(page, 'Follow this spot').click();
  await page.goto(`${server.url}/spots/${spot.id}`);
  await expect(page.getByRole('switch', { name: 'Follow this spot' })).toBeChecked();
  await button(page, 'Ask for a filmer').click();
  await page.getByRole('checkbox', { name: 'Today' }).click();
  await button(page, 'Done').click();
  await expect(page.getByText('You asked for Today')).toBeVisible();

  await using theirs = await browser.newContext({
    permissions: ['geolocation'],
    geolocation: standingAt(spot),
  });
  const filming = await theirs.newPage();
  await openAs(filming, server, filmer, '/film');
  await button(filming, /^Make your page/).click();
  const chooser = filming.waitForEvent('filechooser');
  await button(filming, 'Choose a picture').click();
  const buffer = await sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await button(filming, 'Remove').waitFor();
  await filming.getByLabel('Name', { exact: true }).fill('Nami');
  await filming.getByLabel('Address', { exact: true }).fill('admin');
  await filming.getByLabel('Address', { exact: true }).blur();
  await button(filming, 'Make your page').click();
  await expect(filming.getByText('That name is reserved.')).toBeVisible();
  await filming.getByLabel('Address', { exact: true }).fill('nami');
  await button(filming, 'Make your page').click();
  await button(filming, /3\+ surfers/).click();
  await button(filming, 'Tell followers').click();
  await expect(button(filming, `Call off ${spot.name}`)).toBeVisible();
  await expectAccessible(filming);
  await filming.goto(server.url);
  await button(filming, 'Filming here now').click();
  await expect(button(filming, /^Stop filming/)).toBeVisible();

  await publishClip(filmer, { spotId: spot.id, recordedStart: ago(11) });
  await page.goto(server.url);
  await expect(button(page, /^Nami.*Filming now/)).toBeVisible();
  await expect(button(page, /^1 clip might be you/)).toBeVisible();
  await expect(button(page, new RegExp(`${spot.name}.*filming now`))).toBeVisible();
  await expect(page.getByText(/^Nobody has posted/)).toBeHidden();
  await page.goto(`${server.url}/inbox`);
  for (const title of [`A filmer is coming to ${spot.name} · Nami`, `Filming at ${spot.name} now · Nami`])
    await expect(page.getByText(title)).toBeVisible();
});

test('at the next spot, Check in closes the session that is open', async ({ page, context, server }) => {
  const [surfer, first] = [await server.person(), await server.spot()];
  const next = await server.spot('jp-kanagawa-tsujido');
  const at = plusMs(new Date(), -HOUR_MS).toISOString();
  await surfer.api.sessions.checkIn({
    id: randomUUID(),
    spotId: first.id,
    lat: first.lat,
    lon: first.lon,
    at,
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(standingAt(next));
  await openAs(page, server, surfer);
  await expect(page.getByText('This ends the session that is open.')).toBeVisible();
  await button(page, `Check in at ${next.name}`).click();
  await expect
    .poll(async () => (await surfer.api.sessions.list({})).items.map(({ spotId, state }) => [spotId, state]))
    .toEqual([
      [next.id, 'active'],
      [first.id, 'closed'],
    ]);
});
