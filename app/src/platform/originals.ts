import type { Download } from '@surf/core/purchases';
import { Directory, File, Paths } from 'expo-file-system';
import { addToCameraRoll, type SaveOutcome } from './camera-roll';

/** `preparing` means that the server is still making the file that a phone can save. */
export type OriginalOutcome = SaveOutcome | 'preparing';

export interface Saving {
  getLink: () => Promise<Download>;
  onProgress: (fraction: number) => void;
  /** A browser takes any file, so it gets the original unless this is set. A phone always gets the file for phones. */
  forPhone: boolean;
}

const folder = (...parts: string[]): Directory => new Directory(Paths.document, 'originals', ...parts);
export const dropOriginals = (): void => void (folder().exists && folder().delete());

/** The app's own copy of a bought clip, if it has been downloaded. */
export function keptOriginal(clipId: string): string | null {
  const kept = folder(clipId);
  return (kept.exists ? kept.list()[0]?.uri : null) ?? null;
}

async function download(
  clipId: string,
  { url, fileName, sizeBytes }: Pick<Download, 'url' | 'fileName' | 'sizeBytes'>,
  onProgress: (fraction: number) => void,
): Promise<string> {
  // The file moves into place only when whole, so a kept original is never a part of one.
  const draft = await File.downloadFileAsync(url, new File(Paths.cache, `${clipId}.part`), {
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
  });
  if (draft.size !== sizeBytes) throw new Error('The download was cut off');
  if (folder(clipId).exists) folder(clipId).delete();
  folder(clipId).create({ intermediates: true, idempotent: true });
  const kept = new File(folder(clipId), fileName);
  await draft.move(kept);
  return kept.uri;
}

/** Downloads a bought clip, keeps it in the app, and adds it to the camera roll. Rejects if the download fails. */
export async function saveOriginal(
  clipId: string,
  { getLink, onProgress }: Saving,
): Promise<OriginalOutcome> {
  const kept = keptOriginal(clipId);
  const outcome = kept ? await addToCameraRoll(kept) : null;
  if (outcome && outcome !== 'failed') return outcome;
  // What the camera roll refused may be an original that was kept before there was a file for phones.
  const { phoneUrl, phoneFile } = await getLink();
  if (!phoneUrl || !phoneFile) return 'preparing';
  if (kept && new File(kept).name === phoneFile.fileName) return 'failed';
  return addToCameraRoll(await download(clipId, { url: phoneUrl, ...phoneFile }, onProgress));
}
