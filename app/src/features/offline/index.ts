import type { ReactNode } from 'react';

export const OfflineSupport = (): ReactNode => null;
export const RefusedWrites = (): ReactNode => null;
