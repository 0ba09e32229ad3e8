import { MINUTE_MS } from '@surf/core/common';
import { hasForecast, hoursFrom, waveSize, windIn } from '@surf/core/forecasts';
import { spotArea, type Spot } from '@surf/core/spots';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api';
import { useLocale, useStrings } from '@/platform/i18n';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { ShoreBadge } from './shore-badge';
import { strings } from './strings';
import { WindArrow } from './wind-arrow';
import { useWindUnit } from './wind-unit';

/** The present conditions, for a row of a list. The rows of one area share a request. */
export function Glance({ spot }: { spot: Spot }): ReactNode {
  const [t, locale, unit, { sea }] = [useStrings(strings), useLocale(), useWindUnit(), useColors()];
  const found = useQuery(
    queries.forecasts.area.queryOptions({
      input: { area: spotArea(spot, 'en') },
      enabled: hasForecast(spot),
      staleTime: 10 * MINUTE_MS,
      meta: { transient: true },
    }),
  ).data?.items.find(({ spotId }) => spotId === spot.id);
  const [hour] = hoursFrom(found ? [found.hour] : [], new Date());
  if (!found || !hour) return null;
  return (
    <Column align="flex-end">
      <Row gap="xs">
        {hour.waveM !== null && <Text kind="strong">{waveSize(hour.waveM)[locale]}</Text>}
        {hour.windFromDeg !== null && <WindArrow fromDeg={hour.windFromDeg} size={16} color={sea} />}
        <Text kind="strong">{`${windIn(unit, hour.windKt)} ${unit}`}</Text>
      </Row>
      <Row gap="xs">
        {found.isSample && (
          <Text kind="tiny" color="muted">
            {t.sample}
          </Text>
        )}
        <ShoreBadge fromDeg={hour.windFromDeg} facesDeg={spot.facesDeg} />
      </Row>
    </Column>
  );
}
