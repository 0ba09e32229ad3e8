import { eq } from 'drizzle-orm';
import { isMailRefused } from '../../services/mail/index.ts';
import type { Job } from '../feature.ts';
import { dueNow, type Due } from './due.ts';
import { notifications } from './tables.ts';
import { unsubscribeUrl } from './unsubscribe.ts';

const MAILED_KINDS = ['clip_matched', 'outing_up', 'filming', 'marks_reminder'];

export const isMailed = (due: Due): due is Due & { mailTo: string } =>
  due.mailTo !== null && MAILED_KINDS.includes(due.notification.kind);

const stopLine = { en: 'To stop these mails:', ja: 'このメールの配信停止:' };

/** Tells people of clips and filmers when no push reached them. */
export const mailNotifications: Job<{ ids: string[] }> = {
  name: 'notifications.mail',
  concurrency: 2,
  retries: 'forever',
  async run(ctx, { ids }) {
    const waiting = (await dueNow(ctx, mailNotifications, ids)).filter(isMailed);
    const failures: unknown[] = [];
    for (const { notification, title, body, mailTo, locale } of waiting) {
      const stop = unsubscribeUrl(ctx, notification.userId);
      try {
        await ctx.mail.send({
          to: mailTo,
          subject: title,
          text: `${body}\n\n${ctx.publicUrl}${notification.path}\n\n-- \n${stopLine[locale]} ${stop}`,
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
