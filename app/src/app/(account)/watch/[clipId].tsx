import { lazy } from 'react';

export { ScreenFailed as ErrorBoundary } from '@/features/offline';

export default lazy(async () => ({
  default: (await import('@/features/studio/screens')).PlayerScreen,
}));
