import { inspectVideo } from '../server/src/services/video/index.ts';
import { startServer } from '../server/test/server.ts';
import { launchOptions } from './support/chromium.ts';
import { standInForGoogle } from './support/google.ts';
import { expect, test } from './support/test.ts';

// A desk far from any spot. Names resolve to nothing, since a browser connects ahead even to a page that is played.
const loopbackOnly = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
test.use({
  viewport: { width: 1280, height: 800 },
  timezoneId: 'America/Chicago',
  launchOptions: { ...launchOptions, args: [...launchOptions.args, loopbackOnly] },
});

test('a newcomer signs in with Google, tries the demo and buys a clip', async ({ page }) => {
  const google = await standInForGoogle(page);
  const server = await startServer({ SURF_DEMO: 'true', ...google.settings });
  const button = (name) => page.getByRole('button', { name });
  const visitGoogle = async (answer) => {
    google.next = answer;
    await Promise.all([
      page.waitForURL(/signed-in/, { waitUntil: 'commit' }),
      button('Continue with Google').click(),
    ]);
    await page.waitForURL(`${server.url}/clips`);
  };
  try {
    await page.goto(`${server.url}/clips`);
    await visitGoogle('answer another visit');
    await expect(page.getByText('That sign-in did not go through')).toBeVisible();
    await visitGoogle('approve');

    await button('Try a demo session').click();
    await expect(page.getByText('Your waves').first()).toBeVisible({ timeout: 90_000 });
    await page
      .getByTestId('clip-grid')
      .getByRole('button', { name: /^6:51.*Jetty Cam.*demo/ })
      .click({ timeout: 90_000 });
    await button('Buy for ¥1,200').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(/^Pay$/).click()]);
    await expect(page.getByText('It’s yours')).toBeVisible();
    expect(await inspectVideo(await download.path(), download.suggestedFilename())).toMatchObject({
      facts: { width: 1280, height: 720 },
    });
  } finally {
    await server.stop();
    google.close();
  }
});
