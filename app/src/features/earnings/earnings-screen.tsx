import type { Earnings, OutingEarnings, Payout, Sale } from '@surf/core/earnings';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Landmark from 'lucide-react-native/icons/landmark';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { byCursor, queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { Column, Split } from '@/ui/layout';
import { RowThumbsSkeleton } from '@/ui/row-thumb';
import { Screen } from '@/ui/screen';
import { Bone, Skeleton } from '@/ui/skeleton';
import { SplitList } from '@/ui/split-list';
import { EmptyState, Loaded } from '@/ui/states';
import { radius, space, TARGET } from '@/ui/theme';
import { Balance } from './balance';
import { Chart } from './chart';
import { Details } from './details';
import { refreshEarnings } from './queries';
import { OutingRow, PayoutRow, SaleRow } from './rows';
import { strings } from './strings';

const paged = { ...byCursor, input: (cursor: string | undefined) => ({ cursor }) };

function rowOf(item: Sale | OutingEarnings | Payout): ReactElement {
  if ('shareJpy' in item) return <SaleRow sale={item} />;
  return 'filmedAt' in item ? <OutingRow outing={item} /> : <PayoutRow payout={item} />;
}

function Books({ earnings }: { earnings: Earnings }): ReactNode {
  const t = useStrings(strings);
  const [shown, setShown] = useState<'sales' | 'outings' | 'payouts'>('sales');
  const sales = useInfiniteQuery(queries.earnings.sales.infiniteOptions(paged));
  const outings = useInfiniteQuery(
    queries.earnings.outings.infiniteOptions({ ...paged, enabled: shown === 'outings' }),
  );
  const payouts = useInfiniteQuery(queries.earnings.payouts.infiniteOptions(paged));
  return (
    <SplitList<Sale | OutingEarnings | Payout>
      lead={
        <Column gap="xl">
          <Balance earnings={earnings} />
          {earnings.years.length > 0 && <Chart earnings={earnings} />}
          <Details earnings={earnings} />
        </Column>
      }
      heading={
        <Segmented
          label={t.activity}
          value={shown}
          onChange={setShown}
          options={[
            { value: 'sales', label: t.sales },
            { value: 'outings', label: t.outings },
            { value: 'payouts', label: t.payouts },
          ]}
        />
      }
      query={{ sales, outings, payouts }[shown]}
      row={rowOf}
      skeleton={<RowThumbsSkeleton />}
      empty={
        shown !== 'payouts' ? (
          <EmptyState icon={JapaneseYen} title={t.noSales} body={t.noSalesBody}>
            <Button kind="secondary" label={t.film} onPress={() => router.navigate('/film')} />
          </EmptyState>
        ) : (
          <EmptyState icon={Landmark} title={t.noPayouts} body={t.noPayoutsBody} />
        )
      }
    />
  );
}

const BooksSkeleton = (): ReactNode => (
  <Skeleton style={{ padding: space.lg, paddingTop: space.sm }}>
    <Split>
      <Column gap="lg">
        <Bone width="50%" height={68} />
        <Bone height={45} />
        <Bone height={TARGET} borderRadius={radius.md} />
      </Column>
      <Bone height={TARGET} borderRadius={radius.md} />
    </Split>
  </Skeleton>
);

export function EarningsScreen(): ReactNode {
  const t = useStrings(strings);
  const summary = useQuery(
    queries.earnings.summary.queryOptions({
      // The provider's verdict on a new account can arrive just after the filmer is back.
      refetchInterval: ({ state }) => state.data?.payoutAccount === 'incomplete' && 10_000,
    }),
  );
  // Tabs stay mounted, so coming back to this one would otherwise show old figures.
  useFocusEffect(useCallback(() => void refreshEarnings(), []));
  return (
    <Screen tab fill width="split" title={t.earnings}>
      <Loaded query={summary} skeleton={<BooksSkeleton />}>
        {(earnings) => <Books earnings={earnings} />}
      </Loaded>
    </Screen>
  );
}
