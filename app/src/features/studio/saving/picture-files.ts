import { Directory, File, Paths } from 'expo-file-system';
import { addToCameraRoll, type SaveOutcome } from '@/platform/camera-roll';
import { onSignOut } from '@/platform/store';
import type { Jpeg } from '../picture/images';

export async function saveToDevice(fileName: string, jpeg: Jpeg): Promise<SaveOutcome> {
  const file = new File(Paths.cache, fileName);
  await file.write(jpeg);
  const outcome = await addToCameraRoll(file.uri);
  file.delete();
  return outcome;
}

const folder = (): Directory => new Directory(Paths.document, 'waiting-frames');
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);
onSignOut(() => folder().exists && folder().delete());

/** Pictures that have not reached the gallery yet. */
export const waitingFiles = {
  async keep(id: string, jpeg: Jpeg): Promise<void> {
    folder().create({ intermediates: true, idempotent: true });
    await fileOf(id).write(jpeg);
  },
  read: async (id: string): Promise<Jpeg | null> => (fileOf(id).exists ? await fileOf(id).bytes() : null),
  drop: (id: string): Promise<void> => Promise.resolve(void (fileOf(id).exists && fileOf(id).delete())),
};
