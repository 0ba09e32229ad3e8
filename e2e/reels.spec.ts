import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { clipRiders } from '../server/src/features/riders/index.ts';
import { buyClips, publishClip } from '../server/test/actions.ts';
import { redRider, redRiderTrack, whereIsRed } from '../server/test/red-rider.ts';
import { expectAccessible } from './support/a11y.ts';
import { saveFrame } from './support/studio.ts';
import { expect, openAs, signIn, test } from './support/test.ts';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const videos = (page) => page.locator('video:visible');
const timesOf = (page) => videos(page).evaluateAll((all) => all.map((video) => video.currentTime));

/** Two clips of one outing, whose riders take off 1 s and 2 s in. */
async function twoRides(server, day) {
  const [filmer, spot, outingId] = [await server.person('Kai'), await server.spot(), randomUUID()];
  const clips = [];
  for (const [place, height] of [360, 720].entries()) {
    const recordedStart = `${day}T08:${place}0:00+09:00`;
    clips.push(
      await publishClip(filmer, { file: await redRider(height), spotId: spot.id, recordedStart, outingId }),
    );
    await server.idle();
    const track = redRiderTrack([1 + place, 2.8 + place]);
    await server.ctx.db.update(clipRiders).set(track).where(eq(clipRiders.clipId, clips[place].id));
  }
  return { clips, link: (await filmer.api.sharing.open({ id: outingId })).url };
}

async function owner(page, server, day, path) {
  const [{ clips }, surfer] = [await twoRides(server, day), await server.person()];
  await buyClips(surfer, ...clips);
  await openAs(page, server, surfer, path(clips[0].id));
  return surfer;
}

