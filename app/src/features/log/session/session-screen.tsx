import type { SessionPage } from '@surf/core/log';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { cachedSession, usePendingSession } from '@/features/sessions';
import { api } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Screen } from '@/ui/screen';
import { Bone, Skeleton } from '@/ui/skeleton';
import { Loaded } from '@/ui/states';
import { SessionView } from './session-view';
import { strings } from './strings';

const NO_DETAILS: Pick<SessionPage, 'tracks' | 'waves' | 'wind'> = { tracks: [], waves: [], wind: null };

export function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const page = useQuery({
    queryKey: [['sessions', 'page'], { id }],
    queryFn: ({ signal }) => api.log.session({ id }, { signal }),
  });
  const { refetch } = page;
  // Its clips are marked and bought on screens that open over it.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  // Offline, and while the rest loads, the log's own entry gives the outline.
  const session = usePendingSession(id, page.data ?? cachedSession(id));
  const skeleton = (
    <Skeleton>
      <Bone width="100%" height={240} />
    </Skeleton>
  );
  if (!session)
    return (
      <Screen title={t.session}>
        <Loaded query={page} skeleton={skeleton}>
          {() => skeleton}
        </Loaded>
      </Screen>
    );
  const missing = !page.data && session.waveTotals && (
    <Loaded query={page} skeleton={skeleton}>
      {() => null}
    </Loaded>
  );
  return <SessionView session={session} details={page.data ?? NO_DETAILS} missing={missing} />;
}
