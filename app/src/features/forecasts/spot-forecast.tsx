import { waveSize, windIn, type Forecast, type ForecastHour } from '@surf/core/forecasts';
import type { Spot } from '@surf/core/spots';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Badge, Notice, Stat } from '@/ui/feedback';
import { Column, Row, Section } from '@/ui/layout';
import { Bone, Skeleton } from '@/ui/skeleton';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { ForecastCredit } from './credit';
import { useHourWords } from './describe-hour';
import { CHART_HEIGHT, ForecastChart } from './forecast-chart';
import { useForecast } from './queries';
import { ShoreBadge } from './shore-badge';
import { strings } from './strings';
import { WindArrow } from './wind-arrow';
import { useWindUnit } from './wind-unit';

interface ReadoutProps {
  hour: ForecastHour;
  when: string;
  withSea: boolean;
  facesDeg: number | null;
}

function Readout({ hour, when, withSea, facesDeg }: ReadoutProps): ReactNode {
  const [unit, locale] = [useWindUnit(), useLocale()];
  const t = useStrings(strings);
  const format = useFormat();
  const { sea } = useColors();
  const shown = (value: number | null, unit: string, digits = 0): string =>
    value === null ? '–' : `${format.number(Number(value.toFixed(digits)) || 0, digits)}${unit}`;
  return (
    <Column gap="sm">
      <Row align="flex-end" justify="space-between" wrap>
        <Column style={{ flexShrink: 1 }}>
          <Text kind="label" color="muted">
            {when}
          </Text>
          <Row wrap>
            <Text kind="figure">
              {windIn(unit, hour.windKt)}
              <Text kind="title"> {unit}</Text>
            </Text>
            {hour.windFromDeg !== null && (
              <>
                <WindArrow fromDeg={hour.windFromDeg} size={30} color={sea} />
                <Text kind="strong">{t.from(hour.windFromDeg)}</Text>
                <ShoreBadge fromDeg={hour.windFromDeg} facesDeg={facesDeg} />
              </>
            )}
          </Row>
        </Column>
        <Text kind="figure">{shown(hour.airC, '°')}</Text>
      </Row>
      {withSea && (
        <Row justify="space-between" wrap>
          <Stat
            label={t.waves}
            value={`${hour.waveM === null ? '' : waveSize(hour.waveM)[locale]} ${shown(hour.waveM, ' m', 1)}`.trim()}
          />
          <Stat label={t.period} value={shown(hour.wavePeriodS, t.seconds)} />
          <Stat label={t.seaLevel} value={shown(hour.seaLevelM, ' m', 1)} />
          <Stat label={t.water} value={shown(hour.waterC, '°')} />
        </Row>
      )}
    </Column>
  );
}

function Provenance({ forecast: { state, issuedAt, origins, timeZone } }: { forecast: Forecast }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  return (
    <Column>
      <Text kind="small" color="muted">
        {state === 'sample' ? t.sampleBody : issuedAt && t.issued(format.dayAndTime(issuedAt, timeZone))}
      </Text>
      {origins
        .filter((origin) => origin === 'met-norway' || origin === 'open-meteo')
        .map((origin) => (
          <ForecastCredit key={origin} origin={origin} />
        ))}
    </Column>
  );
}

function ForecastSection({ forecast, facesDeg }: { forecast: Forecast; facesDeg: number | null }): ReactNode {
  const describeHour = useHourWords(facesDeg);
  const t = useStrings(strings);
  const format = useFormat();
  const [chosenTime, setChosenTime] = useState<string>();
  const { state, hours, origins, timeZone } = forecast;
  const chosen = Math.max(
    0,
    hours.findIndex(({ time }) => time === chosenTime),
  );
  const hour = hours[chosen];
  if (state === 'unavailable') return <Notice tone="muted" title={t.unavailable} text={t.unavailableBody} />;
  if (!hour) return <Notice tone="muted" title={t.missing} text={t.missingBody} />;
  const isNow = chosen === 0 && state !== 'out_of_date' && new Date(hour.time) <= new Date();
  const when = isNow ? t.now : format.dayAndTime(hour.time, timeZone);
  const badge = state === 'sample' && (
    <View>
      <Badge tone="warning" label={t.sample} />
    </View>
  );
  return (
    <Section title={t.forecast} action={badge}>
      {state === 'out_of_date' && <Notice tone="warning" title={t.outOfDate} text={t.outOfDateBody} />}
      <Readout hour={hour} when={when} facesDeg={facesDeg} withSea={origins.includes('open-meteo')} />
      <ForecastChart
        forecast={forecast}
        chosen={chosen}
        description={`${when}, ${describeHour(hour)}`}
        onChoose={(index) => setChosenTime(hours[index]?.time)}
      />
      <Provenance forecast={forecast} />
    </Section>
  );
}

export function SpotForecast({ spot }: { spot: Spot }): ReactNode {
  const skeleton = (
    <Skeleton style={{ gap: space.md }}>
      <Bone width="45%" height={24} />
      <Bone width="60%" height={64} />
      <Bone height={CHART_HEIGHT} />
      <Bone width="80%" height={16} />
    </Skeleton>
  );
  return (
    <Loaded query={useForecast(spot.id)} skeleton={skeleton}>
      {(forecast) => <ForecastSection forecast={forecast} facesDeg={spot.facesDeg} />}
    </Loaded>
  );
}
