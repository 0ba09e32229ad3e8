import { File } from 'expo-file-system';
import { fileUrl, type LocalFile } from './files';

/** SHA-256 in hex. */
export const checksumOf = (file: LocalFile, _signal: AbortSignal): Promise<string> =>
  new File(fileUrl(file)).digest('SHA-256');
