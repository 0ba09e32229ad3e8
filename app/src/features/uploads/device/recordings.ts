import { Directory, File, Paths } from 'expo-file-system';
import { addToCameraRoll, type SaveOutcome } from '@/platform/camera-roll';
import { newId } from '@/platform/new-id';
import { deviceStore } from '@/platform/store';
import type { LocalFile } from './files';

/** A recording that the camera roll did not take, so that the app's file is the only one. */
interface Unsaved {
  uri: string;
  /** The review or the queue still reads it. */
  inUse: boolean;
}

/** They belong to the phone, so signing out leaves them. */
export const useUnsavedRecordings = deviceStore<{ items: Unsaved[] }>('unsaved-recordings', { items: [] });

const FOLDER = 'recordings';

/** The file of a `LocalFile` that is such a recording, and otherwise null. */
export const recordingFile = (uri: string): File | null =>
  uri.startsWith(`${FOLDER}/`) ? new File(Paths.document, uri) : null;

const fileAt = (uri: string): File => recordingFile(uri) ?? new File(uri);

export const isUnsaved = (uri: string): boolean =>
  useUnsavedRecordings.getState().items.some((item) => item.uri === uri);

export const releaseRecordings = (uri?: string): void =>
  useUnsavedRecordings.setState(({ items }) => ({
    items: items.map((item) => (!uri || item.uri === uri ? { ...item, inUse: false } : item)),
  }));

/** Adds a new recording to the camera roll. Failing that, moves it out of the cache, which the system may empty. */
export async function secureRecording(file: LocalFile): Promise<LocalFile> {
  if ((await addToCameraRoll(file.uri)) === 'saved') return file;
  let uri = `${FOLDER}/${newId()}${Paths.extname(file.uri)}`;
  try {
    new Directory(Paths.document, FOLDER).create({ idempotent: true });
    await new File(file.uri).move(fileAt(uri));
  } catch {
    // A full disk may refuse even the folder.
    uri = file.uri;
  }
  useUnsavedRecordings.setState(({ items }) => ({ items: [...items, { uri, inUse: true }] }));
  return { ...file, uri };
}

/** Offers them to the camera roll again, and gives the first outcome that is not `saved`. */
export async function saveRecordings(): Promise<SaveOutcome> {
  for (const { uri } of useUnsavedRecordings.getState().items) {
    const file = fileAt(uri);
    const outcome = file.exists ? await addToCameraRoll(file.uri) : 'saved';
    if (outcome !== 'saved') return outcome;
    const { items } = useUnsavedRecordings.getState();
    useUnsavedRecordings.setState({ items: items.filter((item) => item.uri !== uri) });
    if (file.exists && items.some((item) => item.uri === uri && !item.inUse)) file.delete();
  }
  return 'saved';
}
