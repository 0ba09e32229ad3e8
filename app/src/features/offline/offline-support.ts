import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export const forgetPictures = (): Promise<unknown> =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);

/** A phone has the app installed and caches pictures by itself, so there is nothing to start. */
export const OfflineSupport = (): ReactNode => null;
