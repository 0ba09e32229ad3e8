import { createMMKV } from 'react-native-mmkv';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Store<State> = UseBoundStore<StoreApi<State>> & { persist: { rehydrate(): unknown } };

interface TextStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

const accountData = createMMKV({ id: 'account' });
const deviceData = createMMKV({ id: 'device' });
const wipers: (() => unknown)[] = [];

const storageOn = (mmkv: typeof accountData): TextStorage => ({
  getItem: (key) => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: (key) => void mmkv.remove(key),
});

export const accountStorage = storageOn(accountData);

const storeOn = <State>(storage: TextStorage, name: string, initial: State): Store<State> =>
  create<State>()(persist(() => initial, { name, storage: createJSONStorage(() => storage) }));

/** For what a module holds in memory. Whatever outlives a restart is listed in features/shell/leftovers.ts. */
export function onSignOut(wipe: () => unknown): void {
  wipers.push(wipe);
}

/** State that survives a restart and is wiped at sign-out. */
export function accountStore<State extends object>(name: string, initial: State): Store<State> {
  const store = storeOn(accountStorage, name, initial);
  onSignOut(() => store.setState(initial, true));
  return store;
}

/** State that belongs to the device, whoever is signed in. */
export const deviceStore = <State extends object>(name: string, initial: State): Store<State> =>
  storeOn(storageOn(deviceData), name, initial);

export async function wipeAccountData(): Promise<void> {
  await Promise.allSettled(wipers.map(async (wipe) => await wipe()));
  accountData.clearAll();
}
