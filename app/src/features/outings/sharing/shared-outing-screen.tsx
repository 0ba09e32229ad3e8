import { APP_SCHEME } from '@surf/core/common';
import type { SharedOuting } from '@surf/core/outings';
import { spotName } from '@surf/core/spots';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Gallery, GridSkeleton, preloadViewers, useOfferList } from '@/features/matches';
import { BlockedFilmer } from '@/features/safety';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { useIsSignedIn } from '@/platform/sign-in-state';
import { Button } from '@/ui/button';
import { FilmerLink } from '@/ui/filmer-link';
import { Column, Row } from '@/ui/layout';
import { usePageTitle } from '@/ui/page-title';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { contentWidth, space, themedStyles, useIsCramped } from '@/ui/theme';
import { strings } from './strings';

const POLL_MS = 15_000;

/** Messengers open links in a browser of their own, which never hands them to an installed app. */
const inPhoneBrowser = (): boolean =>
  Platform.OS === 'web' && /iPhone|iPad|Android/.test(navigator.userAgent);

function WaysToTheApp({ token }: { token: string }): ReactNode {
  const t = useStrings(strings);
  return (
    <Row wrap justify="space-between">
      <Button kind="plain" role="link" label={t.appName} onPress={() => router.navigate('/')} />
      {inPhoneBrowser() && (
        <Button
          kind="plain"
          role="link"
          label={t.openApp}
          onPress={() => void Linking.openURL(`${APP_SCHEME}://o/${token}`)}
        />
      )}
    </Row>
  );
}

function Masthead({ outing }: { outing: SharedOuting }): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const format = useFormat();
  const cramped = useIsCramped();
  const name = spotName(outing.spot, useLocale());
  usePageTitle(name);
  return (
    <Column style={styles.masthead}>
      <Text kind={cramped ? 'title' : 'display'} role="heading" aria-level={1}>
        {name}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        <Text kind="strong">
          {t.summary(format.day(outing.startAt, outing.spot.timeZone), outing.clipCount)}
        </Text>
        <FilmerLink filmer={outing.filmer} kind="strong" />
      </Row>
      {!cramped && (
        <Text kind="small" color="muted">
          {t.invitation}
        </Text>
      )}
    </Column>
  );
}

/** A shared outing, for anyone with its link. */
export function SharedOutingScreen(): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const visit = { token: useLocalSearchParams<{ token: string }>().token, personal: useIsSignedIn() };
  const outing = useQuery(
    queries.sharing.outing.queryOptions({
      input: visit,
      refetchInterval: POLL_MS,
      placeholderData: keepPreviousData,
      meta: { transient: true },
    }),
  );
  const list = useOfferList({
    key: queries.sharing.clips.key({ input: visit }),
    fetchPage: (page) => api.sharing.clips({ ...visit, ...page }),
    version: outing.data?.version,
    keepPrevious: true,
  });
  const timeZone = outing.data?.spot.timeZone;
  const groups = useMemo(() => [{ key: 'outing', timeZone, clips: list.data ?? [] }], [timeZone, list.data]);
  useEffect(preloadViewers, []);

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <Column style={styles.column}>
        <WaysToTheApp token={visit.token} />
        {isRefusal(outing.error) ? (
          <EmptyState icon={Link2Off} title={t.gone} body={t.goneBody}>
            <Button kind="secondary" label={t.home} onPress={() => router.replace('/')} />
          </EmptyState>
        ) : (
          <Loaded query={outing} skeleton={<GridSkeleton headed />}>
            {(shared) =>
              shared.blocked ? (
                <BlockedFilmer filmer={shared.filmer} />
              ) : (
                <>
                  <Masthead outing={shared} />
                  <Loaded query={list} skeleton={<GridSkeleton />}>
                    {() => (
                      <Gallery groups={groups} loadMore={list.loadMore} feedPath={`/o/${visit.token}`} />
                    )}
                  </Loaded>
                </>
              )
            }
          </Loaded>
        )}
      </Column>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: contentWidth.wide, alignSelf: 'center' },
  masthead: { paddingHorizontal: space.lg, paddingBottom: space.xs },
}));
