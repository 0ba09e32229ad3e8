import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { addToCameraRoll, type SaveOutcome } from '@/platform/camera-roll';

export interface ReelFile {
  url: string;
  fileName: string;
}

const download = ({ url, fileName }: ReelFile): Promise<File> =>
  File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });

export async function saveReel(reel: ReelFile): Promise<SaveOutcome> {
  const file = await download(reel);
  const outcome = await addToCameraRoll(file.uri);
  file.delete();
  return outcome;
}

/** The file stays in the cache, since Android's receiving app reads it after the sheet has closed. Null in a browser, where saving opens the sheet. */
export const shareReel: ((reel: ReelFile) => Promise<void>) | null = async (reel) =>
  shareAsync((await download(reel)).uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' });
