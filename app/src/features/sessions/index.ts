import type { ReactNode } from 'react';

export const SessionWatcher = (): ReactNode => null;
