import { totalJpy, type Priced } from '@surf/core/purchases';
import { useMutation } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/platform/api';
import { visitAndReturn } from '@/platform/browser';
import { channel } from '@/platform/channel';
import { isRefusal } from '@/platform/errors';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { queryClient } from '@/platform/query-client';
import { Button } from '@/ui/button';
import { awaitCheckout } from './delivery';
import { rememberOrigin } from './origins';
import { strings } from './strings';

/** Buys these clips in one checkout, at the total shown. The payment page shows the terms of sale. */
export function PayButton({ clipIds, amountJpy }: { clipIds: string[]; amountJpy: number }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const path = usePathname();
  const buy = useMutation({
    async mutationFn() {
      const { id, checkoutUrl } = await api.purchases.startCheckout({
        id: newId(),
        clipIds,
        amountJpy,
        channel,
      });
      awaitCheckout(id);
      rememberOrigin(id, path);
      await visitAndReturn(checkoutUrl);
      router.navigate(`/checkout/${id}`);
    },
    // A refusal means that what is on screen is stale: a price changed or a clip went.
    onError: (error) => isRefusal(error) && queryClient.invalidateQueries(),
  });
  return (
    <Button
      label={t.buy(clipIds.length, format.yen(amountJpy))}
      busy={buy.isPending}
      onPress={() => buy.mutate()}
    />
  );
}

export const BuyButton = ({ clips }: { clips: Priced[] }): ReactNode => (
  <PayButton clipIds={clips.map(({ id }) => id)} amountJpy={totalJpy(clips)} />
);
