import sharp from 'sharp';
import { NUMBERED_SIZE, numberedClips, readFrameNumber } from '../server/test/numbered-clips.ts';
import { sampleVideo } from '../server/test/videos.ts';
import { saveFrame, studioFor } from './support/studio.ts';
import { expect, openAs, test } from './support/test.ts';

const frameNumber = async (page) => parseInt(await page.getByTestId('frame-number').innerText()) - 1;
const saveButton = (page) => page.getByRole('button', { name: 'Save frame' });

const picture = (page) => page.getByRole('img', { name: 'The frame' }).screenshot();

async function closeSheet(page) {
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Frame saved')).toBeHidden();
}

/** Leaves the button down, so many tenths along the filmstrip. */
async function dragTo(page, tenths) {
  const strip = await page.getByRole('slider').boundingBox();
  await page.mouse.move(strip.x + 20, strip.y + 20);
  await page.mouse.down();
  await page.mouse.move(strip.x + (strip.width * tenths) / 10, strip.y + 20, { steps: 4 });
}

test('acceptance 8: a bought clip in Mono is saved at source resolution, and becomes goods', async ({
  page,
  server,
}) => {
  const surfer = await server.person();
  const file = await sampleVideo({ size: '1920x1080', fps: 4 });
  await openAs(page, server, surfer, await studioFor(server, surfer, file));
  await expect(page.getByRole('button', { name: 'AI art · 0 left' })).toBeVisible();
  await page.getByRole('radio', { name: 'Mono' }).click();
  const mono = await saveFrame(page);
  const { data, info } = await sharp(mono).raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 1920, height: 1080, channels: 3 });
  expect(data.every((value, at) => Math.abs(value - data[at - (at % 3)]) <= 2)).toBe(true);
  expect((await sharp(mono).stats()).channels[0].stdev).toBeGreaterThan(40);

  await expect(page.getByText('Prints sharp up to A4')).toBeVisible();
  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Make goods' }).click();
  const store = await opened;
  await expect(store.getByRole('img')).toHaveJSProperty('naturalWidth', 1920);
  await store.close();
  await closeSheet(page);

  await page.getByRole('radio', { name: 'Square' }).click();
  await page.getByRole('radio', { name: 'Japanese' }).click();
  expect(await sharp(await saveFrame(page)).metadata()).toMatchObject({ width: 1080, height: 1080 });
  await expect(page.getByRole('button', { name: 'Make goods' })).toBeEnabled();
  expect((await surfer.api.studio.list({})).items).toMatchObject([
    { look: 'mono', lettered: true },
    { look: 'mono', lettered: false },
  ]);

  await page.getByRole('button', { name: 'Open saved frames' }).click();
  const prints = page.getByRole('button', { name: /Kugenuma.*Mono/ });
  await expect(prints).toHaveCount(2);
  await prints.first().click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(prints).toHaveCount(1);
});

// STUDIO_CLIPS=all runs every kind here. The server's tests always cover them all.
const kinds = process.env.STUDIO_CLIPS === 'all' ? Object.keys(numberedClips) : ['uneven times', 'HEVC'];

for (const name of kinds) {
  test(`the saved frame is the frame shown: ${name}`, async ({ page, server }) => {
    const { make, frames, first = 0 } = numberedClips[name];
    const surfer = await server.person();
    await openAs(page, server, surfer, await studioFor(server, surfer, await make()));

    const isShown = (index) =>
      expect(page.getByTestId('frame-number')).toHaveText(`${index + 1} / ${frames}`);

    async function expectAgreement(index) {
      await isShown(index);
      await expect(saveButton(page)).toBeEnabled();
      const shown = await picture(page);
      const saved = await saveFrame(page);
      expect([await readFrameNumber(shown), await readFrameNumber(saved)]).toEqual([
        index + first,
        index + first,
      ]);
      expect(await sharp(saved).metadata()).toMatchObject(NUMBERED_SIZE);
      await closeSheet(page);
    }
    await expectAgreement(0);

    await page.getByRole('button', { name: 'Next frame' }).hover();
    await page.mouse.down();
    await expect.poll(() => frameNumber(page)).toBeGreaterThan(2);
    await page.mouse.up();

    await dragTo(page, 6);
    await page.mouse.up();
    await expect.poll(async () => (await frameNumber(page)) / frames).toBeCloseTo(0.59, 1);
    // Save comes on only when the drag's last frame is on screen.
    await expect(saveButton(page)).toBeEnabled();
    const dragged = await frameNumber(page);
    await page.keyboard.press('ArrowLeft');
    await expectAgreement(dragged - 1);

    await page.keyboard.press('End');
    await page.keyboard.press('ArrowRight');
    await expectAgreement(frames - 1);
  });
}

test('a look stays on a moving clip, and a frame that was not sent outlasts its page', async ({
  page,
  context,
  server,
}) => {
  const surfer = await server.person();
  await openAs(
    page,
    server,
    surfer,
    await studioFor(server, surfer, await numberedClips['uneven times'].make()),
  );
  const choose = (look) => page.getByRole('radio', { name: look }).click();
  const orange = async () => [
    ...(await sharp(await picture(page))
      .extract({ left: 100, top: 170, width: 1, height: 1 })
      .removeAlpha()
      .raw()
      .toBuffer()),
  ];
  await expect(saveButton(page)).toBeEnabled();
  const stills = {};
  for (const look of ['Mono', 'Faded', 'Punch']) stills[look] = await choose(look).then(orange);

  await page.route('**/studio/saved-frames?*', (route) => route.abort());
  await saveFrame(page);
  await closeSheet(page);

  // With no more frames to be had, only the player can show the far end.
  await page.route('**/studio/frames?*', () => undefined);
  await dragTo(page, 9);
  await page.mouse.up();
  await expect.poll(async () => readFrameNumber(await picture(page))).toBeGreaterThan(48);
  for (const [look, still] of Object.entries(stills)) {
    await choose(look);
    const gap = async () => Math.max(...(await orange()).map((value, at) => Math.abs(value - still[at])));
    await expect.poll(gap).toBeLessThan(9);
  }

  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(`${server.url}/frames`);
  await expect(reopened.getByRole('button', { name: /Kugenuma.*Punch/ })).toBeVisible();
});
