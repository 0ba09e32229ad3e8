import { useInfiniteQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { useFilmerName } from '@/ui/filmer-name';
import { ListRow } from '@/ui/list-row';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { setBlocked, useWaitingBlocks } from './hidden';
import { strings } from './strings';

export function BlockedScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const nameOf = useFilmerName();
  const waiting = useWaitingBlocks();
  const query = useInfiniteQuery(
    queries.safety.blocked.infiniteOptions({
      ...byCursor,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  const filmers = itemsOf(query.data).filter(({ id }) => waiting.get(id) !== false);
  return (
    <Screen fill title={t.blocked}>
      <Loaded query={query}>
        {() => (
          <PagedList
            query={query}
            data={filmers}
            ListEmptyComponent={<EmptyState icon={ShieldCheck} title={t.nobody} body={t.nobodyBody} />}
            renderItem={({ item: filmer }) => (
              <ListRow
                title={nameOf(filmer)}
                detail={t.blockedOn(format.day(filmer.blockedAt))}
                trailing={
                  <Button
                    kind="secondary"
                    label={t.unblock}
                    aria-label={t.unblockName(nameOf(filmer))}
                    onPress={() => setBlocked(filmer.id, false, t.unblockName(nameOf(filmer)))}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
