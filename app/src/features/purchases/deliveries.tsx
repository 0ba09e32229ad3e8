import { useEffect, type ReactNode } from 'react';
import { useIsOnline } from '@/platform/query-client';
import { closeCheckout, deliver, useOwed } from './delivery';
import { useCheckout } from './queries';

function CheckoutWatcher({ id }: { id: string }): ReactNode {
  const checkout = useCheckout(id).data;
  useEffect(() => {
    if (checkout && checkout.state !== 'pending') closeCheckout(checkout);
  }, [checkout]);
  return null;
}

/** Delivers what was bought, on whichever screen the user is and whenever the app opens. */
export function Deliveries(): ReactNode {
  const checkoutIds = useOwed((owed) => owed.checkoutIds);
  const online = useIsOnline();
  useEffect(() => {
    if (online) for (const clipId of useOwed.getState().clipIds) void deliver(clipId);
  }, [online]);
  return checkoutIds.map((id) => <CheckoutWatcher key={id} id={id} />);
}
