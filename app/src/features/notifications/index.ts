import type { ReactNode } from 'react';

export const PushRegistration = (): ReactNode => null;
export const InboxButton = (): ReactNode => null;
