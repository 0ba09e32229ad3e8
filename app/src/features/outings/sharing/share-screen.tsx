import type { Share } from '@surf/core/outings';
import { useMutation, useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Platform, Share as ShareSheet, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { api, queries } from '@/platform/api';
import { openPage } from '@/platform/browser';
import { useStrings } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Column, Row, Split } from '@/ui/layout';
import { SwitchRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { palettes, radius, space } from '@/ui/theme';
import { strings } from './strings';

/** Most desktop browsers have no share sheet. */
const hasShareSheet = (): boolean => Platform.OS !== 'web' || 'share' in navigator;

/** Dark on white in both schemes, which is what scanners read. */
function QrCard({ url, qr }: Share): ReactNode {
  const t = useStrings(strings);
  return (
    <Column align="center" style={styles.card}>
      <Column role="img" aria-label={t.qr} style={styles.code}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${qr.size} ${qr.size}`}>
          <Path d={qr.path} fill={palettes.light.ink} />
        </Svg>
      </Column>
      <Text kind="title" center style={{ color: palettes.light.ink }}>
        {t.scan}
      </Text>
      <Text kind="small" center selectable style={{ maxWidth: '100%', color: palettes.light.muted }}>
        {url}
      </Text>
    </Column>
  );
}

function ShareActions({ url, cardUrl }: Share): ReactNode {
  const t = useStrings(strings);
  const copy = useMutation({ mutationFn: () => setStringAsync(url), onSuccess: () => showToast(t.copied) });
  // Closing the web's share sheet rejects.
  const send = (): void => void ShareSheet.share({ message: url }).catch(() => undefined);
  return (
    <Column gap="sm">
      {hasShareSheet() && <Button icon={Send} label={t.send} onPress={send} />}
      <Row wrap>
        <Button
          kind={hasShareSheet() ? 'secondary' : 'primary'}
          icon={Copy}
          label={t.copy}
          onPress={() => copy.mutate()}
          style={styles.action}
        />
        <Button
          kind="secondary"
          icon={Printer}
          label={t.print}
          onPress={() => void openPage(cardUrl)}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

export function ShareScreen(): ReactNode {
  const t = useStrings(strings);
  const { outingId: id } = useLocalSearchParams<{ outingId: string }>();
  const link = queries.sharing.open.queryOptions({ input: { id } });
  const query = useQuery(link);
  const toggle = useMutation({
    mutationFn: (enabled: boolean) => api.sharing.set({ id, enabled }),
    onSuccess: (share) => queryClient.setQueryData(link.queryKey, share),
  });
  return (
    <Screen width="split" title={t.share}>
      <Loaded query={query}>
        {(share) => (
          <Split>
            {share.enabled ? (
              <QrCard {...share} />
            ) : (
              <EmptyState icon={Link2Off} title={t.off} body={t.offBody} />
            )}
            <>
              {share.enabled && <ShareActions {...share} />}
              <SwitchRow
                title={t.enabled}
                detail={t.enabledDetail}
                value={toggle.isPending ? toggle.variables : share.enabled}
                onChange={toggle.mutate}
              />
            </>
          </Split>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: space.xl, borderRadius: radius.lg, backgroundColor: '#FFFFFF' },
  code: { width: '100%', maxWidth: 320, aspectRatio: 1 },
  action: { flexGrow: 1 },
});
