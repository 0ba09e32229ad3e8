import { isNight, JST, nextMorning, type Locale } from '@surf/core/common';
import { and, eq, gt, inArray, isNull, not, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { spots } from '../spots/tables.ts';
import { devices, mutedTopics, notifications } from './tables.ts';
import { TOPIC_OF_KIND } from './topics.ts';

export interface Due {
  notification: typeof notifications.$inferSelect;
  title: string;
  body: string;
  locale: Locale;
  /** Null for someone who has no address, or wants no mail. */
  mailTo: string | null;
}

export const titleOf = ({ title }: Due['notification'], locale: Locale, filmerName: string | null): string =>
  [title[locale], filmerName?.replace(/\p{Cc}/gu, ' ')].filter(Boolean).join(' · ');

const filmers = alias(users, 'filmers');

/** Of these notifications, the ones to send now. Those that must wait for morning at their spot go back to `job`. */
export async function dueNow(ctx: Context, job: Job<{ ids: string[] }>, ids: string[]): Promise<Due[]> {
  const now = ctx.clock.now();
  const rows = await ctx.db
    .select({
      notification: notifications,
      user: { locale: users.locale, email: users.email, wantsMail: users.mailAboutClips },
      filmerName: filmers.displayName,
      timeZone: sql<string>`coalesce(${spots.timeZone}, ${JST})`,
      hasPhone: sql<boolean>`exists (select from ${devices} where ${devices.userId} = ${users.id})`,
      muted: sql<
        string[]
      >`to_json(array(select topic from ${mutedTopics} where ${mutedTopics.userId} = ${users.id}))`,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(filmers, eq(filmers.id, notifications.filmerId))
    .leftJoin(spots, eq(spots.id, notifications.spotId))
    .where(
      and(
        inArray(notifications.id, ids),
        not(notifications.sent),
        or(isNull(notifications.staleAt), gt(notifications.staleAt, now)),
      ),
    );
  const due: Due[] = [];
  const asleep = new Map<string, string[]>();
  for (const { notification, user, filmerName, timeZone, hasPhone, muted } of rows) {
    const topic = TOPIC_OF_KIND[notification.kind];
    if (topic && muted.includes(topic)) continue;
    // Mail about one's own session wakes nobody, and is what its reader is waiting for.
    const canWait = topic === 'matches' ? hasPhone : topic !== undefined;
    if (canWait && isNight(now, timeZone)) {
      asleep.set(timeZone, [...(asleep.get(timeZone) ?? []), notification.id]);
    } else {
      // A name that has been sent outlives its account, so it goes only to those who asked to hear of filmers.
      const title = titleOf(notification, user.locale, topic === 'matches' ? null : filmerName);
      const body = notification.body[user.locale];
      due.push({
        notification,
        title,
        body,
        locale: user.locale,
        mailTo: user.wantsMail ? user.email : null,
      });
    }
  }
  for (const [timeZone, later] of asleep) {
    const delayS = Math.ceil((nextMorning(now, timeZone).getTime() - now.getTime()) / 1000);
    await ctx.queue.send(ctx.db, job, { ids: later }, { delayS });
  }
  return due;
}
