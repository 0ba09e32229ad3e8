import type { Position } from '@surf/core/common';
import { spotName, spotRegion, type Spot } from '@surf/core/spots';
import type { ReactNode } from 'react';
import { checkIn } from '@/features/sessions';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SpotHeading } from './spot-heading';
import { strings } from './strings';

interface CheckInProps {
  spot: Spot;
  /** Every spot in reach, `spot` among them. */
  choices: Spot[];
  /** Null while the last fix is being renewed. */
  here: Position | null;
  onChoose: (spotId: string) => void;
}

export function CheckInPanel({ spot, choices, here, onChoose }: CheckInProps): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  return (
    <Column gap="md">
      <SpotHeading spot={spot} caption={spotRegion(spot, locale)} />
      {choices.length > 1 && (
        <Column role="group" aria-label={t.whichSpot}>
          <Text kind="small" color="muted">
            {t.whichSpot}
          </Text>
          <Row wrap style={{ rowGap: 0 }}>
            {choices.map((choice) => (
              <Chip
                key={choice.id}
                label={spotName(choice, locale)}
                selected={choice.id === spot.id}
                onPress={() => onChoose(choice.id)}
              />
            ))}
          </Row>
        </Column>
      )}
      <Button
        large
        label={t.checkIn(spotName(spot, locale))}
        busy={!here}
        onPress={() => here && checkIn(spot, here)}
      />
    </Column>
  );
}
