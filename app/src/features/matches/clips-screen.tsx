import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { MyClips } from '@/features/purchases';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Segmented } from '@/ui/choices';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SignedImage } from '@/ui/signed-image';
import { EmptyState, Loaded } from '@/ui/states';
import { space } from '@/ui/theme';
import { strings } from './strings';

function MightBeYou(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const matches = useInfiniteQuery(
    queries.matches.list.infiniteOptions({
      ...byCursor,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  return (
    <Loaded query={matches}>
      {(data) => (
        <FlatList
          data={itemsOf(data)}
          onEndReached={() => void matches.fetchNextPage()}
          contentContainerStyle={{ padding: space.lg }}
          ListEmptyComponent={<EmptyState icon={CirclePlay} title={t.empty} body={t.emptyBody} />}
          renderItem={({ item }) => (
            <ListRow
              leading={<SignedImage url={item.thumbUrl} style={{ width: 128, height: 72 }} />}
              title={format.yen(item.priceJpy)}
              detail={item.filmer.name}
              onPress={() => router.push(`/preview/${item.id}`)}
            />
          )}
        />
      )}
    </Loaded>
  );
}

/** `/clips` is Might be you, and `/clips?show=mine` is My clips. */
export function ClipsScreen(): ReactNode {
  const t = useStrings(strings);
  const { show = 'matches' } = useLocalSearchParams<{ show?: string }>();
  return (
    <Screen tab fill width="wide" title={t.clips}>
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Segmented
          label={t.clips}
          value={show}
          onChange={(value) => router.setParams({ show: value })}
          options={[
            { value: 'matches', label: t.mightBeYou },
            { value: 'mine', label: t.myClips },
          ]}
        />
      </View>
      {show === 'mine' ? <MyClips /> : <MightBeYou />}
    </Screen>
  );
}
