import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';

let waiting: ImagePickerAsset | null = null;
let reading: Promise<void> = Promise.resolve();

async function read(): Promise<void> {
  const result = await getPendingResultAsync().catch(() => null);
  if (result && 'assets' in result) waiting = result.assets?.[0] ?? waiting;
}

/**
 * What the camera took while Android had killed the app behind it, once. The module has one slot for photos and
 * videos, which reading empties, so what is meant for another caller waits here.
 */
export async function takePendingCapture(type: 'image' | 'video'): Promise<ImagePickerAsset | null> {
  await (reading = reading.then(read));
  const taken = waiting?.type === type ? waiting : null;
  if (taken) waiting = null;
  return taken;
}
