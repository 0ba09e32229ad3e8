import { CLEANUP_TRIES } from '@surf/core/art';
import { router } from 'expo-router';
import Recycle from 'lucide-react-native/icons/recycle';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { ListRow } from '@/ui/list-row';
import { cleanupStrings } from './strings';

/** The way to a clean-up. `onLeave` closes whatever holds it. */
export function CleanupRow({ onLeave }: { onLeave?: () => void }): ReactNode {
  const t = useStrings(cleanupStrings);
  const open = (): void => {
    onLeave?.();
    router.push('/cleanup');
  };
  return <ListRow icon={Recycle} title={t.title} detail={t.offer(CLEANUP_TRIES)} onPress={open} />;
}
