import { implement } from '@orpc/server';
import { wavesContract } from '@surf/core/waves';
import { and, eq } from 'drizzle-orm';
import { orNotFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { wavesChanged } from './events.ts';
import { presentWave } from './read.ts';
import { tracks, waves } from './tables.ts';
import { uploadLink } from './upload.ts';

const api = implement(wavesContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  startImport: api.startImport.handler(({ context: { ctx, userId }, input }) => ({
    uploadUrl: uploadLink(ctx, userId, input.id),
  })),
  removeTrack: api.removeTrack.handler(({ context: { ctx, userId }, input }) =>
    inTurn(ctx, userId, async (tx) => {
      const [removed] = await tx
        .delete(tracks)
        .where(and(eq(tracks.id, input.id), eq(tracks.userId, userId)))
        .returning({ sessionId: tracks.sessionId });
      await ctx.emit(tx, wavesChanged, { userId, ...orNotFound(removed) });
      return { ok: true as const };
    }),
  ),
  strike: api.strike.handler(({ context: { ctx, userId }, input: { id, struckOut } }) =>
    inTurn(ctx, userId, async (tx) => {
      const [changed] = await tx
        .update(waves)
        .set({ struckOut })
        .where(and(eq(waves.id, id), eq(waves.userId, userId)))
        .returning();
      const wave = orNotFound(changed);
      await ctx.emit(tx, wavesChanged, { userId, sessionId: wave.sessionId });
      return presentWave(wave);
    }),
  ),
});
