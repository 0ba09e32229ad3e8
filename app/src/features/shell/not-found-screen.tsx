import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { uiStrings } from '@/ui/strings';
import { strings } from './strings';

export function NotFoundScreen(): ReactNode {
  const t = useStrings(strings);
  const ui = useStrings(uiStrings);
  return (
    <Screen title="Surf Clips">
      <EmptyState icon={Compass} title={ui.missing} body={ui.missingBody}>
        <Button label={t.goHome} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
