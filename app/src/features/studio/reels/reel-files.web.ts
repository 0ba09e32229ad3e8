import { startDownload } from '@/platform/download';
import { offerVideo } from '@/platform/share-sheet.web';
import type * as Native from './reel-files';

export const saveReel: typeof Native.saveReel = async ({ url, fileName }) => {
  const outcome = await offerVideo({ url, fileName });
  if (!outcome) startDownload(url, fileName);
  return outcome ?? 'saved';
};

export const shareReel: typeof Native.shareReel = null;
