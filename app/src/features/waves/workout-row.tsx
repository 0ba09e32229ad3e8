import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { Workout } from './health';
import { OutcomeNotice } from './outcome-notice';
import { sendWorkout } from './send-track';
import { strings } from './strings';

export function WorkoutRow({ workout, onOpen }: { workout: Workout; onOpen?: () => void }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { data: outcome, isPending, mutate } = useMutation({ mutationFn: sendWorkout });
  const done = outcome && 'imported' in outcome;
  return (
    <Column gap="sm">
      <ListRow
        title={format.day(workout.startAt)}
        detail={`${format.time(workout.startAt)}–${format.time(workout.endAt)}`}
        trailing={
          !done && (
            <Button kind="secondary" label={t.import} busy={isPending} onPress={() => mutate(workout.id)} />
          )
        }
      />
      {outcome && <OutcomeNotice outcome={outcome} onOpen={onOpen} />}
    </Column>
  );
}
