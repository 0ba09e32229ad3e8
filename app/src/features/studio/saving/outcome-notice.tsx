import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { SaveOutcome } from '@/platform/camera-roll';
import { useStrings } from '@/platform/i18n';
import { offerReady } from '@/platform/share-sheet';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { SettingsButton } from '@/ui/settings-button';
import { strings } from '../strings';

/** How the saving of a frame or a reel ended. */
export function OutcomeNotice({ fileName, ...first }: { outcome: SaveOutcome; fileName: string }): ReactNode {
  const t = useStrings(strings);
  const offering = useMutation({ mutationFn: () => offerReady(fileName) });
  const outcome = offering.data ?? first.outcome;
  if (outcome === 'ready')
    return (
      <Notice text={t.readyToSave}>
        <Button icon={Share} label={t.toPhotos} busy={offering.isPending} onPress={() => offering.mutate()} />
      </Notice>
    );
  if (outcome === 'saved' || outcome === 'shared') {
    const text = outcome === 'shared' ? t.shared : Platform.OS === 'web' ? t.downloaded : t.inCameraRoll;
    return <Notice tone="good" icon={CircleCheck} text={text} />;
  }
  return (
    <Notice tone="warning" text={outcome === 'denied' ? t.denied : t.notInCameraRoll}>
      {outcome === 'denied' && <SettingsButton />}
    </Notice>
  );
}
