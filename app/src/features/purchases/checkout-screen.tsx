import type { Checkout } from '@surf/core/purchases';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api';
import { visitAndReturn } from '@/platform/browser';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SignedImage } from '@/ui/signed-image';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { useCheckout } from './queries';
import { SaveOriginal } from './save-original';
import { strings } from './strings';

function PaidClip({ clipId }: { clipId: string }): ReactNode {
  const clip = useQuery(queries.purchases.myClip.queryOptions({ input: { id: clipId } })).data;
  return (
    <Column gap="sm">
      <SignedImage url={clip?.thumbUrl ?? null} style={{ aspectRatio: 16 / 9, borderRadius: radius.md }} />
      <SaveOriginal clipId={clipId} />
    </Column>
  );
}

function Outcome({ checkout }: { checkout: Checkout }): ReactNode {
  const t = useStrings(strings);
  if (checkout.state === 'pending') {
    return (
      <EmptyState icon={Hourglass} title={t.waiting} body={t.waitingBody}>
        <Button
          kind="secondary"
          label={t.backToPayment}
          onPress={() => void visitAndReturn(checkout.checkoutUrl)}
        />
      </EmptyState>
    );
  }
  if (checkout.state === 'failed') {
    return (
      <EmptyState icon={CircleX} title={t.failed} body={t.failedBody}>
        <Button label={t.backToClips} onPress={() => router.replace('/clips')} />
      </EmptyState>
    );
  }
  const paid = checkout.purchases.filter(({ state }) => state === 'paid');
  return (
    <>
      <Text kind="display">{t.paid(paid.length)}</Text>
      {paid.map(({ clipId }) => (
        <PaidClip key={clipId} clipId={clipId} />
      ))}
    </>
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
      <Loaded query={checkout}>{(data) => <Outcome checkout={data} />}</Loaded>
    </Screen>
  );
}
