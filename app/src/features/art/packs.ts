import type { ProductId, Store } from '@surf/core/art';
import { api } from '@/platform/api';
import { isRefusal, UserError } from '@/platform/errors';
import { currentLocale } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { deviceStore } from './device-store';
import type { PackStore, Unfinished } from './pack-store';
import { refreshTries } from './queries';
import { artStrings } from './strings';
import { testStore } from './test-store';

const stores = deviceStore ? [deviceStore, testStore] : [testStore];

/** The device's own store if the server can check its receipts, or else the stand-in if it has one. */
export const chooseStore = (checked: Store[]): PackStore | undefined =>
  stores.find(({ name }) => checked.includes(name));

/** Finishes a purchase only once the server has counted it, so a crash at any point loses nothing. */
async function redeem(purchase: Unfinished): Promise<'pending' | 'settled'> {
  const { state, added } = await api.art.redeem(purchase.receipt);
  if (state === 'pending') return state;
  // One that fails to finish is offered again at the next start, and is not credited twice.
  await Promise.allSettled([purchase.finish(), refreshTries()]);
  if (added > 0) showToast(artStrings[currentLocale()].added(added));
  return 'settled';
}

export async function buyPack(
  store: PackStore,
  productId: ProductId,
  userId: string,
): Promise<'settled' | 'pending' | 'cancelled'> {
  const bought = await store.buy(productId, userId);
  if (typeof bought === 'string') return bought;
  const outcomes = await Promise.all(bought.map(redeem)).catch((error: unknown) => {
    throw isRefusal(error) ? error : new UserError(artStrings[currentLocale()].paidNotCounted);
  });
  return outcomes.includes('pending') ? 'pending' : 'settled';
}

/** Redeems whatever was paid for and not finished. Gives how many should be tried again. */
export async function recoverPacks(): Promise<number> {
  const lists = await Promise.all(stores.map((store) => store.unfinished().catch(() => [])));
  const results = await Promise.allSettled(lists.flat().map(redeem));
  return results.filter((result) => result.status === 'rejected' && !isRefusal(result.reason)).length;
}
