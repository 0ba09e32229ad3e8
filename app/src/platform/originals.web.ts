import { startDownload } from './download.web';
import type * as Native from './originals';
import { offerReady, offerVideo } from './share-sheet.web';

/** The name of each clip's file that waits for a tap, which would be stale after a request for a link. */
const ready = new Map<string, string>();

export const keptOriginal: typeof Native.keptOriginal = () => null;
export const dropOriginals: typeof Native.dropOriginals = () => undefined;

/** Where there is no share sheet, the browser streams the file to disk and shows its own progress, so memory stays flat at any size. */
export const saveOriginal: typeof Native.saveOriginal = async (clipId, { getLink, onProgress, forPhone }) => {
  const again = forPhone && (await offerReady(ready.get(clipId) ?? ''));
  if (again && again !== 'failed') return again;
  const link = await getLink();
  const [url, fileName] = forPhone ? [link.phoneUrl, link.phoneFile?.fileName] : [link.url, link.fileName];
  if (!url || !fileName) return 'preparing';
  const offered = forPhone && (await offerVideo({ ...link.phoneFile, url, fileName }, onProgress));
  if (offered === 'ready') ready.set(clipId, fileName);
  if (offered) return offered;
  startDownload(url, fileName);
  // A link to another origin is a navigation until its headers arrive, and the next click would cancel it.
  await new Promise((resolve) =>
    setTimeout(resolve, new URL(url).origin === window.location.origin ? 200 : 1500),
  );
  return 'saved';
};
