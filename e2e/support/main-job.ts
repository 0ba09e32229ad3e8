import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

/** No other journey uses this name, so it picks out the clip on a shared server. */
export const FILMER = 'Headland camera';

/** Acceptance check 6 allows this long from paying to the saved file. */
const DELIVERY_MS = 30_000;
const PATIENT = { timeout: 60_000 };

const press = (page: Page, name: string): Promise<void> => page.getByRole('button', { name }).click();

/** On the Film tab. */
export async function chooseVideos(page: Page, ...files: string[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose videos');
  await (await chooser).setFiles(files);
}

export async function publishReviewed(page: Page): Promise<void> {
  await press(page, 'Publish 1 clip');
  await expect(page.getByText('safe to erase')).toBeVisible(PATIENT);
}

/** From any tab to the filmer's clip, playing. */
export async function findAndPreview(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Clips' }).click();
  await page
    .getByTestId('clip-grid')
    .getByRole('button', { name: new RegExp(`^\\d+:\\d\\d.*${FILMER}`) })
    .click();
  const video = page.getByTestId('current-preview').locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime), PATIENT)
    .toBeGreaterThan(0);
}

/** From the preview, through the payment page, to a saved file with the very bytes of `uploaded`. */
export async function buyAndSave(page: Page, uploaded: string): Promise<void> {
  await press(page, 'Buy for');
  const pay = page.getByRole('button', { name: 'Pay', exact: true });
  await pay.waitFor();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: DELIVERY_MS }),
    pay.click(),
  ]);
  const sha256 = async (file: string): Promise<string> => hash('sha256', await readFile(file));
  expect(await sha256(await download.path())).toBe(await sha256(uploaded));
  await expect(page.getByText('It’s yours')).toBeVisible();
}
