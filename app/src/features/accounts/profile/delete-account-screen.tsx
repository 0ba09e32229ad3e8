import type { Earnings } from '@surf/core/earnings';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { signOut } from '@/features/auth';
import { queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Notice } from '@/ui/feedback';
import { Column, Row, Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { ExportRow } from './export-row';
import { strings } from './strings';

function Points({
  lines,
  icon: Icon,
  color,
}: {
  lines: string[];
  icon: LucideIcon;
  color: string;
}): ReactNode {
  return lines.map((line) => (
    <Row key={line} align="flex-start">
      <Icon size={22} color={color} />
      <Column grow>
        <Text>{line}</Text>
      </Column>
    </Row>
  ));
}

function Consequences({ earnings: { unpaidJpy, payoutAccount } }: { earnings: Earnings }): ReactNode {
  const t = useStrings(strings);
  const colors = useColors();
  const format = useFormat();
  const unpaid = unpaidJpy > 0 && format.yen(unpaidJpy);
  const payable = payoutAccount === 'ready';
  const [confirming, setConfirming] = useState(false);
  const deletion = useMutation(
    queries.profile.deleteAccount.mutationOptions({
      async onSuccess() {
        router.dismissTo('/');
        await signOut();
        showToast(t.deleted);
      },
    }),
  );
  return (
    <>
      {unpaid && (
        <Notice
          tone="warning"
          icon={JapaneseYen}
          title={t.unpaid(unpaid)}
          text={payable ? t.unpaidBodyWithAccount : t.unpaidBody}
        >
          <Button label={t.openEarnings} onPress={() => router.navigate('/earnings')} />
        </Notice>
      )}
      <Section title={t.goes}>
        <Points lines={t.goesList} icon={X} color={colors.danger} />
      </Section>
      <Section title={t.stays}>
        <Points lines={t.staysList} icon={Check} color={colors.sea} />
      </Section>
      <ExportRow />
      <Button kind="danger" label={t.deleteAccount} onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          title={t.sure}
          body={unpaid && !payable ? t.sureUnpaid(unpaid) : t.sureBody}
          action={t.deleteForGood}
          busy={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const t = useStrings(strings);
  const earnings = useQuery(queries.earnings.summary.queryOptions());
  // Only today's figure will do, so a cached one is not shown.
  const current = {
    ...earnings,
    data: earnings.isFetchedAfterMount && !earnings.error ? earnings.data : undefined,
  };
  return (
    <Screen title={t.deleteAccount}>
      <Loaded query={current}>{(fresh) => <Consequences earnings={fresh} />}</Loaded>
    </Screen>
  );
}
