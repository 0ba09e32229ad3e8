import { lazy, Suspense, type ReactNode } from 'react';
import { Loading } from '@/ui/states';
import type { FeedProps } from './feed/feed';
import type { GalleryProps } from './grid/gallery';

// Several routes show these, so imported directly they would join the script that every first visit loads.
const load = (): Promise<typeof import('./viewers')> => import('./viewers');
const LazyGallery = lazy(async () => ({ default: (await load()).Gallery }));
const LazyFeed = lazy(async () => ({ default: (await load()).Feed }));

/** Call when a screen opens, so that the script and the clips load side by side. */
export const preloadViewers = (): void => void load().catch(() => undefined);

export const Gallery = (props: GalleryProps): ReactNode => (
  <Suspense fallback={<Loading />}>
    <LazyGallery {...props} />
  </Suspense>
);

export const Feed = (props: FeedProps): ReactNode => (
  <Suspense fallback={<Loading />}>
    <LazyFeed {...props} />
  </Suspense>
);
