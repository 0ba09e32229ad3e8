import { startDownload } from './download.web';
import type * as Native from './share-file';

export const shareFile: typeof Native.shareFile = (fileName, type, content) => {
  const url = URL.createObjectURL(new Blob([content], { type }));
  startDownload(url, fileName);
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
  return Promise.resolve();
};
