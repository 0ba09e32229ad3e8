import { DAY_MS } from '@surf/core/common';
import type { Checkout, Download } from '@surf/core/purchases';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { saveOriginal } from '@/platform/originals';
import { queryClient } from '@/platform/query-client';
import { sheetTakesVideos } from '@/platform/share-sheet';
import { accountStore, onSignOut } from '@/platform/store';

/** A failed checkout is still watched for this long, since late money is honoured. */
const LATE_MONEY_MS = 7 * DAY_MS;

const ASK_AGAIN_MS = 3000;

/** What this device still owes its user. It survives a restart, so a purchase made meanwhile is delivered. */
export const useOwed = accountStore<{ checkouts: { id: string; startedAt: number }[]; clipIds: string[] }>(
  'deliveries',
  { checkouts: [], clipIds: [] },
);

export type Delivery =
  | { state: 'downloading'; fraction: number }
  | { state: 'waiting' | 'preparing' | 'ready' | 'denied' | 'failed' | 'interrupted' }
  /** `hasPhoneFile`: what was saved is an original that a phone's camera roll may refuse. */
  | { state: 'saved'; hasPhoneFile: boolean; viaSheet?: boolean };
export const useDeliveries = create<Record<string, Delivery | undefined>>(() => ({}));
onSignOut(() => useDeliveries.setState({}, true));

export const isUnderWay = (delivery: Delivery | undefined): boolean =>
  ['waiting', 'preparing', 'downloading'].includes(delivery?.state ?? '');

const report = (clipId: string, delivery: Delivery): void => useDeliveries.setState({ [clipId]: delivery });
const without = (ids: string[], id: string): string[] => ids.filter((other) => other !== id);
let queue = Promise.resolve();

const saveInTurn = (clipId: string, forPhone: boolean): Promise<void> =>
  (queue = queue.then(() => save(clipId, forPhone)));

async function save(clipId: string, forPhone: boolean): Promise<void> {
  // Signing out empties the list, and what was waiting is then not this user's.
  if (!useOwed.getState().clipIds.includes(clipId)) return;
  const onProgress = (fraction: number): void => report(clipId, { state: 'downloading', fraction });
  let hasPhoneFile = false;
  const getLink = async (): Promise<Download> => {
    const link = await api.purchases.download({ id: clipId });
    hasPhoneFile = link.phoneUrl !== link.url;
    return link;
  };
  try {
    const state = await saveOriginal(clipId, { getLink, onProgress, forPhone });
    if (state === 'shared') report(clipId, { state: 'saved', hasPhoneFile: false, viaSheet: true });
    else report(clipId, state === 'saved' ? { state, hasPhoneFile: hasPhoneFile && !forPhone } : { state });
    // The clips behind it need not wait.
    if (state === 'preparing') return void setTimeout(() => void saveInTurn(clipId, forPhone), ASK_AGAIN_MS);
  } catch (error) {
    report(clipId, { state: 'interrupted' });
    if (!isRefusal(error)) return;
  }
  useOwed.setState(({ clipIds }) => ({ clipIds: without(clipIds, clipId) }));
}

/** Downloads and saves a bought clip, after those already under way. */
export function deliver(
  clipId: string,
  forPhone = Platform.OS !== 'web' || sheetTakesVideos(),
): Promise<void> {
  if (isUnderWay(useDeliveries.getState()[clipId])) return queue;
  useOwed.setState(({ clipIds }) => ({ clipIds: [...without(clipIds, clipId), clipId] }));
  report(clipId, { state: 'waiting' });
  return saveInTurn(clipId, forPhone);
}

export const awaitCheckout = (id: string): void =>
  useOwed.setState(({ checkouts }) => ({ checkouts: [...checkouts, { id, startedAt: Date.now() }] }));

/** Acts on the latest word about a checkout that this device started. Gives the number of clips now being saved. */
export function followCheckout({ id, state, purchases }: Checkout): number {
  const watched = useOwed.getState().checkouts.find((checkout) => checkout.id === id);
  if (!watched || (state !== 'paid' && Date.now() - watched.startedAt < LATE_MONEY_MS)) return 0;
  const paid = purchases.filter((purchase) => purchase.state === 'paid');
  for (const { clipId } of paid) void deliver(clipId);
  useOwed.setState(({ checkouts }) => ({ checkouts: checkouts.filter((checkout) => checkout !== watched) }));
  for (const feature of [queries.purchases, queries.matches, queries.sharing])
    void queryClient.invalidateQueries({ queryKey: feature.key() });
  return paid.length;
}
