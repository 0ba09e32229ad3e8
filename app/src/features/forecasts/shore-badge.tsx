import { shoreWind, shoreWindNames } from '@surf/core/forecasts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/platform/i18n';
import { Badge } from '@/ui/feedback';

const TONES = { offshore: 'good', cross: 'muted', onshore: 'warning' } as const;

export function ShoreBadge({
  fromDeg,
  facesDeg,
}: {
  fromDeg: number | null;
  facesDeg: number | null;
}): ReactNode {
  const locale = useLocale();
  const shore = shoreWind(fromDeg, facesDeg);
  return (
    shore && (
      <View>
        <Badge tone={TONES[shore]} label={shoreWindNames[shore][locale]} />
      </View>
    )
  );
}
