import type { Directory } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

/** For a folder of large files that exist elsewhere too. The flag covers whatever is put in it later. */
export function keepOutOfBackups(folder: Directory): void {
  // The library parses its argument as a URL, so it stays encoded. A failure costs only room in iCloud.
  if (folder.exists) BlobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', '')).catch(() => {});
}
