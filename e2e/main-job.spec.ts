import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sampleVideo } from '../server/test/videos.ts';
import { expect, openAs, test } from './support/test.ts';

test('film, match, preview, buy, save', async ({ page, browser, server }) => {
  const file = await sampleVideo({
    tags: {
      'com.apple.quicktime.location.ISO6709': '+35.3150+139.4680/',
      'com.apple.quicktime.creationdate': new Date().toISOString(),
    },
  });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.315, longitude: 139.468 });
  await openAs(page, server, await server.person());
  await page.getByRole('button', { name: 'Check in at Kugenuma' }).click();
  await page.getByRole('button', { name: 'Check out' }).waitFor();

  const filming = await browser.newPage();
  await openAs(filming, server, await server.person('Beach camera'), '/film');
  const chooser = filming.waitForEvent('filechooser');
  await filming.getByRole('button', { name: 'Choose videos' }).click();
  await (await chooser).setFiles(file);
  await filming.getByRole('button', { name: 'Publish' }).click();
  await filming.getByText('Uploaded').waitFor();
  await server.idle();

  await page.getByRole('tab', { name: 'Clips' }).click();
  await page.getByText('Beach camera').waitFor();
  await page.getByText('Beach camera').click();
  await page.getByRole('button', { name: 'Buy for' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  expect(hash('sha256', await readFile(await (await download).path()))).toBe(
    hash('sha256', await readFile(file)),
  );
});
