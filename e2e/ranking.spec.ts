import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { MINUTE_MS, plusMs } from '@surf/core/common';
import { clipListed } from '../server/src/features/clips/index.ts';
import { logSession, publishClip } from '../server/test/actions.ts';
import { copyClip } from '../server/test/clip-copies.ts';
import { addWaves, dress } from '../server/test/ranking.ts';
import type { TestServer } from '../server/test/server.ts';
import { expect, openAs, test } from './support/test.ts';

const tiles = (page: Page): Locator =>
  page.getByTestId('clip-grid').getByRole('button', { name: /^\d+:\d\d/ });
const tile = (page: Page, time: string): Locator => tiles(page).filter({ hasText: time });
const me = (page: Page, time: string): Locator =>
  page.getByRole('checkbox', { name: new RegExp(`^Me: ${time}`) });
const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true });
const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
const firstTimes = async (page: Page, count: number): Promise<string[]> =>
  (await tiles(page).allInnerTexts()).slice(0, count).map((text) => /\d+:\d\d/.exec(text)?.[0] ?? '');

/** A surfer who was out from 07:00 for two hours, and a clip for each of the first `count` minutes. */
async function morningAt(server: TestServer, day: string, count: number) {
  const [spot, surfer, filmer] = await Promise.all([server.spot(), server.person(), server.person('Pier')]);
  const at = (minutes: number): Date => plusMs(`${day}T07:00:00+09:00`, minutes * MINUTE_MS);
  const session = await logSession(surfer, spot.id, at(0).toISOString(), at(120).toISOString());
  const source = await publishClip(filmer, { spotId: spot.id, recordedStart: at(600).toISOString() });
  await server.idle();
  const starts = Array.from({ length: count }, (_, minutes) => ({ recordedStart: at(minutes) }));
  return { spot, surfer, filmer, session, source, at, clips: await copyClip(server, source.id, starts) };
}

test("the surfer's waves come first and say why, with time order and colours a tap away", async ({
  page,
  server,
}) => {
  const { surfer, session, at, clips } = await morningAt(server, '2023-04-01', 100);
  await dress(server.ctx.db, clips, (n) => (n === 20 ? 'blue' : 'black'));
  await addWaves(server.ctx.db, surfer.id, session.id, [70, 95].map(at));
  await openAs(page, server, surfer, '/clips');
  await expect(heading(page, 'Your waves')).toBeVisible();
  expect((await firstTimes(page, 3)).sort()).toEqual(['7:00', '8:10', '8:35']);
  await tile(page, '8:10').click();
  await expect(page.getByText(/^Begins with your wave at 8:10/)).toBeVisible();
  await button(page, 'Close').click();

  await page.getByRole('checkbox', { name: 'Time order' }).click();
  await expect.poll(() => firstTimes(page, 3)).toEqual(['7:00', '7:01', '7:02']);
  await page.getByRole('checkbox', { name: 'Wetsuit' }).click();
  await page.getByRole('button', { name: /^Blue/ }).click();
  await expect(tiles(page)).toHaveAccessibleName(/^7:20/);
});

test('one Me lifts its like under an unmoved tile, reaches a second device, and outlasts the basket', async ({
  page,
  browser,
  server,
}) => {
  const { surfer, clips } = await morningAt(server, '2023-04-02', 100);
  await dress(server.ctx.db, clips, (n) => ([3, 50, 90].includes(n) ? 'red' : 'black'));
  const laptop = await browser.newPage();
  await Promise.all([page, laptop].map((device) => openAs(device, server, surfer, '/clips')));
  await me(laptop, '7:03').waitFor();
  const before = await tile(page, '7:03').boundingBox();
  await me(page, '7:03').click();
  await expect(heading(page, 'Looks like you')).toBeVisible();
  await expect
    .poll(() => firstTimes(page, 7))
    .toEqual(['7:00', '7:01', '7:02', '7:03', '7:50', '8:30', '7:04']);
  expect(await tile(page, '7:03').boundingBox()).toEqual(before);
  await expect(me(laptop, '7:03')).toBeChecked({ timeout: 20_000 });

  await button(page, /^Basket · 1 clip/).click();
  await button(page, /^Remove the clip/).click();
  await expect(button(laptop, /^Basket/)).toBeHidden({ timeout: 20_000 });
  for (const device of [page, laptop]) await expect(me(device, '7:03')).toBeChecked();
  await tile(page, '7:03').click();
  await button(page, 'Add to basket').click();
  await expect(button(page, '1 clip · ¥1,000')).toBeVisible();
  await laptop.close();
});

test('a notice opens the new clips of an older session, and one clip of their stack is bought alone', async ({
  page,
  server,
}) => {
  const { spot, surfer, source, at } = await morningAt(server, '2023-04-03', 60);
  await logSession(surfer, spot.id, at(300).toISOString(), at(400).toISOString());
  await server.idle();
  await copyClip(
    server,
    source.id,
    Array.from({ length: 50 }, (_, n) => ({ recordedStart: at(300 + n) })),
  );
  const stack = { outingId: randomUUID(), cameraId: randomUUID(), stackId: randomUUID() };
  const [late] = await copyClip(
    server,
    source.id,
    [110, 111].map((minutes) => ({ ...stack, recordedStart: at(minutes) })),
  );
  await server.ctx.emit(server.ctx.db, clipListed, late);
  await server.idle();

  await openAs(page, server, surfer, '/inbox');
  await page.getByText(/^New clips at Kugenuma/).click();
  await expect(heading(page, 'New')).toBeInViewport();
  await expect(tile(page, '8:50')).toBeInViewport();
  await tile(page, '8:50').click();
  await button(page, 'Buy only this clip for ¥1,000').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Buy.*¥1,000/ })).toBeVisible();
});

test('an open shared page shows a new price', async ({ page, server }) => {
  const { filmer, source } = await morningAt(server, '2023-04-04', 1);
  await page.clock.install();
  await page.goto((await filmer.api.sharing.open({ id: source.outingId })).url);
  await expect(tile(page, '5:00')).toHaveAccessibleName(/¥1,000/);
  await filmer.api.clips.update({ id: source.id, priceJpy: 700 });
  await page.clock.fastForward(16_000);
  await expect(tile(page, '5:00')).toHaveAccessibleName(/¥700/);
});
