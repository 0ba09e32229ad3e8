import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { BarChart } from '@/ui/bar-chart';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { strings } from './strings';

/** Opens on the busiest month. */
export function MonthChart({ months }: { months: number[] }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [tapped, setTapped] = useState<number>();
  const chosen = tapped ?? months.indexOf(Math.max(...months));
  const name = (index: number, month: 'narrow' | 'long'): string =>
    format.custom(new Date(Date.UTC(2000, index)), { month, timeZone: 'UTC' });
  const bars = months.map((value, index) => ({
    value,
    tick: name(index, 'narrow').replace('月', ''),
    description: `${name(index, 'long')} · ${t.sessionCount(value)}`,
  }));
  return (
    <Section title={t.byMonth}>
      <Text color="muted">{bars[chosen]?.description}</Text>
      <BarChart label={t.byMonth} bars={bars} chosen={chosen} onChoose={setTapped} />
    </Section>
  );
}
