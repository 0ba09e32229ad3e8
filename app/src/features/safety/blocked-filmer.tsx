import type { ClipCard } from '@surf/core/clips';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { useFilmerName } from '@/ui/filmer-name';
import { EmptyState } from '@/ui/states';
import { setBlocked, useWaitingBlocks } from './hidden';
import { strings } from './strings';

/** Stands in for a blocked filmer's page or link. */
export function BlockedFilmer({ filmer }: Pick<ClipCard, 'filmer'>): ReactNode {
  const t = useStrings(strings);
  const name = useFilmerName()(filmer);
  const lifting = useWaitingBlocks().get(filmer.id) === false;
  return (
    <EmptyState icon={Ban} title={t.youBlocked(name)} body={t.youBlockedBody}>
      <Button
        kind="secondary"
        label={t.unblockName(name)}
        busy={lifting}
        onPress={() => setBlocked(filmer.id, false, t.unblockName(name))}
      />
    </EmptyState>
  );
}
