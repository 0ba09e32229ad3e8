import { COPY_BIT_RATE, copySize } from '@surf/core/uploads';
import { File } from 'expo-file-system';
import { Video } from 'react-native-compressor';
import { fileUrl, isInPlace, type LocalFile } from './files';

export interface CopyOptions {
  /** The original's size as displayed. */
  width: number;
  height: number;
  partial?: boolean;
  signal: AbortSignal;
}

/** Makes a small, silent H.264 copy in a file of its own. Rejects where the device cannot. */
export async function makeCopy(file: LocalFile, options: CopyOptions): Promise<LocalFile> {
  // Android's extractor ignores a crop and where a trim ends, so its copy would show what was cut off.
  if (options.partial) throw new Error('Only the server can follow this file’s edits');
  if (isInPlace(file)) throw new Error('The compressor reads only the app’s own files');
  const { width, height } = copySize(options);
  const uri = await Video.compress(fileUrl(file), {
    compressionMethod: 'manual',
    maxSize: Math.max(width, height),
    bitrate: COPY_BIT_RATE,
    stripAudio: true,
    getCancellationId: (id) => options.signal.addEventListener('abort', () => Video.cancelCompression(id)),
  });
  // The library answers with the input when it gives up, and a copy is deleted once it is sent.
  const copy = new File(uri);
  if (copy.name === new File(fileUrl(file)).name) throw new Error('The clip was not compressed');
  return { uri: copy.uri, name: copy.name, size: copy.size };
}
