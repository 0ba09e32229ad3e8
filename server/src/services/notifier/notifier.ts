import type { PushData } from '@surf/core/notifications';

/** Expo takes this many messages in one request. */
export const PUSHES_AT_ONCE = 100;

interface Push {
  token: string;
  title: string;
  body: string;
  data: PushData;
}

export type PushOutcome = { state: 'sent'; receiptId: string } | { state: 'device_gone' | 'not_sent' };

/** Carries to devices what the inbox already holds. Both calls throw when trying later may help. */
export interface Notifier {
  /** One outcome for each push, in order. */
  push(pushes: Push[]): Promise<PushOutcome[]>;
  /** The receipts that say their device no longer takes pushes. */
  devicesGone(receiptIds: string[]): Promise<string[]>;
}
