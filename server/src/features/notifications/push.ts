import { inArray, sql } from 'drizzle-orm';
import type { Job } from '../feature.ts';
import { dueNow } from './due.ts';
import { isMailed, mailNotifications } from './mail.ts';
import { devices } from './tables.ts';

const RECEIPTS_READY_S = 15 * 60;

export const readReceipts: Job<{ receiptIds: string[] }> = {
  name: 'notifications.read-receipts',
  async run(ctx, { receiptIds }) {
    const gone = await ctx.notifier.devicesGone(receiptIds);
    await ctx.db.delete(devices).where(inArray(devices.receiptId, gone));
  },
};

export const pushNotifications: Job<{ ids: string[] }> = {
  name: 'notifications.push',
  async run(ctx, { ids }) {
    const due = await dueNow(ctx, pushNotifications, ids);
    const owners = due.map(({ notification }) => notification.userId);
    const phones = await ctx.db.select().from(devices).where(inArray(devices.userId, owners));
    const targets = due.flatMap((each) =>
      phones
        .filter(({ userId }) => userId === each.notification.userId)
        .map(({ pushToken }) => ({ ...each, token: pushToken })),
    );
    const outcomes = await ctx.notifier.push(
      targets.map(({ notification: { id, kind, path, spotId }, token, title, body }) => ({
        token,
        title,
        body,
        data: { id, kind, path, spotId },
      })),
    );
    const sent = targets.flatMap(({ notification: { id }, token }, index) => {
      const outcome = outcomes[index];
      return outcome?.state === 'sent' ? [{ id, token, receiptId: outcome.receiptId }] : [];
    });
    const gone = targets.filter((_, index) => outcomes[index]?.state === 'device_gone');

    await ctx.db.transaction(async (tx) => {
      const goneTokens = gone.map(({ token }) => token);
      if (gone.length > 0) await tx.delete(devices).where(inArray(devices.pushToken, goneTokens));
      if (sent.length > 0) {
        await tx.execute(sql`
          with sent as (
            select * from jsonb_to_recordset(${JSON.stringify(sent)}::text::jsonb) as sent (id uuid, token text, "receiptId" text)
          ), marked as (update notifications set sent = true where id in (select id from sent))
          update devices set receipt_id = sent."receiptId" from sent where push_token = sent.token`);
        const receiptIds = sent.map(({ receiptId }) => receiptId);
        await ctx.queue.send(tx, readReceipts, { receiptIds }, { delayS: RECEIPTS_READY_S });
      }
      const unreached = due
        .filter(isMailed)
        .map(({ notification }) => notification.id)
        .filter((id) => !sent.some((push) => push.id === id));
      if (unreached.length > 0) await ctx.queue.send(tx, mailNotifications, { ids: unreached });
    });
  },
  giveUp: (ctx, data) => ctx.queue.send(ctx.db, mailNotifications, data),
};
