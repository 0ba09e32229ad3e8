import type { Page } from '@surf/core/common';
import type { Earnings, Payout, Sale } from '@surf/core/earnings';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Landmark from 'lucide-react-native/icons/landmark';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { space, useIsWide } from '@/ui/theme';
import { Balance } from './balance';
import { Details } from './details';
import { refreshEarnings } from './queries';
import { PayoutRow, SaleRow } from './rows';
import { strings } from './strings';
import { Weeks } from './weeks';

const paged = { ...byCursor, input: (cursor: string | undefined) => ({ cursor }) };

/** Sales or payouts, under `header`. */
function Activity({ header }: { header?: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const [shown, setShown] = useState<'sales' | 'payouts'>('sales');
  const sales = useInfiniteQuery(queries.earnings.sales.infiniteOptions(paged));
  const payouts = useInfiniteQuery(queries.earnings.payouts.infiniteOptions(paged));
  const list = { sales, payouts }[shown];
  const empty =
    shown === 'sales' ? (
      <EmptyState icon={JapaneseYen} title={t.noSales} body={t.noSalesBody}>
        <Button kind="secondary" label={t.film} onPress={() => router.navigate('/film')} />
      </EmptyState>
    ) : (
      <EmptyState icon={Landmark} title={t.noPayouts} body={t.noPayoutsBody} />
    );
  return (
    <PagedList
      query={list}
      style={styles.pane}
      contentContainerStyle={styles.content}
      data={itemsOf<Sale | Payout>(list.data)}
      renderItem={({ item }) => ('shareJpy' in item ? <SaleRow sale={item} /> : <PayoutRow payout={item} />)}
      ListEmptyComponent={<Loaded<{ pages: Page<unknown>[] }> query={list}>{() => empty}</Loaded>}
      ListHeaderComponent={
        <Column gap="xl" style={{ paddingBottom: space.sm }}>
          {header}
          <Segmented
            label={t.activity}
            value={shown}
            onChange={setShown}
            options={[
              { value: 'sales', label: t.sales },
              { value: 'payouts', label: t.payouts },
            ]}
          />
        </Column>
      }
    />
  );
}

function Overview({ earnings }: { earnings: Earnings }): ReactNode {
  return (
    <Column gap="xl">
      <Balance earnings={earnings} />
      {earnings.years.length > 0 && <Weeks weeks={earnings.weeks} />}
      <Details earnings={earnings} />
    </Column>
  );
}

export function EarningsScreen(): ReactNode {
  const t = useStrings(strings);
  const wide = useIsWide();
  const summary = useQuery(
    queries.earnings.summary.queryOptions({
      // The provider's verdict on a new account can arrive just after the filmer is back.
      refetchInterval: ({ state }) => state.data?.payoutAccount === 'incomplete' && 10_000,
    }),
  );
  // Tabs stay mounted, so coming back to this one would otherwise show old figures.
  useFocusEffect(useCallback(() => void refreshEarnings(), []));
  return (
    <Screen tab fill width={wide ? 'wide' : 'narrow'} title={t.earnings}>
      <Loaded query={summary}>
        {(earnings) =>
          wide ? (
            <Row grow align="stretch" gap="xl">
              <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
                <Overview earnings={earnings} />
              </ScrollView>
              <Activity />
            </Row>
          ) : (
            <Activity header={<Overview earnings={earnings} />} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.sm },
});
