import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Notice } from '@/ui/feedback';
import { openCutter } from './open';
import { closeRecording, isCut, lengthOf, nameOf, useCutter, type LongRecording } from './store';
import { strings } from './strings';

function Waiting({ recording }: { recording: LongRecording }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [closing, setClosing] = useState(false);
  const { marks } = recording.marking;
  const uncut = marks.filter(({ fingerprint }) => !fingerprint).length;
  const lengthS = lengthOf(recording);
  return (
    <Notice
      icon={Scissors}
      title={[nameOf(recording), lengthS > 0 && format.length(lengthS)].filter(Boolean).join(' · ')}
      text={uncut > 0 ? t.waitingMarks(uncut) : marks.length > 0 ? t.alreadyCut(marks.length) : t.tooLong}
    >
      <Button
        kind="secondary"
        label={marks.length > 0 ? t.carryOn : t.title}
        onPress={() => openCutter(recording.id)}
      />
      <Button
        kind="plain"
        label={t.putAway}
        onPress={() => (uncut > 0 ? setClosing(true) : closeRecording(recording))}
      />
      {closing && (
        <ConfirmSheet
          title={t.putAwayTitle}
          body={t.putAwayBody}
          action={t.putAway}
          onConfirm={() => closeRecording(recording)}
          onClose={() => setClosing(false)}
        />
      )}
    </Notice>
  );
}

/** The recordings that were chosen and are too long to be clips. `uncutOnly` leaves out those that are dealt with. */
export function LongRecordings({ uncutOnly }: { uncutOnly?: boolean }): ReactNode {
  return useCutter(({ recordings }) => recordings)
    .filter((recording) => !recording.clipId && !(uncutOnly && isCut(recording)))
    .map((recording) => <Waiting key={recording.id} recording={recording} />);
}
