import { JST } from '@surf/core/common';
import type { Checkout } from '@surf/core/purchases';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt-japanese-yen';
import type { ReactNode } from 'react';
import { ReportPurchase } from '@/features/safety';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { RowThumbsSkeleton } from '@/ui/row-thumb';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/theme';
import { PurchaseRow } from './purchase-row';
import { ReceiptButton } from './receipt-button';
import { strings } from './strings';

function Order({ checkout: { id, amountJpy, paidAt, purchases } }: { checkout: Checkout }): ReactNode {
  const format = useFormat();
  return (
    <Column>
      <Row>
        <Column grow>
          <Text kind="label" color="muted">
            {paidAt && format.day(paidAt, JST)}
          </Text>
          <Text kind="title">{format.yen(amountJpy)}</Text>
        </Column>
        <ReceiptButton checkoutId={id} />
      </Row>
      {purchases.map((purchase) => (
        <PurchaseRow
          key={purchase.id}
          purchase={purchase}
          trailing={
            <>
              <Text
                color="muted"
                style={purchase.state === 'refunded' && { textDecorationLine: 'line-through' }}
              >
                {format.yen(purchase.amountJpy)}
              </Text>
              <Column style={{ width: TARGET }}>
                {purchase.state === 'paid' && <ReportPurchase clipId={purchase.clipId} />}
              </Column>
            </>
          }
        />
      ))}
    </Column>
  );
}

export function HistoryScreen(): ReactNode {
  const t = useStrings(strings);
  const history = useInfiniteQuery(
    queries.purchases.history.infiniteOptions({
      ...byCursor,
      input: (cursor: string | undefined) => ({ cursor, limit: 20 }),
    }),
  );
  return (
    <Screen fill title={t.history}>
      <PagedList
        query={history}
        data={itemsOf(history.data)}
        contentContainerStyle={{ flexGrow: 1, gap: space.xl, padding: space.lg }}
        renderItem={({ item }) => <Order checkout={item} />}
        ListEmptyComponent={
          <Loaded query={history} skeleton={<RowThumbsSkeleton />}>
            {() => (
              <EmptyState icon={Receipt} title={t.noHistory} body={t.noHistoryBody}>
                <Button kind="secondary" label={t.findClips} onPress={() => router.navigate('/clips')} />
              </EmptyState>
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
