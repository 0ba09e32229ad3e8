import { isForSale, totalJpy, type Offer, type Verdict } from '@surf/core/matches';
import { useIsFocused } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportOrBlock } from '@/features/safety';
import { useFormat } from '@/platform/format';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, useIsCramped } from '@/ui/theme';
import { BasketSheet } from '../basket';
import { SignInFirst } from '../sign-in-first';
import { WholeFrameLine } from '../what-is-bought';
import { useDesktopInput } from './desktop';
import { BuyTile, ClipFacts, StackRow, VerdictButtons } from './details';
import { FeedLayout } from './feed-layout';
import { SortingHints } from './hints';
import { pictureSize } from './picture';
import { Paging, PlaybackBar } from './playback-bar';
import { forgetPlayhead } from './playhead';
import { Scrubber } from './scrubber';
import { SendToFriend } from './send-to-friend';
import type { FeedSource } from './source';
import { Stage } from './stage';
import { useFeedStrings } from './strings';
import { UpNext } from './up-next';
import { useCountView } from './use-count-view';
import { useGestures } from './use-gestures';
import { useSorting } from './use-sorting';
import { StillsSheet, Views } from './views';

const BUTTON_ZOOM = 2.5;

interface Props {
  source: FeedSource;
  startKey: string;
  fetchClip: (id: string) => Promise<Offer>;
  onShow?: (clipId: string) => void;
  onClose: () => void;
}

export function Sorter({ source, startKey, fetchClip, onShow, onClose }: Props): ReactNode {
  const t = useFeedStrings();
  const format = useFormat();
  const BasketControl = useIsCramped() ? IconButton : Chip;
  const sorting = useSorting(source, startKey);
  const { tiles, index } = sorting;
  const [memberId, setMemberId] = useState<string | null>(null);
  const [paused, setPaused] = useState(false);
  const [whole, setWhole] = useState(false);
  const [slow, setSlow] = useState(false);
  const [sheet, setSheet] = useState<'basket' | 'tile' | 'clip' | 'report' | 'stills' | null>(null);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const focused = useIsFocused();
  const tile = tiles[index];
  const clip = tile?.clips.find(({ id }) => id === memberId) ?? tile?.cover;
  const closeUp = (!whole && clip?.closeUp) || null;
  useEffect(() => forgetPlayhead, [clip?.id]);
  useCountView(focused && !paused ? clip?.id : undefined);
  const announce = useEffectEvent(() => clip && onShow?.(clip.id));
  useEffect(() => void announce(), [clip?.id]);

  const gestures = useGestures({
    room,
    picture: pictureSize(clip, closeUp, room),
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
    setWhole(false);
    gestures.zoomBy(0);
    gestures.settle(Math.sign(by) * room.height);
  }
  const move = (by: number): void => turnPage(by, () => sorting.move(by));
  const decide = (verdict: Verdict): void => turnPage(1, () => sorting.decide(verdict));
  const toggleZoom = (): void => gestures.zoomBy(gestures.zoomed ? 0 : BUTTON_ZOOM);
  function switchView(): void {
    setWhole(!whole);
    gestures.zoomBy(0);
  }

  const chosen = tile?.clips.filter((each) => isForSale(each) && (sheet === 'tile' || each === clip)) ?? [];
  // These are bought apart from the basket, so they have nothing to be taken out of.
  const toBuy =
    sheet === 'tile' || sheet === 'clip'
      ? chosen.map((each) => ({ ...each, inBasket: false }))
      : source.basket;
  if (sheet && (sheet === 'report' || sheet === 'stills' ? !clip : toBuy.length === 0)) setSheet(null);
  const shortcuts = {
    arrowright: () => decide('me'),
    arrowleft: () => decide('not_me'),
    arrowdown: () => move(1),
    arrowup: () => move(-1),
    z: sorting.undo,
    s: () => setSlow(!slow),
    w: clip?.closeUp ? switchView : null,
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
  const header = (
    <Row wrap gap="xs" style={styles.header}>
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
      {clip && <SendToFriend clipId={clip.id} />}
      {clip && !clip.own && <IconButton icon={Flag} label={t.report} onPress={() => setSheet('report')} />}
    </Row>
  );
  const panel = tile &&
    clip && {
      upNext: tiles.length > 1 && <UpNext tiles={tiles.slice(index + 1)} onSkip={move} />,
      views: clip.closeUp && (
        <Views
          {...{ clip, whole }}
          closeUp={clip.closeUp}
          onSwitch={switchView}
          onStills={() => setSheet('stills')}
        />
      ),
      about: (
        <>
          <ClipFacts tile={tile} clip={clip} />
          <PlaybackBar
            {...{ paused, slow }}
            zoomed={gestures.zoomed}
            onPause={shortcuts[' ']}
            onZoom={toggleZoom}
            onSlow={shortcuts.s}
          >
            <Scrubber clip={clip} whole={!closeUp} />
          </PlaybackBar>
        </>
      ),
      actions: (
        <>
          {tile.clips.length > 1 && (
            <View>
              <StackRow tile={tile} clip={clip} onChoose={setMemberId} />
            </View>
          )}
          {clip.closeUp && isForSale(clip) && <WholeFrameLine />}
          <BuyTile tile={tile} clip={clip} onReview={setSheet} />
          {/* Last, so that they stay under the thumb whatever the rows above them hold. */}
          {!clip.own && <VerdictButtons onDecide={decide} onUndo={sorting.undo} />}
          {!clip.own && tiles.length > 1 && <SortingHints />}
        </>
      ),
    };
  return (
    <>
      <FeedLayout
        header={header}
        panel={panel ?? null}
        paging={tile && tiles.length > 1 && <Paging atStart={index === 0} move={move} />}
        stage={
          <Stage
            {...{ tiles, index, clip, gestures, slow, whole, room, fetchClip, end }}
            paused={paused || !focused}
            onRetried={() => setPaused(false)}
            onLayout={setRoom}
          />
        }
      />
      {sheet === 'stills' && clip?.closeUp && (
        <StillsSheet closeUp={clip.closeUp} onClose={() => setSheet(null)} />
      )}
      {(sheet === 'basket' || sheet === 'tile' || sheet === 'clip') && (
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
  header: { minHeight: 56, paddingHorizontal: space.xs },
});
