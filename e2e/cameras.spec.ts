import { copyFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { datedAvi, goProClip } from '../server/test/camera-files.ts';
import { dropOnPage, tinyClip, writeStamped } from './support/card.ts';
import { expect, openAs, test } from './support/test.ts';

const at = (time: string) => new Date(`2026-10-10T${time}+09:00`);

test('three cameras on one card are corrected one by one, before or after publishing', async ({
  page,
  server,
}, info) => {
  const [filmer, spot, card] = [
    await server.person('Beach camera'),
    await server.spot(),
    info.outputPath('card'),
  ];
  await mkdir(card, { recursive: true });
  await copyFile(await goProClip(at('08:05'), spot), path.join(card, 'GX010001.MP4'));
  const plain = await readFile(await tinyClip());
  await writeStamped(plain, path.join(card, 'DJI_0001.MP4'), at('09:10'));
  await writeStamped(plain, path.join(card, 'DJI_0002.MP4'), at('09:40'));
  for (const [index, time] of ['07:00', '07:45', '09:30'].entries())
    await copyFile(await datedAvi(`Sat Oct 10 ${time}:00 2026`), path.join(card, `MVI_000${index}.AVI`));
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const starts = async () =>
    (await filmer.api.clips.list({})).items
      .sort((a, b) => a.fileName.localeCompare(b.fileName))
      .map((clip) => `${clip.state} ${clip.recordedStart}`);
  const onSaleAt = (...times: string[]) => times.map((time) => `published ${at(time).toISOString()}`);

  await openAs(page, server, filmer, '/film');
  await page.getByText('Nothing published yet').waitFor();
  await dropOnPage(page, card);
  await expect(page.getByText('DJI: Did you start filming at 9:10')).toBeVisible();
  await press('Change it');
  await press('−1 h');
  await press('Set the time of 2 clips');
  await press('The time is right');
  await press('Publish 6 clips');
  await expect
    .poll(starts, { timeout: 120_000 })
    .toEqual(onSaleAt('08:10', '08:40', '08:05', '07:00', '07:45', '09:30'));

  const { items } = await filmer.api.outings.list({});
  expect(items).toMatchObject([{ spotId: spot.id, clipCount: 6 }]);
  await page.goto(`${server.url}/outings/${items[0].id}`);
  await press('Correct the clock');
  await page.getByLabel('Time at the spot').fill('07:20');
  await press('Set the time of 3 clips');
  await expect.poll(starts).toEqual(onSaleAt('08:10', '08:40', '08:05', '07:20', '08:05', '09:50'));
});
