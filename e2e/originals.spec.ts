import { readFile } from 'node:fs/promises';
import { readFootage } from '@surf/core/footage';
import { bytesOf } from '../server/src/services/video/index.ts';
import { beginUpload, isListed, isSettled } from '../server/test/uploading.ts';
import { sampleVideo } from '../server/test/videos.ts';
import { expect, openAs, test } from './support/test.ts';

test('a filmer resumes an original that never came, and gets their own files back', async ({
  page,
  server,
}) => {
  const [filmer, { id: spotId }] = [await server.person(), await server.spot()];
  const [ride, short] = [await sampleVideo(), await sampleVideo({ seconds: 1 })];
  const { fingerprint } = await readFootage(await bytesOf(ride), 'ride.mp4');
  const unfinished = await beginUpload(filmer, ride, { spotId, fingerprint });
  await unfinished.sendCopy(ride);
  await unfinished.until(isListed);
  const refused = await beginUpload(filmer, short, { spotId, fileName: 'short.mp4' });
  await refused.sendOriginal();
  await refused.until(isSettled);

  await openAs(page, server, filmer, '/film');
  await page.getByRole('link').filter({ hasText: '1 original not received' }).click();
  const saved = async (button: string): Promise<{ name: string; bytes: Buffer }> => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: button }).click(),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  };
  expect(await saved('Download original')).toEqual({ name: 'short.mp4', bytes: refused.bytes });

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Resume the upload' }).click(),
  ]);
  await chooser.setFiles(ride);
  const { outingId, original } = await unfinished.until(isSettled);
  expect(original).toBe('verified');

  await page.goto(`${server.url}/outings/${outingId}`);
  const archive = await saved('Download all originals');
  expect([refused.bytes, unfinished.bytes].map((bytes) => archive.bytes.includes(bytes))).toEqual([
    true,
    true,
  ]);
  await expect(page.getByText('not received')).toBeHidden();
});
