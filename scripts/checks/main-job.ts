// The main job in Chromium on real camera files: `node scripts/checks/main-job.ts SHARED_DIR [PICTURES_DIR]`.
// They were filmed years ago and far from any spot, so the filmer picks the spot and the surfer adds a past session.
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { HOUR_MS, plusMs } from '@surf/core/common';
import { launchOptions } from '../../e2e/support/chromium.ts';
import {
  buyAndSave,
  chooseVideos,
  FILMER,
  findAndPreview,
  publishReviewed,
} from '../../e2e/support/main-job.ts';
import { openAs } from '../../e2e/support/sign-in.ts';
import { startServer } from '../../server/test/server.ts';
import { buildWeb } from '../build-web.ts';

const FILES = ['iphone6_h264_portrait_resaved.mov', 'apple_mp4_export_udta_date_loci.mp4'];

const [sharedDir, picturesDir] = process.argv.slice(2);
if (!sharedDir) throw new Error('Give the shared folder as the argument.');

await buildWeb();
const server = await startServer();
const browser = await chromium.launch(launchOptions);
const phone = (): Promise<Page> =>
  browser.newPage({ locale: 'en-US', viewport: { width: 390, height: 844 } });

async function journey(file: string): Promise<void> {
  const [filmer, filming] = [await server.person(FILMER), await phone()];
  await openAs(filming, server, filmer, '/film');
  await chooseVideos(filming, file);
  await filming.getByRole('button', { name: 'Choose a spot' }).click();
  await filming.keyboard.type('Kugenuma');
  await filming.getByRole('dialog').getByRole('button', { name: 'Kugenuma' }).first().click();
  await publishReviewed(filming);
  await filming.close();

  const [clip] = (await filmer.api.clips.list({})).items;
  if (!clip) throw new Error(`${file} was not published`);
  const session = new URLSearchParams({
    spotId: clip.spotId,
    startAt: plusMs(clip.recordedStart, -HOUR_MS).toISOString(),
  });
  const surfing = await phone();
  await openAs(surfing, server, await server.person(), `/sessions/new?${session.toString()}`);
  await surfing.getByRole('button', { name: 'Save' }).click();
  await findAndPreview(surfing);
  if (picturesDir) await surfing.screenshot({ path: path.join(picturesDir, `${path.basename(file)}.png`) });
  await buyAndSave(surfing, file);
  await surfing.close();
  console.log(`${path.basename(file)}: filmed ${clip.recordedStart}, saved with the same SHA-256`);
}

try {
  for (const name of FILES) await journey(path.resolve(sharedDir, 'camera-files', name));
} finally {
  await browser.close();
  await server.stop();
}
