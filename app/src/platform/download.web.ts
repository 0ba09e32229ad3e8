import type * as Native from './download';

export const startDownload: typeof Native.startDownload = (url, fileName) => {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
};
