import type { ProductId, Store } from '@surf/core/art';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/accounts';
import { errorMessage } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { Button } from '@/ui/button';
import { Badge, Notice } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { CleanupRow } from './cleanups';
import { RECOVERY_KEY } from './pack-recovery';
import type { PackStore } from './pack-store';
import { buyPack, chooseStore } from './packs';
import { artStrings } from './strings';

function Packs({ store, onBought }: { store: PackStore; onBought: () => void }): ReactNode {
  const t = useStrings(artStrings);
  const userId = useAccount().data?.id;
  const offers = useQuery({
    queryKey: ['pack-offers', store.name],
    queryFn: () => store.offers(),
    meta: { transient: true },
  });
  const purchase = useMutation({
    mutationFn: (order: { productId: ProductId; userId: string }) =>
      buyPack(store, order.productId, order.userId),
    onSuccess: (outcome) => outcome === 'settled' && onBought(),
    onError: () => void queryClient.invalidateQueries({ queryKey: RECOVERY_KEY }),
    meta: { showsOwnError: true },
  });
  return (
    <Column gap="md">
      {store.name === 'stand-in' && <Badge tone="warning" label={t.testStore} />}
      <Loaded query={offers}>
        {(list) =>
          list.map(({ productId, tries, price }) => (
            <Row key={productId} wrap justify="space-between">
              <Text kind="title">{t.tries(tries)}</Text>
              <Button
                label={t.buyFor(price)}
                aria-label={`${t.tries(tries)}, ${t.buyFor(price)}`}
                busy={purchase.isPending && purchase.variables.productId === productId}
                disabled={purchase.isPending || !userId}
                onPress={() => userId && purchase.mutate({ productId, userId })}
                style={{ minWidth: 172 }}
              />
            </Row>
          ))
        }
      </Loaded>
      {purchase.data === 'pending' && <Notice text={t.pending} />}
      {purchase.error && <Notice tone="danger" text={errorMessage(purchase.error)} />}
      <Text kind="small" color="muted">
        {t.packTerms}
      </Text>
    </Column>
  );
}

interface Props {
  left: number;
  stores: Store[];
  onClose: () => void;
}

export function MoreTriesSheet({ left, stores, onClose }: Props): ReactNode {
  const t = useStrings(artStrings);
  const store = chooseStore(stores);
  const openNotice = (): void => {
    onClose();
    router.push('/legal/notice');
  };
  return (
    <Sheet title={left === 0 ? t.noTries : t.moreTries} onClose={onClose}>
      <CleanupRow onLeave={onClose} />
      {store ? (
        <Column>
          <Packs store={store} onBought={onClose} />
          <Button kind="plain" label={t.legalNotice} onPress={openNotice} />
        </Column>
      ) : (
        <Notice text={t.noStore} />
      )}
    </Sheet>
  );
}
