import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const WIDTH = 1024;

/** Null if the choice is cancelled. A phone's own format may be HEIC, which the server does not read. */
export async function choosePicture(): Promise<Uint8Array<ArrayBuffer> | null> {
  const chosen = (
    await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] })
  ).assets?.[0];
  if (!chosen) return null;
  const image = await ImageManipulator.manipulate(chosen.uri).resize({ width: WIDTH }).renderAsync();
  const small = new File((await image.saveAsync({ format: SaveFormat.JPEG })).uri);
  return small.bytes().finally(() => small.delete());
}
