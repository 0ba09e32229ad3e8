import { implement } from '@orpc/server';
import { notificationsContract } from '@surf/core/notifications';
import { and, eq, not, or } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { inTurn, users } from '../accounts/index.ts';
import { findSignIn } from '../auth/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { titleOf } from './due.ts';
import { devices, notifications } from './tables.ts';
import { setTopic, topicsOf } from './topics.ts';

const api = implement(notificationsContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  topics: api.topics.handler(({ context: { ctx, userId } }) => topicsOf(ctx.db, userId)),
  setTopic: api.setTopic.handler(({ context: { ctx, userId }, input }) =>
    inTurn(ctx, userId, async (tx) => {
      await setTopic(tx, userId, input.topic, input.enabled);
      return topicsOf(tx, userId);
    }),
  ),
  list: api.list.handler(async ({ context: { ctx, userId, locale }, input }) => {
    const paging = newestFirst(notifications.createdAt, notifications.id, input);
    const rows = await ctx.db
      .select({ entry: notifications, filmerName: users.displayName })
      .from(notifications)
      .leftJoin(users, eq(users.id, notifications.filmerId))
      .where(and(eq(notifications.userId, userId), paging.where))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(
      rows,
      ({ entry }) => [entry.createdAt, entry.id],
      ({ entry, filmerName }) => ({
        ...entry,
        title: titleOf(entry, locale, filmerName),
        body: entry.body[locale],
        createdAt: entry.createdAt.toISOString(),
      }),
    );
  }),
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
