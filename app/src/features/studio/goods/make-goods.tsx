import { useQuery } from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api';
import { openPage } from '@/platform/browser';
import { errorMessage } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { uiStrings } from '@/ui/strings';
import { Text } from '@/ui/text';
import { strings } from './strings';

/** The link is fetched ahead, since browsers block a window that does not open straight from the tap. */
export function MakeGoods({ frameId, uploading }: { frameId: string; uploading?: boolean }): ReactNode {
  const t = useStrings(strings);
  const ui = useStrings(uiStrings);
  const link = useQuery(
    queries.goods.link.queryOptions({
      input: { id: frameId },
      enabled: !uploading,
      meta: { transient: true },
    }),
  );
  const storeUrl = link.data?.storeUrl;
  if (storeUrl === null) return <Notice text={t.noStore} />;
  if (!storeUrl && link.isPaused) return <Notice title={t.makeGoods} text={ui.offlineBody} />;
  if (!storeUrl && link.error) {
    return (
      <Notice tone="danger" title={t.makeGoods} text={errorMessage(link.error)}>
        <Button kind="secondary" label={ui.retry} onPress={() => void link.refetch()} />
      </Notice>
    );
  }
  return (
    <Column gap="sm">
      <Text kind="small" color="muted">
        {uploading ? t.sending : t.how}
      </Text>
      <Button
        icon={ShoppingBag}
        label={t.makeGoods}
        busy={!storeUrl}
        onPress={() => void (storeUrl && openPage(storeUrl))}
      />
    </Column>
  );
}
