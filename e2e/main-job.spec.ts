import { sampleVideo } from '../server/test/videos.ts';
import { buyAndSave, chooseVideos, FILMER, findAndPreview, publishReviewed } from './support/main-job.ts';
import { expect, openAs, test } from './support/test.ts';

test('acceptance 6: a checked-in surfer finds a new clip, pays in the browser and gets the uploaded file', async ({
  page,
  browser,
  server,
}) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.315, longitude: 139.468 });
  await openAs(page, server, await server.person());
  await page.getByRole('button', { name: 'Check in at Kugenuma' }).click();
  await page.getByRole('button', { name: 'Check out' }).waitFor();

  const file = await sampleVideo({
    tags: {
      'com.apple.quicktime.location.ISO6709': '+35.3150+139.4680/',
      'com.apple.quicktime.creationdate': `${new Date().toISOString().slice(0, 19)}+0000`,
    },
  });
  const filming = await browser.newPage();
  await openAs(filming, server, await server.person(FILMER), '/film');
  await chooseVideos(filming, file);
  await publishReviewed(filming);
  await expect(filming.getByRole('tab', { name: 'Earnings' })).toBeVisible();
  await filming.close();

  await findAndPreview(page);
  await buyAndSave(page, file);
});
