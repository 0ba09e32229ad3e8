import { tileVerdict, toTiles, type Offer, type Tile } from '@surf/core/matches';

/** The clips of one session, day or outing. */
export interface Group {
  key: string;
  heading?: { title: string; detail: string };
  timeZone: string | undefined;
  clips: (Offer & { unlikely?: boolean })[];
  nearMisses?: Offer[];
}

export type Entry = { key: string; group: Group } & (
  | { kind: 'heading' | 'unlikely' | 'nearMisses' }
  | { kind: 'fold'; clipCount: number; open: boolean }
  | { kind: 'tile'; tile: Tile }
);

interface View {
  filmerId: string | null;
  /** The groups whose Not me clips are shown. */
  unfolded: string[];
}

function groupEntries(group: Group, { filmerId, unfolded }: View): Entry[] {
  const wanted = (clip: Offer): boolean => !filmerId || clip.filmer.id === filmerId;
  const matches = toTiles(group.clips.filter(wanted));
  const nearMisses = toTiles(group.nearMisses?.filter(wanted) ?? []);
  if (matches.length + nearMisses.length === 0) return [];

  const isFolded = (tile: Tile): boolean => tileVerdict(tile) === 'not_me';
  const cells = (tiles: Tile[]): Entry[] =>
    tiles.map((tile) => ({ kind: 'tile', key: tile.key, group, tile }));
  const line = (kind: 'heading' | 'unlikely' | 'nearMisses'): Entry => ({
    kind,
    key: `${kind} ${group.key}`,
    group,
  });
  const part = (kind: 'unlikely' | 'nearMisses', tiles: Tile[]): Entry[] =>
    tiles.length > 0 ? [line(kind), ...cells(tiles)] : [];

  const shown = matches.filter((tile) => !isFolded(tile));
  const folded = [...matches, ...nearMisses].filter(isFolded);
  const open = unfolded.includes(group.key);
  const clipCount = folded.flatMap((tile) => tile.clips).length;
  return [
    ...(group.heading ? [line('heading')] : []),
    ...cells(shown.filter((tile) => !tile.cover.unlikely)),
    ...part(
      'unlikely',
      shown.filter((tile) => tile.cover.unlikely),
    ),
    ...part(
      'nearMisses',
      nearMisses.filter((tile) => !isFolded(tile)),
    ),
    ...(clipCount > 0 ? [{ kind: 'fold', key: `fold ${group.key}`, group, clipCount, open } as const] : []),
    ...(open ? cells(folded) : []),
  ];
}

/** Everything that the grid shows, from top to bottom. */
export const toEntries = (groups: Group[], view: View): Entry[] =>
  groups.flatMap((group) => groupEntries(group, view));

export const tilesOf = (entries: Entry[]): Tile[] =>
  entries.flatMap((entry) => (entry.kind === 'tile' ? [entry.tile] : []));
