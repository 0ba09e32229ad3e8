import { DAY_MS, plusMs } from '@surf/core/common';
import { eq, lt } from 'drizzle-orm';
import { accountDeleted } from '../accounts/index.ts';
import { on, type Feature, type Job } from '../feature.ts';
import { mailNotifications } from './mail.ts';
import { pushNotifications, readReceipts } from './push.ts';
import { routes } from './routes.ts';
import { devices, mutedTopics, notifications } from './tables.ts';
import { mountUnsubscribe } from './unsubscribe.ts';

export { expireAll, notify, notifyAll, notifyOrRevise, retract, retractAll, type Notice } from './notify.ts';

const forgetOld: Job = {
  name: 'notifications.forget-old',
  cron: '23 18 * * *',
  async run({ db, clock }) {
    await db.delete(notifications).where(lt(notifications.createdAt, plusMs(clock.now(), -180 * DAY_MS)));
  },
};

const { kind, title, body, createdAt } = notifications;

export const notificationsFeature: Feature = {
  routes: { notifications: routes },
  mount: mountUnsubscribe,
  jobs: [pushNotifications, readReceipts, mailNotifications, forgetOld],
  listeners: [
    on(accountDeleted, async (_ctx, tx, { userId }) => {
      await tx.update(notifications).set({ filmerId: null }).where(eq(notifications.filmerId, userId));
    }),
  ],
  data: [
    {
      table: notifications,
      owner: notifications.userId,
      onDelete: 'delete',
      exported: { kind, title, body, createdAt },
    },
    {
      table: mutedTopics,
      owner: mutedTopics.userId,
      onDelete: 'delete',
      exported: { topic: mutedTopics.topic },
    },
    { table: devices, owner: devices.userId, onDelete: 'delete' },
  ],
};
