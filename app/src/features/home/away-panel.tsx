import type { Spot } from '@surf/core/spots';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { describeDistance } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import type { Whereabouts } from '@/platform/position';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { SettingsButton } from '@/ui/settings-button';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SpotHeading } from './spot-heading';
import { strings } from './strings';

interface Props {
  whereabouts: Whereabouts;
  nearest?: Spot;
}

/** Why there is no Check-in button, and what to do instead. */
export function AwayPanel({ whereabouts: { status, fix }, nearest }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const colors = useColors();
  const onPhone = Platform.OS !== 'web';
  const [title, body] = {
    locating: [t.locating, t.locatingBody],
    found: [t.tooFar, t.tooFarBody],
    denied: [t.denied, onPhone ? t.deniedBody : t.deniedBodyWeb],
    unavailable: [t.unavailable, t.unavailableBody],
  }[status];
  return (
    <Column gap="md">
      {nearest && fix && (
        <SpotHeading spot={nearest} caption={t.nearest(describeDistance(format, fix, nearest))} />
      )}
      <Row role="status">
        <Column grow>
          <Text kind="strong">{title}</Text>
          <Text kind="small" color="muted">
            {body}
          </Text>
        </Column>
        {status === 'locating' && <ActivityIndicator aria-hidden color={colors.sea} />}
      </Row>
      {status === 'denied' && onPhone && <SettingsButton />}
      <Button kind="secondary" icon={Plus} label={t.addPast} onPress={() => router.push('/sessions/new')} />
    </Column>
  );
}
