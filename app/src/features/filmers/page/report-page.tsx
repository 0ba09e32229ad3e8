import { pageReportReasonSchema, type FilmerPage, type PageReportReason } from '@surf/core/filmers';
import { MAX_REPORT_NOTE } from '@surf/core/safety';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { BlockRow } from '@/features/safety';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { queueWrite } from '@/platform/outbox';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { strings } from './strings';

/** The content of a sheet. */
export function ReportPage({
  filmer,
  onDone,
}: Pick<FilmerPage, 'filmer'> & { onDone: () => void }): ReactNode {
  const t = useStrings(strings);
  const [reason, setReason] = useState<PageReportReason | null>(null);
  const [note, setNote] = useState('');
  if (!reason) {
    return (
      <Column>
        {pageReportReasonSchema.options.map((option) => (
          <ListRow key={option} icon={Flag} title={t.reasons[option]} onPress={() => setReason(option)} />
        ))}
        <BlockRow filmer={filmer} onDone={onDone} />
      </Column>
    );
  }
  const send = (): void => {
    queueWrite(
      'filmers.report',
      { id: newId(), filmerId: filmer.id, reason, note },
      { label: t.send, refresh: [] },
    );
    showToast(t.reported);
    onDone();
  };
  return (
    <>
      <Text kind="strong">{t.reasons[reason]}</Text>
      <TextField
        label={t.note}
        hint={t.anonymous}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REPORT_NOTE}
        multiline
        style={{ minHeight: 104, textAlignVertical: 'top' }}
      />
      <Button label={t.send} onPress={send} />
    </>
  );
}
