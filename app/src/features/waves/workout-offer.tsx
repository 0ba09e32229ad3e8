import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { strings } from './strings';
import { WorkoutRow } from './workout-row';
import { markOffered, useHealthLink, useRecentWorkouts } from './workouts';

/** Offers each new surf in the phone's health store once, when the app opens with a signal. */
export function WorkoutOffer(): ReactNode {
  const t = useStrings(strings);
  const { connected, offered } = useHealthLink();
  const online = useIsOnline();
  const listedThere = usePathname() === '/import';
  const fresh = useRecentWorkouts().data?.filter(({ id }) => !offered.includes(id)) ?? [];
  if (!connected || !online || listedThere || fresh.length === 0) return null;
  const close = (): void => markOffered(fresh);
  return (
    <Sheet title={t.newSurfs(fresh.length)} onClose={close}>
      <Text color="muted">{t.newSurfsBody}</Text>
      {fresh.map((workout) => (
        <WorkoutRow key={workout.id} workout={workout} onOpen={close} />
      ))}
    </Sheet>
  );
}
