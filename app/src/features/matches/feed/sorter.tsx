import { isForSale, totalJpy, type Offer, type Verdict } from '@surf/core/matches';
import { useIsFocused } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReportOrBlock } from '@/features/safety';
import { useFormat } from '@/platform/format';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, useIsCramped, useIsWide } from '@/ui/theme';
import { BasketSheet } from '../basket';
import { SignInFirst } from '../sign-in-first';
import { useDesktopInput } from './desktop';
import { BuyTile, ClipFacts, StackRow, VerdictButtons } from './details';
import { SortingHints } from './hints';
import { PlaybackBar } from './playback-bar';
import type { FeedSource } from './source';
import { Stage } from './stage';
import { useFeedStrings } from './strings';
import { UpNext } from './up-next';
import { useGestures } from './use-gestures';
import { useSorting } from './use-sorting';

const BUTTON_ZOOM = 2.5;

interface Props {
  source: FeedSource;
  startKey: string;
  fetchClip: (id: string) => Promise<Offer>;
  onClose: () => void;
}

export function Sorter({ source, startKey, fetchClip, onClose }: Props): ReactNode {
  const t = useFeedStrings();
  const format = useFormat();
  const wide = useIsWide();
  const BasketControl = useIsCramped() ? IconButton : Chip;
  const window = useWindowDimensions();
  const sideBySide = window.width > window.height * 1.2;
  const sorting = useSorting(source, startKey);
  const { tiles, index } = sorting;
  const [memberId, setMemberId] = useState<string | null>(null);
  const [paused, setPaused] = useState(false);
  const [slow, setSlow] = useState(false);
  const [sheet, setSheet] = useState<'basket' | 'tile' | 'report' | null>(null);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const focused = useIsFocused();
  const tile = tiles[index];
  const clip = tile?.clips.find(({ id }) => id === memberId) ?? tile?.cover;

  const fit = clip ? Math.min(room.width / clip.width, room.height / clip.height) : 0;
  const gestures = useGestures({
    room,
    picture: { width: (clip?.width ?? 0) * fit, height: (clip?.height ?? 0) * fit },
    onTap: () => setPaused(!paused),
    onSwipe: (swipe) =>
      ({ right: () => decide('me'), left: () => decide('not_me'), up: () => move(1), down: () => move(-1) })[
        swipe
      ](),
  });
  function turnPage(by: number, change: () => void): void {
    if (index + by < 0 || index + by > tiles.length) return gestures.settle(0);
    change();
    setPaused(false);
    gestures.zoomBy(0);
    gestures.settle(Math.sign(by) * room.height);
  }
  const move = (by: number): void => turnPage(by, () => sorting.move(by));
  const decide = (verdict: Verdict): void => turnPage(1, () => sorting.decide(verdict));
  const toggleZoom = (): void => gestures.zoomBy(gestures.zoomed ? 0 : BUTTON_ZOOM);

  const toBuy = sheet === 'tile' ? (tile?.clips.filter(isForSale) ?? []) : source.basket;
  if (sheet && (sheet === 'report' ? !clip : toBuy.length === 0)) setSheet(null);
  const shortcuts = {
    arrowright: () => decide('me'),
    arrowleft: () => decide('not_me'),
    arrowdown: () => move(1),
    arrowup: () => move(-1),
    z: sorting.undo,
    s: () => setSlow(!slow),
    ' ': () => setPaused(!paused),
    escape: onClose,
  };
  useDesktopInput(focused && !sheet ? { shortcuts, zoomBy: gestures.zoomBy } : null);

  const basketLabel = `${t.clipCount(source.basket.length)} · ${format.yen(totalJpy(source.basket))}`;
  const end = (
    <EmptyState icon={CheckCheck} title={t.end} body={t.endBody}>
      {source.basket.length > 0 && (
        <Button label={`${t.basket} · ${basketLabel}`} onPress={() => setSheet('basket')} />
      )}
      <Button kind="secondary" label={t.back} onPress={onClose} />
      {sorting.undo && <Button kind="plain" icon={Undo2} label={t.undo} onPress={sorting.undo} />}
    </EmptyState>
  );
  return (
    <>
      <Row gap="xs" style={styles.header}>
        <IconButton icon={X} label={t.close} onPress={onClose} />
        <Text
          kind="strong"
          role="heading"
          aria-level={1}
          aria-live="polite"
          numberOfLines={1}
          style={styles.grow}
        >
          {tile && tiles.length > 1 ? `${index + 1} / ${tiles.length}` : t.preview}
        </Text>
        {tile && source.basket.length > 0 && (
          <BasketControl icon={ShoppingBasket} label={basketLabel} onPress={() => setSheet('basket')} />
        )}
        {clip && !clip.own && <IconButton icon={Flag} label={t.report} onPress={() => setSheet('report')} />}
      </Row>
      <View style={[styles.grow, sideBySide && styles.row]}>
        <Stage
          {...{ tiles, index, clip, gestures, slow, fetchClip, end }}
          paused={paused || !focused}
          height={room.height}
          onLayout={setRoom}
        />
        {tile && clip && (
          <ScrollView
            style={[styles.panel, sideBySide && styles.side]}
            contentContainerStyle={[styles.controls, sideBySide && styles.sideControls]}
          >
            {sideBySide && wide && tiles.length > 1 && (
              <UpNext tiles={tiles.slice(index + 1)} onSkip={move} />
            )}
            <PlaybackBar
              paused={paused}
              zoomed={gestures.zoomed}
              slow={slow}
              onPause={shortcuts[' ']}
              onZoom={toggleZoom}
              onSlow={shortcuts.s}
              paging={tiles.length > 1 ? { atStart: index === 0, move } : null}
            />
            {tile.clips.length > 1 && (
              <View>
                <StackRow tile={tile} clip={clip} onChoose={setMemberId} />
              </View>
            )}
            <ClipFacts tile={tile} clip={clip} />
            <BuyTile tile={tile} clip={clip} onReview={() => setSheet('tile')} />
            {/* Last, so that they stay under the thumb whatever the rows above them hold. */}
            {!clip.own && <VerdictButtons onDecide={decide} onUndo={sorting.undo} />}
            {!clip.own && tiles.length > 1 && <SortingHints />}
          </ScrollView>
        )}
      </View>
      {(sheet === 'basket' || sheet === 'tile') && (
        <BasketSheet clips={toBuy} onClose={() => setSheet(null)} />
      )}
      {sheet === 'report' && clip && (
        <Sheet title={t.report} onClose={() => setSheet(null)}>
          <SignInFirst reason={t.signInToReport}>
            <ReportOrBlock clip={clip} onDone={() => setSheet(null)} />
          </SignInFirst>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  header: { minHeight: 56, paddingHorizontal: space.xs },
  panel: { flexGrow: 0, width: '100%', maxWidth: 560, alignSelf: 'center' },
  side: { width: 360, alignSelf: 'stretch' },
  sideControls: { flexGrow: 1, justifyContent: 'center' },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
