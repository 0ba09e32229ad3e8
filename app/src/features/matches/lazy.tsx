import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { ErrorState, Loading } from '@/ui/states';
import type { FeedProps } from './feed/feed';
import type { GalleryProps } from './grid/gallery';
import { GridSkeleton } from './grid/skeleton';

// Imported directly, these would join the script that every first visit loads.
// React.lazy is avoided because Suspense holds its fallback for 300 ms, a third of the time allowed for the first tiles.
const useViewers = create<{
  Gallery?: typeof import('./grid/gallery').Gallery;
  Feed?: typeof import('./feed/feed').Feed;
  error?: unknown;
}>(() => ({}));

const fail = (error: unknown): void => useViewers.setState({ error });

function loadFeed(): void {
  import('./feed/feed').then(({ Feed }) => useViewers.setState({ Feed }), fail);
}

/** Call when a screen opens, so that the script and the clips load side by side. The feed's is far larger, and follows. */
export function preloadViewers(): void {
  import('./grid/gallery').then(({ Gallery }) => {
    useViewers.setState({ Gallery });
    loadFeed();
  }, fail);
}

function Waiting({ load, children }: { load: () => void; children: ReactNode }): ReactNode {
  const { error } = useViewers();
  useEffect(() => load(), [load]);
  return error ? <ErrorState error={error} onRetry={load} /> : children;
}

export function Gallery(props: GalleryProps): ReactNode {
  const Loaded = useViewers((state) => state.Gallery);
  return Loaded ? (
    <Loaded {...props} />
  ) : (
    <Waiting load={preloadViewers}>
      <GridSkeleton headed={props.groups.some(({ heading }) => heading)} />
    </Waiting>
  );
}

export function Feed(props: FeedProps): ReactNode {
  const Loaded = useViewers((state) => state.Feed);
  return Loaded ? (
    <Loaded {...props} />
  ) : (
    <Waiting load={loadFeed}>
      <Loading />
    </Waiting>
  );
}
