import type { ClipChanges } from '@surf/core/clips';
import Clock from 'lucide-react-native/icons/clock';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ungroup from 'lucide-react-native/icons/ungroup';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsCramped } from '@/ui/theme';
import type { Selection } from './clip-grid';
import { ClockSheet, type OnMove } from './clock-sheet';
import type { EditableClip } from './editable-clip';
import { PriceSheet, SpotSheet } from './selection-sheets';
import { sameRider } from './stacking';
import { strings } from './strings';

type Changes = Pick<ClipChanges, 'priceJpy' | 'spotId' | 'stackId'>;

interface Props {
  /** Every clip that can be changed, by outing. */
  outings: EditableClip[][];
  selection: Selection;
  onChange: (ids: string[], changes: Changes) => unknown;
  onMove: OnMove;
  /** More chips. */
  children?: ReactNode;
}

/** What can be done to the selected clips, the same before and after publishing. */
export function SelectionBar({ outings, selection, onChange, onMove, children }: Props): ReactNode {
  const t = useStrings(strings);
  // With large text, wrapped chips would leave no room for the clips.
  const cramped = useIsCramped();
  const [sheet, setSheet] = useState<'price' | 'spot' | 'time' | null>(null);
  const chosen = outings.flat().filter(({ id }) => selection.ids.has(id));
  const [first] = chosen;
  const outing = outings.find((clips) => first && clips.includes(first)) ?? [];
  const inOneOuting = chosen.every((clip) => outing.includes(clip));
  const rider = inOneOuting ? sameRider(outing, chosen) : [];

  const close = (): void => setSheet(null);
  const change = (changes: Changes, clips = chosen): void => {
    onChange(
      clips.map(({ id }) => id),
      changes,
    );
    selection.set([]);
  };
  const stack = (): void =>
    change({ stackId: rider.find(({ stackId }) => stackId)?.stackId ?? newId() }, rider);
  const move: OnMove = (clips, really) => {
    onMove(clips, really);
    selection.set([]);
  };
  const selectAll = (
    <Button
      kind="plain"
      label={t.selectAll}
      onPress={() => selection.set(outings.flat().map(({ id }) => id))}
    />
  );

  return (
    <Column>
      <Row>
        <IconButton icon={X} label={t.deselect} onPress={() => selection.set([])} />
        <Text kind="strong" role="status" style={{ flex: 1 }}>
          {t.selected(selection.ids.size)}
        </Text>
        {!cramped && selectAll}
      </Row>
      <ScrollView horizontal={cramped} contentContainerStyle={[styles.chips, !cramped && styles.wrapped]}>
        {cramped && selectAll}
        {rider.length > 0 && (
          <Chip icon={Layers} label={chosen.length === 1 ? t.sameAsPrevious : t.sameRider} onPress={stack} />
        )}
        {chosen.some(({ stackId }) => stackId) && (
          <Chip icon={Ungroup} label={t.unstack} onPress={() => change({ stackId: null })} />
        )}
        {first && (
          <>
            <Chip icon={JapaneseYen} label={t.price} onPress={() => setSheet('price')} />
            <Chip icon={MapPin} label={t.spot} onPress={() => setSheet('spot')} />
            <Chip icon={Clock} label={t.time} onPress={() => setSheet('time')} />
          </>
        )}
        {children}
      </ScrollView>
      {sheet === 'price' && (
        <PriceSheet clips={chosen} onChoose={(priceJpy) => change({ priceJpy })} onClose={close} />
      )}
      {sheet === 'spot' && (
        <SpotSheet clips={chosen} onChoose={(spotId) => change({ spotId })} onClose={close} />
      )}
      {sheet === 'time' && <ClockSheet clips={chosen} among={outings.flat()} onMove={move} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
});
