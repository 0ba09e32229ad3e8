import { readFile } from 'node:fs/promises';
import { buyClips, logSession, pay, publishClip } from '../server/test/actions.ts';
import { copyClip } from '../server/test/clip-copies.ts';
import { openStock } from '../server/test/market.ts';
import { expect, openAs, test } from './support/test.ts';

test('acceptance 7: shares are 85% and 75%, and the filmer goes on to a sent payout', async ({
  page,
  server,
}) => {
  server.clock.set('2026-11-01T10:00:00+09:00');
  const [filmer, buyer, stock] = [await server.person(), await server.person(), await openStock(server.ctx)];
  await filmer.api.accounts.update({ isFilmer: true });
  await buyClips(buyer, await stock(filmer.id, 4000));
  server.clock.set('2027-09-02T10:00:00+09:00');
  await buyClips(buyer, await stock(filmer.id, 2000));

  await openAs(page, server, filmer);
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByRole('main').filter({ hasText: 'Available' })).toContainText(
    /75% of ¥2,000¥1,500.*85% of ¥4,000¥3,400/s,
  );
  await expect(page.getByText('You keep 75% of each sale')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'This week, ¥1,500, 1 sale' })).toBeChecked();

  await page.getByRole('radio', { name: 'Months' }).click();
  await page.getByRole('button', { name: 'Earlier year' }).click();
  await expect(page.getByRole('radio', { name: 'November 2026, ¥3,400, 1 sale' })).toBeChecked();

  await page.getByRole('button', { name: 'Set up payouts' }).click();
  await page.getByRole('button', { name: 'Use a test bank account' }).click();
  await page.getByRole('button', { name: 'Request a payout' }).click();
  await page.getByRole('button', { name: 'Request ¥3,400' }).click();
  await page.getByRole('radio', { name: 'Payouts' }).click();
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();
  await server.command('payouts run');
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Yearly statement' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download 2027' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\uFEFF.*Total,,,,2000,500,1500,3400/s,
  );
});

test('a payment made late, with the app closed, is delivered at the next opening', async ({
  page,
  server,
}) => {
  const [filmer, buyer] = [await server.person(), await server.person()];
  const spotId = (await server.spot()).id;
  const clip = await publishClip(filmer, { spotId, recordedStart: '2026-03-03T08:00:00+09:00' });
  await buyer.api.sessions.add({
    id: crypto.randomUUID(),
    spotId,
    startAt: '2026-03-03T07:30:00+09:00',
    endAt: '2026-03-03T09:00:00+09:00',
  });
  await openAs(page, server, buyer, `/preview/${clip.id}`);
  await page.getByRole('button', { name: 'Buy for' }).click();
  await expect(page.getByText('Total for 1 clip, tax included')).toBeVisible();
  const checkoutUrl = page.url();
  await page.getByRole('button', { name: 'Decline the payment' }).click();
  await expect(page.getByText('The payment did not go through')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy for ¥1,000' })).toBeVisible();

  await page.goto('about:blank');
  await pay({ checkoutUrl });
  const download = page.waitForEvent('download');
  await page.goto(`${server.url}/purchases`);
  expect((await download).suggestedFilename()).toMatch(/kugenuma.*\.mp4$/);
  await page.getByRole('button', { name: 'Receipt' }).click();
  await expect(page.getByRole('main')).toContainText(/Receipt.*¥1,000.*Kugenuma 2026-03-03 08:00/s);
  await page.getByRole('link', { name: 'Back to Surf Clips' }).click();
  await expect(page.getByRole('heading', { name: 'Purchase history' })).toBeVisible();
});

test('a filmer sets a session price, a surfer sees the saving, and a retry takes the price of the moment', async ({
  page,
  browser,
  server,
}) => {
  const [filmer, surfer] = [await server.person(), await server.person()];
  const spotId = (await server.spot()).id;
  const first = await publishClip(filmer, {
    spotId,
    recordedStart: '2026-03-04T08:00:00+09:00',
    priceJpy: 1500,
  });
  const later = await copyClip(
    server,
    first.id,
    ['08:10', '08:20', '08:30'].map((time) => ({ recordedStart: new Date(`2026-03-04T${time}+09:00`) })),
  );
  await logSession(surfer, spotId, '2026-03-04T07:30:00+09:00', '2026-03-04T09:00:00+09:00');
  await surfer.api.matches.judge({ clipIds: [first, ...later].map(({ id }) => id), verdict: 'me' });

  const filming = await browser.newPage();
  await openAs(filming, server, filmer, `/outings/${first.outingId}`);
  await filming.getByRole('button', { name: 'Session price' }).click();
  await filming.getByLabel('Up to this many clips').fill('6');
  await filming.getByLabel('For this price').fill('４，０００');
  await filming.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(filming.getByRole('button', { name: 'Up to 6 for ¥4,000' })).toBeVisible();
  await filming.close();

  await openAs(page, server, surfer, '/clips');
  await expect(page.getByText('Up to 6 clips for ¥4,000 · save up to ¥2,000')).toBeVisible();
  await page.getByRole('button', { name: /Basket.*You save ¥2,000.*¥4,000/ }).click();
  await page.getByRole('button', { name: 'Buy 4 clips for ¥4,000' }).click();
  await page.getByRole('button', { name: 'Decline the payment' }).click();
  await expect(page.getByRole('button', { name: 'Buy 4 clips for ¥4,000' })).toBeVisible();

  await filmer.api.outings.update({ id: first.outingId, sessionPrice: { priceJpy: 4500, maxClips: 6 } });
  await page.getByRole('button', { name: 'Buy 4 clips for ¥4,000' }).click();
  await expect(page.getByText('The price has changed from ¥4,000 to ¥4,500.')).toBeVisible();
  await page.getByRole('button', { name: 'Buy 4 clips for ¥4,500' }).click();
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await expect(page.getByText('All 4 are yours')).toBeVisible();
  // Their covers are being made, in the folder that the server's end removes.
  await page.waitForLoadState('networkidle');
});
