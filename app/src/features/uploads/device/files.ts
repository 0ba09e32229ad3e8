import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { keepOutOfBackups } from '@/platform/backups';
import { newId } from '@/platform/new-id';
import { isUnsaved, recordingFile, releaseRecordings } from './recordings';

/** A file on this device. It is plain data, so that the queue can save it. */
export interface LocalFile {
  uri: string;
  name: string;
  size: number;
  /** Where it lies in the folder that was chosen. */
  path?: string;
}

const keptFolder = (): Directory => new Directory(Paths.document, 'uploads');
export const dropKeptFiles = (): void => void (keptFolder().exists && keptFolder().delete());
keepOutOfBackups(keptFolder());

/** The filmer's own file on Android, read where it lies. Moving or deleting it would take it off their card. */
export const isInPlace = ({ uri }: LocalFile): boolean => uri.startsWith('content:');

// iOS moves the app's folder at each update, so a kept file is named from inside it.
const nativeFile = ({ uri }: LocalFile): File =>
  uri.includes(':') ? new File(uri) : (recordingFile(uri) ?? new File(keptFolder(), uri));

export const fileUrl = (file: LocalFile): string => nativeFile(file).uri;

export const isAvailable = (file: LocalFile): boolean => nativeFile(file).exists;

/** Moves the picker's duplicate out of the cache, which the system may empty before it is sent. */
export async function keepFile(file: LocalFile): Promise<LocalFile> {
  if (!file.uri.includes(':') || isUnsaved(file.uri) || isInPlace(file)) return file;
  const kept = { ...file, uri: `${newId()}${Paths.extname(file.uri)}` };
  keptFolder().create({ idempotent: true });
  keepOutOfBackups(keptFolder());
  await nativeFile(file).move(nativeFile(kept));
  return kept;
}

/** Deletes the app's duplicate. The photo library's own file is never touched, nor a recording that it lacks. */
export function discardFile(file: LocalFile): void {
  if (isUnsaved(file.uri)) return releaseRecordings(file.uri);
  try {
    if (isAvailable(file) && !isInPlace(file)) nativeFile(file).delete();
  } catch {
    // A duplicate that cannot be deleted only takes up room, and must not stop the files after it.
  }
}

/** Goes through a handle, because `File.slice()` loads the whole file. */
export async function readRange(file: LocalFile, start: number, end: number): Promise<Uint8Array> {
  const handle = nativeFile(file).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return await handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}
