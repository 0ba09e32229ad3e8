import type { Purchase } from '@surf/core/purchases';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice, ProgressBar } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { deliver, isUnderWay, useDeliveries, type Delivery } from './delivery';
import { PurchaseRow } from './purchase-row';
import { DeliveryProblem, problemOf, SaveIcon } from './save-original';
import { strings } from './strings';

const fractionOf = (delivery: Delivery | undefined): number =>
  delivery?.state === 'downloading' ? delivery.fraction : Number(delivery?.state === 'saved');

function OverallProgress({ clipIds }: { clipIds: string[] }): ReactNode {
  const t = useStrings(strings);
  const all = useDeliveries();
  const deliveries = clipIds.map((id) => all[id]);
  const unsaved = clipIds.filter((id) => all[id]?.state !== 'saved');
  const saveRest = (): void => unsaved.forEach((id) => void deliver(id));
  if (deliveries.some(isUnderWay)) {
    const label = t.savedSoFar(clipIds.length - unsaved.length, clipIds.length);
    const fraction = deliveries.reduce((sum, delivery) => sum + fractionOf(delivery), 0) / clipIds.length;
    return (
      <Column gap="sm">
        <Text kind="strong">{label}</Text>
        <ProgressBar label={label} fraction={fraction} />
      </Column>
    );
  }
  // Each share sheet needs a tap of its own.
  const ready = clipIds.find((id) => all[id]?.state === 'ready');
  if (ready) {
    const label = `${t.toPhotos} (${clipIds.length - unsaved.length + 1}/${clipIds.length})`;
    return <Button kind="secondary" icon={Share} label={label} onPress={() => void deliver(ready)} />;
  }
  if (deliveries.every((delivery) => delivery?.state === 'saved' && delivery.viaSheet))
    return <Notice tone="good" icon={CircleCheck} text={t.shared} />;
  if (unsaved.length === 0) {
    const [title, text] = Platform.OS === 'web' ? [t.downloaded, t.allowSeveral] : [undefined, t.saved];
    return <Notice tone="good" icon={CircleCheck} title={title} text={text} />;
  }
  const problem = deliveries.map(problemOf).find(Boolean);
  if (problem) return <DeliveryProblem problem={problem} onRetry={saveRest} />;
  return <Button kind="secondary" icon={Download} label={t.downloadAll(unsaved.length)} onPress={saveRest} />;
}

/** The clips of one checkout being saved: how far they are together, and each by itself. */
export function SaveAll({ purchases }: { purchases: Purchase[] }): ReactNode {
  return (
    <Column gap="md">
      <OverallProgress clipIds={purchases.map(({ clipId }) => clipId)} />
      <Column>
        {purchases.map((purchase) => (
          <PurchaseRow
            key={purchase.id}
            purchase={purchase}
            trailing={<SaveIcon clipId={purchase.clipId} />}
          />
        ))}
      </Column>
    </Column>
  );
}
