import type { Checkout } from '@surf/core/purchases';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Notice } from '@/ui/feedback';
import { Bone, Skeleton } from '@/ui/skeleton';
import { Loaded } from '@/ui/states';
import { radius, TARGET } from '@/ui/theme';
import { PayButton } from './buy-button';
import { strings } from './strings';

/** Offers a failed checkout's clips again, at what they cost now. */
export function BuyAgain({ checkout }: { checkout: Checkout }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const clipIds = checkout.purchases.map(({ clipId }) => clipId);
  const quote = useQuery(
    queries.purchases.quote.queryOptions({
      input: { clipIds },
      staleTime: 0,
      gcTime: 0,
      meta: { transient: true },
    }),
  );
  if (isRefusal(quote.error)) return <Notice tone="warning" text={quote.error.message} />;
  const skeleton = (
    <Skeleton>
      <Bone width={200} height={TARGET} borderRadius={radius.md} />
    </Skeleton>
  );
  return (
    <Loaded query={quote} skeleton={skeleton}>
      {({ amountJpy }) => (
        <>
          {amountJpy !== checkout.amountJpy && (
            <Notice
              tone="warning"
              text={t.priceChanged(format.yen(checkout.amountJpy), format.yen(amountJpy))}
            />
          )}
          <PayButton clipIds={clipIds} amountJpy={amountJpy} />
        </>
      )}
    </Loaded>
  );
}
