import { lazy, Suspense, type ComponentProps, type ReactNode } from 'react';

// Few people open it, so it stays out of the first load.
const Loaded = lazy(() => import('./suggest-sheet'));

export function SuggestSheet(props: ComponentProps<typeof Loaded>): ReactNode {
  return (
    <Suspense>
      <Loaded {...props} />
    </Suspense>
  );
}
