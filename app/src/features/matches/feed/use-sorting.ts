import type { Offer, Tile, Verdict } from '@surf/core/matches';
import { useEffect, useMemo, useState } from 'react';
import { judge } from '../verdicts';
import type { FeedSource } from './source';

/** Another page is asked for when this few tiles are left. */
const LOAD_AHEAD = 15;

export interface Sorting {
  tiles: Tile[];
  /** Equal to the number of tiles once the last has been passed. */
  index: number;
  move: (by: number) => void;
  decide: (verdict: Verdict) => void;
  /** Null when there is nothing to undo. */
  undo: (() => void) | null;
}

/** The feed's place and history. Its order only grows, so that nothing moves under a thumb. */
export function useSorting(source: FeedSource, startKey: string): Sorting {
  const [order, setOrder] = useState(source.order);
  const [position, setPosition] = useState(() => Math.max(0, order.indexOf(startKey)));
  const [history, setHistory] = useState<{ position: number; before: Offer[] }[]>([]);

  const arrived = useMemo(() => {
    const known = new Set(order);
    return source.order.filter((key) => !known.has(key));
  }, [order, source.order]);
  if (arrived.length > 0) setOrder([...order, ...arrived]);

  const present = useMemo(() => {
    const byKey = new Map(source.tiles.map((tile) => [tile.key, tile]));
    return order.flatMap((key, place) => {
      const tile = byKey.get(key);
      return tile ? [{ tile, place }] : [];
    });
  }, [order, source.tiles]);
  const index = present.filter(({ place }) => place < position).length;

  const { loadMore } = source;
  const runningLow = present.length - index < LOAD_AHEAD;
  useEffect(() => {
    if (runningLow) loadMore();
  }, [runningLow, loadMore]);

  const move: Sorting['move'] = (by) => setPosition(present[Math.max(0, index + by)]?.place ?? order.length);
  const last = history.at(-1);
  return {
    tiles: present.map(({ tile }) => tile),
    index,
    move,
    decide(verdict) {
      const current = present[index];
      if (!current) return;
      move(1);
      if (current.tile.cover.own) return;
      setHistory([...history, { position: current.place, before: current.tile.clips }]);
      judge(current.tile.clips, verdict);
    },
    undo: last
      ? () => {
          for (const verdict of new Set(last.before.map((clip) => clip.verdict))) {
            judge(
              last.before.filter((clip) => clip.verdict === verdict),
              verdict,
            );
          }
          setPosition(last.position);
          setHistory(history.slice(0, -1));
        }
      : null,
  };
}
