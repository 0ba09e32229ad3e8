import type { SavedFrame } from '@surf/core/studio';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { SignedImage } from '@/ui/signed-image';
import { EmptyState, Loaded } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, useColors, useIsWide } from '@/ui/theme';
import { useReels } from '../reels/queries';
import { ReelShelf } from '../reels/reel-shelf';
import { useWaitingFrames } from '../saving/uploads';
import { strings } from '../strings';
import { useFrameWords } from './frame-words';

/** Frames hang whole, like prints on a wall, since a square cut would lose their lettering. */
function Print({ frame, columns }: { frame: SavedFrame; columns: number }): ReactNode {
  const { title, subtitle } = useFrameWords(frame);
  const { sunken } = useColors();
  const share = (side: number): `${number}%` => `${(side / Math.max(frame.width, frame.height)) * 100}%`;
  return (
    <Tap
      aria-label={`${title}, ${subtitle}`}
      onPress={() => router.push(`/frames/${frame.id}`)}
      style={{ width: `${100 / columns}%`, padding: space.sm }}
    >
      <View style={[styles.mount, { backgroundColor: sunken }]}>
        <SignedImage
          url={frame.thumbUrl}
          style={{ width: share(frame.width), height: share(frame.height) }}
        />
      </View>
      <Text kind="label" numberOfLines={1}>
        {title}
      </Text>
      <Text kind="tiny" color="muted">
        {subtitle}
      </Text>
    </Tap>
  );
}

/** `drawings` is the art that is still being made, which heads the list. */
export function Gallery({ drawings }: { drawings: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const columns = useIsWide() ? 4 : 2;
  const waiting = useWaitingFrames().length;
  const reels = useReels();
  const frames = useInfiniteQuery(
    queries.studio.list.infiniteOptions({ ...byCursor, input: (cursor: string | undefined) => ({ cursor }) }),
  );
  return (
    <Screen fill width="wide" title={t.gallery} home="/clips?show=mine">
      {waiting > 0 && (
        <View style={styles.notice}>
          <Notice icon={CloudUpload} text={t.waiting(waiting)} />
        </View>
      )}
      <Loaded query={frames}>
        {(data) => (
          <PagedList
            query={frames}
            key={columns}
            numColumns={columns}
            data={itemsOf(data)}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => <Print frame={item} columns={columns} />}
            ListHeaderComponent={
              <>
                {drawings}
                <ReelShelf reels={reels} />
              </>
            }
            ListEmptyComponent={
              drawings || waiting > 0 || reels.length > 0 ? undefined : (
                <EmptyState icon={Images} title={t.empty} body={t.emptyBody}>
                  <Button label={t.toClips} onPress={() => router.navigate('/clips?show=mine')} />
                </EmptyState>
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.sm },
  notice: { paddingHorizontal: space.lg },
  mount: {
    aspectRatio: 1,
    padding: space.sm,
    marginBottom: space.xs,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
