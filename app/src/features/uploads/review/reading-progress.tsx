import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { ProgressBar } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useReading } from './read-card';
import { strings } from './strings';

export function ReadingProgress(): ReactNode {
  const t = useStrings(strings);
  const reading = useReading((state) => state.reading);
  if (!reading) return null;
  const label = t.reading(reading.done, reading.total);
  return (
    <Column gap="xs">
      <Text kind="small" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={reading.done / reading.total} />
    </Column>
  );
}
