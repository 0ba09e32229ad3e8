import { clear, createStore, del, get, set } from 'idb-keyval';
import type * as Native from './outbox-files';

const store = createStore('waiting-frames', 'pictures');

export const outboxFiles: typeof Native.outboxFiles = {
  keep: (id, bytes) => set(id, bytes, store),
  read: async (id) => (await get<Native.Bytes>(id, store)) ?? null,
  drop: (id) => del(id, store),
  dropAll: () => clear(store),
};
