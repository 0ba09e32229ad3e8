import { distanceM, type Position } from '@surf/core/common';
import { spotName, spotRegion, type Spot } from '@surf/core/spots';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActivityIndicator, Linking, Platform } from 'react-native';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import type { Whereabouts } from '@/platform/position';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SpotHeading } from './spot-heading';
import { strings } from './strings';
import { checkIn } from './writes';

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

/** Why there is no Check-in button, and what to do instead. */
export function AwayPanel({
  whereabouts: { status, fix },
  nearest,
}: {
  whereabouts: Whereabouts;
  nearest?: Spot;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const colors = useColors();
  const onPhone = Platform.OS !== 'web';
  const km = nearest && fix ? distanceM(nearest, fix) / 1000 : null;
  const [title, body] = {
    locating: [t.locating],
    found: [t.tooFar, t.tooFarBody],
    denied: [t.denied, onPhone ? t.deniedBody : t.deniedBodyWeb],
    unavailable: [t.unavailable, t.unavailableBody],
  }[status];
  return (
    <Column gap="md">
      {nearest && km !== null && (
        <SpotHeading spot={nearest} caption={t.nearest(format.number(km, km < 10 ? 1 : 0))} />
      )}
      <Row role="status">
        {status === 'locating' && <ActivityIndicator aria-hidden color={colors.sea} />}
        <Column grow>
          <Text kind="strong">{title}</Text>
          {body ? (
            <Text kind="small" color="muted">
              {body}
            </Text>
          ) : null}
        </Column>
      </Row>
      {status === 'denied' && onPhone && (
        <Button kind="secondary" label={t.openSettings} onPress={() => void Linking.openSettings()} />
      )}
      <Button kind="secondary" icon={Plus} label={t.addPast} onPress={() => router.push('/sessions/new')} />
    </Column>
  );
}
