import { useEffect } from 'react';
import { api } from '@/platform/api';

/** A clip that is swiped past sooner was not watched. */
const WATCHED_MS = 2000;

/** Adds to the filmer's count of watched previews. A view that is lost on a weak signal is not worth sending again. */
export function useCountView(clipId: string | undefined): void {
  useEffect(() => {
    if (!clipId) return;
    const timer = setTimeout(
      () => void api.outings.watched({ id: clipId }).catch(() => undefined),
      WATCHED_MS,
    );
    return () => clearTimeout(timer);
  }, [clipId]);
}
