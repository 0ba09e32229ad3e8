import type { Earnings } from '@surf/core/earnings';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { BarChart } from '@/ui/bar-chart';
import { Stat } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { strings } from './strings';

export function Weeks({ weeks }: { weeks: Earnings['weeks'] }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const last = weeks.length - 1;
  const [chosen, choose] = useState(last);
  const bars = weeks.map(({ start, earnedJpy, sales }, index) => {
    const day = format.custom(start, { month: 'short', day: 'numeric', timeZone: 'UTC' });
    const name = index === last ? t.thisWeek : t.weekOf(day);
    const opensMonth = Number(start.slice(8)) <= 7;
    return {
      name,
      sales,
      value: earnedJpy,
      tick: opensMonth ? format.custom(start, { month: 'short', timeZone: 'UTC' }) : '',
      description: `${name}, ${format.yen(earnedJpy)}, ${t.salesCount(sales)}`,
    };
  });
  const week = bars[chosen];
  return (
    <Column gap="md">
      {week && (
        <Row justify="space-between" align="flex-end">
          <Stat label={week.name} value={format.yen(week.value)} />
          <Text kind="small" color="muted">
            {t.salesCount(week.sales)}
          </Text>
        </Row>
      )}
      <BarChart label={t.chart} bars={bars} chosen={chosen} onChoose={choose} />
    </Column>
  );
}
