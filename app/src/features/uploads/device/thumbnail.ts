import { createVideoThumbnail } from 'react-native-compressor';
import { fileUrl, type LocalFile } from './files';

/** The address of a picture from the clip. Rejects where the device cannot decode it. */
export async function makeThumbnail(file: LocalFile): Promise<string> {
  const { path } = await createVideoThumbnail(fileUrl(file), { quality: 0.6 });
  return path.startsWith('/') ? `file://${path}` : path;
}
