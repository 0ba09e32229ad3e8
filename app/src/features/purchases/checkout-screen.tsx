import type { Checkout } from '@surf/core/purchases';
import { router, useLocalSearchParams } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { visitAndReturn } from '@/platform/browser';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Column, Row, Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SignedImage } from '@/ui/signed-image';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { BuyAgain } from './buy-again';
import { PurchaseRow } from './purchase-row';
import { useCheckout } from './queries';
import { ReceiptButton } from './receipt-button';
import { SaveAll } from './save-all';
import { SaveOriginal } from './save-original';
import { strings } from './strings';

function Paid({ checkout }: { checkout: Checkout }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const paid = checkout.purchases.filter(({ state }) => state === 'paid');
  const refunded = checkout.purchases.filter(({ state }) => state === 'refunded');
  const only = paid.length === 1 ? paid[0] : undefined;
  return (
    <>
      <Column>
        {paid.length > 0 && <Text kind="display">{t.paid(paid.length)}</Text>}
        <Row justify="space-between">
          <Text color="muted">{t.paidAmount(format.yen(checkout.amountJpy))}</Text>
          <ReceiptButton checkoutId={checkout.id} />
        </Row>
      </Column>
      {only && (
        <Column gap="md">
          <SignedImage url={only.thumbUrl} style={{ aspectRatio: 16 / 9, borderRadius: radius.md }} />
          <SaveOriginal clipId={only.clipId} />
          <Button
            kind="secondary"
            label={t.openStudio}
            onPress={() => router.push(`/studio/${only.clipId}`)}
          />
        </Column>
      )}
      {paid.length > 1 && <SaveAll purchases={paid} />}
      {refunded.length > 0 && (
        <Section title={t.notKept}>
          {refunded.map((purchase) => (
            <PurchaseRow
              key={purchase.id}
              purchase={purchase}
              trailing={<Text>{format.yen(purchase.amountJpy)}</Text>}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function Unpaid({ checkout }: { checkout: Checkout }): ReactNode {
  const { state, checkoutUrl } = checkout;
  const t = useStrings(strings);
  const back = (): void => router.replace('/clips');
  return state === 'pending' ? (
    <EmptyState icon={Hourglass} title={t.waiting} body={t.waitingBody}>
      <Button kind="secondary" label={t.backToPayment} onPress={() => void visitAndReturn(checkoutUrl)} />
      <Button kind="plain" label={t.backToClips} onPress={back} />
    </EmptyState>
  ) : (
    <EmptyState icon={CircleX} title={t.failed} body={t.failedBody}>
      <BuyAgain checkout={checkout} />
      <Button kind="plain" label={t.backToClips} onPress={back} />
    </EmptyState>
  );
}

export function CheckoutScreen(): ReactNode {
  const t = useStrings(strings);
  const checkout = useCheckout(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title={t.purchase}
      footer={
        checkout.data?.state === 'paid' && (
          <Button label={t.openMyClips} onPress={() => router.replace('/clips?show=mine')} />
        )
      }
    >
      <Loaded query={checkout}>
        {(data) => (data.state === 'paid' ? <Paid checkout={data} /> : <Unpaid checkout={data} />)}
      </Loaded>
    </Screen>
  );
}
