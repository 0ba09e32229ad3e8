import { parsePrice } from '@surf/core/uploads';
import { filmerAmountJpy } from '@surf/core/purchases';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { TextField } from '@/ui/field';
import { useRateBp } from '../queries';
import { strings } from './strings';

/** A price as it is typed, with what the filmer would keep of it. */
export function PriceField(input: TextInputProps & { value: string }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const rateBp = useRateBp();
  const priceJpy = parsePrice(input.value);
  return (
    <TextField
      label={t.pricePerClip}
      inputMode="numeric"
      maxLength={8}
      selectTextOnFocus
      {...input}
      error={priceJpy === null ? t.priceRange : null}
      hint={t.youKeep(format.yen(filmerAmountJpy(priceJpy ?? 0, rateBp)), rateBp / 100)}
    />
  );
}
