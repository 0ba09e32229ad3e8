import type { Offer, Tile } from '@surf/core/matches';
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
export const useFeedSource = create<{ source: (FeedSource & { owner: string }) | null }>(() => ({
  source: null,
}));
