import type { Write } from '@surf/core/uploads/cutting';
import { File, FileMode, Paths } from 'expo-file-system';
import { newId } from '@/platform/new-id';
import { fileUrl, type LocalFile } from '../../device/files';

/** Lets `fill` write a new file, and name it. A failure leaves nothing behind. */
export async function writeCutFile(fill: (write: Write) => Promise<string>): Promise<LocalFile> {
  // Players go by the extension, and take either container under this one.
  const file = new File(Paths.cache, `${newId()}.mp4`);
  // iOS opens for writing only a file that exists.
  file.create();
  try {
    const handle = file.open(FileMode.ReadWrite);
    const name = await fill((position, bytes) => {
      handle.offset = position;
      // A copy, so that the native side gets no view into a larger buffer.
      return handle.writeBytes(bytes.slice());
    }).finally(() => handle.close());
    return { uri: file.uri, name, size: file.size };
  } catch (error) {
    file.delete();
    throw error;
  }
}

/** Settles once the cuts from before a restart can be read. A phone's always can. */
export const cutsRestored: Promise<void> = Promise.resolve();
export const useCutsRestored = (): boolean => true;

/** An address that a player can open. */
export const playableUrl = (file: LocalFile): string => fileUrl(file);
