import { startDownload } from './download.web';
import type * as Native from './originals';

export const keptOriginal: typeof Native.keptOriginal = () => null;

/** The browser streams the file to disk and shows its own progress, so memory stays flat at any size. */
export const saveOriginal: typeof Native.saveOriginal = async (_clipId, { getLink, forPhone }) => {
  const link = await getLink();
  const [url, fileName] = forPhone ? [link.phoneUrl, link.phoneFile?.fileName] : [link.url, link.fileName];
  if (!url || !fileName) return 'preparing';
  startDownload(url, fileName);
  // A link to another origin is a navigation until its headers arrive, and the next click would cancel it.
  await new Promise((resolve) =>
    setTimeout(resolve, new URL(url).origin === window.location.origin ? 200 : 1500),
  );
  return 'saved';
};
