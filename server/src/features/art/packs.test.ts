import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signingChain } from '../../../test/app-store.ts';
import { startServer } from '../../../test/server.ts';
import { withScratchDir } from '../../platform/scratch.ts';
import { googleStore } from '../../services/receipts/google.ts';
import { chooseReceipts } from '../../services/receipts/index.ts';
import { deleteAccount } from '../accounts/delete-account.ts';
import { readGoogleRefunds } from './store-news.ts';
import { countTries, recordTries } from './tries.ts';

const bundleId = 'com.example.surf';
const productId = 'art_tries_5';
const play = { purchases: new Map(), voided: [] };

/** The two calls of the Android Publisher API, with one voided purchase a page. */
const playServer = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  const base = `/androidpublisher/v3/applications/${bundleId}/purchases`;
  const page = Number(searchParams.get('token'));
  const found =
    pathname === `${base}/voidedpurchases`
      ? {
          voidedPurchases: [{ purchaseToken: play.voided[page] }],
          ...(page + 1 < play.voided.length && { tokenPagination: { nextPageToken: String(page + 1) } }),
        }
      : play.purchases.get(pathname.replace(`${base}/products/${productId}/tokens/`, ''));
  response.writeHead(found ? (found.error?.code ?? 200) : 400, { 'content-type': 'application/json' });
  response.end(JSON.stringify(found ?? { error: { code: 400, message: 'Invalid Value' } }));
});

let server, dir, chain;
beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'surf-chain-'));
  chain = signingChain(dir);
  server = await startServer({
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_APP_ID: '42',
    APP_STORE_ROOT_CERTS: chain.rootFile,
  });
  await once(playServer.listen(0, '127.0.0.1'), 'listening');
  server.ctx.receipts.google = googleStore(
    bundleId,
    { rootUrl: `http://127.0.0.1:${playServer.address().port}` },
    server.ctx,
  );
});
afterAll(async () => {
  expect((await server.command('audit')).rows).toEqual([]);
  playServer.close();
  await Promise.all([server.stop(), rm(dir, { recursive: true })]);
});

const boughtBy = async (person) => (await countTries(server.ctx.db, person.id)).bought;
const transaction = (person, changes = {}) => ({
  transactionId: randomUUID(),
  bundleId,
  productId,
  environment: 'Production',
  appAccountToken: person.id.toUpperCase(),
  signedDate: Date.now(),
  ...changes,
});
const redeemApple = async (person, payload, signer = chain) =>
  person.api.art.redeem({ store: 'apple', productId, token: await signer.sign(payload) });

async function notify(notificationType, payload, signer = chain) {
  const data = {
    bundleId,
    appAppleId: 42,
    environment: 'Production',
    signedTransactionInfo: await signer.sign(payload),
  };
  const signedPayload = await signer.sign({ notificationType, signedDate: payload.signedDate, data });
  return (
    await fetch(`${server.url}/webhooks/app-store`, {
      method: 'POST',
      body: JSON.stringify({ signedPayload }),
    })
  ).status;
}
const refundOf = (bought) => ({
  ...bought,
  signedDate: bought.signedDate + 1000,
  revocationDate: bought.signedDate + 1000,
});

test('an Apple transaction is credited once, to its buyer, for what Apple says was bought', async () => {
  const [buyer, other] = [await server.person(), await server.person()];
  const bought = transaction(buyer, { productId: 'art_tries_20', quantity: 2 });
  await expect(redeemApple(other, bought)).rejects.toMatchObject({ code: 'other_buyer' });
  await Promise.all([
    notify('ONE_TIME_CHARGE', bought),
    ...Array.from({ length: 8 }, () => redeemApple(buyer, bought)),
  ]);
  expect([await boughtBy(buyer), await boughtBy(other)]).toEqual([40, 0]);
});

