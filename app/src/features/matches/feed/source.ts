import type { Offer, Tile } from '@surf/core/matches';
import { useCallback, useEffect, useId, useRef } from 'react';
import { create } from 'zustand';

export interface FeedSource {
  /** The keys of the tiles to go through. */
  order: string[];
  /** Includes those that have folded away since, so that they can be gone back to. */
  tiles: Tile[];
  basket: Offer[];
  loadMore: () => void;
}

/** The grid that opened the feed stays mounted under it, and keeps this up to date. */
export const useFeedSource = create<{ owner?: string; source?: FeedSource }>(() => ({}));

/** For a grid. Gives the function that makes its clips the feed's, until it goes or another grid does the same. */
export function useLendToFeed(source: FeedSource): () => void {
  const owner = useId();
  const latest = useRef(source);
  useEffect(() => {
    latest.current = source;
    if (useFeedSource.getState().owner === owner) useFeedSource.setState({ source });
  }, [owner, source]);
  useEffect(() => () => useFeedSource.setState((lent) => (lent.owner === owner ? {} : lent), true), [owner]);
  return useCallback(() => useFeedSource.setState({ owner, source: latest.current }), [owner]);
}
