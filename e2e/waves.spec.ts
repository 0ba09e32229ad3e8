import { gzipSync } from 'node:zlib';
import { toGpx } from '@surf/core/waves';
import { publishClip } from '../server/test/actions.ts';
import { shortSurf, toFit } from '../server/test/tracks.ts';
import { expect, openAs, test } from './support/test.ts';

const START = '2024-09-14T07:00:00+09:00';
const button = (page, name) => page.getByRole('button', { name });

async function chooseFile(page, name, bytes) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose files').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

test('a watch track becomes a session page, whose waves can be struck out and whose edits undo no others', async ({
  page,
  server,
}) => {
  const [surfer, spot] = [await server.person(), await server.spot('jp-chiba-onjuku')];
  await publishClip(await server.person(), { spotId: spot.id, recordedStart: '2024-09-14T07:06:40+09:00' });
  await openAs(page, server, surfer);
  await page.getByRole('tab', { name: 'Log' }).click();
  await button(page, 'Import a watch track').click();

  await chooseFile(page, 'mid-ocean.gpx', toGpx(shortSurf({ lat: 10, lon: -30 }, START)));
  await expect(page.getByRole('alert')).toContainText('No known spot lies within 1 km');
  await button(page, 'Suggest this spot').click();
  await expect(page.getByRole('dialog').getByRole('textbox').nth(1)).toHaveValue(/^(10|9\.9).*, -(30|29\.9)/);
  await button(page, 'Close').click();

  await chooseFile(page, 'surf.fit.gz', gzipSync(toFit(shortSurf(spot, START))));
  await expect(page.getByRole('heading', { name: 'Onjuku' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Map of the session, with 4 waves' })).toBeVisible();
  await expect(button(page, /^Clip of wave/)).toHaveAccessibleName('Clip of wave 2');
  await button(page, /^Not a wave: 7:02/).click();
  await expect(page.getByRole('img', { name: 'Map of the session, with 3 waves' })).toBeVisible();

  await button(page, 'Edit session').click();
  await page.getByLabel('Board').fill('5′8″ fish');
  const [{ id }] = (await surfer.api.sessions.list({})).items;
  await surfer.api.sessions.edit({ id, note: 'Written on another device' });
  await button(page, 'Save').click();
  await expect(page.getByText('Written on another device').last()).toBeVisible();

  await button(page, /^Back$/).click();
  await expect(page.getByRole('article')).toHaveText(
    /5′8″ fish.*Onjuku.*Waves3.*Look for yourself in 1 clip/,
  );
  await expect(page.getByRole('article').locator('img')).toHaveCount(0);
});
