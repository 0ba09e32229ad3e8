import { yearOfMonths, type Earnings } from '@surf/core/earnings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { BarChart } from '@/ui/bar-chart';
import { IconButton } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { Stat } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { strings } from './strings';

interface Period {
  name: string;
  tick: string;
  earnedJpy: number;
  sales: number;
}

function Periods({ label, periods, first }: { label: string; periods: Period[]; first: number }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [chosen, choose] = useState(first);
  const bars = periods.map(({ name, tick, earnedJpy, sales }) => ({
    tick,
    value: earnedJpy,
    description: `${name}, ${format.yen(earnedJpy)}, ${t.salesCount(sales)}`,
  }));
  const period = periods[chosen];
  return (
    <>
      {period && (
        <Row justify="space-between" align="flex-end">
          <Stat label={period.name} value={format.yen(period.earnedJpy)} />
          <Text kind="small" color="muted">
            {t.salesCount(period.sales)}
          </Text>
        </Row>
      )}
      <BarChart label={label} bars={bars} chosen={chosen} onChoose={choose} />
    </>
  );
}

function Weeks({ weeks }: Earnings): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const last = weeks.length - 1;
  const periods = weeks.map(({ start, ...sums }, index) => {
    const day = format.custom(start, { month: 'short', day: 'numeric', timeZone: 'UTC' });
    const opensMonth = Number(start.slice(8)) <= 7;
    return {
      ...sums,
      name: index === last ? t.thisWeek : t.weekOf(day),
      tick: opensMonth ? format.custom(start, { month: 'short', timeZone: 'UTC' }) : '',
    };
  });
  return <Periods label={t.byWeek} periods={periods} first={last} />;
}

function Months({ months = [], years }: Earnings): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [year, setYear] = useState(Math.max(...years));
  const shown = yearOfMonths(months, year);
  const periods = shown.map(({ month, ...sums }, index) => ({
    ...sums,
    name: format.custom(`${month}-01`, { month: 'long', year: 'numeric', timeZone: 'UTC' }),
    tick: index % 2 === 0 ? format.custom(`${month}-01`, { month: 'short', timeZone: 'UTC' }) : '',
  }));
  const latest = shown.map(({ earnedJpy, sales }) => earnedJpy !== 0 || sales > 0).lastIndexOf(true);
  const totalJpy = shown.reduce((sum, { earnedJpy }) => sum + earnedJpy, 0);
  return (
    <>
      <Periods key={year} label={t.byMonth} periods={periods} first={Math.max(0, latest)} />
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t.earlierYear}
          disabled={year <= Math.min(...years)}
          onPress={() => setYear(year - 1)}
        />
        <Text kind="strong">{t.yearTotal(year, format.yen(totalJpy))}</Text>
        <IconButton
          icon={ChevronRight}
          label={t.laterYear}
          disabled={year >= Math.max(...years)}
          onPress={() => setYear(year + 1)}
        />
      </Row>
    </>
  );
}

export function Chart({ earnings }: { earnings: Earnings }): ReactNode {
  const t = useStrings(strings);
  const [by, setBy] = useState<'week' | 'month'>('week');
  return (
    <Column gap="md">
      <Segmented
        label={t.period}
        value={by}
        onChange={setBy}
        options={[
          { value: 'week', label: t.weeks },
          { value: 'month', label: t.months },
        ]}
      />
      {by === 'week' ? <Weeks {...earnings} /> : <Months {...earnings} />}
    </Column>
  );
}
