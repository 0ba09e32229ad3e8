import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from './connectivity';
import { errorMessage, isRefusal } from './errors';
import { serializeWithinBudget } from './offline-cache';
import { accountStorage, onSignOut } from './store';
import { showToast } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    /** `transient` keeps a query out of the offline cache, and `essential` makes it the last to be left out. */
    queryMeta: { transient?: boolean; essential?: boolean };
    /** A failed mutation shows a toast, unless its screen shows the error itself. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

onlineManager.setEventListener(watchConnection);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

export const useIsOnline = (): boolean =>
  useSyncExternalStore(
    (changed) => onlineManager.subscribe(changed),
    () => onlineManager.isOnline(),
  );

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Infinity, retry: (failures, error) => failures < 2 && !isRefusal(error) },
    // Writes that can wait go through the outbox. The others fail at once when offline.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _input, _result, mutation) {
      if (!mutation.meta?.showsOwnError) showToast(errorMessage(error));
    },
  }),
});
onSignOut(() => queryClient.clear());

/** Keeps the last answer of every query readable offline. */
export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: accountStorage,
    throttleTime: 500,
    serialize: serializeWithinBudget,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.transient,
  },
};
