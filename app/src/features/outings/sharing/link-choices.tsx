import type { Share } from '@surf/core/outings';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/accounts';
import { api, queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { Column } from '@/ui/layout';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { ShareActions } from '@/ui/share-link';
import { strings } from './strings';

type Choices = Pick<Share, 'enabled' | 'listed'>;

/** Makes the outing's link, if it has none yet. */
export const useShare = (id: string): UseQueryResult<Share> =>
  useQuery(queries.sharing.open.queryOptions({ input: { id } }));

/** The ways to pass an outing's link on, and the switches for who can find it. */
export function LinkChoices({ id, share }: { id: string; share: Share }): ReactNode {
  const t = useStrings(strings);
  const handle = useAccount().data?.handle;
  const change = useMutation({
    mutationFn: (changes: Partial<Choices>) => api.sharing.set({ id, ...changes }),
    onSuccess: (saved) => queryClient.setQueryData(queries.sharing.open.queryKey({ input: { id } }), saved),
    scope: { id: 'share' },
  });
  const { enabled, listed } = { ...share, ...(change.isPending && change.variables) };
  return (
    <Column gap="lg">
      {share.enabled && <ShareActions {...share} />}
      <Column>
        {share.enabled &&
          (handle ? (
            <SwitchRow
              title={t.listed}
              detail={t.listedDetail(handle)}
              value={listed}
              onChange={(on) => change.mutate({ listed: on })}
            />
          ) : (
            <ListRow title={t.makePage} detail={t.makePageDetail} onPress={() => router.push('/my-page')} />
          ))}
        <SwitchRow
          title={t.enabled}
          detail={t.enabledDetail}
          value={enabled}
          onChange={(on) => change.mutate({ enabled: on })}
        />
      </Column>
    </Column>
  );
}
