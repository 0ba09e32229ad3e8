import type { Offer } from '@surf/core/matches';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { onJudging } from '../verdicts';
import { holdOn, tileEntriesOf, type Entry, type Filters, type Hold, type View } from './entries';
import type { GridHandle } from './virtual-grid';

interface Choices {
  filters: Filters;
  byTime: boolean;
}

interface Viewing {
  view: View;
  filters: Filters;
  change: (choices: Partial<Choices>) => void;
  setUnfolded: (groupKeys: string[]) => void;
  setHold: (hold: Hold | null) => void;
}

/** How the surfer has chosen to see the grid. A filmer whose clips have all gone is no longer a filter. */
export function useView(clips: Offer[]): Viewing {
  const [choices, setChoices] = useState<Choices>({ filters: {}, byTime: false });
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const [hold, setHold] = useState<Hold | null>(null);
  const filmerId = clips.find(({ filmer }) => filmer.id === choices.filters.filmerId)?.filmer.id;
  const view = useMemo(
    () => ({ ...choices.filters, filmerId, byTime: choices.byTime, unfolded, hold }),
    [choices, filmerId, unfolded, hold],
  );
  const change = useCallback((changed: Partial<Choices>) => {
    setChoices((before) => ({ ...before, ...changed }));
    setHold(null);
  }, []);
  return { view, filters: { ...choices.filters, filmerId }, change, setUnfolded, setHold };
}

/**
 * Holds the rows down to a tile that is marked in the grid, or whose key is given to the function returned as it opens.
 * The hold ends when the surfer leaves for anywhere but the feed.
 */
export function useHolding(
  entries: Entry[],
  grid: RefObject<GridHandle | null>,
  setHold: Viewing['setHold'],
): (tileKey: string) => void {
  const shown = useRef(entries);
  useEffect(() => {
    shown.current = entries;
  }, [entries]);
  const hold = useCallback(
    (key: string) => setHold(holdOn(shown.current, grid.current?.seenThrough(key) ?? [])),
    [grid, setHold],
  );

  const inFeed = useRef(false);
  useFocusEffect(
    useCallback(() => {
      inFeed.current = false;
      const stop = onJudging((clipIds) => {
        const marked = tileEntriesOf(shown.current).find(({ key }) => clipIds.includes(key));
        if (marked) hold(marked.key);
      });
      return () => {
        stop();
        if (!inFeed.current) setHold(null);
      };
    }, [hold, setHold]),
  );
  return useCallback(
    (key) => {
      inFeed.current = true;
      hold(key);
    },
    [hold],
  );
}
