import { implement } from '@orpc/server';
import { notificationsContract } from '@surf/core/notifications';
import { and, eq, not, or } from 'drizzle-orm';
import { newestRows } from '../../platform/newest-rows.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import { findSignIn } from '../auth/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { devices, notifications } from './tables.ts';

const api = implement(notificationsContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  list: api.list.handler(({ context: { ctx, userId, locale }, input }) =>
    newestRows(
      ctx.db,
      { from: notifications, by: 'createdAt', where: eq(notifications.userId, userId) },
      input,
      (row) => ({
        ...row,
        title: row.title[locale],
        body: row.body[locale],
        createdAt: row.createdAt.toISOString(),
      }),
    ),
  ),
  unread: api.unread.handler(async ({ context: { ctx, userId } }) => ({
    count: await ctx.db.$count(notifications, and(eq(notifications.userId, userId), not(notifications.read))),
  })),
  markRead: api.markRead.handler(async ({ context: { ctx, userId }, input: { id } }) => {
    await ctx.db
      .update(notifications)
      .set({ read: true })
      .where(and(eq(notifications.userId, userId), id ? eq(notifications.id, id) : not(notifications.read)));
    return { ok: true };
  }),
  registerDevice: api.registerDevice.handler(
    async ({ context: { ctx, userId }, input: { pushToken, refreshToken } }) => {
      await inTurn(ctx, userId, async (tx) => {
        const signInId = orNotFound(await findSignIn(ctx, tx, userId, refreshToken));
        // A phone belongs to whoever signed in on it last.
        await tx.delete(devices).where(or(eq(devices.pushToken, pushToken), eq(devices.signInId, signInId)));
        await tx.insert(devices).values({ pushToken, userId, signInId }).onConflictDoNothing();
      });
      return { ok: true };
    },
  ),
});
