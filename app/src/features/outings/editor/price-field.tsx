import { parsePrice } from '@surf/core/batch';
import { filmerAmountJpy } from '@surf/core/purchases';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { TextField } from '@/ui/field';
import { useRateBp } from '../queries';
import { strings } from './strings';

/** A price as it is typed, with what the filmer would keep of it. */
export function PriceField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const rateBp = useRateBp();
  const priceJpy = parsePrice(value);
  return (
    <TextField
      label={t.pricePerClip}
      inputMode="numeric"
      maxLength={8}
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      error={priceJpy === null ? t.priceRange : null}
      hint={t.youKeep(format.yen(filmerAmountJpy(priceJpy ?? 0, rateBp)), rateBp / 100)}
    />
  );
}
