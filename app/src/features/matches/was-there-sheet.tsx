import type { Offer } from '@surf/core/matches';
import { fromClockTimes, manualSessionProblem, sessionProblems } from '@surf/core/sessions';
import type { Spot } from '@surf/core/spots';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { addSession, guessTimes } from '@/features/sessions';
import { useLocale, useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { ClockSpanField } from '@/ui/clock-span-field';
import { Notice } from '@/ui/feedback';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { strings } from './strings';

interface Props {
  spot: Spot;
  day: string;
  /** The day's first clip, whose time is the first guess at the session's. */
  first: Offer | undefined;
  onClose: () => void;
}

export function WasThereSheet({ spot, day, first, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const [error, setError] = useState<string | null>(null);
  const [times, setTimes] = useState(() => guessTimes({ day, startAt: first?.recordedStart }, spot.timeZone));
  const add = (): void => {
    const { startAt, endAt } = fromClockTimes(times, spot.timeZone);
    const problem =
      times.start && times.end ? manualSessionProblem(startAt, endAt, new Date()) : 'end_before_start';
    if (problem) return setError(sessionProblems[problem][locale]);
    addSession({
      spotId: spot.id,
      startAt: startAt.toISOString(),
      endAt: endAt.toISOString(),
      rating: null,
      note: '',
    });
    showToast(t.added, { label: t.show, run: () => router.navigate('/clips') });
    onClose();
  };
  return (
    <Sheet title={t.wasThere} onClose={onClose}>
      <Text color="muted">{t.wasThereBody}</Text>
      <ClockSpanField value={times} onChange={(part) => setTimes({ ...times, ...part })} />
      {error ? <Notice tone="danger" text={error} /> : null}
      <Button label={t.addToLog} onPress={add} />
    </Sheet>
  );
}
