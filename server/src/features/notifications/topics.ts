import { topicSchema, type Topic, type Topics } from '@surf/core/notifications';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { mutedTopics } from './tables.ts';

/** The kinds that can be turned off, and that wake nobody. The others are about a person's own money and files. */
export const TOPIC_OF_KIND: Partial<Record<string, Topic>> = {
  clip_matched: 'matches',
  clip_buyable: 'matches',
  outing_up: 'outings',
  filming: 'filming',
  marks_reminder: 'reminders',
};

export async function topicsOf(db: Db, userId: string): Promise<Topics> {
  const muted = await db.select().from(mutedTopics).where(eq(mutedTopics.userId, userId));
  const isOn = (topic: Topic): boolean => !muted.some((row) => row.topic === topic);
  return Object.fromEntries(topicSchema.options.map((topic) => [topic, isOn(topic)])) as Topics;
}

export async function setTopic(tx: Db, userId: string, topic: Topic, enabled: boolean): Promise<void> {
  if (enabled)
    await tx.delete(mutedTopics).where(and(eq(mutedTopics.userId, userId), eq(mutedTopics.topic, topic)));
  else await tx.insert(mutedTopics).values({ userId, topic }).onConflictDoNothing();
}
