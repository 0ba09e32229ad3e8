import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { SaveOutcome } from '@/platform/camera-roll';
import { useStrings } from '@/platform/i18n';
import { Notice } from '@/ui/feedback';
import { SettingsButton } from '@/ui/settings-button';
import { strings } from '../strings';

export function OutcomeNotice({ outcome }: { outcome: SaveOutcome }): ReactNode {
  const t = useStrings(strings);
  if (outcome === 'saved')
    return (
      <Notice tone="good" icon={CircleCheck} text={Platform.OS === 'web' ? t.downloaded : t.inCameraRoll} />
    );
  return (
    <Notice tone="warning" text={outcome === 'denied' ? t.denied : t.notInCameraRoll}>
      {outcome === 'denied' && <SettingsButton />}
    </Notice>
  );
}
