import { lazy } from 'react';

export { ScreenFailed as ErrorBoundary } from '@/features/offline';

// Skia's drawing code is too large to come with every visit.
export default lazy(async () => ({
  default: (await import('@/features/studio/screens')).StudioScreen,
}));
