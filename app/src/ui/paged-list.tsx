import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Button } from './button';
import { uiStrings } from './strings';
import { space } from './theme';

interface Pages {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isPaused: boolean;
  fetchNextPage: () => unknown;
}

/** An infinite query's list. It loads on as it is scrolled, and its button tries again after a failure. */
export function PagedList<Item>({ query, ...list }: FlatListProps<Item> & { query: Pages }): ReactNode {
  const t = useStrings(uiStrings);
  const loadMore = (): void => void (query.hasNextPage && !query.isFetching && query.fetchNextPage());
  return (
    <FlatList
      tabIndex={0}
      contentContainerStyle={styles.content}
      onEndReached={loadMore}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            kind="plain"
            label={t.loadMore}
            busy={query.isFetchingNextPage}
            disabled={query.isPaused}
            onPress={loadMore}
          />
        ) : undefined
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
});
