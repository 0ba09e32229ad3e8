import { z } from 'zod';
import type { ServiceTools } from '../tools.ts';
import { expoNotifier } from './expo.ts';
import type { Notifier } from './notifier.ts';

export * from './notifier.ts';

export const notifierSettings = {
  EXPO_PUSH: z.stringbool().default(false),
  EXPO_ACCESS_TOKEN: z.string().optional(),
};

/** Reaches no device, so people find their notifications in the inbox. */
const inboxOnly: Notifier = {
  push: (pushes) => Promise.resolve(pushes.map(() => ({ state: 'not_sent' }))),
  devicesGone: () => Promise.resolve([]),
};

export const chooseNotifier = (
  settings: z.output<z.ZodObject<typeof notifierSettings>>,
  { log }: ServiceTools,
): Notifier => (settings.EXPO_PUSH ? expoNotifier(settings.EXPO_ACCESS_TOKEN, log) : inboxOnly);