async function riderIn(element) {
  const { data, info } = await sharp(await element.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return whereIsRed(data, info);
}

test('a buyer from a shared link keeps their place through a failed payment, and posts the wave in one tap', async ({
  page,
  server,
}) => {
  const { clips, link } = await twoRides(server, '2022-05-01');
  // A phone's browser, whose share sheet takes files.
  await page.addInitScript(() => {
    const { matchMedia } = window;
    window.matchMedia = (query) => matchMedia(query === '(pointer: coarse)' ? 'all' : query);
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => void window.shared.push([file.name, file.type, file.size]);
  });
  const shared = () => page.evaluate(() => window.shared);
  const buy = () => button(page, /^Buy/).click();
  await page.goto(link);
  await button(page, /^8:00.*Kai/).click();
  await page.getByText('1 / 2').waitFor();
  await page.keyboard.press('ArrowDown');
  await expect(page).toHaveURL(`${link}/${clips[1].id}`);
  await buy();
  await signIn(page, server, `${randomUUID()}@example.com`);
  await page.getByRole('dialog').getByRole('button', { name: /^Buy/ }).click();
  await button(page, 'Pay').waitFor();
  await page.goBack();
  await expect(page).toHaveURL(`${link}/${clips[1].id}`);
  await buy();
  await page.locator('button[value=failed]').click();
  await page.getByText('The payment did not go through').waitFor();
  await button(page, 'Back to clips').click();
  await expect(page).toHaveURL(link);

  await button(page, /^8:10.*Kai/).click();
  await buy();
  await button(page, 'Pay').click();
  await expect.poll(async () => (await timesOf(page))[0]).toBeGreaterThan(1.5);
  await button(page, /Save to Photos|Download the original file/).waitFor();
  if ((await shared()).length === 0) await button(page, 'Save to Photos').click();
  await expect.poll(shared).toEqual([[expect.stringMatching(/\.mp4$/), 'video/mp4', clips[1].sizeBytes]]);

  await button(page, 'Make a reel').click();
  await button(page, 'Save or share').click({ timeout: 90_000 });
  await expect.poll(async () => (await shared())[1]?.[0]).toMatch(/^kugenuma-2022-05-01-reel-\w+\.mp4$/);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(link);
});

test('the editor shows each change at once, and its reel outlasts the screen', async ({ page, server }) => {
  const surfer = await owner(page, server, '2022-05-02', (id) => `/reels/new?clips=${id}`);
  const preview = page.getByRole('group', { name: 'The reel, as it will be made' });
  await expect.poll(async () => (await timesOf(page))[0]).toBeGreaterThan(1.2);
  await button(page, 'Pause').click();
  await page.getByRole('radio', { name: 'Wide' }).click();
  const wide = await riderIn(preview);
  await page.getByRole('radio', { name: 'Tight' }).click();
  await expect.poll(async () => (await riderIn(preview)).height).toBeGreaterThan(wide.height * 1.3);

  const end = page.getByRole('slider', { name: 'End' });
  const track = await page.getByRole('slider', { name: 'Position in the clip' }).boundingBox();
  const grip = await end.boundingBox();
  await page.mouse.move(grip.x + 8, grip.y + 20);
  await page.mouse.down();
  await page.mouse.move(grip.x + 8 - (track.width - 32) / 2, grip.y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(end).toHaveAttribute('aria-valuenow', '1.5');
  await page.getByRole('radio', { name: '4:5' }).click();
  await page.getByRole('radio', { name: 'Latin' }).click();
  await expect(preview.locator('svg')).toHaveCount(2);
  await button(page, 'Add a clip').click();
  await button(page, /8:10/).click();
  await expectAccessible(page);
  await button(page, /^Make a reel/).click();
  await expect(page).toHaveURL(/reels\/[\da-f-]{36}/);

  await page.goto(`${server.url}/frames`);
  await button(page, /^Reel: Kugenuma.*0:0\d$/).click({ timeout: 90_000 });
  const download = page.waitForEvent('download');
  await button(page, 'Save the reel').click();
  const args = ['-v', 'error', '-show_streams', '-of', 'json', await (await download).path()];
  const [video] = JSON.parse(execFileSync('ffprobe', args)).streams;
  expect([video.width, video.height, Number(video.duration)]).toEqual([
    1080,
    1350,
    expect.closeTo(1.3 + 2.8, 0.5),
  ]);
  expect((await surfer.api.reels.list()).items).toMatchObject([
    { style: { zoom: 'tight', lettering: 'latin' } },
  ]);
});

test('the player slows and loops a ride, and lines up two at the take-off', async ({ page, server }) => {
  await owner(page, server, '2022-05-03', () => '/clips?show=mine');
  await button(page, /^Play full screen.*8:00/).click();
  await expect.poll(async () => (await timesOf(page))[0], { intervals: [100] }).toBeGreaterThan(2);
  await expect.poll(async () => (await timesOf(page))[0], { intervals: [100] }).toBeLessThan(2);
  await page.getByRole('checkbox', { name: '¼×' }).click();
  await expect(videos(page)).toHaveJSProperty('playbackRate', 0.25);
  await expectAccessible(page);

  await button(page, 'Compare with another clip').click();
  await page.getByRole('dialog').getByRole('button', { name: /8:10/ }).click();
  const gap = async () => (await timesOf(page)).reduce((first, second) => second - first, 0);
  await expect.poll(async () => (await timesOf(page))[0], { intervals: [100] }).toBeGreaterThan(1);
  await expect.poll(gap).toBeCloseTo(1, 0.5);
  await button(page, 'Pause').click();
  await button(page, 'Move this clip on a little').click();
  await expect.poll(gap).toBeCloseTo(1.1, 2);
});

test('a saved frame opens again with its look, its dragged crop and its lettering', async ({
  page,
  server,
}) => {
  const surfer = await owner(page, server, '2022-05-04', (id) => `/studio/${id}`);
  const choices = ['Warm', 'Latin', 'Square'].map((name) => page.getByRole('radio', { name }));
  for (const choice of choices) await choice.click();
  const picture = await page.getByRole('img', { name: 'The frame, as it will be saved' }).boundingBox();
  await page.mouse.move(picture.x + 60, picture.y + picture.height / 2);
  await page.mouse.down();
  await page.mouse.move(picture.x + picture.width - 4, picture.y + picture.height / 2, { steps: 6 });
  await page.mouse.up();
  const first = await saveFrame(page);
  await expect
    .poll(async () => (await surfer.api.studio.list({})).items)
    .toMatchObject([{ fileName: 'kugenuma-2022-05-04-0-warm-square-0-latin.jpg' }]);

  await page.goto(`${server.url}/frames`);
  await button(page, /Warm/).click();
  await button(page, 'Open this moment in the studio').click();
  for (const choice of choices) await expect(choice).toBeChecked();
  expect((await saveFrame(page)).equals(first)).toBe(true);
});
