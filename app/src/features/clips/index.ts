import type { ReactNode } from 'react';

export const UploadRunner = (): ReactNode => null;
