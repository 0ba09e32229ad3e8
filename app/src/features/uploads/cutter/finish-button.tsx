import type { Recording } from '@surf/core/uploads/cutting';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useSpots } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice, ProgressBar } from '@/ui/feedback';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { cutMarks } from './cut-marks';
import type { LongRecording } from './store';
import { strings } from './strings';

interface Props {
  recording: LongRecording;
  opened: Recording;
  /** Told when the cutting begins, and if it stops short. */
  onBusy: (busy: boolean) => void;
}

/** Makes the cuts, and goes on to the review. */
export function FinishButton({ recording, opened, onBusy }: Props): ReactNode {
  const t = useStrings(strings);
  const spots = useSpots().data ?? [];
  const [percent, setPercent] = useState(0);
  const [failed, setFailed] = useState(false);
  const stopping = useRef<AbortController>(null);
  useEffect(() => () => stopping.current?.abort(), []);
  const { mutate: cut, isPending } = useMutation({
    async mutationFn() {
      const { signal } = (stopping.current = new AbortController());
      setFailed(false);
      setPercent(0);
      onBusy(true);
      try {
        await cutMarks({
          recording,
          opened,
          spots,
          signal,
          onProgress: (done) => setPercent(Math.floor(100 * done)),
        });
        router.dismissTo('/film');
      } catch {
        setFailed(!signal.aborted);
        onBusy(false);
      }
    },
    scope: { id: 'intake' },
    gcTime: 0,
  });
  const count = recording.marking.marks.length;
  const stop = (): void => (failed ? setFailed(false) : stopping.current?.abort());
  return (
    <>
      <Button
        kind={recording.clipId ? 'primary' : 'secondary'}
        label={recording.clipId ? t.trimDone : t.review(count)}
        disabled={count === 0 || isPending}
        style={{ flexGrow: 1 }}
        onPress={() => cut()}
      />
      {(isPending || failed) && (
        <Sheet title={t.cutting(count)} onClose={stop}>
          {failed ? (
            <Notice tone="danger" text={t.cutFailed}>
              <Button label={t.tryAgain} onPress={() => cut()} />
            </Notice>
          ) : (
            <ProgressBar label={t.cutting(count)} fraction={percent / 100} />
          )}
          <Text kind="small" color="muted">
            {t.lossless}
          </Text>
        </Sheet>
      )}
    </>
  );
}
