import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook for things that pile up, which says whether one that was mounted later lies over this one. */
export function createLayers(): () => boolean {
  const useMounted = create<string[]>(() => []);
  return function useIsCovered() {
    const id = useId();
    useEffect(() => {
      useMounted.setState((ids) => [...ids, id], true);
      return () => useMounted.setState((ids) => ids.filter((other) => other !== id), true);
    }, [id]);
    return useMounted((ids) => ids.includes(id) && ids.at(-1) !== id);
  };
}
