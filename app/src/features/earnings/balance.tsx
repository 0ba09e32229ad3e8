import type { Earnings } from '@surf/core/earnings';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { Button } from '@/ui/button';
import { Notice, Stat } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { refreshEarnings, useAccountPage } from './queries';
import { strings } from './strings';

function RequestSheet({ amountJpy, onClose }: { amountJpy: number; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const amount = useFormat().yen(amountJpy);
  // One id for the sheet, so that a second press after a lost reply asks for nothing more.
  const [id] = useState(newId);
  const request = useMutation({
    mutationFn: () => api.earnings.requestPayout({ id, amountJpy }),
    onSuccess: onClose,
    onSettled: () => void refreshEarnings(),
  });
  return (
    <Sheet title={t.request} onClose={onClose}>
      <Text kind="figure">{amount}</Text>
      <Text color="muted">{t.requestBody}</Text>
      <Button label={t.confirm(amount)} busy={request.isPending} onPress={() => request.mutate()} />
    </Sheet>
  );
}

const Hint = ({ text }: { text: string }): ReactNode => (
  <Text kind="small" color="muted" center>
    {text}
  </Text>
);

/** The next step towards being paid. */
function PayoutAction({ earnings }: { earnings: Earnings }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const accountPage = useAccountPage();
  const [asking, setAsking] = useState(false);
  const { payoutAccount, availableJpy, payingOutJpy, minPayoutJpy } = earnings;
  if (payoutAccount !== 'ready') {
    const started = payoutAccount === 'incomplete';
    return (
      <Column gap="sm">
        <Button
          label={started ? t.finishSetUp : t.setUp}
          busy={accountPage.isPending}
          onPress={() => accountPage.mutate()}
        />
        <Hint text={started ? t.checking : t.setUpHint} />
      </Column>
    );
  }
  if (payingOutJpy > 0) return <Notice text={t.onItsWay(format.yen(payingOutJpy))} />;
  const enough = availableJpy >= minPayoutJpy;
  return (
    <Column gap="sm">
      <Button
        kind={enough ? 'primary' : 'secondary'}
        label={t.request}
        disabled={!enough}
        onPress={() => setAsking(true)}
      />
      {!enough && <Hint text={t.belowMinimum(format.yen(minPayoutJpy))} />}
      {asking && enough && <RequestSheet amountJpy={availableJpy} onClose={() => setAsking(false)} />}
    </Column>
  );
}

export function Balance({ earnings }: { earnings: Earnings }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  return (
    <Column gap="lg">
      <Column>
        <Text kind="label" color="muted">
          {t.available}
        </Text>
        <Text kind="figure">{format.yen(earnings.availableJpy)}</Text>
      </Column>
      <Row wrap justify="space-between" gap="lg">
        <Stat label={t.earned} value={format.yen(earnings.earnedJpy)} />
        <Stat label={t.onHold} value={format.yen(earnings.onHoldJpy)} />
        <Stat label={t.paidOut} value={format.yen(earnings.paidOutJpy)} />
      </Row>
      {earnings.availableJpy < 0 && <Notice tone="warning" text={t.owing} />}
      <PayoutAction earnings={earnings} />
    </Column>
  );
}
