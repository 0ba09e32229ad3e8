import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { ClockField } from './clock-field';
import { Column, Row } from './layout';
import { uiStrings } from './strings';

interface Span {
  start: string;
  end: string;
}

/** Two times of day: side by side, or one above the other where they do not fit. */
export function ClockSpanField({
  value,
  onChange,
}: {
  value: Span;
  onChange: (part: Partial<Span>) => void;
}): ReactNode {
  const t = useStrings(uiStrings);
  return (
    <Row wrap align="flex-start" gap="md">
      {(['start', 'end'] as const).map((edge) => (
        <Column key={edge} grow style={{ minWidth: 136 }}>
          <ClockField
            mode="time"
            label={t[edge]}
            value={value[edge]}
            onChange={(clock) => onChange({ [edge]: clock })}
          />
        </Column>
      ))}
    </Row>
  );
}
