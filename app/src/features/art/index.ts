import type { ReactNode } from 'react';

export const PackRecovery = (): ReactNode => null;
