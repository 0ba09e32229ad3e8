import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { showToast } from '@/platform/toast';
import { deliver, followCheckout, useOwed } from './delivery';
import { useCheckout } from './queries';
import { strings } from './strings';

function CheckoutWatcher({ id }: { id: string }): ReactNode {
  const t = useStrings(strings);
  const checkout = useCheckout(id).data;
  const path = `/checkout/${id}` as const;
  const onItsScreen = usePathname() === path;
  useEffect(() => {
    const count = checkout ? followCheckout(checkout) : 0;
    if (count > 0 && !onItsScreen)
      showToast(t.arrived(count), { label: t.view, run: () => router.navigate(path) });
  }, [checkout, onItsScreen, path, t]);
  return null;
}

function resume(): void {
  for (const clipId of useOwed.getState().clipIds) void deliver(clipId);
}

/** Delivers what was bought, on whichever screen the user is and whenever the app opens. */
export function Deliveries(): ReactNode {
  const checkouts = useOwed((owed) => owed.checkouts);
  const online = useIsOnline();
  useEffect(() => {
    if (!online) return;
    resume();
    const watch = AppState.addEventListener('change', (state) => state === 'active' && resume());
    return () => watch.remove();
  }, [online]);
  return checkouts.map(({ id }) => <CheckoutWatcher key={id} id={id} />);
}
