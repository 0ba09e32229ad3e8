import { HOUR_MS, MINUTE_MS, plusMs } from '@surf/core/common';
import { buyClips, logSession, publishClip } from '../server/test/actions.ts';
import { expect, openAs, signIn, test } from './support/test.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name });
const sessionsOf = async (surfer) => (await surfer.api.sessions.list({})).items;

async function standAt(page, { lat, lon }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
}

test('a phone whose clock is 8 minutes fast checks in at the true time', async ({ page, server }) => {
  const surfer = await server.person();
  await standAt(page, await server.spot());
  await page.clock.install({ time: Date.now() + 8 * MINUTE_MS });
  await openAs(page, server, surfer);
  await button(page, /^Check in at/).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:\d\d$/);
  await button(page, 'Check out').click();
  await expect.poll(() => sessionsOf(surfer)).toMatchObject([{ state: 'closed' }]);
  const [{ startAt }] = await sessionsOf(surfer);
  expect(Math.abs(Date.parse(startAt) - Date.now())).toBeLessThan(3 * MINUTE_MS);
});

test('reopened far away, the app leaves the journey out and says that it guessed', async ({
  page,
  server,
}) => {
  const [surfer, spot] = [await server.person(), await server.spot()];
  await standAt(page, spot);
  await openAs(page, server, surfer);
  await button(page, /^Check in at/).click();
  await expect.poll(() => sessionsOf(surfer)).toHaveLength(1);

  await page.goto('about:blank');
  server.clock.advance(3 * HOUR_MS);
  await page.clock.install({ time: server.ctx.clock.now() });
  await standAt(page, { lat: spot.lat + 0.27, lon: spot.lon });
  await page.goto(`${server.url}/log`);
  await expect(page.getByRole('article')).toHaveText(/2h( \dm)?.*Ended by itself/);
  await expect.poll(() => sessionsOf(surfer)).toMatchObject([{ state: 'closed', autoClosed: true }]);
});

test('offline, the streak, the calendar and the year forget a deleted session', async ({ page, server }) => {
  const [surfer, spot] = [await server.person(), await server.spot()];
  const startAt = plusMs(new Date(), -2 * HOUR_MS);
  await logSession(surfer, spot.id, startAt.toISOString(), plusMs(startAt, HOUR_MS).toISOString());
  await openAs(page, server, surfer, '/log');
  await expect(page.getByText('1 week')).toBeVisible();
  await button(page, 'Year in review').click();
  await expect(page.getByText('1 session · 1 h')).toBeVisible();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await button(page, /Kugenuma.*1h/).click();
  await button(page, 'Edit session').click();
  await button(page, 'Delete session').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('0 weeks')).toBeVisible();
  await expect(button(page, /, surfed$/)).toHaveCount(0);
  await button(page, 'Year in review').click();
  await expect(page.getByText(/^No sessions in \d+/)).toBeVisible();
});

test('"I was there" names the session that it would overlap', async ({ page, server }) => {
  const [surfer, spot] = [await server.person(), await server.spot('jp-iwate-namiita')];
  await logSession(
    surfer,
    (await server.spot()).id,
    '2021-06-06T07:30:00+09:00',
    '2021-06-06T09:00:00+09:00',
  );
  await publishClip(await server.person(), { spotId: spot.id, recordedStart: '2021-06-06T08:00:00+09:00' });
  await openAs(page, server, surfer, `/spots/${spot.id}/clips`);
  await page.getByRole('checkbox', { name: 'Jun 6, 2021' }).click();
  await page.getByTestId('clip-grid').getByRole('button', { name: /^8:00/ }).waitFor();
  await button(page, 'I was there').click();
  await expect(page.getByText(/overlaps your session at Kugenuma from 7:30/)).toBeVisible();
  await page.getByLabel('Start').fill('09:00');
  await expect(button(page, 'Add session')).toBeVisible();
  await expect(page.getByText('overlaps')).toHaveCount(0);
});

