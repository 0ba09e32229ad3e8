import type * as Ios from './backups';

/** expo-secure-store's backup rules already leave out every file. */
export const keepOutOfBackups: typeof Ios.keepOutOfBackups = () => {};
