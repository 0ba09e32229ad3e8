import { MINUTE_MS } from '@surf/core/common';
import type { Download } from '@surf/core/purchases';
import { Directory, File, Paths } from 'expo-file-system';
import { keepOutOfBackups } from './backups';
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
const drafts = (): Directory => new Directory(Paths.cache, 'downloads');
export const dropOriginals = (): void => [folder(), drafts()].forEach((each) => each.exists && each.delete());
keepOutOfBackups(folder());

/** iOS keeps nothing of a request that is cut, so this is the most that a lost signal costs. */
export const PIECE_BYTES: number = 16 * 1024 ** 2;
/** Well inside the 15 minutes that a link lasts. */
const LINK_REUSE_MS = 5 * MINUTE_MS;

/** The app's own copy of a bought clip, if it has been downloaded. */
export function keptOriginal(clipId: string): string | null {
  const kept = folder(clipId);
  return (kept.exists ? kept.list()[0]?.uri : null) ?? null;
}

/** Carries on from what an earlier try fetched. The file moves into place only when whole. */
async function download(
  clipId: string,
  { url, fileName, sizeBytes }: Pick<Download, 'url' | 'fileName' | 'sizeBytes'>,
  { getLink, onProgress }: Pick<Saving, 'getLink' | 'onProgress'>,
): Promise<string> {
  drafts().create({ idempotent: true });
  // The size tells a file for phones from the original that it replaced.
  const draft = new File(drafts(), `${clipId}-${sizeBytes}`);
  if (!draft.exists) draft.create();
  let link = { url, at: Date.now() };
  for (let start = draft.size; start < sizeBytes; start = draft.size) {
    if (Date.now() - link.at > LINK_REUSE_MS)
      link = { url: (await getLink()).phoneUrl ?? url, at: Date.now() };
    const end = Math.min(sizeBytes, start + PIECE_BYTES);
    const piece = await File.downloadFileAsync(link.url, new File(drafts(), `${clipId}.piece`), {
      idempotent: true,
      headers: { Range: `bytes=${start}-${end - 1}` },
      onProgress: ({ bytesWritten }) => onProgress((start + bytesWritten) / sizeBytes),
    });
    // A proxy that ignores ranges sends all of it.
    if (piece.size === sizeBytes) await piece.move(draft, { overwrite: true });
    else if (piece.size !== end - start) throw new Error('The download was cut off');
    else {
      await draft.write(await piece.bytes(), { append: true });
      piece.delete();
    }
  }
  if (folder(clipId).exists) folder(clipId).delete();
  folder(clipId).create({ intermediates: true, idempotent: true });
  keepOutOfBackups(folder());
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
  return addToCameraRoll(await download(clipId, { url: phoneUrl, ...phoneFile }, { getLink, onProgress }));
}
