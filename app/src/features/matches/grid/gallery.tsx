import { basketOf, toTiles, type Offer, type Tile } from '@surf/core/matches';
import { router, useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { deviceStore } from '@/platform/store';
import { BasketBar } from '../basket';
import { useLendToFeed } from '../feed/source';
import { tileCaptions } from './captions';
import { ClipTile } from './clip-tile';
import { tilesOf, toEntries, type Entry, type Group } from './entries';
import { GridLine } from './grid-line';
import { Toolbar } from './toolbar';
import { VirtualGrid, type GridHandle } from './virtual-grid';

/** The width that tiles aim for at each size, on a phone and in a wide window. */
const TILE_WIDTHS = { narrow: [128, 195, 390], wide: [170, 260, 380] };
const useTileSize = deviceStore('tile-size', { size: 1 });
/** Later pages wait this long, so that they do not compete with the first screen's strips. */
const NEXT_PAGE_DELAY_MS = 900;

export interface GalleryProps {
  groups: Group[];
  /** Fetches another page, if there is one. */
  loadMore: () => void;
  /** Clips marked Me elsewhere, which join the basket. */
  picks?: Offer[];
  /** Shown when there are no tiles. */
  empty?: ReactNode;
  /** A group to scroll to. Pages are fetched until it is among them. */
  seek?: { key: string; onDone: () => void };
  /** The feed's route, up to the clip's id. */
  feedPath?: string;
}

function useMotionAllowed(): boolean {
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => setAllowed(!reduced));
  }, []);
  return allowed;
}

/** The moving grid with its filters and its basket. */
export function Gallery({
  groups: latestGroups,
  loadMore,
  picks,
  empty,
  seek,
  feedPath = '/preview',
}: GalleryProps): ReactNode {
  // A verdict in the feed changes the grid under it, which must not hold up the next preview.
  const groups = useDeferredValue(latestGroups);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [chosenFilmerId, setFilmerId] = useState<string | null>(null);
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const [place, setPlace] = useState<{ first?: Entry; nearEnd: boolean }>({ nearEnd: false });
  const grid = useRef<GridHandle>(null);
  const { size } = useTileSize();
  const moving = [useMotionAllowed(), useIsFocused()].every(Boolean);

  const { filmers, basket, everyTile } = useMemo(() => {
    const parts = groups.flatMap((group) => [group.clips, group.nearMisses ?? []]);
    const clips = parts.flat();
    return {
      filmers: [...new Map(clips.map(({ filmer }) => [filmer.id, filmer])).values()],
      basket: basketOf([...(picks ?? []), ...clips]),
      everyTile: parts.flatMap((part) => toTiles(part)),
    };
  }, [groups, picks]);
  const filmerId =
    filmers.length > 1 && filmers.some(({ id }) => id === chosenFilmerId) ? chosenFilmerId : null;
  const entries = useMemo(() => toEntries(groups, { filmerId, unfolded }), [groups, filmerId, unfolded]);
  const captions = useMemo(() => tileCaptions(entries), [entries]);

  // The group on screen is fetched whole, since the filter and the times must cover all of it.
  const wantsMore = place.nearEnd || place.first?.group.key === groups.at(-1)?.key;
  useEffect(() => {
    const timer = wantsMore ? setTimeout(loadMore, NEXT_PAGE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [wantsMore, loadMore]);

  const lendToFeed = useLendToFeed(
    useMemo(
      () => ({ order: tilesOf(entries).map(({ key }) => key), tiles: everyTile, basket, loadMore }),
      [entries, everyTile, basket, loadMore],
    ),
  );
  const open = useCallback(
    (tile: Tile) => {
      lendToFeed();
      router.push(`${feedPath}/${tile.key}`);
    },
    [feedPath, lendToFeed],
  );

  const sought = seek && entries.find(({ group }) => group.key === seek.key);
  useEffect(() => {
    if (!seek || frame.width === 0) return;
    if (!sought) {
      setFilmerId(null);
      return loadMore();
    }
    grid.current?.scrollTo(sought.key);
    seek.onDone();
  }, [seek, sought, frame.width, loadMore]);

  const onPlace = useCallback(
    (first: Entry | undefined, nearEnd: boolean) => setPlace({ first, nearEnd }),
    [],
  );
  const toggleFold = ({ key }: Group): void =>
    setUnfolded(unfolded.includes(key) ? unfolded.filter((other) => other !== key) : [...unfolded, key]);
  const widths = frame.width < 600 ? TILE_WIDTHS.narrow : TILE_WIDTHS.wide;
  const resize = (to: number): (() => void) | null =>
    widths[to] ? () => useTileSize.setState({ size: to }) : null;

  if (entries.length === 0) {
    return (
      <View style={{ flex: 1 }}>
        {empty}
        <BasketBar clips={basket} />
      </View>
    );
  }
  return (
    <View style={{ flex: 1 }}>
      <Toolbar
        entries={entries}
        place={place.first}
        onJump={(tile) => grid.current?.scrollTo(tile.key)}
        filmers={filmers}
        filmerId={filmerId}
        onFilmer={setFilmerId}
        onSmaller={resize(size - 1)}
        onLarger={resize(size + 1)}
      />
      {/* A covered screen measures zero on the web. */}
      <View
        style={{ flex: 1 }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      >
        {frame.width > 0 && (
          <VirtualGrid
            ref={grid}
            entries={entries}
            columns={Math.max(1, Math.round(frame.width / (widths[size] ?? frame.width)))}
            width={frame.width}
            height={frame.height}
            onPlace={onPlace}
            renderCell={({ entry, width, height }) =>
              entry.kind === 'tile' ? (
                <ClipTile
                  tile={entry.tile}
                  timeZone={entry.group.timeZone}
                  onOpen={open}
                  {...{ width, height, moving, ...captions.get(entry.tile.key) }}
                />
              ) : (
                <GridLine entry={entry} onToggleFold={toggleFold} />
              )
            }
          />
        )}
      </View>
      <BasketBar clips={basket} />
    </View>
  );
}
