import { DAY_MS } from '@surf/core/common';
import type { Checkout } from '@surf/core/purchases';
import { create } from 'zustand';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { saveOriginal } from '@/platform/originals';
import { queryClient } from '@/platform/query-client';
import { accountStore, onSignOut } from '@/platform/store';

/** A failed checkout is still watched for this long, since late money is honoured. */
const LATE_MONEY_MS = 7 * DAY_MS;

/** What this device still owes its user. It survives a restart, so a purchase made meanwhile is delivered. */
export const useOwed = accountStore<{ checkouts: { id: string; startedAt: number }[]; clipIds: string[] }>(
  'deliveries',
  { checkouts: [], clipIds: [] },
);

export type Delivery =
  | { state: 'downloading'; fraction: number }
  | { state: 'waiting' | 'saved' | 'denied' | 'failed' | 'interrupted' };
export const useDeliveries = create<Record<string, Delivery | undefined>>(() => ({}));
onSignOut(() => useDeliveries.setState({}, true));

export const isUnderWay = (delivery: Delivery | undefined): boolean =>
  delivery?.state === 'waiting' || delivery?.state === 'downloading';

const report = (clipId: string, delivery: Delivery): void => useDeliveries.setState({ [clipId]: delivery });
const without = (ids: string[], id: string): string[] => ids.filter((other) => other !== id);
let queue = Promise.resolve();

async function save(clipId: string): Promise<void> {
  // Signing out empties the list, and what was waiting is then not this user's.
  if (!useOwed.getState().clipIds.includes(clipId)) return;
  const progress = (fraction: number): void => report(clipId, { state: 'downloading', fraction });
  progress(0);
  try {
    report(clipId, {
      state: await saveOriginal(clipId, () => api.purchases.download({ id: clipId }), progress),
    });
  } catch (error) {
    report(clipId, { state: 'interrupted' });
    if (!isRefusal(error)) return;
  }
  useOwed.setState(({ clipIds }) => ({ clipIds: without(clipIds, clipId) }));
}

/** Downloads and saves a bought clip, after those already under way. */
export function deliver(clipId: string): Promise<void> {
  if (isUnderWay(useDeliveries.getState()[clipId])) return queue;
  useOwed.setState(({ clipIds }) => ({ clipIds: [...without(clipIds, clipId), clipId] }));
  report(clipId, { state: 'waiting' });
  return (queue = queue.then(() => save(clipId)));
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
