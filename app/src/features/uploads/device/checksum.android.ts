import { File } from 'expo-file-system';
import type * as Ios from './checksum';
import { fileUrl } from './files';

export const checksumOf: typeof Ios.checksumOf = (file) => new File(fileUrl(file)).digest('SHA-256');
