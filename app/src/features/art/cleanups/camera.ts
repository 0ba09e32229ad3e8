import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { PHOTO_QUALITY, sendingSize } from './photo-size';

export type Capture = Uint8Array<ArrayBuffer> | 'cancelled' | 'denied';

/** A small JPEG with no location in it. The camera's files are deleted, and nothing goes to the camera roll. */
export async function takePhoto(): Promise<Capture> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  const shot = (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!shot) return 'cancelled';
  const files = [new File(shot.uri)];
  try {
    const image = await ImageManipulator.manipulate(shot.uri)
      .resize({ width: sendingSize(shot).width })
      .renderAsync();
    const small = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri);
    files.push(small);
    return await small.bytes();
  } finally {
    for (const file of files) file.delete();
  }
}
