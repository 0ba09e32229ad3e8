import { tileVerdict, toTiles, type KitColour, type Offer, type Place, type Tile } from '@surf/core/matches';

type Clip = Offer & Partial<Place> & { isNew?: boolean };

/** The clips of one session, day or outing, in the order to show them. */
export interface Group {
  key: string;
  heading?: { title: string; detail: string };
  timeZone: string | undefined;
  clips: Clip[];
  nearMisses?: Offer[];
}

/** A group's parts, from the top. */
const PARTS = ['new', 'wave', 'likeness', 'rest', 'another', 'sold', 'nearMisses', 'folded'] as const;
export type Part = (typeof PARTS)[number];

export const isLifted = (part: Part): boolean => PARTS.indexOf(part) < PARTS.indexOf('rest');

export type TileEntry = {
  key: string;
  group: Group;
  kind: 'tile';
  tile: Tile;
  part: Part;
  opensRow?: boolean;
};
export type Entry =
  | TileEntry
  | ({ key: string; group: Group } & (
      { kind: 'heading' | Exclude<Part, 'folded'> } | { kind: 'fold'; clipCount: number; open: boolean }
    ));

export interface Filters {
  filmerId?: string;
  wetsuit?: KitColour;
  board?: KitColour;
}

/** Keeps the rows from the top of the screen down to a touched tile as they are, while the rest of their group is reordered. */
export interface Hold {
  rows: Entry[];
  /** The part that each tile above them was in. */
  above: Map<string, Part>;
  /** Every tile that the group had. */
  known: Set<string>;
}

export interface View extends Filters {
  byTime?: boolean;
  /** The groups whose Not me clips are shown. */
  unfolded: string[];
  hold?: Hold | null;
}

function partOf(tile: Tile<Clip>, byTime?: boolean): Part {
  if (tileVerdict(tile) === 'not_me') return 'folded';
  if (byTime) return 'rest';
  if (tile.clips.some((clip) => clip.isNew)) return 'new';
  for (const reason of ['wave', 'likeness'] as const)
    if (tile.clips.some((clip) => clip.reason === reason)) return reason;
  return tile.clips.every((clip) => clip.unlikely) ? (tile.cover.unlikelyBecause ?? 'sold') : 'rest';
}

const inTimeOrder = <Each extends Offer>(clips: Each[]): Each[] =>
  [...clips].sort(
    (a, b) => Number(a.recordedStart > b.recordedStart) - Number(a.recordedStart < b.recordedStart),
  );

/** A stack's clips are in time order whatever their ranks, so that its cover stays the same. */
export const tilesIn = <Each extends Offer>(clips: Each[]): Tile<Each>[] => toTiles(inTimeOrder(clips));

/** By part. Those that were lifted keep their ranks, and the others are in time order. */
function tileEntries(group: Group, { filmerId, wetsuit, board, byTime }: View): TileEntry[] {
  const fits = ({ filmer, colours }: Offer): boolean =>
    (!filmerId || filmer.id === filmerId) &&
    (!wetsuit || colours.wetsuit.includes(wetsuit)) &&
    (!board || colours.board.includes(board));
  const entriesOf = (clips: Clip[], ordinary: Part): TileEntry[] =>
    tilesIn(clips)
      .filter((tile) => tile.clips.some(fits))
      .map((tile) => {
        const part = partOf(tile, byTime);
        const own = ordinary === 'rest' || part === 'folded';
        return { kind: 'tile', key: tile.key, group, tile, part: own ? part : ordinary };
      });
  const ranks = new Map(group.clips.map(({ id }, rank) => [id, rank]));
  const rankOf = ({ tile, part }: TileEntry): number =>
    isLifted(part) ? Math.min(...tile.clips.map(({ id }) => ranks.get(id) ?? 0)) : 0;
  return [...entriesOf(group.clips, 'rest'), ...entriesOf(group.nearMisses ?? [], 'nearMisses')].sort(
    (a, b) => PARTS.indexOf(a.part) - PARTS.indexOf(b.part) || rankOf(a) - rankOf(b),
  );
}