test('another signer, app, environment or product earns nothing', async () => {
  const buyer = await server.person();
  const stranger = await withScratchDir(async (folder) => signingChain(folder));
  await expect(redeemApple(buyer, transaction(buyer), stranger)).rejects.toMatchObject({
    code: 'bad_receipt',
  });
  expect(await notify('ONE_TIME_CHARGE', transaction(buyer), stranger)).toBe(400);
  for (const change of [
    { bundleId: 'com.example.other' },
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
    { productId: 'hat' },
  ])
    await expect(redeemApple(buyer, transaction(buyer, change))).rejects.toMatchObject({
      code: 'bad_receipt',
    });
  await expect(buyer.api.art.redeem({ store: 'apple', productId, token: 'a.b.c' })).rejects.toMatchObject({
    code: 'bad_receipt',
  });
  expect((await fetch(`${server.url}/webhooks/app-store`, { method: 'POST', body: '{' })).status).toBe(400);
  expect(await boughtBy(buyer)).toBe(0);
});

test('a refund takes back the bought tries that are left, and only a later word from Apple undoes it', async () => {
  const buyer = await server.person();
  const { ctx } = server;
  const bought = transaction(buyer);
  await redeemApple(buyer, bought);
  await recordTries(ctx, ctx.db, { userId: buyer.id, delta: 2, reason: 'cleanup' });
  await recordTries(ctx, ctx.db, { userId: buyer.id, delta: -2, reason: 'use', pot: 'bought' });
  await notify('REFUND', refundOf(bought));
  expect(await redeemApple(buyer, bought)).toEqual({ state: 'refunded', added: 0 });
  expect(await countTries(ctx.db, buyer.id)).toEqual({ earned: 2, bought: 0 });
  await notify('REFUND_REVERSED', { ...bought, signedDate: bought.signedDate + 2000 });
  await notify('REFUND', refundOf(bought));
  expect(await boughtBy(buyer)).toBe(3);
});

test('a refund may come before its purchase, or after the account has gone', async () => {
  const buyer = await server.person();
  const [first, second] = [transaction(buyer), transaction(buyer)];
  await notify('REFUND', refundOf(first));
  expect(await redeemApple(buyer, first)).toEqual({ state: 'refunded', added: 0 });
  await redeemApple(buyer, second);
  await deleteAccount(server.ctx, buyer.id);
  expect(await notify('REFUND', refundOf(second))).toBe(200);
  expect(await boughtBy(buyer)).toBe(0);
});

test('a Google purchase counts once it is paid, and is taken back when it is voided', async () => {
  const [buyer, other] = [await server.person(), await server.person()];
  const redeem = (person, token) => person.api.art.redeem({ store: 'google', productId, token });
  const purchase = { purchaseState: 2, obfuscatedExternalAccountId: buyer.id };
  play.purchases.set('paid', purchase).set('locked-out', { error: { code: 401 } });
  expect(await redeem(buyer, 'paid')).toEqual({ state: 'pending', added: 0 });
  purchase.purchaseState = 0;
  await expect(redeem(other, 'paid')).rejects.toMatchObject({ code: 'other_buyer' });
  await expect(redeem(buyer, 'unknown')).rejects.toMatchObject({ code: 'bad_receipt' });
  await expect(redeem(buyer, 'locked-out')).rejects.toMatchObject({ status: 503 });
  expect([(await redeem(buyer, 'paid')).added, (await redeem(buyer, 'paid')).added]).toEqual([5, 0]);
  play.voided.push('unknown', 'paid');
  await server.runJob(readGoogleRefunds, {});
  expect(await redeem(buyer, 'paid')).toEqual({ state: 'refunded', added: 0 });
  expect(await boughtBy(buyer)).toBe(0);
});

test('the stand-in honours only its own receipts, and does not exist in production', async () => {
  const buyer = await server.person();
  const receipt = await buyer.api.art.testPurchase({ id: randomUUID(), productId });
  const changed = { ...receipt, token: receipt.token.replace(productId, 'art_tries_20') };
  await expect(buyer.api.art.redeem(changed)).rejects.toMatchObject({ code: 'bad_receipt' });
  expect(await buyer.api.art.redeem(receipt)).toEqual({ state: 'bought', added: 5 });
  expect(
    chooseReceipts({ ...server.ctx.settings, SURF_MODE: 'production' }, server.ctx)['stand-in'],
  ).toBeUndefined();
});
