import { useMutation, useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Column } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, TARGET } from '@/ui/theme';
import type * as Native from './provider-buttons';
import { MARKS } from './provider-marks';
import { visitProvider, type WebProvider } from './provider-visit.web';
import { strings } from './strings';

interface Offered {
  provider: WebProvider;
  name: string;
  clientId: string | null | undefined;
}

export const ProviderButtons: typeof Native.ProviderButtons = ({ except = {} }) => {
  const t = useStrings(strings);
  const methods = useQuery(queries.auth.methods.queryOptions()).data;
  const visit = useMutation({ mutationFn: (go: () => Promise<void>) => go() });
  const offered: Offered[] = [{ provider: 'google', name: 'Google', clientId: methods?.google?.webClientId }];
  const buttons = offered.flatMap(({ provider, name, clientId }) =>
    clientId && !except[provider] ? (
      <Tap
        key={provider}
        disabled={visit.isPending}
        onPress={() => visit.mutate(() => visitProvider(provider, clientId))}
        style={styles.button}
      >
        {MARKS[provider]}
        <Text kind="strong" center style={styles.label}>
          {t.continueWith(name)}
        </Text>
      </Tap>
    ) : (
      []
    ),
  );
  return buttons.length > 0 && <Column gap="sm">{buttons}</Column>;
};

// White with an outline is the look that both providers allow, on any ground.
const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: '#747775',
    backgroundColor: '#FFFFFF',
  },
  label: { flexShrink: 1, color: '#1F1F1F' },
});
