import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { Notice, ProgressBar } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { SettingsButton } from '@/ui/settings-button';
import { Text } from '@/ui/text';
import { TARGET, useColors } from '@/ui/theme';
import { deliver, isUnderWay, useDeliveries, type Delivery } from './delivery';
import { strings } from './strings';

const PROBLEMS = ['denied', 'failed', 'interrupted'] as const;
type Problem = (typeof PROBLEMS)[number];

export const problemOf = (delivery: Delivery | undefined): Problem | undefined =>
  PROBLEMS.find((problem) => problem === delivery?.state);

export function DeliveryProblem({ problem, onRetry }: { problem: Problem; onRetry: () => void }): ReactNode {
  const t = useStrings(strings);
  return (
    <Notice
      tone="warning"
      text={{ denied: t.denied, failed: t.notSaved, interrupted: t.notDownloaded }[problem]}
    >
      {problem === 'denied' && <SettingsButton />}
      <Button kind="secondary" label={t.retry} onPress={onRetry} />
    </Notice>
  );
}

/** The download of one bought clip: its button, its progress, or how it ended. */
export function SaveOriginal({ clipId }: { clipId: string }): ReactNode {
  const t = useStrings(strings);
  const delivery = useDeliveries((all) => all[clipId]);
  const start = (): void => void deliver(clipId);
  const problem = problemOf(delivery);
  if (!delivery) return <Button kind="secondary" icon={Download} label={t.download} onPress={start} />;
  if (problem) return <DeliveryProblem problem={problem} onRetry={start} />;
  if (delivery.state === 'ready')
    return <Button kind="secondary" icon={Share} label={t.toPhotos} onPress={start} />;
  if (delivery.state === 'saved' && delivery.viaSheet)
    return (
      <Notice tone="good" icon={CircleCheck} text={t.shared}>
        <Button kind="plain" label={t.downloadOriginal} onPress={() => void deliver(clipId, false)} />
      </Notice>
    );
  if (delivery.state === 'saved')
    return (
      <Notice tone="good" icon={CircleCheck} text={Platform.OS === 'web' ? t.downloaded : t.saved}>
        <Button kind="plain" label={t.saveAgain} onPress={start} />
        {delivery.hasPhoneFile && (
          <Button kind="plain" label={t.downloadForPhone} onPress={() => void deliver(clipId, true)} />
        )}
      </Notice>
    );
  const label = delivery.state === 'preparing' ? t.preparing : t.downloading;
  return (
    <Column gap="sm">
      <Text kind="small" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={delivery.state === 'downloading' ? delivery.fraction : 0} />
    </Column>
  );
}

/** The same in the room of an icon, for lists. A saved clip can be downloaded again. */
export function SaveIcon({ clipId }: { clipId: string }): ReactNode {
  const t = useStrings(strings);
  const { sea } = useColors();
  const delivery = useDeliveries((all) => all[clipId]);
  if (isUnderWay(delivery))
    return (
      <ActivityIndicator aria-label={t.downloading} color={sea} style={{ width: TARGET, height: TARGET }} />
    );
  const [icon, label] =
    delivery?.state === 'saved'
      ? [CircleCheck, t.downloadAgain]
      : delivery?.state === 'ready'
        ? [Share, t.toPhotos]
        : delivery
          ? [RotateCw, t.retry]
          : [Download, t.download];
  return <IconButton kind="plain" icon={icon} label={label} onPress={() => void deliver(clipId)} />;
}
