import { timeSlots, type Offer, type Tile } from '@surf/core/matches';
import { LinearGradient } from 'expo-linear-gradient';
import Clock from 'lucide-react-native/icons/clock';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { useFilmerName } from '@/ui/filmer-name';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { SignedImage } from '@/ui/signed-image';
import { radius, space, TARGET, useColors } from '@/ui/theme';
import { strings } from '../strings';
import { tileEntriesOf, type Entry, type Filters } from './entries';
import { KitFilter } from './kit-filter';

interface Props {
  entries: Entry[];
  /** The entry at the top of the screen. */
  place: Entry | undefined;
  onJump: (tile: Tile) => void;
  clips: Offer[];
  filters: Filters;
  onFilters: (filters: Filters) => void;
  /** Null while ranking has moved nothing. */
  order: { byTime: boolean; toggle: () => void } | null;
  /** Null at the smallest or largest size. */
  onSmaller: (() => void) | null;
  onLarger: (() => void) | null;
}

function TimeJump({
  entries,
  place,
  onJump,
}: Pick<Props, 'entries' | 'onJump'> & { place: Entry }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { key, timeZone, heading } = place.group;
  const label = place.kind === 'tile' ? format.time(place.tile.cover.recordedStart, timeZone) : t.time;
  // A quarter of an hour begins where most of its tiles are, not at one that was lifted away.
  const tiles = tileEntriesOf(open ? entries : [])
    .filter(({ group }) => group.key === key)
    .sort((a, b) => Number(a.part !== 'rest') - Number(b.part !== 'rest'));
  const jump = (tile: Tile): void => {
    setOpen(false);
    onJump(tile);
  };
  return (
    <>
      <Chip icon={Clock} label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={heading ? `${t.jump} · ${heading.title}` : t.jump} onClose={() => setOpen(false)}>
          <View>
            {timeSlots(tiles.map(({ tile }) => tile)).map((slot) => (
              <ListRow
                key={slot.first.key}
                leading={<SignedImage url={slot.first.cover.thumbUrl} style={styles.thumb} />}
                title={format.time(slot.startAt, timeZone)}
                detail={t.clipCount(slot.clipCount)}
                onPress={() => jump(slot.first)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

export function Toolbar({
  place,
  clips,
  filters,
  onFilters,
  order,
  onSmaller,
  onLarger,
  ...jump
}: Props): ReactNode {
  const t = useStrings(strings);
  const { ground } = useColors();
  const nameOf = useFilmerName();
  const filmers = useMemo(
    () => [...new Map(clips.map(({ filmer }) => [filmer.id, filmer])).values()],
    [clips],
  );
  const { filmerId } = filters;
  return (
    <Row style={styles.toolbar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {order && <Chip label={t.byTime} selected={order.byTime} onPress={order.toggle} />}
        {place && <TimeJump place={place} {...jump} />}
        {(['wetsuit', 'board'] as const).map((part) => (
          <KitFilter
            key={part}
            part={part}
            clips={clips}
            chosen={filters[part]}
            onChoose={(colour) => onFilters({ ...filters, [part]: colour })}
          />
        ))}
        {filmers.length > 1 &&
          filmers.map((filmer) => (
            <Chip
              key={filmer.id}
              label={nameOf(filmer)}
              selected={filmer.id === filmerId}
              onPress={() =>
                onFilters({ ...filters, filmerId: filmer.id === filmerId ? undefined : filmer.id })
              }
            />
          ))}
      </ScrollView>
      <LinearGradient colors={[`${ground}00`, ground]} start={[0, 0]} end={[1, 0]} style={styles.fade} />
      <IconButton icon={ZoomOut} label={t.smaller} disabled={!onSmaller} onPress={() => onSmaller?.()} />
      <IconButton icon={ZoomIn} label={t.larger} disabled={!onLarger} onPress={() => onLarger?.()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 0, paddingRight: space.xs },
  chips: { gap: space.sm, paddingLeft: space.lg, paddingRight: space.xl },
  fade: { width: space.xl, height: TARGET, marginLeft: -space.xl, pointerEvents: 'none' },
  thumb: { width: 78, height: 52, borderRadius: radius.sm },
});
