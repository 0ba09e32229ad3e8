import { followClip } from '../server/src/features/riders/follow.ts';
import { logSession, publishClip } from '../server/test/actions.ts';
import { redRider, redRiderTrack } from '../server/test/red-rider.ts';
import { expect, openAs, test } from './support/test.ts';

test('a tile gains its close-up, which fills the phone, with the whole frame one tap away', async ({
  page,
  server,
}) => {
  const track = redRiderTrack([1, 1.8], [3, 3.9]);
  const riders = { available: () => true, find: () => Promise.resolve(track) };
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const video = page.getByTestId('current-preview').locator('video');
  const playing = () => video.evaluate(({ src, currentTime }: HTMLVideoElement) => ({ src, currentTime }));
  const [spot, surfer, filmer] = await Promise.all([
    server.spot(),
    server.person(),
    server.person('Beach camera'),
  ]);
  await logSession(surfer, spot.id, '2023-04-01T00:00:00Z', '2023-04-01T01:00:00Z');
  const clip = await publishClip(filmer, {
    spotId: spot.id,
    recordedStart: '2023-04-01T00:30:00Z',
    file: await redRider(360),
  });
  await openAs(page, server, surfer, '/clips');
  const tile = page.getByTestId('clip-grid').getByRole('button', { name: /^\d+:\d\d/ });
  await expect(tile.locator('img')).not.toHaveAttribute('src', /close-up/);
  await followClip({ ...server.ctx, riders }, clip.id, new AbortController().signal);
  await expect(tile.locator('img')).toHaveAttribute('src', /close-up/, { timeout: 60_000 });
  await expect(tile).toHaveAccessibleName(/2 rides/);

  await tile.click();
  await expect.poll(async () => (await playing()).currentTime).toBeGreaterThan(0);
  expect((await playing()).src).toContain('close-up');
  await expect(video).toHaveCSS('object-fit', 'cover');
  expect((await video.boundingBox())?.height).toBeGreaterThan(0.75 * Number(page.viewportSize()?.height));
  await expect(page.getByTestId('ride-mark')).toHaveCount(2);

  await button('Pause').click();
  await button('Stills').click();
  await button('Ride 2 of 2').click();
  await button('Whole frame').click();
  await expect
    .poll(playing)
    .toEqual({ src: expect.stringContaining('preview.mp4'), currentTime: expect.closeTo(2.7, 0) });

  await button('Me').click();
  await button(/^Basket/).click();
  await expect(page.getByRole('dialog').getByText('You get the whole frame')).toBeVisible();
});