test('a rating and an alert switch leave what another device wrote meanwhile', async ({ page, server }) => {
  const [surfer, spot] = [await server.person(), await server.spot()];
  const { id } = await logSession(surfer, spot.id, '2021-06-07T07:30:00+09:00', '2021-06-07T09:00:00+09:00');
  await surfer.api.alerts.set({ spotId: spot.id, enabled: false });
  await openAs(page, server, surfer, `/sessions/${id}/edit`);
  await page.getByRole('radio', { name: '4 of 5' }).click();
  await surfer.api.sessions.edit({ id, note: 'Glassy' });
  await button(page, 'Save').click();
  await expect.poll(() => sessionsOf(surfer)).toMatchObject([{ rating: 4, note: 'Glassy' }]);

  await page.goto(`${server.url}/alerts`);
  await page.getByRole('switch', { name: 'Kugenuma' }).waitFor();
  await surfer.api.alerts.set({ spotId: spot.id, enabled: false, maxWindKt: 8 });
  await page.getByRole('switch', { name: 'Kugenuma' }).click();
  await expect
    .poll(() => surfer.api.alerts.list())
    .toMatchObject({ items: [{ enabled: true, maxWindKt: 8 }] });
});

test('the language of mail follows a choice, not the device or its last user', async ({ page, server }) => {
  const [first, second] = [await server.person(), await server.person()];
  const mailedIn = async (person) => (await person.api.accounts.me()).locale;
  await first.api.accounts.update({ locale: 'ja' });
  await openAs(page, server, first, '/profile');
  await expect(page.getByText('come in Japanese')).toBeVisible();
  await page.reload();
  await expect(page.getByText('come in Japanese')).toBeVisible();
  expect(await mailedIn(first)).toBe('ja');
  await button(page, 'Send them in English').click();
  await expect.poll(() => mailedIn(first)).toBe('en');
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(() => mailedIn(first)).toBe('ja');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('accounts.update');

  await button(page, 'ログアウト').click();
  await signIn(page, server, second.email);
  await tab(page, 'Profile').click();
  await expect(page.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  expect(await mailedIn(second)).toBe('en');
});

test('an account deleted elsewhere leaves nothing on this device', async ({ page, server }) => {
  const person = await server.person('Headland Hana');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await openAs(page, server, person, '/profile');
  await expect.poll(stored).toContain('Headland Hana');
  await person.api.profile.deleteAccount();
  await page.reload();
  await page.locator('input[autocomplete=email]').waitFor();
  await expect.poll(stored).not.toMatch(new RegExp(`Headland Hana|${person.email}|${person.id}`));
});

test('a laptop keeps its rail on sub-pages, and a sheet across 900 px', async ({ page, server }) => {
  const filmer = await server.person('Beach camera');
  const spotId = (await server.spot()).id;
  await filmer.api.accounts.update({ isFilmer: true });
  await buyClips(
    await server.person(),
    await publishClip(filmer, { spotId, recordedStart: '2021-06-08T08:00:00+09:00' }),
  );
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, server, filmer, '/profile');
  for (const row of ['Sign-in methods', 'Privacy policy']) {
    await button(page, new RegExp(row, 'i')).click();
    await button(page, 'Back').waitFor();
    await expect(tab(page, 'Profile')).toHaveAttribute('aria-selected', 'true');
    await tab(page, 'Log').click();
    await expect(page.getByRole('heading', { name: 'Log', level: 1 })).toBeVisible();
    await tab(page, 'Profile').click();
  }

  await page.goto(`${server.url}/alerts`);
  await tab(page, 'Earnings').click();
  await button(page, /statement/i).click();
  await page.setViewportSize({ width: 800, height: 800 });
  await expect.poll(async () => (await page.getByRole('dialog').boundingBox()).width).toBe(800);
  await button(page, 'Close').click();
  await expect.poll(async () => (await tab(page, 'Log').boundingBox()).y).toBeGreaterThan(700);
});
