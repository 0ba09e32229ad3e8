import type { ClipCard } from '@surf/core/clips';
import { MAX_REPORT_NOTE, reportReasonSchema, type ReportReason } from '@surf/core/safety';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { queueWrite } from '@/platform/outbox';
import { showToast } from '@/platform/toast';
import { Button, IconButton } from '@/ui/button';
import { TextField } from '@/ui/field';
import { useFilmerName } from '@/ui/filmer-name';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { CLIP_LISTS, setBlocked } from './hidden';
import { strings } from './strings';

function NoteStep({
  clipId,
  reason,
  onDone,
}: {
  clipId: string;
  reason: ReportReason;
  onDone: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const [note, setNote] = useState('');
  const send = (): void => {
    queueWrite(
      'safety.report',
      { id: newId(), clipId, reason, note },
      { label: t.reportLabel, refresh: CLIP_LISTS },
    );
    showToast(reason === 'purchase_problem' ? t.purchaseReported : t.reported);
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

export function BlockRow({ filmer, onDone }: Pick<ClipCard, 'filmer'> & { onDone: () => void }): ReactNode {
  const t = useStrings(strings);
  const name = useFilmerName()(filmer);
  const block = (): void => {
    setBlocked(filmer.id, true, t.block(name));
    showToast(t.didBlock(name), {
      label: t.undo,
      run: () => setBlocked(filmer.id, false, t.unblockName(name)),
    });
    onDone();
  };
  return <ListRow icon={Ban} title={t.block(name)} detail={t.blockDetail} onPress={block} />;
}

/** The content of a sheet: the reasons to report a clip, and blocking its filmer. */
export function ReportOrBlock({
  clip,
  onDone,
}: {
  clip: ClipCard & { owned: boolean };
  onDone: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const [reason, setReason] = useState<ReportReason | null>(null);
  if (reason) {
    return (
      <>
        <NoteStep clipId={clip.id} reason={reason} onDone={onDone} />
        <Button kind="plain" label={t.otherReason} onPress={() => setReason(null)} />
      </>
    );
  }
  return (
    <View>
      {reportReasonSchema.options
        .filter((option) => clip.owned || option !== 'purchase_problem')
        .map((option) => (
          <ListRow key={option} icon={Flag} title={t.reasons[option]} onPress={() => setReason(option)} />
        ))}
      <BlockRow filmer={clip.filmer} onDone={onDone} />
    </View>
  );
}

/** For wherever a bought clip is shown, withdrawn or not. */
export function ReportPurchase({ clipId }: { clipId: string }): ReactNode {
  const t = useStrings(strings);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon={Flag} label={t.purchaseProblem} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t.purchaseProblem} onClose={close}>
          <NoteStep clipId={clipId} reason="purchase_problem" onDone={close} />
        </Sheet>
      )}
    </>
  );
}
