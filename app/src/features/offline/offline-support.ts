import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { onSignOut } from '@/platform/store';

onSignOut(() => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));

/** A phone has the app installed and caches pictures by itself, so there is nothing to start. */
export const OfflineSupport = (): ReactNode => null;
