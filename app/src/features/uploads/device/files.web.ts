import { forgetCut, forgetCuts } from '../cutter/device/cut-files.web';
import { blobOf, blobs } from './blobs.web';
import type * as Native from './files';

export const dropKeptFiles: typeof Native.dropKeptFiles = () => {
  blobs.clear();
  forgetCuts().catch(() => {});
};

export const isAvailable: typeof Native.isAvailable = (file) => blobs.has(file.uri);

export const keepFile: typeof Native.keepFile = (file) => Promise.resolve(file);

export const discardFile: typeof Native.discardFile = ({ uri }) => {
  blobs.delete(uri);
  forgetCut(uri);
};

export const readRange: typeof Native.readRange = async (file, start, end) =>
  new Uint8Array(await blobOf(file).slice(start, end).arrayBuffer());
