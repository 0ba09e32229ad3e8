import type { SessionPage } from '@surf/core/log';
import type { Spot } from '@surf/core/spots';
import type { ReactNode } from 'react';
import { ForecastCredit, useHourWords, WindArrow } from '@/features/forecasts';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useColors } from '@/ui/theme';
import { strings } from './strings';

/** The wind during a session, where real data exists. */
export function Conditions({ wind, spot }: Pick<SessionPage, 'wind'> & { spot: Spot }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const colors = useColors();
  const describe = useHourWords(spot.facesDeg);
  if (!wind) return null;
  const { at, windKt, fromDeg, origin } = wind;
  return (
    <Section title={t.conditions}>
      <ListRow
        leading={fromDeg !== null && <WindArrow fromDeg={fromDeg} size={26} color={colors.sea} />}
        title={describe({ windKt, windFromDeg: fromDeg })}
        detail={t.forecastFor(format.time(at, spot.timeZone))}
      />
      {origin === 'met-norway' && <ForecastCredit origin={origin} />}
    </Section>
  );
}
