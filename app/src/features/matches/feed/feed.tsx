import { basketOf, toTiles, type Offer } from '@surf/core/matches';
import type { QueryKey } from '@tanstack/react-query';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import VideoOff from 'lucide-react-native/icons/video-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { isRefusal } from '@/platform/errors';
import { Button, IconButton } from '@/ui/button';
import { EmptyState, Loaded } from '@/ui/states';
import { ForcedScheme, overFootage, space } from '@/ui/theme';
import { useOfferList } from '../offers';
import { Sorter } from './sorter';
import { riderOf, useFeedSource } from './source';
import { useFeedStrings } from './strings';

/** Its price, and a mark from another device, may change while it is open. */
const LONE_REFRESH_MS = 15_000;

export interface FeedProps {
  clipId: string;
  fetchClip: (id: string) => Promise<Offer>;
  /** Where the clip is cached when it was opened by a link rather than from a grid. */
  queryKey: QueryKey;
  /** Where Close leads when there is nothing to go back to. */
  home: string;
}

function LoneClip({ clipId, fetchClip, queryKey, onClose }: FeedProps & { onClose: () => void }): ReactNode {
  const t = useFeedStrings();
  const list = useOfferList({
    key: queryKey,
    fetchPage: async () => ({ items: [await fetchClip(clipId)], nextCursor: null }),
    keepPrevious: true,
    refreshMs: useIsFocused() ? LONE_REFRESH_MS : undefined,
  });
  const { data: clips, loadMore } = list;
  const source = useMemo(() => {
    const tiles = toTiles(clips ?? []);
    return clips?.[0] && { order: tiles.map(riderOf), lifted: [], tiles, basket: basketOf(clips), loadMore };
  }, [clips, loadMore]);
  const refused = isRefusal(list.error);
  if (source && !refused)
    return <Sorter source={source} startKey={clipId} fetchClip={fetchClip} onClose={onClose} />;
  const gone = (
    <EmptyState icon={VideoOff} title={t.gone} body={t.goneBody}>
      <Button kind="secondary" label={t.back} onPress={onClose} />
    </EmptyState>
  );
  return (
    <>
      <IconButton icon={X} label={t.close} onPress={onClose} style={{ margin: space.xs }} />
      {refused ? gone : <Loaded query={list}>{() => gone}</Loaded>}
    </>
  );
}

function Visit({ onShow, ...props }: FeedProps & { onShow: (clipId: string) => void }): ReactNode {
  const { source } = useFeedSource();
  const [fromGrid] = useState(() =>
    source?.tiles.some((tile) => tile.key === props.clipId && source.order.includes(riderOf(tile))),
  );
  const focused = useIsFocused();
  const navigation = useNavigation();
  // A swipe to the right means Me here, not back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  const close = (): void => (router.canGoBack() ? router.back() : router.replace(props.home));
  return (
    <ForcedScheme value="dark">
      {focused && <StatusBar style="light" />}
      <SafeAreaView role="main" style={{ flex: 1, backgroundColor: overFootage.ground }}>
        {/* The header is laid over the picture, and would ignore its parent's padding. */}
        <View style={{ flex: 1 }}>
          {fromGrid && source ? (
            <Sorter
              source={source}
              startKey={props.clipId}
              fetchClip={props.fetchClip}
              onShow={onShow}
              onClose={close}
            />
          ) : (
            <LoneClip {...props} onClose={close} />
          )}
        </View>
      </SafeAreaView>
    </ForcedScheme>
  );
}

/**
 * The full-screen feed: the clips of the grid that opened it, or the one clip of a link. Its address follows the clip on
 * show, so that a reload, or Back from the payment page, offers that clip.
 */
export function Feed(props: FeedProps): ReactNode {
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  const [shown, setShown] = useState([props.clipId]);
  // An address that the feed did not set itself starts a new visit.
  if (!shown.includes(props.clipId)) setShown([props.clipId]);
  function onShow(id: string): void {
    if (!shown.includes(id)) setShown([...shown, id]);
    if (id !== props.clipId) navigation.setParams({ id });
  }
  return <Visit key={shown[0]} {...props} onShow={onShow} />;
}
