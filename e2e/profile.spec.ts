import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buyClips, publishClip } from '../server/test/actions.ts';
import { importFile } from '../server/test/imports.ts';
import { dropOnPage, tinyClip, writeStamped } from './support/card.ts';
import { expect, openAs, signIn, test } from './support/test.ts';

test('name, role, address, print orders, export, language and sign-out', async ({
  page,
  context,
  server,
}) => {
  const person = await server.person();
  const orders = `order,email,product,state,date\n${randomUUID()},${person.email},A2 poster,shipped,2025-03-01`;
  await importFile(server, 'print-orders import <file>', orders);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openAs(page, server, person, '/profile');

  await press('Edit name');
  await page.getByRole('textbox', { name: 'Name' }).fill('Beach camera');
  await press('Save');
  await page.getByRole('switch', { name: 'I film surfers' }).click();
  await expect(page.getByRole('tab', { name: 'Earnings' })).toBeVisible();

  await press('Past print orders');
  await expect(page.getByText('A2 poster')).toBeVisible();
  await press('Back');

  const email = `${randomUUID()}@example.com`;
  await press('Sign-in methods');
  await press('Change e-mail address');
  await signIn(page, server, email);
  await press('Back');

  const download = page.waitForEvent('download');
  await press('Export my data');
  const { data } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.users).toMatchObject([{ displayName: 'Beach camera', email, isFilmer: true }]);

  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(async () => (await person.api.accounts.me()).locale).toBe('ja');

  await person.api.alerts.set({ spotId: (await server.spot()).id, enabled: false });
  await press('通知設定');
  await page.getByRole('switch', { name: '鵠沼' }).waitFor();
  await context.setOffline(true);
  await page.getByRole('switch', { name: '鵠沼' }).click();
  await press('戻る');
  await press('ログアウト');
  await expect(page.getByText('1件の変更がこの端末にだけ保存されています')).toBeVisible();
  await press('破棄してログアウト');
  await expect(page.locator('input[autocomplete=email]')).toBeVisible();
});

test('signing out warns of unfinished uploads', async ({ page, context, server }) => {
  const spot = await server.spot('jp-hokkaido-hamaatsuma');
  const file = test.info().outputPath('ride.mp4');
  await writeStamped(await readFile(await tinyClip()), file, new Date('2025-06-07T10:00:00+09:00'));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: spot.lat, longitude: spot.lon });
  await context.route('**/uploads/**', (route) => route.abort());
  await openAs(page, server, await server.person('Beach camera'), '/film');
  await page.getByText('Nothing published yet').waitFor();
  await dropOnPage(page, file);
  await page.getByRole('button', { name: 'Where I am now' }).click();
  await page.getByRole('button', { name: 'The time is right' }).click();
  await page.getByRole('button', { name: 'Publish 1 clip' }).click();
  await page.getByRole('heading', { name: 'Review' }).waitFor({ state: 'hidden' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 clip has not finished uploading')).toBeVisible();
});

test('deleting an account points out unpaid earnings first', async ({ page, server }) => {
  const filmer = await server.person('Beach camera');
  const spotId = (await server.spot('jp-hokkaido-hamaatsuma')).id;
  await buyClips(
    await server.person(),
    await publishClip(filmer, { spotId, recordedStart: '2026-04-05T08:00:00+09:00' }),
  );
  const { unpaidJpy } = await filmer.api.earnings.summary();

  await openAs(page, server, filmer, '/profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(`¥${unpaidJpy} has not been paid out`)).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.locator('input[autocomplete=email]')).toBeVisible();
  await expect(filmer.api.accounts.me()).rejects.toMatchObject({ status: 401 });
});
