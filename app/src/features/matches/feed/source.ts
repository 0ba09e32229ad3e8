import type { Offer, Tile } from '@surf/core/matches';
import { useCallback, useEffect, useId, useRef } from 'react';
import { create } from 'zustand';

/** Names a tile by its stack, which outlasts any one of its clips. */
export const riderOf = ({ cover }: Tile<Offer & { sessionId?: string }>): string =>
  cover.stackId ? [cover.filmer.id, cover.stackId, cover.spotId, cover.sessionId].join() : cover.id;

export interface FeedSource {
  /** The tiles to go through, by `riderOf`. */
  order: string[];
  /** Those of them that ranking has put first. */
  lifted: string[];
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
