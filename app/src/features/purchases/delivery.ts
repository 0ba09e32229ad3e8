import type { Checkout } from '@surf/core/purchases';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { saveOriginal } from '@/platform/originals';
import { queryClient } from '@/platform/query-client';
import { accountStore } from '@/platform/store';
import { create } from 'zustand';

/** What this device still owes its user. It survives a restart, so a purchase made meanwhile is delivered. */
export const useOwed = accountStore<{ checkoutIds: string[]; clipIds: string[] }>('deliveries', {
  checkoutIds: [],
  clipIds: [],
});

export type Delivery =
  { state: 'downloading'; fraction: number } | { state: 'saved' | 'denied' | 'failed' | 'interrupted' };
export const useDeliveries = create<Record<string, Delivery | undefined>>(() => ({}));

const report = (clipId: string, delivery: Delivery): void => useDeliveries.setState({ [clipId]: delivery });
const without = (ids: string[], id: string): string[] => ids.filter((other) => other !== id);
let queue = Promise.resolve();

async function save(clipId: string): Promise<void> {
  try {
    const link = (): ReturnType<typeof api.purchases.download> => api.purchases.download({ id: clipId });
    report(clipId, {
      state: await saveOriginal(clipId, link, (fraction) =>
        report(clipId, { state: 'downloading', fraction }),
      ),
    });
  } catch (error) {
    report(clipId, { state: 'interrupted' });
    if (!isRefusal(error)) return;
  }
  useOwed.setState(({ clipIds }) => ({ clipIds: without(clipIds, clipId) }));
}

/** Downloads and saves a bought clip, after those already under way. */
export function deliver(clipId: string): Promise<void> {
  if (useDeliveries.getState()[clipId]?.state === 'downloading') return queue;
  useOwed.setState(({ clipIds }) => ({ clipIds: [...without(clipIds, clipId), clipId] }));
  report(clipId, { state: 'downloading', fraction: 0 });
  return (queue = queue.then(() => save(clipId)));
}

export const awaitCheckout = (id: string): void =>
  useOwed.setState(({ checkoutIds }) => ({ checkoutIds: [...checkoutIds, id] }));

/** Acts on a checkout that is no longer pending. */
export function closeCheckout({ id, purchases }: Checkout): void {
  if (!useOwed.getState().checkoutIds.includes(id)) return;
  for (const { clipId, state } of purchases) if (state === 'paid') void deliver(clipId);
  useOwed.setState(({ checkoutIds }) => ({ checkoutIds: without(checkoutIds, id) }));
  for (const feature of [queries.purchases, queries.matches])
    void queryClient.invalidateQueries({ queryKey: feature.key() });
}
