import { DAY_MS, fromWallClock, JST, localDay, plusMs } from '@surf/core/common';
import type { Place } from '@surf/core/filmers';
import { daySchema } from '@surf/core/matches';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { SpotField } from '@/features/spots';
import { queries } from '@/platform/api';
import { errorMessage } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { Button } from '@/ui/button';
import { ClockField } from '@/ui/clock-field';
import { ClockSpanField } from '@/ui/clock-span-field';
import { Notice } from '@/ui/feedback';
import { Sheet } from '@/ui/sheet';
import { refreshFilmers } from '../queries';
import { strings } from './strings';

export interface PlanStart {
  spot?: Place;
  day?: string;
}

export function PlanSheet({ start, onClose }: { start: PlanStart; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const [id] = useState(newId);
  const [spot, setSpot] = useState(start.spot);
  const [day, setDay] = useState(
    () => start.day ?? localDay(plusMs(new Date(), DAY_MS), spot?.timeZone ?? JST),
  );
  const [span, setSpan] = useState({ start: '07:00', end: '09:00' });
  const [tried, setTried] = useState(false);
  const save = useMutation(
    queries.filmers.plan.mutationOptions({
      meta: { showsOwnError: true },
      onSuccess: () => refreshFilmers().then(onClose),
    }),
  );
  const hasTimes = daySchema.safeParse(day).success && span.start !== '' && span.end !== '';
  function submit(): void {
    setTried(true);
    if (!spot || !hasTimes) return;
    const at = (clock: string): string => fromWallClock(`${day}T${clock}`, spot.timeZone).toISOString();
    save.mutate({ id, spotId: spot.id, times: { startAt: at(span.start), endAt: at(span.end) } });
  }
  const problem = tried && !hasTimes ? t.chooseTimes : save.error && errorMessage(save.error);
  return (
    <Sheet title={t.addPlan} onClose={onClose}>
      <SpotField spotId={spot?.id ?? null} error={tried && !spot ? t.chooseSpot : null} onChange={setSpot} />
      <ClockField mode="date" label={t.day} value={day} onChange={setDay} />
      <ClockSpanField value={span} onChange={(part) => setSpan({ ...span, ...part })} />
      {problem && <Notice tone="danger" text={problem} />}
      <Button label={t.savePlan} busy={save.isPending} onPress={submit} />
    </Sheet>
  );
}
