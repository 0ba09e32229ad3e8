import { useEffect, useState, type ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { recoverRecording, type PickedFile } from './device/picker';
import { strings } from './strings';
import { useIntake } from './use-intake';

function ToReview({ file, onTaken }: { file: PickedFile; onTaken: (none: null) => void }): ReactNode {
  const { recovered } = useStrings(strings);
  const { take } = useIntake();
  useEffect(() => {
    take(Promise.resolve([file]));
    showToast(recovered);
    onTaken(null);
  }, [file, take, recovered, onTaken]);
  return null;
}

/** Puts a recording in the review when Android killed the app while the camera was making it. */
export function RecoveredRecording(): ReactNode {
  const [file, setFile] = useState<PickedFile | null>(null);
  useEffect(() => void recoverRecording().then(setFile), []);
  return file && <ToReview file={file} onTaken={setFile} />;
}
