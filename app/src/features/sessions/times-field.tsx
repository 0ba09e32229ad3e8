import { DAY_MS, HOUR_MS, localDay, plusMs } from '@surf/core/common';
import type { ClockTimes } from '@surf/core/sessions';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Chip } from '@/ui/choices';
import { ClockField } from '@/ui/clock-field';
import { ClockSpanField } from '@/ui/clock-span-field';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { strings } from './strings';

const USUAL_HOURS = [1, 1.5, 2, 3];

const clockAfter = (clock: string, hours: number): string =>
  plusMs(`2000-01-01T${clock}Z`, hours * HOUR_MS)
    .toISOString()
    .slice(11, 16);

interface Props {
  value: ClockTimes;
  timeZone: string;
  hint: string | null;
  error: string | null;
  onChange: (times: ClockTimes) => void;
}

export function TimesField({ value, timeZone, hint, error, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const set = (part: Partial<ClockTimes>): void => onChange({ ...value, ...part });
  const today = localDay(new Date(), timeZone);
  const yesterday = localDay(plusMs(today, -DAY_MS), 'UTC');
  return (
    <Column gap="md">
      <Column gap="xs">
        <ClockField mode="date" label={t.day} value={value.day} onChange={(day) => set({ day })} />
        <Row wrap>
          <Chip label={t.today} selected={value.day === today} onPress={() => set({ day: today })} />
          <Chip
            label={t.yesterday}
            selected={value.day === yesterday}
            onPress={() => set({ day: yesterday })}
          />
        </Row>
      </Column>
      <Column gap="xs">
        <ClockSpanField value={value} onChange={set} />
        {value.start !== '' && (
          <Row wrap>
            {USUAL_HOURS.map((hours) => {
              const end = clockAfter(value.start, hours);
              return (
                <Chip
                  key={hours}
                  label={t.hours(hours)}
                  selected={value.end === end}
                  onPress={() => set({ end })}
                />
              );
            })}
          </Row>
        )}
        {(error ?? hint) !== null && (
          <Text kind="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
            {error ?? hint}
          </Text>
        )}
      </Column>
    </Column>
  );
}
