import type { Spot } from '@surf/core/spots';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Badge } from '@/ui/feedback';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles, useColors } from '@/ui/theme';
import { useHourWords } from './describe-hour';
import { useForecast } from './queries';
import { strings } from './strings';
import { WindArrow } from './wind-arrow';

/** The wind now, leading to the spot. It is absent where there is no forecast. */
export function ForecastChip({ spot }: { spot: Spot }): ReactNode {
  const describeHour = useHourWords(spot.facesDeg);
  const t = useStrings(strings);
  const styles = useStyles();
  const { sea } = useColors();
  const forecast = useForecast(spot.id).data;
  const hour = forecast?.hours[0];
  if (!hour) return null;
  const current = forecast.state !== 'out_of_date';
  return (
    <Tap onPress={() => router.push(`/spots/${spot.id}`)} style={styles.target}>
      <View style={styles.chip}>
        {current && hour.windFromDeg !== null && (
          <WindArrow fromDeg={hour.windFromDeg} size={18} color={sea} />
        )}
        <Text kind="label" style={styles.words}>
          {current ? describeHour(hour) : t.chipOutOfDate}
        </Text>
        {forecast.state === 'sample' && (
          <View>
            <Badge label={t.sample} />
          </View>
        )}
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingVertical: space.xs,
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  words: { flexShrink: 1 },
}));
