import { startDownload } from './download.web';

export const shareFile = (fileName: string, type: string, content: BlobPart): Promise<void> => {
  const url = URL.createObjectURL(new Blob([content], { type }));
  startDownload(url, fileName);
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
  return Promise.resolve();
};
