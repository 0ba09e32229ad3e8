import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { Notice } from '@/ui/feedback';
import { Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/list-row';
import { Loading } from '@/ui/states';
import type { Health } from './health';
import { strings } from './strings';
import { WorkoutRow } from './workout-row';
import { markOffered, useHealthLink, useRecentWorkouts } from './workouts';

export function HealthSection({ health }: { health: Health }): ReactNode {
  const t = useStrings(strings);
  const name = t[health.name];
  const connected = useHealthLink((link) => link.connected);
  const { data: workouts, isLoading, isError } = useRecentWorkouts();
  const { data: available } = useQuery({
    queryKey: ['health', 'available'],
    queryFn: health.isAvailable,
    networkMode: 'always',
    meta: { transient: true },
  });
  const connect = useMutation({
    mutationFn: health.askAccess,
    onSuccess: (granted) =>
      granted ? useHealthLink.setState({ connected: true }) : showToast(t.noAccess(name)),
    onError: () => showToast(t.noAccess(name)),
    meta: { showsOwnError: true },
  });
  useEffect(() => markOffered(workouts ?? []), [workouts]);
  if (!available) return null;
  return (
    <Section title={name}>
      <SwitchRow
        title={t.offerSurfs}
        detail={t.offerSurfsDetail}
        value={connected}
        onChange={(on) => (on ? connect.mutate() : useHealthLink.setState({ connected: false }))}
      />
      {connected && (
        <>
          {isLoading && <Loading />}
          {isError && <Notice tone="warning" text={t.noAccess(name)} />}
          {workouts?.length === 0 && !isError && <Notice text={t.noWorkouts(name)} />}
          {workouts?.map((workout) => (
            <WorkoutRow key={workout.id} workout={workout} />
          ))}
        </>
      )}
    </Section>
  );
}
