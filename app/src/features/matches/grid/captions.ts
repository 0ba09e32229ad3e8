import { totalJpy, type Tile } from '@surf/core/matches';
import type { Entry } from './entries';

export interface Caption {
  namesFilmer: boolean;
  showsPrice: boolean;
}

function captionsOf(tiles: Tile[]): [string, Caption][] {
  const counts = new Map<number, number>();
  for (const { clips } of tiles) counts.set(totalJpy(clips), (counts.get(totalJpy(clips)) ?? 0) + 1);
  const [usualJpy] = [...counts].sort(([, a], [, b]) => b - a)[0] ?? [];
  const named = new Set<string>();
  return tiles.map(({ key, cover, clips }) => {
    const namesFilmer = !named.has(cover.filmer.id);
    named.add(cover.filmer.id);
    return [key, { namesFilmer, showsPrice: namesFilmer || totalJpy(clips) !== usualJpy }];
  });
}

/** By tile. In each session a filmer's first tile has their name and price, and the others only an unusual price. */
export function tileCaptions(entries: Entry[]): Map<string, Caption> {
  const groups = new Map<string, Tile[]>();
  for (const entry of entries) {
    if (entry.kind !== 'tile') continue;
    const tiles = groups.get(entry.group.key) ?? [];
    tiles.push(entry.tile);
    groups.set(entry.group.key, tiles);
  }
  return new Map([...groups.values()].flatMap(captionsOf));
}
