import type { Offer } from '@surf/core/matches';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { BuyButton } from '@/features/purchases';
import { queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { strings } from './strings';

function Player({ clip }: { clip: Offer }): ReactNode {
  const player = useVideoPlayer(clip.previewUrl, (created) =>
    Object.assign(created, { loop: true, muted: true }),
  );
  useEffect(() => player.play(), [player]);
  return (
    <VideoView player={player} nativeControls={false} playsInline style={{ width: '100%', height: '100%' }} />
  );
}

export function PreviewScreen(): ReactNode {
  const t = useStrings(strings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const offer = useQuery(queries.matches.offer.queryOptions({ input: { id }, meta: { transient: true } }));
  return (
    <Screen fill title={t.preview} footer={offer.data && <BuyButton clips={[offer.data]} />}>
      <Loaded query={offer}>{(clip) => <Player clip={clip} />}</Loaded>
    </Screen>
  );
}
