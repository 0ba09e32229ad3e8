import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { useEverything } from '../../test/belongings.ts';
import { callRoute, listRoutes } from '../../test/routes.ts';
import { startServer } from '../../test/server.ts';
import { rateLimits } from '../platform/rate-limit/index.ts';

const words = (text) => text.trim().split(/\s+/);

/** Routes that need no account. */
const OPEN = words(`
  auth.methods auth.requestCode auth.verifyCode auth.verifyIdentity auth.refresh auth.signOut
  spots.list spots.get forecasts.get forecasts.area forecasts.tides legal.page sharing.outing sharing.clips sharing.clip
  filmers.page outings.watched`);

/** Routes that need an account, and whose input names nothing private: they act on the caller's own data or on listed clips. */
const SIGNED_IN = words(`
  accounts.me accounts.update alerts.list alerts.set alerts.change alerts.remove auth.linked auth.linkEmail auth.linkIdentity auth.unlink
  art.tries art.generations art.redeem art.testPurchase cleanup.today cleanup.start clips.list clips.known demo.status demo.start
  purchases.quote earnings.outings earnings.schedule
  earnings.summary earnings.sales earnings.statement earnings.payouts earnings.requestPayout earnings.setUpAccount
  log.entries log.days log.year log.csv matches.list matches.nearMisses matches.version matches.offer matches.judge
  matches.picks matches.setBasket matches.spotDays matches.spotClips notifications.list notifications.unread notifications.registerDevice
  outings.list outings.surfersOut profile.printOrders profile.exportData profile.deleteAccount purchases.history
  purchases.myClips safety.report safety.block safety.unblock safety.blocked sessions.list spots.suggest studio.list
  notifications.topics notifications.setTopic filmers.mine filmers.update filmers.startPicture filmers.removePicture
  filmers.report filmers.follows filmers.followFilmer filmers.followSpot filmers.awaitClips filmers.atSpot filmers.ask
  filmers.demand filmers.happening
  reels.list spots.map log.recentClips waves.startImport`);

const at = '2026-11-01T08:00:00+09:00';
const each = (names, input) => Object.fromEntries(words(names).map((name) => [name, input]));

/** Routes whose input can name something private, with such an input. */
const OWNER_ONLY = {
  ...each('clips.get clips.update', (its) => ({ id: its.clipId, priceJpy: 300 })),
  ...each('clips.status clips.edit clips.cancel', (its) => ({ ids: [its.clipId], priceJpy: 300 })),
  'clips.create': (its) => ({
    id: its.clipId,
    spotId: its.spotId,
    recordedStart: at,
    priceJpy: 300,
    fileName: 'a.mp4',
    sizeBytes: 9,
  }),
  'clips.startCopy': (its) => ({
    id: its.clipId,
    copyId: randomUUID(),
    sizeBytes: 9,
    original: { width: 9, height: 9, fps: 30 },
  }),
  'clips.correctCamera': (its) => ({ id: its.clipId, wallClock: '2026-11-01T07:00:00' }),
  'outings.update': (its) => ({ id: its.outingId, sessionPrice: { priceJpy: 300, maxClips: 2 } }),
  'clips.setChecksum': (its) => ({ id: its.clipId, sha256: '0'.repeat(64) }),
  ...each('outings.get outings.clips outings.download sharing.open sharing.set', (its) => ({
    id: its.outingId,
    enabled: false,
  })),
  ...each(
    'log.session sessions.get sessions.edit sessions.remove sessions.checkOut sessions.resume',
    (its) => ({
      id: its.sessionId,
      note: 'changed',
      at,
    }),
  ),
  'matches.standings': (its) => ({ id: its.sessionId }),
  'sessions.add': (its) => ({
    id: its.sessionId,
    spotId: its.spotId,
    startAt: at,
    endAt: '2026-11-01T09:00:00+09:00',
  }),
  'sessions.checkIn': (its) => ({ id: its.sessionId, spotId: its.spotId, lat: 35.315, lon: 139.468, at }),
  ...each('purchases.checkout purchases.receipt', (its) => ({ id: its.checkoutId })),
  'purchases.startCheckout': (its) => ({ id: its.checkoutId, clipIds: [its.boughtId], amountJpy: 1000 }),
  ...each(
    'purchases.myClip purchases.download studio.frameTimes studio.frameLink studio.playback reels.rides reels.overlays reels.companions',
    (its) => ({
      id: its.boughtId,
      index: 0,
      size: 'full',
    }),
  ),
  ...each('reels.create studio.save art.source art.preview art.generate', (its) => ({
    id: randomUUID(),
    clipId: its.boughtId,
    frameMs: 0,
    look: 'mono',
    lettered: false,
    style: 'duotone',
  })),
  ...each('studio.get studio.remove goods.link', (its) => ({ id: its.frameId })),
  ...each('reels.get reels.remove', (its) => ({ id: its.reelId })),
  ...each('filmers.plan filmers.endPlan', (its) => ({ id: its.planId, spotId: its.spotId })),
  'waves.removeTrack': (its) => ({ id: its.trackId }),
  'waves.strike': (its) => ({ id: its.waveId, struckOut: true }),
  'art.generation': (its) => ({ id: its.generationId }),
  'notifications.markRead': (its) => ({ id: its.notificationId }),
};

