import { File, Paths } from 'expo-file-system';
import { addToCameraRoll, type SaveOutcome } from '@/platform/camera-roll';
import type { Jpeg } from '../picture/images';

export async function saveToDevice(fileName: string, jpeg: Jpeg): Promise<SaveOutcome> {
  const file = new File(Paths.cache, fileName);
  await file.write(jpeg);
  const outcome = await addToCameraRoll(file.uri);
  file.delete();
  return outcome;
}
