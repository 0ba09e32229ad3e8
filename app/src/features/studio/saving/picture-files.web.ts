import { clear, createStore, del, get, set } from 'idb-keyval';
import { shareFile } from '@/platform/share-file';
import { onSignOut } from '@/platform/store';
import type { Jpeg } from '../picture/images';
import type * as Native from './picture-files';

export const saveToDevice: typeof Native.saveToDevice = async (fileName, jpeg) => {
  await shareFile(fileName, 'image/jpeg', jpeg);
  return 'saved';
};

const store = createStore('waiting-frames', 'pictures');
onSignOut(() => clear(store));

export const waitingFiles: typeof Native.waitingFiles = {
  keep: (id, jpeg) => set(id, jpeg, store),
  read: async (id) => (await get<Jpeg>(id, store)) ?? null,
  drop: (id) => del(id, store),
};
