import { HOUR_MS, plusMs } from '@surf/core/common';
import { logSession, publishClip } from '../server/test/actions.ts';
import { importForecast } from '../server/test/imports.ts';
import { expect, openAs, test } from './support/test.ts';

test('acceptance 11: a spot outside Japan has no forecast and no alert toggle', async ({ page, server }) => {
  const { items } = await server.anonymous.spots.list({ limit: 500 });
  const [abroad, japanese] = [
    items.find((spot) => spot.countryCode !== 'JP'),
    await server.spot('jp-hokkaido-hamaatsuma'),
  ];
  await openAs(page, server, await server.person(), `/spots/${japanese.id}`);
  await expect(page.getByRole('switch', { name: 'Spot alert' })).toBeVisible();
  await expect(page.getByText('Sample', { exact: true })).toBeVisible();

  await page.goto(`${server.url}/spots/${abroad?.id}`);
  await expect(page.getByRole('heading', { name: abroad?.name })).toBeVisible();
  await expect(page.getByText('Forecast not available here')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Spot alert' })).toHaveCount(0);
});

test('a surfer reads the forecast, and sets an alert while offline', async ({ page, context, server }) => {
  const [surfer, spot] = [await server.person(), await server.spot('jp-hokkaido-itanki-hama')];
  await importForecast(server, spot.slug, plusMs(new Date(), -HOUR_MS / 2), (hour) =>
    hour === 0 ? [2, 0] : [8, 225],
  );
  await openAs(page, server, surfer, `/spots/${spot.id}`);
  const chart = page.getByRole('slider', { name: 'Hour of the forecast' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'Now, 4 kt from N · Offshore · 20°C');
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /16 kt from SW/);

  const toggle = page.getByRole('switch', { name: 'Spot alert' });
  await toggle.waitFor();
  await context.setOffline(true);
  await toggle.click();
  await page.getByRole('button', { name: 'Conditions' }).click();
  await page.getByRole('button', { name: 'Wind at least: more' }).click();
  await page.getByRole('checkbox', { name: 'SW' }).click();
  await page.getByRole('button', { name: 'Save alert' }).click();
  await expect(page.getByText('5 kt or more · Wind from SW')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await surfer.api.alerts.list()).items)
    .toEqual([{ spotId: spot.id, enabled: true, minWindKt: 5, maxWindKt: null, windFrom: ['SW'] }]);
});

test('new clips show on the bell, and the inbox entry opens them', async ({ page, server }) => {
  const [surfer, spot] = [await server.person(), await server.spot('jp-hokkaido-itanki-hama')];
  await logSession(surfer, spot.id, '2026-04-04T07:30:00+09:00', '2026-04-04T09:00:00+09:00');
  await publishClip(await server.person('Beach camera'), {
    spotId: spot.id,
    recordedStart: '2026-04-04T08:00:00+09:00',
  });
  await expect.poll(() => server.mailbox.some(({ to }) => to === surfer.email)).toBe(true);

  await openAs(page, server, surfer, '/profile');
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await page.getByRole('button', { name: 'New clips at Itanki-hama' }).click();
  await expect(page).toHaveURL(/\/clips\?.*new=/);
  await expect.poll(() => surfer.api.notifications.unread()).toEqual({ count: 0 });
});
