import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { PageRow } from '@/features/filmers';
import { OutingList, useOutings } from '@/features/outings';
import {
  ChooserButtons,
  ChooserCard,
  knowsNetworkKind,
  LongRecordings,
  QueuePanel,
  ReviewScreen,
  Skipped,
  UnsavedRecordings,
  useDraft,
  useIntake,
  useQueue,
  type Intake,
} from '@/features/uploads';
import { itemsOf } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Column } from '@/ui/layout';
import { SwitchRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/theme';
import { strings } from './strings';

function Uploading({ intake }: { intake: Intake }): ReactNode {
  const t = useStrings(strings);
  const wide = useIsWide();
  const queued = useQueue(({ entries }) => entries.length > 0);
  const wifiOnly = useQueue((queue) => queue.wifiOnly);
  const outings = useOutings();
  // On a phone the card would push the filmer's own footage, or the way to retry, off the screen.
  const hasRoom = !queued && (wide || (itemsOf(outings.data).length === 0 && !outings.isError));
  return (
    <Column gap="md">
      {queued && <QueuePanel intake={intake} />}
      <LongRecordings />
      <Skipped />
      <UnsavedRecordings />
      {hasRoom ? <ChooserCard intake={intake} /> : <ChooserButtons intake={intake} quiet={queued} />}
      <PageRow />
      {knowsNetworkKind && (
        <SwitchRow
          icon={Wifi}
          title={t.wifiOnly}
          value={wifiOnly}
          onChange={(on) => useQueue.setState({ wifiOnly: on })}
        />
      )}
    </Column>
  );
}

export function FilmScreen(): ReactNode {
  const t = useStrings(strings);
  const intake = useIntake();
  const reviewing = useDraft(({ outings }) => outings.length > 0);
  if (reviewing) return <ReviewScreen intake={intake} />;
  return (
    <Screen tab fill width="split" title={t.film}>
      <OutingList lead={<Uploading intake={intake} />} />
    </Screen>
  );
}
