import type { Localized } from '@surf/core/common';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { PUSHES_AT_ONCE } from '../../services/notifier/index.ts';
import type { Context } from '../context.ts';
import { pushNotifications } from './push.ts';
import { notifications } from './tables.ts';
import { TOPIC_OF_KIND } from './topics.ts';

/** Keep other people's names out of the text: it would outlive their account. */
export interface Notice {
  userId: string;
  kind: string;
  title: Localized;
  body: Localized;
  /** The app route that it opens. */
  path: string;
  spotId?: string;
  /** Their name is added to the title when it is read. */
  filmerId?: string | null;
  /** A person gets one notification at most with this key. */
  onceKey?: string;
  /** From then on it is not worth a push or a mail. */
  staleAt?: Date;
}

/** Fills the inboxes in one statement and queues the pushes. Deleted accounts and muted topics are passed over. */
export async function notifyAll(ctx: Context, tx: Db, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into notifications (user_id, kind, title, body, path, spot_id, filmer_id, once_key, stale_at, created_at)
    select notice.*, ${ctx.clock.now().toISOString()}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(notices)}::text::jsonb)
      as notice ("userId" uuid, kind text, title jsonb, body jsonb, path text, "spotId" uuid, "filmerId" uuid, "onceKey" text, "staleAt" timestamptz)
    join users on users.id = notice."userId" and users.deleted_at is null
    where not exists (select from muted_topics
      where user_id = users.id and topic = ${JSON.stringify(TOPIC_OF_KIND)}::text::jsonb ->> notice.kind)
    order by users.id
    for key share of users
    on conflict do nothing
    returning id`);
  for (let from = 0; from < rows.length; from += PUSHES_AT_ONCE) {
    const ids = rows.slice(from, from + PUSHES_AT_ONCE).map(({ id }) => id);
    await ctx.queue.send(tx, pushNotifications, { ids });
  }
}

export const notify = (ctx: Context, tx: Db, notice: Notice): Promise<void> => notifyAll(ctx, tx, [notice]);

type Once = Required<Pick<Notice, 'userId' | 'onceKey'>>;

const theOne = ({ userId, onceKey }: Once): SQL | undefined =>
  and(eq(notifications.userId, userId), eq(notifications.onceKey, onceKey));

/** Only the first is pushed. Later ones change its words in the inbox. */
export async function notifyOrRevise(ctx: Context, tx: Db, notice: Notice & Once): Promise<void> {
  await tx.update(notifications).set({ title: notice.title, body: notice.body }).where(theOne(notice));
  await notify(ctx, tx, notice);
}

export async function retract(tx: Db, notice: Once): Promise<void> {
  await tx.delete(notifications).where(theOne(notice));
}

type News = Record<'filmerId' | 'onceKey', string>;

const everyones = ({ filmerId, onceKey }: News): SQL | undefined =>
  and(eq(notifications.filmerId, filmerId), eq(notifications.onceKey, onceKey));

export async function retractAll(tx: Db, news: News): Promise<void> {
  await tx.delete(notifications).where(everyones(news));
}

export async function expireAll(tx: Db, news: News, staleAt: Date): Promise<void> {
  await tx.update(notifications).set({ staleAt }).where(everyones(news));
}
