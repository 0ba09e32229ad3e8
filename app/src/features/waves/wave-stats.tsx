import type { WaveTotals } from '@surf/core/waves';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Stat } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { strings } from './strings';

/** `large` makes them the headline of a page. */
export function WaveStats({ totals, large }: { totals: WaveTotals; large?: boolean }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const figures = [
    { label: t.waves, value: totals.count, unit: t.waveUnit },
    { label: t.longestRide, value: totals.longestM, unit: ' m' },
    { label: t.topSpeed, value: totals.topSpeedKmh, unit: ' km/h' },
  ].slice(0, totals.count > 0 ? undefined : 1);
  return (
    <Row wrap gap={large ? 'lg' : 'xl'} justify={large ? 'space-between' : undefined}>
      {figures.map(({ label, value, unit }) =>
        large ? (
          <Column key={label}>
            <Text kind="label" color="muted">
              {label}
            </Text>
            <Text kind="figure">
              {format.number(value)}
              <Text kind="strong" style={{ letterSpacing: 0 }}>
                {unit}
              </Text>
            </Text>
          </Column>
        ) : (
          <Stat key={label} label={label} value={format.number(value) + unit} />
        ),
      )}
    </Row>
  );
}
