import { reloadAppAsync } from 'expo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import { uiStrings } from '@/ui/strings';
import { useColors } from '@/ui/theme';

/** Replaces a screen that threw, or whose script never arrived. React remembers a failed import, so Retry restarts. */
export function ScreenFailed(): ReactNode {
  const t = useStrings(uiStrings);
  const { ground } = useColors();
  const online = useIsOnline();
  return (
    <ScrollView role="main" style={{ backgroundColor: ground }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState icon={TriangleAlert} title={t.failed} body={online ? t.failedBody : t.failedOffline}>
        <Button label={t.retry} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </ScrollView>
  );
}
