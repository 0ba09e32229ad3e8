import type { BoughtClip } from '@surf/core/purchases';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSpot } from '@/features/spots';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Column } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { EmptyState, Loaded } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, useIsWide } from '@/ui/theme';
import { SaveOriginal } from './save-original';
import { strings } from './strings';

function BoughtTile({ clip, columns }: { clip: BoughtClip; columns: number }): ReactNode {
  const format = useFormat();
  const spot = useSpot(clip.spotId);
  return (
    <Column gap="sm" style={{ flex: 1 / columns, padding: space.sm }}>
      <Tap onPress={() => router.push(`/studio/${clip.id}`)} style={{ gap: space.xs }}>
        <SignedImage url={clip.thumbUrl} style={{ aspectRatio: 16 / 9, borderRadius: radius.md }} />
        <Text kind="strong">{spot?.label}</Text>
        <Text kind="small" color="muted">
          {format.dayAndTime(clip.recordedStart, spot?.timeZone)}
        </Text>
      </Tap>
      <SaveOriginal clipId={clip.id} />
    </Column>
  );
}

export function MyClips(): ReactNode {
  const t = useStrings(strings);
  const columns = useIsWide() ? 3 : 1;
  const clips = useInfiniteQuery(
    queries.purchases.myClips.infiniteOptions({
      ...byCursor,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  return (
    <Loaded query={clips}>
      {(data) => (
        <FlatList
          key={columns}
          numColumns={columns}
          data={itemsOf(data)}
          contentContainerStyle={{ flexGrow: 1, padding: space.sm }}
          onEndReached={() => void (clips.hasNextPage && clips.fetchNextPage())}
          ListEmptyComponent={<EmptyState icon={Film} title={t.empty} body={t.emptyBody} />}
          renderItem={({ item }) => <BoughtTile clip={item} columns={columns} />}
        />
      )}
    </Loaded>
  );
}
