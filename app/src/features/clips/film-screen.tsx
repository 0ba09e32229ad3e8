import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { OutingList } from '@/features/outings';
import { useStrings } from '@/platform/i18n';
import { Column, Row } from '@/ui/layout';
import { SwitchRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/theme';
import { Chooser } from './chooser';
import { knowsNetworkKind } from './device/network';
import { QueuePanel } from './queue/queue-panel';
import { useQueue } from './queue/store';
import { useDraft } from './review/draft';
import { ReviewScreen } from './review/review-screen';
import { Skipped } from './review/skipped';
import { strings } from './strings';
import { useIntake } from './use-intake';

export function FilmScreen(): ReactNode {
  const t = useStrings(strings);
  const wide = useIsWide();
  const intake = useIntake();
  const reviewing = useDraft(({ outings }) => outings.length > 0);
  const queued = useQueue(({ entries }) => entries.length > 0);
  const wifiOnly = useQueue((queue) => queue.wifiOnly);
  if (reviewing) return <ReviewScreen intake={intake} />;

  const uploading = (
    <Column gap="md" grow={wide}>
      {queued && <QueuePanel intake={intake} />}
      <Skipped />
      <Chooser intake={intake} quiet={queued} />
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
  const Columns = wide ? Row : Column;
  return (
    <Screen tab width={wide ? 'wide' : 'narrow'} title={t.film}>
      <Columns gap={wide ? 'xxl' : 'xl'} align={wide ? 'flex-start' : 'stretch'}>
        {uploading}
        <Column grow={wide}>
          <OutingList />
        </Column>
      </Columns>
    </Screen>
  );
}
