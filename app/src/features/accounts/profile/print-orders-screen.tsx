import { JST } from '@surf/core/common';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Badge, Notice } from '@/ui/feedback';
import { ListRow } from '@/ui/list-row';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { strings } from './strings';

export function PrintOrdersScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const orders = useInfiniteQuery(
    queries.profile.printOrders.infiniteOptions({
      ...byCursor,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  const items = itemsOf(orders.data);
  return (
    <Screen fill title={t.printOrders}>
      <Loaded query={orders}>
        {() => (
          <PagedList
            query={orders}
            data={items}
            ListHeaderComponent={items.length > 0 ? <Notice text={t.printsEnded} /> : undefined}
            ListEmptyComponent={
              <EmptyState icon={Printer} title={t.noPrintOrders} body={t.printsEnded}>
                <Button kind="secondary" label={t.frames} onPress={() => router.push('/frames')} />
              </EmptyState>
            }
            renderItem={({ item }) => (
              <ListRow
                title={item.product}
                detail={`${format.day(item.createdAt, JST)} · ${t.order(item.reference)}`}
                trailing={
                  <View style={{ maxWidth: '40%' }}>
                    <Badge label={t.orderState(item.state)} />
                  </View>
                }
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
