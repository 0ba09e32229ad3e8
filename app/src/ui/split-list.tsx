import type { Page } from '@surf/core/common';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { itemsOf } from '@/platform/api';
import { Column, Row } from './layout';
import { PagedList } from './paged-list';
import { Loaded } from './states';
import { space, useIsWide } from './theme';

interface Props<Item> {
  /** Above the list on a phone, and in a pane beside it on a laptop. */
  lead: ReactNode;
  heading: ReactNode;
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  row: (item: Item) => ReactElement;
  skeleton: ReactNode;
  empty: ReactNode;
}

/** A screen's overview with its paged list. The overview stays usable while the list loads or fails. */
export function SplitList<Item>({ lead, heading, query, row, skeleton, empty }: Props<Item>): ReactNode {
  const wide = useIsWide();
  return (
    <Row grow align="stretch">
      {wide && (
        <ScrollView tabIndex={0} style={styles.pane} contentContainerStyle={styles.lead}>
          {lead}
        </ScrollView>
      )}
      <PagedList
        query={query}
        style={styles.pane}
        data={itemsOf(query.data)}
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={
          <Loaded query={query} skeleton={skeleton}>
            {() => empty}
          </Loaded>
        }
        ListHeaderComponent={
          <Column gap="xl" style={styles.header}>
            {!wide && lead}
            {heading}
          </Column>
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  lead: { padding: space.lg, paddingTop: space.sm },
  header: { paddingBottom: space.sm },
});
