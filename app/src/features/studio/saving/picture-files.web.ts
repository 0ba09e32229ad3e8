import { shareFile } from '@/platform/share-file';
import { onSignOut } from '@/platform/store';
import type * as Native from './picture-files';

export const saveToDevice: typeof Native.saveToDevice = async (fileName, jpeg) => {
  await shareFile(fileName, 'image/jpeg', jpeg);
  return 'saved';
};

/** They last as long as the page. Each was downloaded already, so closing it loses only the gallery's copy. */
const kept = new Map<string, Native.Jpeg>();
onSignOut(() => kept.clear());

export const waitingFiles: typeof Native.waitingFiles = {
  keep: (id, jpeg) => Promise.resolve(void kept.set(id, jpeg)),
  read: (id) => Promise.resolve(kept.get(id) ?? null),
  drop: (id) => void kept.delete(id),
};
