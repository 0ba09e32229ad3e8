import { oc } from '@orpc/contract';
import { z } from 'zod';
import { done, id, isoTime, pageOf, pageQuery } from '../common/index.ts';

const notificationSchema = z.object({
  id,
  /** `clip_matched`, `spot_alert` and so on. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app route that it opens. */
  path: z.string(),
  spotId: id.nullable(),
  read: z.boolean(),
  createdAt: isoTime,
});
export type Notification = z.infer<typeof notificationSchema>;

/** What a push carries beside its text. */
export const pushDataSchema = notificationSchema.pick({ id: true, kind: true, path: true, spotId: true });
export type PushData = z.infer<typeof pushDataSchema>;

/** What can be turned off: clips of my sessions, clips that I follow or wait for, who is filming, and the basket. */
export const topicSchema = z.enum(['matches', 'outings', 'filming', 'reminders']);
export type Topic = z.infer<typeof topicSchema>;

const topicsSchema = z.record(topicSchema, z.boolean());
export type Topics = z.infer<typeof topicsSchema>;

export const notificationsContract = {
  topics: oc.route({ method: 'GET', path: '/notifications/topics' }).output(topicsSchema),
  setTopic: oc
    .route({ method: 'PUT', path: '/notifications/topics/{topic}' })
    .input(z.object({ topic: topicSchema, enabled: z.boolean() }))
    .output(topicsSchema),
  list: oc
    .route({ method: 'GET', path: '/notifications', summary: 'The inbox, newest first' })
    .input(pageQuery)
    .output(pageOf(notificationSchema)),
  unread: oc.route({ method: 'GET', path: '/notifications/unread' }).output(z.object({ count: z.int() })),
  markRead: oc
    .route({ method: 'POST', path: '/notifications/read', summary: 'Mark one entry as read, or all' })
    .input(z.object({ id: id.optional() }))
    .output(done),
  registerDevice: oc
    .route({ method: 'POST', path: '/devices', summary: 'Send pushes to this device while it is signed in' })
    .input(
      z.object({
        pushToken: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/),
        /** Names the sign-in, and is not used up. */
        refreshToken: z.string().max(200),
      }),
    )
    .output(done),
};
