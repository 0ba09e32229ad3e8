import { startServer } from '../server/test/server.ts';
import { expect, openAs, test } from './support/test.ts';

test('one tap gives a newcomer a morning with demo clips', async ({ page }) => {
  const server = await startServer({ SURF_DEMO: 'true' });
  try {
    const newcomer = await server.person();
    await openAs(page, server, newcomer);
    await page.getByRole('button', { name: 'Try a demo session' }).click();
    await expect(page).toHaveURL(/\/clips$/);
    await expect
      .poll(async () => (await newcomer.api.matches.list({})).items[0], { timeout: 90_000 })
      .toMatchObject({ filmer: { isDemo: true }, width: 1280, buyable: true });
    await expect(page.getByRole('button', { name: /Jetty Cam.*demo/i }).first()).toBeVisible();
  } finally {
    await server.stop();
  }
});
