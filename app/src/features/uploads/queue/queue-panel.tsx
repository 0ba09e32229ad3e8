import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Notice, ProgressBar, Stat } from '@/ui/feedback';
import { Card, Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { canChooseFolder, chooseFolder } from '../device/picker';
import type { Intake } from '../use-intake';
import { cancel } from './actions';
import { Finished } from './finished';
import { QueueRow } from './queue-row';
import { bytesOfQueue, isOpen, isUnsent, useProgress, useQueue } from './store';
import { strings } from './strings';

const ROWS_IN_PANEL = 3;

/** The queue at a glance, with the clips that need attention or are moving now. */
export function QueuePanel({ intake }: { intake: Intake }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { entries, paused } = useQueue();
  const { clips, secondsLeft, waitingFor, pocket } = useProgress();
  const [sheet, setSheet] = useState<'all' | 'stop' | null>(null);
  const close = (): void => setSheet(null);

  const verified = entries.filter(({ stage }) => stage === 'verified');
  if (verified.length === entries.length) return <Finished />;
  if (waitingFor === 'tab') return <Notice title={t.otherTab} text={t.otherTabBody} />;

  const unsent = entries.filter(isUnsent);
  const failed = entries.filter(({ stage }) => stage === 'failed');
  const counted = entries.filter(({ stage }) => stage !== 'failed');
  const missing = unsent.filter(({ clip }) => clips[clip.id]?.activity === 'missing').length;
  const { sentBytes, totalBytes } = bytesOfQueue(entries, clips);
  const turn = new Map(Object.keys(clips).map((id, index) => [id, index]));
  const upcoming = [...unsent].sort((a, b) => (turn.get(a.clip.id) ?? 0) - (turn.get(b.clip.id) ?? 0));
  const idle =
    paused || unsent.every((entry) => entry.paused || clips[entry.clip.id]?.activity === 'missing');

  function title(): string {
    if (!entries.some(isOpen)) return t.stopped;
    if (unsent.length > 0 && idle) return t.paused;
    if (waitingFor && waitingFor !== 'tab') return t.waitingFor[waitingFor];
    return unsent.length > 0 ? t.uploading : t.verifying;
  }

  return (
    <Card>
      <Row>
        <Column grow>
          <Text kind="title" role="status">
            {title()}
          </Text>
          <Text kind="small" color="muted">
            {format.bytes(sentBytes)} / {format.bytes(totalBytes)}
          </Text>
        </Column>
        {unsent.length > missing && (
          <IconButton
            kind={paused ? 'primary' : 'secondary'}
            icon={paused ? Play : Pause}
            label={paused ? t.resumeAll : t.pauseAll}
            onPress={() => useQueue.setState({ paused: !paused })}
          />
        )}
      </Row>
      <ProgressBar label={t.uploading} fraction={sentBytes / (totalBytes || 1)} />
      <Row wrap style={{ columnGap: space.xl }}>
        <Stat
          label={t.watchable}
          value={`${counted.filter(({ watchable }) => watchable).length} / ${entries.length}`}
        />
        <Stat label={t.verified} value={`${verified.length} / ${entries.length}`} />
        {secondsLeft !== null && <Stat label={t.timeLeft} value={t.duration(secondsLeft)} />}
      </Row>
      {missing > 0 ? (
        <Notice tone="warning" icon={FolderOpen} title={t.missingTitle} text={t.missingBody(missing)}>
          <Button
            label={canChooseFolder ? t.sameFolder : t.sameVideos}
            onPress={() => intake.take(chooseFolder())}
          />
        </Notice>
      ) : (
        <Column>
          {[...failed.slice(0, ROWS_IN_PANEL), ...upcoming.slice(0, ROWS_IN_PANEL)].map((entry) => (
            <QueueRow key={entry.clip.id} entry={entry} />
          ))}
        </Column>
      )}
      {pocket && <Text kind="small">{t.pocket[pocket]}</Text>}
      <Text kind="small" color="muted">
        {t.keep}
      </Text>
      <Row wrap justify="space-between">
        <Button kind="plain" label={t.showAll(entries.length)} onPress={() => setSheet('all')} />
        {unsent.length > 0 ? (
          <Button kind="plain" label={t.stopAll} onPress={() => setSheet('stop')} />
        ) : (
          failed.length > 0 && <Button kind="plain" label={t.clearFailed} onPress={() => cancel(failed)} />
        )}
      </Row>
      {sheet === 'all' && (
        <Sheet fill title={t.queue} onClose={close}>
          <FlatList
            data={[
              ...failed,
              ...upcoming,
              ...entries.filter(({ stage }) => stage === 'checking'),
              ...verified,
            ]}
            keyExtractor={({ clip }) => clip.id}
            windowSize={3}
            renderItem={({ item }) => <QueueRow entry={item} />}
          />
        </Sheet>
      )}
      {sheet === 'stop' && (
        <ConfirmSheet
          title={t.stopTitle}
          body={t.stopBody}
          action={t.stopAll}
          onConfirm={() => {
            cancel([...unsent, ...failed]);
            close();
          }}
          onClose={close}
        />
      )}
    </Card>
  );
}