/** Some routes check their input before their caller. */
const WELL_FORMED = {
  email: 'a@example.com',
  code: '000000',
  provider: 'apple',
  identityToken: 'a',
  method: 'apple',
  name: 'a',
  lat: 0,
  lon: 0,
};

const routes = await listRoutes();
let server, owner, its, stranger, deletedToken;

async function ownersData() {
  // The export is rate-limited.
  await server.ctx.db.delete(rateLimits);
  const { data } = await owner.api.profile.exportData();
  return [
    data,
    await owner.api.notifications.unread(),
    (await owner.api.sharing.open({ id: its.outingId })).enabled,
  ];
}

beforeAll(async () => {
  server = await startServer();
  [owner, stranger] = [await server.person(), await server.person()];
  its = await useEverything(server, owner);
  // A notice that was put off for some seconds would change the owner's inbox in the middle of a test.
  await server.ctx.db.execute(sql`delete from pgboss.job where state = 'created'`);
  await server.idle();
  const leaver = await server.person();
  deletedToken = await leaver.accessToken();
  await leaver.api.profile.deleteAccount();
});
afterAll(() => server.stop());

test('every route has exactly one rule', () => {
  expect([...OPEN, ...SIGNED_IN, ...Object.keys(OWNER_ONLY)].sort()).toEqual(
    routes.map(({ name }) => name).sort(),
  );
});

test.for(routes)('$name: nobody and a deleted user', async (route) => {
  const input = OWNER_ONLY[route.name]?.(its) ?? { ...WELL_FORMED, id: its.spotId };
  for (const token of [undefined, deletedToken]) {
    expect((await callRoute(server.url, route, input, token)).status === 401).toBe(
      !OPEN.includes(route.name),
    );
  }
});

test.for(routes.filter(({ name }) => name in OWNER_ONLY))(
  '$name: the wrong user learns and changes nothing',
  async (route) => {
    const input = OWNER_ONLY[route.name](its);
    if (route.method === 'GET')
      expect((await callRoute(server.url, route, input, await owner.accessToken())).status).toBe(200);
    const before = await ownersData();
    const reply = await (await callRoute(server.url, route, input, await stranger.accessToken())).json();
    expect(reply.code ?? reply).toBeOneOf([
      'not_found',
      'id_taken',
      { ok: true },
      { items: [] },
      { items: [], nextCursor: null },
      { count: 0 },
    ]);
    expect(await ownersData()).toEqual(before);
  },
);
