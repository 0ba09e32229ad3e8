import { pagePath } from '@surf/core/accounts';
import { MINUTE_MS } from '@surf/core/common';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { EmailSignIn } from '@/features/auth';
import { askForPush } from '@/features/notifications';
import { BlockedFilmer } from '@/features/safety';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { sendLink } from '@/platform/send-link';
import { serverUrl } from '@/platform/server-url';
import { acceptSignIn, useIsSignedIn } from '@/platform/sign-in-state';
import { Button, IconButton } from '@/ui/button';
import { useFilmerName } from '@/ui/filmer-name';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { refreshFilmers, setFollowing } from '../queries';
import { strings as filmerStrings } from '../strings';
import { PageView } from './page-view';
import { ReportPage } from './report-page';
import { strings } from './strings';

/** What a visitor asked for before they had an account. */
interface Wish {
  title: string;
  grant: () => void;
}

function EmailFirst({ wish, onClose }: { wish: Wish; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const onCode = async (proof: { email: string; code: string }): Promise<void> => {
    await acceptSignIn(await api.auth.verifyCode(proof));
    onClose();
    wish.grant();
  };
  return (
    <Sheet title={wish.title} onClose={onClose}>
      <Text>{t.emailOnly}</Text>
      <EmailSignIn action={t.confirm} onCode={onCode} />
    </Sheet>
  );
}

/** A filmer's page, for anyone who has its address or scans their card. */
export function FilmerPageScreen({ handle }: { handle: string }): ReactNode {
  const t = { ...useStrings(filmerStrings), ...useStrings(strings) };
  const nameOf = useFilmerName();
  const signedIn = useIsSignedIn();
  const [wish, setWish] = useState<Wish | null>(null);
  const [reporting, setReporting] = useState(false);
  const query = useQuery(
    queries.filmers.page.queryOptions({
      input: { handle, personal: signedIn },
      enabled: useIsFocused(),
      refetchInterval: MINUTE_MS,
      placeholderData: keepPreviousData,
      meta: { transient: true },
    }),
  );
  const wait = useMutation(
    queries.filmers.awaitClips.mutationOptions({
      onSuccess(_done, { waiting }) {
        if (waiting) void askForPush();
        // The page may still be loading for the account that has just signed in.
        return queryClient.cancelQueries({ queryKey: queries.filmers.key() }).then(refreshFilmers);
      },
    }),
  );
  const withAccount = (title: string, grant: () => void): void =>
    signedIn ? grant() : setWish({ title, grant });
  const gone = isRefusal(query.error);
  const page = gone ? undefined : query.data;
  const actions = page && !page.blocked && (
    <>
      <IconButton
        icon={Share}
        label={t.share}
        onPress={() => sendLink(serverUrl + pagePath(page.filmer.handle))}
      />
      {!page.own && (
        <IconButton
          icon={Flag}
          label={t.report}
          onPress={() => withAccount(t.report, () => setReporting(true))}
        />
      )}
    </>
  );
  return (
    <Screen
      width="split"
      title={page ? nameOf(page.filmer) : t.page}
      subtitle={page && `@${page.filmer.handle}`}
      actions={actions}
    >
      {gone ? (
        <EmptyState icon={UserX} title={t.gone} body={t.goneBody}>
          <Button kind="secondary" label={t.home} onPress={() => router.replace('/')} />
        </EmptyState>
      ) : (
        <Loaded query={query}>
          {(shown) =>
            shown.blocked ? (
              <BlockedFilmer filmer={shown.filmer} />
            ) : (
              <PageView
                page={shown}
                waitIsSaving={wait.isPending}
                onWait={(waiting) =>
                  withAccount(t.tellMe, () => wait.mutate({ id: shown.filmer.id, waiting }))
                }
                onFollow={(on) =>
                  withAccount(t.follow, () =>
                    setFollowing('filmers.followFilmer', shown.filmer.id, on, t.follow),
                  )
                }
              />
            )
          }
        </Loaded>
      )}
      {wish && <EmailFirst wish={wish} onClose={() => setWish(null)} />}
      {reporting && page && (
        <Sheet title={t.report} onClose={() => setReporting(false)}>
          <ReportPage filmer={page.filmer} onDone={() => setReporting(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
