import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice, ProgressBar } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { deliver, useDeliveries } from './delivery';
import { strings } from './strings';

/** The download of one bought clip: its button, its progress, or how it ended. */
export function SaveOriginal({ clipId }: { clipId: string }): ReactNode {
  const t = useStrings(strings);
  const delivery = useDeliveries((all) => all[clipId]);
  const start = (): void => void deliver(clipId);
  if (!delivery) return <Button kind="secondary" icon={Download} label={t.download} onPress={start} />;
  if (delivery.state === 'downloading') {
    return (
      <Column gap="sm">
        <Text kind="small" color="muted">
          {t.downloading}
        </Text>
        <ProgressBar label={t.downloading} fraction={delivery.fraction} />
      </Column>
    );
  }
  if (delivery.state === 'saved')
    return <Notice tone="good" icon={CircleCheck} text={Platform.OS === 'web' ? t.downloaded : t.saved} />;
  return (
    <Notice
      tone="warning"
      text={{ denied: t.denied, failed: t.notSaved, interrupted: t.notDownloaded }[delivery.state]}
    >
      {delivery.state === 'denied' && (
        <Button kind="secondary" label={t.settings} onPress={() => void Linking.openSettings()} />
      )}
      <Button kind="secondary" label={t.retry} onPress={start} />
    </Notice>
  );
}