/** Puts a line before each part but the one that the tiles go on from. */
const withLines = (tiles: TileEntry[], from: Part, suffix = ''): Entry[] =>
  tiles.flatMap((entry, index): Entry[] => {
    const { part, group } = entry;
    if (part === (tiles[index - 1]?.part ?? from) || part === 'folded') return [entry];
    return [{ kind: part, key: `${part} ${group.key}${suffix}`, group }, entry];
  });

/** Tiles that have risen since the hold, wherever they were, come straight after its rows. */
function aroundHold(tiles: TileEntry[], { rows, above, known }: Hold, group: Group): Entry[] {
  const loose = new Map(tiles.map((entry) => [entry.key, entry]));
  const held = rows.flatMap((entry, index): Entry[] => {
    if (entry.kind !== 'tile') return [{ ...entry, group }];
    const now = loose.get(entry.key);
    loose.delete(entry.key);
    return now ? [{ ...now, part: entry.part, opensRow: index === 0 }] : [];
  });
  const before = rows.filter((entry) => entry.kind === 'tile');
  const [first, last] = [before[0], before.at(-1)];
  const goesAbove = ({ key, part, tile }: TileEntry): boolean =>
    known.has(key)
      ? above.get(key) === part
      : above.size > 0 &&
        part === 'rest' &&
        first?.part === part &&
        tile.cover.recordedStart < first.tile.cover.recordedStart;
  const others = [...loose.values()];
  const top = withLines(others.filter(goesAbove), 'rest', ' above');
  const resumes = held[0]?.kind === 'tile' ? (held.slice(0, 1) as TileEntry[]) : [];
  return [
    ...top,
    ...withLines(resumes, top.findLast((entry) => entry.kind === 'tile')?.part ?? 'rest', ' held'),
    ...held.slice(resumes.length),
    ...withLines(
      others.filter((entry) => !goesAbove(entry)),
      last?.part ?? 'rest',
      ` after ${last?.key}`,
    ),
  ];
}

function groupEntries(group: Group, view: View): Entry[] {
  const tiles = tileEntries(group, view);
  if (tiles.length === 0) return [];
  const shown = tiles.filter(({ part }) => part !== 'folded');
  const folded = tiles.filter(({ part }) => part === 'folded');
  const open = view.unfolded.includes(group.key);
  const clipCount = folded.flatMap(({ tile }) => tile.clips).length;
  const hold = view.hold?.rows[0]?.group.key === group.key ? view.hold : null;
  return [
    ...(group.heading ? [{ kind: 'heading', key: `heading ${group.key}`, group } as const] : []),
    ...(hold ? aroundHold(shown, hold, group) : withLines(shown, 'rest')),
    ...(clipCount > 0 ? [{ kind: 'fold', key: `fold ${group.key}`, group, clipCount, open } as const] : []),
    ...(open ? folded : []),
  ];
}

/** Everything that the grid shows, from top to bottom. */
export const toEntries = (groups: Group[], view: View): Entry[] =>
  groups.flatMap((group) => groupEntries(group, view));

export const tileEntriesOf = (entries: Entry[]): TileEntry[] =>
  entries.filter((entry) => entry.kind === 'tile');

/** `seen` runs from the top of the screen to the end of the touched tile's row. */
export function holdOn(entries: Entry[], seen: Entry[]): Hold | null {
  const touched = seen.at(-1);
  if (touched?.kind !== 'tile' || touched.part === 'folded') return null;
  const inGroup = (entry: Entry): boolean =>
    entry.group.key === touched.group.key && entry.kind !== 'heading';
  const rows = seen.filter(inGroup);
  const own = entries.filter(inGroup);
  const above = tileEntriesOf(
    own.slice(
      0,
      own.findIndex(({ key }) => key === rows[0]?.key),
    ),
  );
  return {
    rows,
    above: new Map(above.map(({ key, part }) => [key, part])),
    known: new Set(own.map(({ key }) => key)),
  };
}
