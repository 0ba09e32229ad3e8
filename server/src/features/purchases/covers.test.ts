import { expect, onTestFinished, test, vi } from 'vitest';
import { buyClips, publishClip } from '../../../test/actions.ts';
import { startServer } from '../../../test/server.ts';
import { coverUrl } from './pictures.ts';

test('forty requests for a cover make it once', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const [filmer, buyer] = [await server.person(), await server.person()];
  const clip = await publishClip(filmer, {
    spotId: (await server.spot()).id,
    recordedStart: '2026-11-01T08:00:00Z',
  });
  await buyClips(buyer, clip);
  await server.idle();
  const put = vi.spyOn(server.ctx.storage, 'put');
  const url = coverUrl(server.ctx, { clipId: clip.id, buyerId: buyer.id }, { closeUp: null });
  const replies = await Promise.all(Array.from({ length: 40 }, () => fetch(url)));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  expect(put).toHaveBeenCalledTimes(1);
});
