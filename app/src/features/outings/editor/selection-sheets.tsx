import { parsePrice } from '@surf/core/uploads';
import { useState, type ReactNode } from 'react';
import { SpotList, SpotSearch, useSpot } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import type { EditableClip } from './editable-clip';
import { PriceField } from './price-field';
import { strings } from './strings';

interface Props<Value> {
  clips: EditableClip[];
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export function PriceSheet({ clips, onChoose, onClose }: Props<number>): ReactNode {
  const t = useStrings(strings);
  const [price, setPrice] = useState(String(clips[0]?.priceJpy ?? ''));
  const priceJpy = parsePrice(price);
  const apply = (): void => void (priceJpy !== null && onChoose(priceJpy));
  return (
    <Sheet title={t.price} onClose={onClose}>
      <PriceField autoFocus value={price} onChangeText={setPrice} onSubmitEditing={apply} />
      <Button label={t.applyTo(clips.length)} disabled={priceJpy === null} onPress={apply} />
    </Sheet>
  );
}

/** Nearest to the clips' present spot first, since a wrong spot is usually the beach next door. */
export function SpotSheet({ clips, onChoose, onClose }: Props<string>): ReactNode {
  const t = useStrings(strings);
  const present = useSpot(clips[0]?.spotId ?? null);
  const [search, setSearch] = useState('');
  return (
    <Sheet fill title={t.spotOf(clips.length)} onClose={onClose}>
      <SpotSearch value={search} onChange={setSearch} />
      <SpotList search={search} from={present} onChoose={({ id }) => onChoose(id)} />
    </Sheet>
  );
}
