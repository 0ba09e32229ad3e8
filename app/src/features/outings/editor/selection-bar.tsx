import { parsePrice } from '@surf/core/batch';
import type { ClipChanges } from '@surf/core/clips';
import Clock from 'lucide-react-native/icons/clock';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ungroup from 'lucide-react-native/icons/ungroup';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SpotField } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space, useIsCramped } from '@/ui/theme';
import type { Selection } from './clip-grid';
import { ClockSheet, type OnMove } from './clock-sheet';
import type { EditableClip } from './editable-clip';
import { PriceField } from './price-field';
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
  const [price, setPrice] = useState('');
  const chosen = outings.flat().filter(({ id }) => selection.ids.has(id));
  const [first] = chosen;
  const outing = outings.find((clips) => first && clips.includes(first)) ?? [];
  const inOneOuting = chosen.every((clip) => outing.includes(clip));
  const previous = first && chosen.length === 1 ? outing[outing.indexOf(first) - 1] : undefined;
  const riders = previous ? [previous, ...chosen] : chosen;
  const stacked = riders.every(({ stackId }) => stackId && stackId === first?.stackId);
  const priceJpy = parsePrice(price);

  const close = (): void => setSheet(null);
  const change = (changes: Changes, clips = chosen): void => {
    onChange(
      clips.map(({ id }) => id),
      changes,
    );
    selection.set([]);
  };
  const stack = (): void => {
    // Joining clips of two stacks says that all of both are one rider.
    const stackIds = riders.flatMap(({ stackId }) => stackId ?? []);
    const members = outing.filter(
      (clip) => riders.includes(clip) || (clip.stackId && stackIds.includes(clip.stackId)),
    );
    change({ stackId: stackIds[0] ?? newId() }, members);
  };
  const move: OnMove = (clips, really) => {
    onMove(clips, really);
    selection.set([]);
  };
  const askPrice = (): void => {
    setPrice(String(first?.priceJpy ?? ''));
    setSheet('price');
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
        {riders.length > 1 && inOneOuting && !stacked && (
          <Chip icon={Layers} label={previous ? t.sameAsPrevious : t.sameRider} onPress={stack} />
        )}
        {chosen.some(({ stackId }) => stackId) && (
          <Chip icon={Ungroup} label={t.unstack} onPress={() => change({ stackId: null })} />
        )}
        {first && (
          <>
            <Chip icon={JapaneseYen} label={t.price} onPress={askPrice} />
            <Chip icon={MapPin} label={t.spot} onPress={() => setSheet('spot')} />
            <Chip icon={Clock} label={t.time} onPress={() => setSheet('time')} />
          </>
        )}
        {children}
      </ScrollView>
      {sheet === 'price' && (
        <Sheet title={t.price} onClose={close}>
          <PriceField value={price} onChange={setPrice} />
          <Button
            label={t.applyTo(chosen.length)}
            disabled={priceJpy === null}
            onPress={() => priceJpy !== null && change({ priceJpy })}
          />
        </Sheet>
      )}
      {sheet === 'spot' && (
        <Sheet title={t.applyTo(chosen.length)} onClose={close}>
          <SpotField spotId={first?.spotId ?? null} onChange={({ id }) => change({ spotId: id })} />
        </Sheet>
      )}
      {sheet === 'time' && (
        <ClockSheet clips={chosen} outing={inOneOuting ? outing : chosen} onMove={move} onClose={close} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
});
