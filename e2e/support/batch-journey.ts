import { expect, type Page } from '@playwright/test';
import { HOUR_MS, MAX_PAGE_SIZE, MINUTE_MS, plusMs } from '@surf/core/common';
import { logSession } from '../../server/test/actions.ts';
import type { TestServer } from '../../server/test/server.ts';
import { BROKEN_FILES, dropOnPage, REPEATED_FILES, writeCard } from './card.ts';
import { openAs } from './sign-in.ts';

/** A winter morning. A camera that writes this clock as UTC puts its clips after dark. */
const FIRST_RIDE = new Date('2026-12-05T10:00:00+09:00');
const MORNING_MS = 100 * MINUTE_MS;
const PATIENT = { timeout: 600_000 };

/**
 * A card of `count` clips, their clock nine hours off, goes from the drop to the right surfers, through a lost signal
 * and a reload. Gives the number of things that the filmer had to do.
 */
export async function batchJourney(
  page: Page,
  server: TestServer,
  dir: string,
  count: number,
): Promise<number> {
  const spot = await server.spot();
  const rides = Array.from({ length: count }, (_, n) =>
    plusMs(FIRST_RIDE, Math.round((n * MORNING_MS) / count / 1000) * 1000),
  );
  const names = await writeCard(
    dir,
    rides.map((ride) => plusMs(ride, 9 * HOUR_MS)),
  );
  const filmer = await server.person('Beach camera');
  let actions = 0;
  const act = (action: Promise<void>): Promise<void> => action.then(() => void actions++);
  const press = (name: string | RegExp): Promise<void> => act(page.getByRole('button', { name }).click());

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: spot.lat, longitude: spot.lon });
  // The uplink lets a third of the clips through and then fails, so the reload always finds work left.
  let allowed = Math.ceil(count / 3);
  await page
    .context()
    .route('**/uploads/**', (route) =>
      route.request().method() === 'PATCH' && allowed-- <= 0 ? route.abort() : route.continue(),
    );
  await openAs(page, server, filmer, '/film');
  await page.getByText('Nothing published yet').waitFor();

  await act(dropOnPage(page, dir));
  await expect(page.getByText(`${BROKEN_FILES} files cannot be published`)).toBeVisible(PATIENT);
  await expect(page.getByText(`${REPEATED_FILES} clips already added`)).toBeVisible();
  await press('Where I am now');
  await expect(page.getByText('It was dark at this spot then')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish' }).last()).toBeDisabled();
  await press(/^Start at 10:00/);
  await press(`Publish ${count} clips`);

  await expect.poll(() => allowed, PATIENT).toBeLessThan(0);
  await page.context().setOffline(true);
  await expect(page.getByText('Waiting for a signal')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByText('Choose the files again')).toBeVisible();
  await expect(page.getByText('safe to erase')).toBeHidden();
  await page.context().unroute('**/uploads/**');
  await act(dropOnPage(page, dir));
  await expect(page.getByText('safe to erase')).toBeVisible(PATIENT);

  const { items } = await filmer.api.clips.list({ limit: MAX_PAGE_SIZE });
  expect(items.map((clip) => `${clip.recordedStart} ${clip.state} ${clip.original}`).sort()).toEqual(
    rides.map((ride) => `${ride.toISOString()} published verified`),
  );
  expect(items.map(({ fileName }) => fileName).sort()).toEqual(names);

  const matchesOf = async (from: Date, to: Date): Promise<number> => {
    const surfer = await server.person();
    await logSession(surfer, spot.id, from.toISOString(), to.toISOString());
    const matches = await surfer.api.matches.list({ limit: MAX_PAGE_SIZE });
    return matches.items.filter((clip) => clip.filmer.id === filmer.id).length;
  };
  const outAt = plusMs(FIRST_RIDE, 30 * MINUTE_MS);
  expect(await matchesOf(plusMs(FIRST_RIDE, -HOUR_MS), outAt)).toBe(
    rides.filter((ride) => ride <= plusMs(outAt, 10 * MINUTE_MS)).length,
  );
  expect(await matchesOf(plusMs(FIRST_RIDE, 9 * HOUR_MS), plusMs(FIRST_RIDE, 11 * HOUR_MS))).toBe(0);
  return actions;
}
