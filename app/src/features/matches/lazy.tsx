import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { ErrorState, Loading } from '@/ui/states';
import type { FeedProps } from './feed/feed';
import type { GalleryProps } from './grid/gallery';
import { GridSkeleton } from './grid/skeleton';

// Imported directly, these would join the script that every first visit loads.
// React.lazy is avoided because Suspense holds its fallback for 300 ms, a third of the time allowed for the first tiles.
const useViewers = create<{ viewers?: typeof import('./viewers'); error?: unknown }>(() => ({}));

/** Call when a screen opens, so that the script and the clips load side by side. */
export function preloadViewers(): void {
  import('./viewers').then(
    (viewers) => useViewers.setState({ viewers }),
    (error: unknown) => useViewers.setState({ error }),
  );
}

function Waiting({ children }: { children: ReactNode }): ReactNode {
  const { error } = useViewers();
  useEffect(preloadViewers, []);
  return error ? <ErrorState error={error} onRetry={preloadViewers} /> : children;
}

export function Gallery(props: GalleryProps): ReactNode {
  const viewers = useViewers((state) => state.viewers);
  return viewers ? (
    <viewers.Gallery {...props} />
  ) : (
    <Waiting>
      <GridSkeleton headed={props.groups.some(({ heading }) => heading)} />
    </Waiting>
  );
}

export function Feed(props: FeedProps): ReactNode {
  const viewers = useViewers((state) => state.viewers);
  return viewers ? (
    <viewers.Feed {...props} />
  ) : (
    <Waiting>
      <Loading />
    </Waiting>
  );
}
