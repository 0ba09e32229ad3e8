import type { BoughtClip } from '@surf/core/purchases';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Receipt from 'lucide-react-native/icons/receipt-japanese-yen';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSpot } from '@/features/spots';
import { MakeReel } from '@/features/studio/reels';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Badge } from '@/ui/feedback';
import { FilmerLink } from '@/ui/filmer-link';
import { Column, Row } from '@/ui/layout';
import { usePageWidth } from '@/ui/page-size';
import { PagedList } from '@/ui/paged-list';
import { SignedImage } from '@/ui/signed-image';
import { Bone, Skeleton } from '@/ui/skeleton';
import { EmptyState, Loaded } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useDeliveries } from './delivery';
import { SaveIcon, SaveOriginal } from './save-original';
import { strings } from './strings';

const WIDEST_TILE = 520;

function BoughtTile({ clip, columns }: { clip: BoughtClip; columns: number }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(clip.spotId);
  const hasNews = useDeliveries((all) => all[clip.id] !== undefined && all[clip.id]?.state !== 'saved');
  const when = format.dayAndTime(clip.recordedStart, spot?.timeZone);
  const facts = [format.length(clip.durationS), `${clip.width}×${clip.height}`];
  return (
    <Column gap="xs" style={[styles.tile, { width: `${100 / columns}%` }]}>
      <Tap
        aria-label={`${t.watch}: ${spot?.label ?? ''} ${when}, ${facts.join(' ')}`}
        onPress={() => router.push(`/watch/${clip.id}`)}
      >
        <SignedImage url={clip.thumbUrl} style={styles.picture} />
        <Row gap="xs" style={styles.facts}>
          {facts.map((fact) => (
            <Badge key={fact} onFootage label={fact} />
          ))}
        </Row>
      </Tap>
      <Row>
        <Column grow>
          <Text kind="strong">{spot?.label}</Text>
          <Row>
            <Text kind="small" color="muted">
              {when}
            </Text>
            <FilmerLink filmer={clip.filmer} kind="small" color="muted" />
          </Row>
        </Column>
        <IconButton
          kind="plain"
          icon={Camera}
          label={`${t.openStudio}: ${spot?.label ?? ''} ${when}`}
          onPress={() => router.push(`/studio/${clip.id}`)}
        />
        {!hasNews && <SaveIcon clipId={clip.id} />}
      </Row>
      <MakeReel kind="secondary" clipIds={[clip.id]} />
      {hasNews && <SaveOriginal clipId={clip.id} />}
    </Column>
  );
}

const TilesSkeleton = ({ columns }: { columns: number }): ReactNode => (
  <Skeleton style={{ flexDirection: 'row' }}>
    {Array.from({ length: columns }, (_, column) => (
      <Column key={column} grow gap="sm" style={styles.tile}>
        <Bone {...styles.picture} />
        <Bone width="35%" height={18} />
        <Bone width="60%" height={14} />
      </Column>
    ))}
  </Skeleton>
);

export function MyClips(): ReactNode {
  const t = useStrings(strings);
  const columns = Math.min(3, Math.ceil(usePageWidth() / WIDEST_TILE));
  const clips = useInfiniteQuery(
    queries.purchases.myClips.infiniteOptions({
      ...byCursor,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  return (
    <PagedList
      query={clips}
      key={columns}
      numColumns={columns}
      data={itemsOf(clips.data)}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <BoughtTile clip={item} columns={columns} />}
      ListHeaderComponent={
        <Row wrap style={styles.links}>
          <Chip icon={Images} label={t.frames} onPress={() => router.push('/frames')} />
          <Chip icon={Receipt} label={t.history} onPress={() => router.push('/purchases')} />
        </Row>
      }
      ListEmptyComponent={
        <Loaded query={clips} skeleton={<TilesSkeleton columns={columns} />}>
          {() => (
            <EmptyState icon={Film} title={t.empty} body={t.emptyBody}>
              <Button
                kind="secondary"
                label={t.findClips}
                onPress={() => router.setParams({ show: 'matches' })}
              />
            </EmptyState>
          )}
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.lg },
  links: { paddingHorizontal: space.sm },
  tile: { padding: space.sm },
  picture: { aspectRatio: 16 / 9, borderRadius: radius.md },
  facts: { position: 'absolute', left: space.sm, bottom: space.sm },
});
