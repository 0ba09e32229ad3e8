import { useMutation } from '@tanstack/react-query';
import Receipt from 'lucide-react-native/icons/receipt-japanese-yen';
import type { ReactNode } from 'react';
import { api } from '@/platform/api';
import { visitAndReturn } from '@/platform/browser';
import { channel } from '@/platform/channel';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { strings } from './strings';

export function ReceiptButton({ checkoutId }: { checkoutId: string }): ReactNode {
  const t = useStrings(strings);
  // The link is fetched first, and Safari blocks a new tab that does not follow straight from the tap.
  const open = useMutation({
    async mutationFn() {
      const { url } = await api.purchases.receipt({ id: checkoutId });
      await visitAndReturn(`${url}&channel=${channel}`);
    },
  });
  return (
    <Button
      kind="plain"
      icon={Receipt}
      label={t.receipt}
      busy={open.isPending}
      onPress={() => open.mutate()}
    />
  );
}
