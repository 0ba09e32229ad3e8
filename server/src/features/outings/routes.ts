import { implement } from '@orpc/server';
import { outingsContract, shownSurfers } from '@surf/core/outings';
import { orNotFound } from '../../platform/refusal.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { getSpot } from '../spots/index.ts';
import { archiveDownload } from './archive.ts';
import { countView } from './interest/counts.ts';
import { listOutingClips } from './outing-clips.ts';
import { getOuting, listOutings } from './outings.ts';
import { countSurfersOut } from '../matches/index.ts';
import { setSessionPrice } from './session-price.ts';

const open = implement(outingsContract).$context<RequestContext>();
const api = open.use(signedIn);

export const routes = open.router({
  watched: open.watched.handler(async ({ context: { ctx, identify, ip }, input }) => {
    await countView(ctx, input.id, { userId: await identify(), ip });
    return { ok: true };
  }),
  update: api.update.handler(async ({ context: { ctx, userId }, input: { id, sessionPrice } }) => {
    if (sessionPrice !== undefined) await setSessionPrice(ctx, userId, id, sessionPrice);
    return orNotFound(await getOuting(ctx, userId, id));
  }),
  list: api.list.handler(({ context: { ctx, userId }, input }) => listOutings(ctx, userId, input)),
  get: api.get.handler(async ({ context: { ctx, userId }, input }) =>
    orNotFound(await getOuting(ctx, userId, input.id)),
  ),
  clips: api.clips.handler(({ context: { ctx, userId }, input }) =>
    listOutingClips(ctx, userId, input.id, input),
  ),
  download: api.download.handler(({ context: { ctx, userId }, input }) =>
    archiveDownload(ctx, userId, input.id),
  ),
  surfersOut: api.surfersOut.handler(async ({ context: { ctx, userId }, input: { spotId, from, to } }) => {
    await getSpot(ctx.db, spotId);
    const span = { spotId, from: new Date(from), to: new Date(to) };
    return { surfers: shownSurfers(await countSurfersOut(ctx, userId, span)) };
  }),
});
