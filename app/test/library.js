import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { addDocument, phone } from './file-system';

export async function cacheFile(bytes) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.mp4`);
  await file.write(new Uint8Array(bytes));
  return file.uri;
}

/** What the filmer will choose, as `{name: bytes}`, in this system's picker. Mock `launchImageLibraryAsync` first. */
export async function offerVideos(files) {
  if (Platform.OS === 'android') {
    phone.documents = Object.entries(files).map(([name, bytes]) => addDocument(name, bytes));
    return;
  }
  const assets = [];
  for (const [fileName, bytes] of Object.entries(files))
    assets.push({ fileName, uri: await cacheFile(bytes) });
  launchImageLibraryAsync.mockResolvedValue({ assets });
}
