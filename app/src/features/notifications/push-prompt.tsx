import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { SettingsButton } from '@/ui/settings-button';
import { askForPush, usePushPermission } from './push-permission';
import { strings } from './strings';

/** Offers to turn pushes on, on a phone where they are off. */
export function PushPrompt(): ReactNode {
  const t = useStrings(strings);
  const permission = usePushPermission();
  if (permission !== 'not_asked' && permission !== 'blocked') return null;
  return (
    <Notice icon={BellOff} title={t.pushOff} text={t.pushOffBody}>
      {permission === 'blocked' ? (
        <SettingsButton />
      ) : (
        <Button kind="secondary" label={t.turnOn} onPress={() => void askForPush()} />
      )}
    </Notice>
  );
}
