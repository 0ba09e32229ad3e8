import BlobUtil from 'react-native-blob-util';
import { fileUrl, type LocalFile } from './files';

/** SHA-256 in hex. On iOS, expo-file-system's `digest` frees nothing that it reads until the end, so a large clip would end the app. */
export const checksumOf = (file: LocalFile, _signal: AbortSignal): Promise<string> =>
  BlobUtil.fs.hash(decodeURIComponent(fileUrl(file).replace('file://', '')), 'sha256');
