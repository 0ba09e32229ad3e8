import { and, eq, inArray, not } from 'drizzle-orm';
import { isMailRefused } from '../../services/mail/index.ts';
import { users } from '../accounts/index.ts';
import type { Job } from '../feature.ts';
import { notifications } from './tables.ts';
import { unsubscribeUrl } from './unsubscribe.ts';

export const MAILED_KIND = 'clip_matched';

const stopLine = { en: 'To stop these mails:', ja: 'このメールの配信停止:' };

/** Tells people of new clips when no push reached them. */
export const mailNotifications: Job<{ ids: string[] }> = {
  name: 'notifications.mail',
  concurrency: 2,
  retries: 'forever',
  async run(ctx, { ids }) {
    const waiting = await ctx.db
      .select({ notification: notifications, email: users.email, locale: users.locale })
      .from(notifications)
      .innerJoin(users, and(eq(users.id, notifications.userId), eq(users.mailAboutClips, true)))
      .where(
        and(inArray(notifications.id, ids), eq(notifications.kind, MAILED_KIND), not(notifications.sent)),
      );
    const failures: unknown[] = [];
    for (const { notification, email, locale } of waiting) {
      if (!email) continue;
      const stop = unsubscribeUrl(ctx, notification.userId);
      try {
        await ctx.mail.send({
          to: email,
          subject: notification.title[locale],
          text: `${notification.body[locale]}\n\n${ctx.publicUrl}${notification.path}\n\n-- \n${stopLine[locale]} ${stop}`,
          unsubscribeUrl: stop,
        });
        await ctx.db.update(notifications).set({ sent: true }).where(eq(notifications.id, notification.id));
      } catch (error) {
        if (!isMailRefused(error)) failures.push(error);
      }
    }
    // The mail server's own words may quote an address, and a failed job is stored and logged.
    if (failures.length > 0) throw new Error(`The mail server did not take ${failures.length} mails`);
  },
};
