import { Directory, File, Paths } from 'expo-file-system';
import { addToCameraRoll, type SaveOutcome } from './camera-roll';
import { onSignOut } from './store';

export interface Download {
  url: string;
  fileName: string;
  sizeBytes: number;
}

const folder = (...parts: string[]): Directory => new Directory(Paths.document, 'originals', ...parts);
onSignOut(() => folder().exists && folder().delete());

/** The app's own copy of a bought clip, if it has been downloaded. */
export function keptOriginal(clipId: string): string | null {
  const kept = folder(clipId);
  return (kept.exists ? kept.list()[0]?.uri : null) ?? null;
}

async function download(
  clipId: string,
  { url, fileName, sizeBytes }: Download,
  onProgress: (fraction: number) => void,
): Promise<string> {
  // The file moves into place only when whole, so a kept original is never a part of one.
  const draft = await File.downloadFileAsync(url, new File(Paths.cache, `${clipId}.part`), {
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
  });
  if (draft.size !== sizeBytes) throw new Error('The download was cut off');
  folder(clipId).create({ intermediates: true, idempotent: true });
  const kept = new File(folder(clipId), fileName);
  await draft.move(kept);
  return kept.uri;
}

/** Downloads a bought clip, keeps it in the app, and adds it to the camera roll. Rejects if the download fails. */
export async function saveOriginal(
  clipId: string,
  getLink: () => Promise<Download>,
  onProgress: (fraction: number) => void,
): Promise<SaveOutcome> {
  return addToCameraRoll(keptOriginal(clipId) ?? (await download(clipId, await getLink(), onProgress)));
}
