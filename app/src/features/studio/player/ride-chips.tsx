import type { FollowedRide } from '@surf/core/studio';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Chip } from '@/ui/choices';
import { strings } from './strings';

interface Props {
  rides: FollowedRide[];
  value: number | null;
  onChange: (ride: number) => void;
}

/** One chip for each ride, where there is a choice. */
export function RideChips({ rides, value, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  if (rides.length < 2) return null;
  return rides.map(({ startS }, place) => (
    <Chip
      key={place}
      icon={UserRound}
      label={t.rider(place + 1, format.length(startS))}
      selected={place === value}
      onPress={() => onChange(place)}
    />
  ));
}
