import type { Checkout, Purchase } from '@surf/core/purchases';
import { SAME_SURF_MS } from '@surf/core/studio';
import { router, useLocalSearchParams } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Maximize from 'lucide-react-native/icons/maximize';
import { Suspense, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Wave } from '@/features/studio/player';
import { MakeReel } from '@/features/studio/reels';
import { visitAndReturn } from '@/platform/browser';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { Column, Row, Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SignedImage } from '@/ui/signed-image';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { overFootage, radius, space } from '@/ui/theme';
import { BuyAgain } from './buy-again';
import { useOrigin } from './origins';
import { PurchaseRow } from './purchase-row';
import { useCheckout } from './queries';
import { ReceiptButton } from './receipt-button';
import { SaveAll } from './save-all';
import { SaveOriginal } from './save-original';
import { strings } from './strings';

function Playing({ purchase: { clipId, thumbUrl } }: { purchase: Purchase }): ReactNode {
  const t = useStrings(strings);
  const height = Math.max(200, Math.min(440, useWindowDimensions().height * 0.4));
  return (
    <View style={[styles.wave, { height }]}>
      <SignedImage url={thumbUrl} blurRadius={24} style={StyleSheet.absoluteFill} />
      <Suspense>
        <Wave clipId={clipId} />
      </Suspense>
      <IconButton
        kind="secondary"
        icon={Maximize}
        label={t.watch}
        onPress={() => router.push(`/watch/${clipId}`)}
        style={styles.corner}
      />
    </View>
  );
}

/** The clips that a reel would join: those of the same surf as `first`, in the order that they were filmed. */
const surfOf = (first: Purchase, paid: Purchase[]): string[] =>
  paid
    .filter(({ spotId }) => spotId === first.spotId)
    .filter(
      ({ recordedStart }) =>
        Math.abs(Date.parse(recordedStart) - Date.parse(first.recordedStart)) <= SAME_SURF_MS,
    )
    .sort((a, b) => a.recordedStart.localeCompare(b.recordedStart))
    .map(({ clipId }) => clipId);

function Paid({ checkout }: { checkout: Checkout }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const paid = checkout.purchases.filter(({ state }) => state === 'paid');
  const refunded = checkout.purchases.filter(({ state }) => state === 'refunded');
  const [first] = paid;
  return (
    <>
      {first && (
        <Column gap="md">
          <Playing purchase={first} />
          <Text kind="display">{t.paid(paid.length)}</Text>
          <MakeReel clipIds={surfOf(first, paid)} />
          {paid.length > 1 ? (
            <SaveAll purchases={paid} />
          ) : (
            <>
              <SaveOriginal clipId={first.clipId} />
              <Button
                kind="plain"
                label={t.openStudio}
                onPress={() => router.push(`/studio/${first.clipId}`)}
              />
            </>
          )}
        </Column>
      )}
      <Row justify="space-between">
        <Text color="muted">{t.paidAmount(format.yen(checkout.amountJpy))}</Text>
        <ReceiptButton checkoutId={checkout.id} />
      </Row>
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

function Unpaid({ checkout, back }: { checkout: Checkout; back: () => void }): ReactNode {
  const { state, checkoutUrl } = checkout;
  const t = useStrings(strings);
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
  const { id } = useLocalSearchParams<{ id: string }>();
  const checkout = useCheckout(id);
  const origin = useOrigin(id);
  const back = (): void => router.dismissTo(origin);
  return (
    <Screen
      title={t.purchase}
      home={origin}
      footer={
        checkout.data?.state === 'paid' && (
          <Row wrap>
            {origin !== '/clips' && (
              <Button kind="secondary" label={t.backToClips} onPress={back} style={styles.grow} />
            )}
            <Button
              kind="secondary"
              label={t.openMyClips}
              onPress={() => router.replace('/clips?show=mine')}
              style={styles.grow}
            />
          </Row>
        )
      }
    >
      <Loaded query={checkout}>
        {(data) =>
          data.state === 'paid' ? <Paid checkout={data} /> : <Unpaid checkout={data} back={back} />
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wave: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: overFootage.ground },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
  grow: { flexGrow: 1 },
});
