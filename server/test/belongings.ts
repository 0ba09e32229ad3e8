import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { buyClips, logSession, publishClip } from './actions.ts';
import type { Person, TestServer } from './server.ts';
import { importSurf } from './tracks.ts';

export type Belongings = Record<
  | 'spotId'
  | 'sessionId'
  | 'trackId'
  | 'waveId'
  | 'clipId'
  | 'outingId'
  | 'shareToken'
  | 'planId'
  | 'boughtId'
  | 'checkoutId'
  | 'frameId'
  | 'reelId'
  | 'generationId'
  | 'notificationId',
  string
>;

/** Has a person use the whole product, and gives the id of one of each thing they now have. */
export async function useEverything(server: TestServer, person: Person): Promise<Belongings> {
  const { api } = person;
  const spotId = (await server.spot()).id;
  const where = { spotId, recordedStart: '2026-11-01T08:00:00+09:00' };
  const session = await logSession(person, spotId, '2026-11-01T07:30:00+09:00', '2026-11-01T09:00:00+09:00');
  const trackId = randomUUID();
  const { waves } = await importSurf(person, await server.spot(), '2026-11-01T07:40:00+09:00', trackId);
  const customer = await server.person();
  const [clip, bought] = await Promise.all([publishClip(person, where), publishClip(customer, where)]);
  const [checkout] = await Promise.all([buyClips(person, bought), buyClips(customer, clip)]);
  const share = await api.sharing.open({ id: clip.outingId });
  const planId = randomUUID();
  await api.accounts.update({ handle: `cam-${planId.slice(0, 8)}` });
  await api.filmers.plan({ id: planId, spotId });

  const frame = { clipId: bought.id, frameMs: 0 };
  const [frameId, generationId] = [randomUUID(), randomUUID()];
  const { uploadUrl } = await api.studio.save({ ...frame, id: frameId, look: 'mono', lettered: false });
  const picture = await sharp({ create: { width: 320, height: 180, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await fetch(uploadUrl, { method: 'PUT', body: new Uint8Array(picture) });
  await api.art.redeem(await api.art.testPurchase({ id: randomUUID(), productId: 'art_tries_5' }));
  await api.art.generate({ ...frame, id: generationId, style: 'duotone' });
  const reel = await api.reels.create({ id: randomUUID(), clipId: bought.id, startS: 0, endS: 0.5 });
  await server.idle();

  return {
    spotId,
    planId,
    frameId,
    reelId: reel.id,
    generationId,
    sessionId: session.id,
    trackId,
    waveId: waves[0]?.id ?? '',
    clipId: clip.id,
    outingId: clip.outingId,
    shareToken: share.url.split('/').at(-1) ?? '',
    boughtId: bought.id,
    checkoutId: checkout.id,
    notificationId: (await api.notifications.list({})).items[0]?.id ?? '',
  };
}
