import { compassName, compassPoint } from '@surf/core/forecasts';
import type { SessionPage } from '@surf/core/log';
import type { ReactNode } from 'react';
import { ForecastCredit, WindArrow } from '@/features/forecasts';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useColors } from '@/ui/theme';
import { strings } from './strings';

/** The sea and sky during a session, a row each. Only what real data exists for is shown. */
export function Conditions({
  wind,
  timeZone,
}: Pick<SessionPage, 'wind'> & { timeZone: string | undefined }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const locale = useLocale();
  const colors = useColors();
  if (!wind) return null;
  const { at, windKt, fromDeg, origin } = wind;
  return (
    <Section title={t.conditions}>
      <ListRow
        leading={fromDeg !== null && <WindArrow fromDeg={fromDeg} size={26} color={colors.sea} />}
        title={t.wind(
          format.number(windKt),
          fromDeg === null ? null : compassName(compassPoint(fromDeg))[locale],
        )}
        detail={t.forecastFor(format.time(at, timeZone))}
      />
      {origin === 'met-norway' && <ForecastCredit origin={origin} />}
    </Section>
  );
}
