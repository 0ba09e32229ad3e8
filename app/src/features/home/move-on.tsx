import type { Position } from '@surf/core/common';
import { spotName, type Spot } from '@surf/core/spots';
import type { ReactNode } from 'react';
import { checkIn, type LoggedSession } from '@/features/sessions';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { strings } from './strings';

interface Props {
  from: LoggedSession;
  /** Nearest first. */
  inReach: Spot[];
  here: Position;
}

/** Check-in at each spot that the surfer now stands closer to than that of the open session, which it ends. */
export function MoveOn({ from, inReach, here }: Props): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const place = inReach.findIndex(({ id }) => id === from.spotId);
  const closer = place < 0 ? inReach : inReach.slice(0, place);
  if (closer.length === 0) return null;
  return (
    <Column gap="xs">
      {closer.map((spot) => (
        <Button
          key={spot.id}
          kind="secondary"
          label={t.checkIn(spotName(spot, locale))}
          onPress={() => checkIn(spot, here)}
        />
      ))}
      <Text kind="small" color="muted" center>
        {t.endsOpenSession}
      </Text>
    </Column>
  );
}
