import { Directory, File, Paths } from 'expo-file-system';
import { PermissionsAndroid, Platform } from 'react-native';
import { newId } from '@/platform/new-id';
import type { LocalFile } from './files';
import type * as Ios from './library';

/** Duplicates leave this much of the phone's storage free. */
const SPARE_BYTES = 2 * 1024 ** 3;

/** The address's last part: the file's name on a card, but a number such as `video:42` elsewhere. */
const nameInAddress = (document: File): string => document.name.replace(/^.*:/, '');

/** Copying into a folder is the module's only way to a document's real name, and the compressor needs a real file. */
async function duplicate(document: File): Promise<LocalFile> {
  const folder = new Directory(Paths.cache, newId());
  folder.create();
  try {
    await document.copy(folder);
    const [copy] = folder.list();
    if (!(copy instanceof File)) throw new Error('Nothing was copied');
    const { name, size, extension } = copy;
    const moved = new File(Paths.cache, `${newId()}${extension}`);
    await copy.move(moved);
    return { uri: moved.uri, name, size };
  } finally {
    folder.delete();
  }
}

async function open(document: File): Promise<Ios.Chosen> {
  const name = nameInAddress(document);
  try {
    const { uri, size } = document;
    // A card may hold more than the phone has room for. The picker's leave to read it outlasts a restart.
    const inPlace = Paths.availableDiskSpace - size < SPARE_BYTES && name.includes('.');
    return inPlace ? { uri, name, size } : await duplicate(document);
  } catch {
    return { unopened: name };
  }
}

/** The document picker, which reaches SD cards. The photo picker would take away each video's name and position. */
export const chooseFromLibrary: typeof Ios.chooseFromLibrary = async () => {
  // If this is refused, Android blanks the position and the filmer chooses the spot.
  if (Number(Platform.Version) >= 29)
    await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: ['video/*'] });
  const chosen = [];
  for (const document of result ?? []) chosen.push(await open(document));
  return chosen;
};
