import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/platform/format';
import { useLocale } from '@/platform/i18n';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Tap } from './tap';
import { Text } from './text';

export interface ClockFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `2027-01-06` or `07:42`, with no zone; empty when unknown. */
  value: string;
  onChange: (value: string) => void;
}

/** The platform's date or time picker. It runs in UTC, so the device's zone never shifts what was picked. */
export function ClockField({ mode, value, onChange, ...field }: ClockFieldProps): ReactNode {
  const styles = useFieldStyles();
  const format = useFormat();
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  const shown = value ? new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`) : new Date();
  return (
    <Field {...field}>
      <Tap
        aria-label={field.label}
        onPress={() => setOpen(!open)}
        style={[styles.box, { justifyContent: 'center' }]}
      >
        <Text>{value ? format[mode === 'date' ? 'day' : 'time'](shown, 'UTC') : '—'}</Text>
      </Tap>
      {open && (
        <DateTimePicker
          mode={mode}
          value={shown}
          timeZoneName="UTC"
          locale={locale}
          display={Platform.OS === 'ios' ? 'compact' : 'default'}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, picked) => {
            setOpen(Platform.OS === 'ios');
            onChange(
              mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16),
            );
          }}
        />
      )}
    </Field>
  );
}
