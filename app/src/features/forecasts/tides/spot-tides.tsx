import { DAY_MS, localDay, plusMs } from '@surf/core/common';
import type { Tides } from '@surf/core/forecasts';
import { spotName, type Spot } from '@surf/core/spots';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Stat } from '@/ui/feedback';
import { Column, Row, Section } from '@/ui/layout';
import { Bone, Skeleton } from '@/ui/skeleton';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useTides } from './queries';
import { strings } from './strings';
import { CURVE_HEIGHT, TideCurve } from './tide-curve';

function TideDay({ tides, marked }: { tides: Tides; marked: [Date, Date] }): ReactNode {
  const [t, format, locale] = [useStrings(strings), useFormat(), useLocale()];
  const { station, extremes, sunrise, sunset, timeZone } = tides;
  const time = (at: string): string =>
    format.custom(at, { hour: 'numeric', minute: '2-digit', hourCycle: 'h23', timeZone });
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text kind="strong">{t.cycles[tides.cycle]}</Text>
        {sunrise && sunset && (
          <Text kind="small" color="muted">
            {t.sun(time(sunrise), time(sunset))}
          </Text>
        )}
      </Row>
      {station && (
        <>
          <TideCurve tides={tides} marked={marked} />
          <Row wrap justify="space-between">
            {extremes.map(({ at, kind, heightCm }) => (
              <Stat key={at} label={`${t.kinds[kind]} ${heightCm} cm`} value={time(at)} />
            ))}
          </Row>
          <Text kind="tiny" color="muted">
            {t.credit(spotName(station, locale))}
          </Text>
        </>
      )}
    </Column>
  );
}

/** Today's tide and the days around it, at a spot in Japan. */
export function SpotTides({ spot }: { spot: Spot }): ReactNode {
  const [t, format] = [useStrings(strings), useFormat()];
  const [daysAhead, setDaysAhead] = useState(0);
  const now = new Date();
  const shown = plusMs(now, daysAhead * DAY_MS);
  const tides = useTides(spot.id, localDay(shown, spot.timeZone));
  const days = (
    <Row gap="xs">
      <IconButton icon={ChevronLeft} label={t.dayBefore} onPress={() => setDaysAhead(daysAhead - 1)} />
      <Text kind="label" aria-live="polite">
        {format.day(shown, spot.timeZone)}
      </Text>
      <IconButton icon={ChevronRight} label={t.dayAfter} onPress={() => setDaysAhead(daysAhead + 1)} />
    </Row>
  );
  return (
    <Section title={t.tide} action={days}>
      <Loaded
        query={tides}
        skeleton={
          <Skeleton>
            <Bone height={CURVE_HEIGHT + 110} />
          </Skeleton>
        }
      >
        {(found) => <TideDay tides={found} marked={[now, now]} />}
      </Loaded>
    </Section>
  );
}

/** The tide on the day of a session, with its time marked. Absent where there is none. */
export function SessionTide({
  spot,
  startAt,
  endAt,
}: {
  spot: Spot;
  startAt: string;
  endAt: string | null;
}): ReactNode {
  const t = useStrings(strings);
  const tides = useTides(spot.id, localDay(startAt, spot.timeZone)).data;
  if (!tides?.station) return null;
  return (
    <Section title={t.tide}>
      <TideDay tides={tides} marked={[new Date(startAt), endAt ? new Date(endAt) : new Date()]} />
    </Section>
  );
}
