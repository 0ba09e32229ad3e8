import { create } from 'zustand';
import { startDownload } from '@/platform/download.web';
import { blobOf } from './blobs.web';
import type * as Native from './recordings';

/** A browser's camera hands the page a file that is in no camera roll, and that goes with the page. */
export const useUnsavedRecordings = create<{ items: { uri: string; name: string }[] }>(() => ({ items: [] }));

export const secureRecording: typeof Native.secureRecording = (file) => {
  const item = { uri: URL.createObjectURL(blobOf(file)), name: file.name };
  useUnsavedRecordings.setState(({ items }) => ({ items: [...items, item] }));
  return Promise.resolve(file);
};

export const saveRecordings: typeof Native.saveRecordings = () => {
  for (const { uri, name } of useUnsavedRecordings.getState().items) startDownload(uri, name);
  useUnsavedRecordings.setState({ items: [] });
  return Promise.resolve('saved');
};

export const releaseRecordings: typeof Native.releaseRecordings = () => undefined;
