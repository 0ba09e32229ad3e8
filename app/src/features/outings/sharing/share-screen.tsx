import { useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Split } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { QrCard } from '@/ui/share-link';
import { EmptyState, Loaded } from '@/ui/states';
import { LinkChoices, useShare } from './link-choices';
import { strings } from './strings';

export function ShareScreen(): ReactNode {
  const t = useStrings(strings);
  const { outingId: id } = useLocalSearchParams<{ outingId: string }>();
  return (
    <Screen width="split" title={t.share}>
      <Loaded query={useShare(id)}>
        {(share) => (
          <Split>
            {share.enabled ? (
              <QrCard {...share} />
            ) : (
              <EmptyState icon={Link2Off} title={t.off} body={t.offBody} />
            )}
            <LinkChoices id={id} share={share} />
          </Split>
        )}
      </Loaded>
    </Screen>
  );
}
