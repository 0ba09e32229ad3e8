import { spotName, type Spot } from '@surf/core/spots';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ForecastChip } from '@/features/forecasts';
import { useLocale } from '@/platform/i18n';
import { Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { TARGET, useColors, useIsCramped } from '@/ui/theme';

export const openSpot = ({ id }: Spot): void => router.push(`/spots/${id}`);

/** The spot that Home is about, with its forecast. */
export function SpotHeading({
  spot,
  caption,
  live,
}: {
  spot: Spot;
  caption: string;
  live?: boolean;
}): ReactNode {
  const colors = useColors();
  const cramped = useIsCramped();
  return (
    <Row wrap justify="space-between">
      <Tap onPress={() => openSpot(spot)} style={{ minHeight: TARGET, flexShrink: 1 }}>
        <Text kind="label" color={live ? 'good' : 'muted'}>
          {caption}
        </Text>
        <Row gap="xs">
          <Text kind={cramped ? 'title' : 'display'} style={{ flexShrink: 1 }}>
            {spotName(spot, useLocale())}
          </Text>
          <ChevronRight size={22} color={colors.muted} />
        </Row>
      </Tap>
      {spot.forecastEnabled && <ForecastChip spot={spot} />}
    </Row>
  );
}
