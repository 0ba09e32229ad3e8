import { spotName, spotsNear, type Spot } from '@surf/core/spots';
import { useMutation } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/rotate-ccw';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useOutings } from '@/features/outings';
import { SpotField, useSpots } from '@/features/spots';
import { itemsOf } from '@/platform/api';
import { UserError } from '@/platform/errors';
import { useLocale, useStrings } from '@/platform/i18n';
import { currentPosition } from '@/platform/position';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { useDraft } from './draft';
import { strings } from './strings';

const RECENT_SPOTS = 2;

/** The spot, and while there is none, one tap for the likely ones. It is never assumed: a wrong spot matches nobody. */
export function SpotChoice({
  spotId,
  onChange,
}: {
  spotId: string | null;
  onChange: (spot: Spot) => void;
}): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const spots = useSpots().data ?? [];
  const recentIds = new Set([
    ...useDraft((draft) => draft.outings).flatMap(({ spot }) => spot?.id ?? []),
    ...itemsOf(useOutings().data).map((outing) => outing.spotId),
  ]);
  const recent = [...recentIds]
    .slice(0, RECENT_SPOTS)
    .flatMap((id) => spots.find((spot) => spot.id === id) ?? []);
  const locate = useMutation({
    async mutationFn() {
      const position = await currentPosition();
      const [nearest] = position ? spotsNear(spots, position) : [];
      if (!nearest) throw new UserError(position ? t.noSpotHere : t.noPosition);
      onChange(nearest);
    },
  });
  return (
    <Column>
      <SpotField spotId={spotId} onChange={onChange} />
      {!spotId && (
        <Row wrap style={{ rowGap: 0 }}>
          <Chip icon={LocateFixed} label={t.whereIAm} onPress={() => locate.mutate()} />
          {recent.map((spot) => (
            <Chip
              key={spot.id}
              icon={History}
              label={spotName(spot, locale)}
              onPress={() => onChange(spot)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
