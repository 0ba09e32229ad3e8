import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buyClips, publishClip } from '../../server/test/actions.ts';
import type { Person, TestServer } from '../../server/test/server.ts';

/** Publishes `file` and has `surfer` buy it. Gives the path of its studio. */
export async function studioFor(
  server: TestServer,
  surfer: Person,
  file: string,
  slug?: string,
): Promise<string> {
  const details = { file, spotId: (await server.spot(slug)).id, recordedStart: '2025-11-01T08:00:00+09:00' };
  const clip = await publishClip(await server.person('Beach camera'), details);
  await buyClips(surfer, clip);
  return `/studio/${clip.id}`;
}

/** Presses Save frame and gives the downloaded picture. */
export async function saveFrame(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save frame' }).click();
  return readFile(await (await download).path());
}
