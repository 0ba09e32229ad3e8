import { basketOf, type Offer, type Tile } from '@surf/core/matches';
import { router, useIsFocused } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { deviceStore } from '@/platform/store';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import { BasketBar } from '../basket';
import { SessionPriceStrip } from '../session-prices';
import { riderOf, useLendToFeed } from '../feed/source';
import { strings } from '../strings';
import { tileCaptions } from './captions';
import { ClipTile } from './clip-tile';
import { isLifted, tileEntriesOf, tilesIn, toEntries, type Entry, type Group } from './entries';
import { GridLine } from './grid-line';
import { Toolbar } from './toolbar';
import { useHolding, useView } from './use-view';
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
  /** Tells which group is at the top of the screen. */
  onGroup?: (key: string | undefined) => void;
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
  onGroup,
  feedPath = '/preview',
}: GalleryProps): ReactNode {
  // A verdict in the feed changes the grid under it, which must not hold up the next preview.
  const groups = useDeferredValue(latestGroups);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const t = useStrings(strings);
  const [place, setPlace] = useState<{ first?: Entry; nearEnd: boolean }>({ nearEnd: false });
  const grid = useRef<GridHandle>(null);
  const { size } = useTileSize();
  const moving = [useMotionAllowed(), useIsFocused()].every(Boolean);

  const { clips, basket, everyTile } = useMemo(() => {
    const parts = groups.flatMap((group) => [group.clips, group.nearMisses ?? []]);
    return {
      clips: parts.flat(),
      basket: basketOf([...parts.flat(), ...(picks ?? [])]),
      everyTile: parts.flatMap((part) => tilesIn(part)),
    };
  }, [groups, picks]);
  const { view, filters, change, setUnfolded, setHold } = useView(clips);
  const entries = useMemo(() => toEntries(groups, view), [groups, view]);
  const holdAt = useHolding(entries, grid, setHold);
  const captions = useMemo(() => tileCaptions(entries), [entries]);

  // The group on screen is fetched whole, since the filter and the times must cover all of it.
  const wantsMore = place.nearEnd || place.first?.group.key === groups.at(-1)?.key;
  useEffect(() => {
    const timer = wantsMore ? setTimeout(loadMore, NEXT_PAGE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [wantsMore, loadMore]);

  const lendToFeed = useLendToFeed(
    useMemo(() => {
      const tiles = tileEntriesOf(entries);
      const order = tiles.map(({ tile }) => riderOf(tile));
      const lifted = tiles.filter(({ part }) => isLifted(part)).map(({ tile }) => riderOf(tile));
      return { order, lifted, tiles: everyTile, basket, loadMore };
    }, [entries, everyTile, basket, loadMore]),
  );
  const open = useCallback(
    (tile: Tile) => {
      holdAt(tile.key);
      lendToFeed();
      router.push(`${feedPath}/${tile.key}`);
    },
    [feedPath, holdAt, lendToFeed],
  );

  const soughtKey = seek?.key;
  useEffect(() => (soughtKey ? change({ filters: {}, byTime: false }) : undefined), [soughtKey, change]);
  const sought = seek && entries.find(({ group }) => group.key === seek.key);
  useEffect(() => {
    if (!seek || frame.width === 0) return;
    if (!sought) {
      return loadMore();
    }
    grid.current?.scrollTo(sought.key);
    seek.onDone();
  }, [seek, sought, frame.width, loadMore]);

  // A new order is read from the start of the group.
  const [pendingTop, setPendingTop] = useState<string>();
  useEffect(() => {
    const top = entries.find(({ group }) => group.key === pendingTop);
    if (top) grid.current?.scrollTo(top.key);
    setPendingTop(undefined);
  }, [pendingTop, entries]);

  const groupOnScreen = place.first?.group.key;
  useEffect(() => onGroup?.(groupOnScreen), [groupOnScreen, onGroup]);
  const onPlace = useCallback(
    (first: Entry | undefined, nearEnd: boolean) => setPlace({ first, nearEnd }),
    [],
  );
  const toggleFold = ({ key }: Group): void =>
    setUnfolded(
      view.unfolded.includes(key) ? view.unfolded.filter((other) => other !== key) : [...view.unfolded, key],
    );
  const widths = frame.width < 600 ? TILE_WIDTHS.narrow : TILE_WIDTHS.wide;
  const resize = (to: number): (() => void) | null =>
    widths[to] ? () => useTileSize.setState({ size: to }) : null;
  const isRanked = groups.some((group) =>
    group.clips.some((clip) => clip.reason || clip.unlikely || clip.isNew),
  );
  const toggleOrder = (): void => {
    change({ byTime: !view.byTime });
    setPendingTop(place.first?.group.key);
  };

  if (clips.length === 0) {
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
        clips={clips}
        filters={filters}
        onFilters={(chosen) => change({ filters: chosen })}
        order={isRanked ? { byTime: !!view.byTime, toggle: toggleOrder } : null}
        onSmaller={resize(size - 1)}
        onLarger={resize(size + 1)}
      />
      <SessionPriceStrip clips={(place.first?.group ?? groups[0])?.clips} />
      {/* A covered screen measures zero on the web. */}
      <View
        style={{ flex: 1 }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      >
        {entries.length === 0 && (
          <EmptyState icon={SearchX} title={t.noneFit} body={t.noneFitBody}>
            <Button kind="secondary" label={t.clearFilters} onPress={() => change({ filters: {} })} />
          </EmptyState>
        )}
        {frame.width > 0 && entries.length > 0 && (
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
