import type { Offer } from '@surf/core/matches';
import { fromClockTimes, manualSessionProblem, sessionProblems } from '@surf/core/sessions';
import type { Spot } from '@surf/core/spots';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { addSession, guessTimes, useOverlapping } from '@/features/sessions';
import { useSpot } from '@/features/spots';
import { trueNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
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
  const span = times.start && times.end ? fromClockTimes(times, spot.timeZone) : null;
  const other = useOverlapping(span, spot.timeZone);
  const otherSpot = useSpot(other?.spotId);
  const format = useFormat();
  const edit = (id: string): void => {
    onClose();
    router.push(`/sessions/${id}/edit`);
  };
  const add = (): void => {
    if (!span) return setError(sessionProblems.end_before_start[locale]);
    const { startAt, endAt } = span;
    const problem = manualSessionProblem(startAt, endAt, trueNow());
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
      {other && (
        <Notice
          tone="warning"
          text={t.overlaps(otherSpot?.label ?? '', format.time(other.startAt, otherSpot?.timeZone))}
        >
          <Button kind="plain" label={t.editOther} onPress={() => edit(other.id)} />
        </Notice>
      )}
      <Button label={other ? t.addAnyway : t.addToLog} onPress={add} />
    </Sheet>
  );
}
