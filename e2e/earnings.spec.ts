import { readFile } from 'node:fs/promises';
import { buyClips, pay, publishClip } from '../server/test/actions.ts';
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
