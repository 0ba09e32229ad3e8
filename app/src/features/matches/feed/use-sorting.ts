import type { Offer, Tile, Verdict } from '@surf/core/matches';
import { useEffect, useMemo, useState } from 'react';
import { judge, setInBasket } from '../verdicts';
import { riderOf, type FeedSource } from './source';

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

interface Course {
  source: FeedSource;
  order: string[];
  position: number;
  /** What has been on screen, and how far along the order that goes. */
  shown: string[];
  reached: number;
  /** The tiles that rose while the feed was open. */
  soon: string[];
}

/** Nothing moves up to the furthest tile shown. Tiles that have just risen come next, unless they were shown already. */
function reroute(course: Course, source: FeedSource): Course {
  const settled = new Set([...course.source.lifted, ...course.shown]);
  const known = new Set(course.order);
  const risen = source.lifted.filter((key) => known.has(key) && !settled.has(key));
  const stay = (keys: string[]): string[] => keys.filter((key) => !risen.includes(key));
  const behind = stay(course.order.slice(0, course.reached + 1));
  const soon = source.lifted.filter((key) => risen.includes(key) || course.soon.includes(key));
  const position = stay(course.order.slice(0, course.position)).length;
  return {
    ...course,
    source,
    soon,
    order: [...new Set([...behind, ...soon, ...source.order])],
    position,
    reached: Math.max(position, behind.length - 1),
  };
}

function restore(before: Offer[]): void {
  for (const verdict of new Set(before.map((clip) => clip.verdict))) {
    judge(
      before.filter((clip) => clip.verdict === verdict),
      verdict,
    );
  }
  const leftOut = before.filter((clip) => clip.verdict === 'me' && !clip.inBasket);
  if (leftOut.length > 0) setInBasket(leftOut, false);
}

/** The feed's place and history. */
export function useSorting(source: FeedSource, startId: string): Sorting {
  const [course, setCourse] = useState((): Course => {
    const start = source.tiles.find(({ clips }) => clips.some(({ id }) => id === startId));
    const position = Math.max(0, start ? source.order.indexOf(riderOf(start)) : 0);
    const shown = source.order.slice(position, position + 1);
    return { source, order: source.order, position, shown, reached: position, soon: [] };
  });
  const [history, setHistory] = useState<{ key: string; before: Offer[] }[]>([]);
  if (course.source !== source) setCourse(reroute(course, source));
  const { order, position } = course;

  const present = useMemo(() => {
    const byKey = new Map(source.tiles.map((tile) => [riderOf(tile), tile]));
    return order.flatMap((key, place) => {
      const tile = byKey.get(key);
      return tile ? [{ tile, key, place }] : [];
    });
  }, [order, source.tiles]);
  const index = present.filter(({ place }) => place < position).length;

  const { loadMore } = source;
  const runningLow = present.length - index < LOAD_AHEAD;
  useEffect(() => {
    if (runningLow) loadMore();
  }, [runningLow, loadMore]);

  const goTo = (key: string | undefined): void =>
    setCourse((now) => {
      const place = key && now.order.includes(key) ? now.order.indexOf(key) : now.order.length;
      const shown = key ? [...now.shown, key] : now.shown;
      return { ...now, position: place, shown, reached: Math.max(now.reached, place) };
    });
  const move: Sorting['move'] = (by) => goTo(present[Math.max(0, index + by)]?.key);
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
      setHistory([...history, { key: current.key, before: current.tile.clips }]);
      judge(current.tile.clips, verdict);
    },
    undo: last
      ? () => {
          restore(last.before);
          goTo(last.key);
          setHistory(history.slice(0, -1));
        }
      : null,
  };
}
