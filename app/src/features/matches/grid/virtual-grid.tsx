import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import type { Entry } from './entries';
import { bottomOf, cellsBetween, keepPlace, layOut, type Cell } from './layout';

/** How far beyond the screen cells are kept, and how far it scrolls between renders, in points. */
const OVERSCAN = 420;
const STEP = 60;
/** Room to scroll the last row clear of the basket. */
const END_ROOM = 96;

export interface GridHandle {
  scrollTo(key: string): void;
  /** The entries from the top of the screen to the end of this one's row. */
  seenThrough(key: string): Entry[];
}

interface Props {
  ref: Ref<GridHandle>;
  entries: Entry[];
  columns: number;
  width: number;
  height: number;
  renderCell: (cell: Cell) => ReactNode;
  onPlace: (first: Entry | undefined, nearEnd: boolean) => void;
}

/**
 * Mounts only the cells near the screen. List libraries measure their rows, which loses the place
 * when the web hides a covered screen, and regroup them, which restarts every tile when a clip arrives.
 */
export function VirtualGrid({ ref, entries, columns, width, height, renderCell, onPlace }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cells = useMemo(
    () => layOut(entries, width, columns, fontScale),
    [entries, width, columns, fontScale],
  );
  const scroller = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const [view, setView] = useState({ cells, top: 0, shift: 0 });

  if (view.cells !== cells) {
    const top = keepPlace(view.cells, cells, offset.current);
    setView({ cells, top, shift: top - offset.current });
  }
  useLayoutEffect(() => {
    if (view.shift === 0) return;
    offset.current = view.top;
    scroller.current?.scrollTo({ y: view.top, animated: false });
  }, [view]);

  useImperativeHandle(ref, () => ({
    scrollTo: (key) =>
      scroller.current?.scrollTo({ y: cells.find((cell) => cell.entry.key === key)?.top, animated: false }),
    seenThrough(key) {
      const top = cells.find((cell) => cell.entry.key === key)?.top ?? -1;
      return cellsBetween(cells, offset.current, top + 1).map((cell) => cell.entry);
    },
  }));

  const end = bottomOf(cells.at(-1));
  const first = cells.find((cell) => bottomOf(cell) > view.top + STEP)?.entry;
  const nearEnd = view.top + 4 * height > end;
  useEffect(() => onPlace(first, nearEnd), [first, nearEnd, onPlace]);

  return (
    <ScrollView
      ref={scroller}
      testID="clip-grid"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        const top = (offset.current = nativeEvent.contentOffset.y);
        if (Math.abs(top - view.top) >= STEP) setView({ cells, top, shift: 0 });
      }}
    >
      <View style={{ height: end + END_ROOM }}>
        {cellsBetween(cells, view.top - OVERSCAN, view.top + height + OVERSCAN).map((cell) => {
          const { entry, ...frame } = cell;
          return (
            <View key={entry.key} style={{ position: 'absolute', ...frame }}>
              {renderCell(cell)}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}
