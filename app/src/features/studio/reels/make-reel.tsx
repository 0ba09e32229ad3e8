import { REEL_LIMITS } from '@surf/core/studio';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useOrderReel } from './queries';
import { strings } from './strings';

/** Makes a reel of these clips in one tap, or opens the editor on them. */
export function MakeReel({ clipIds, kind }: { clipIds: string[]; kind?: 'secondary' }): ReactNode {
  const t = useStrings(strings);
  const joined = clipIds.slice(0, REEL_LIMITS.clips);
  const order = useOrderReel(({ id }) => router.push(`/reels/${id}`));
  return (
    <Row>
      <Button
        kind={kind}
        icon={Clapperboard}
        label={t.make(joined.length)}
        busy={order.isPending}
        onPress={() => order.mutate({ cuts: joined.map((clipId) => ({ clipId })) })}
        style={{ flexGrow: 1, flexShrink: 1 }}
      />
      <IconButton
        kind="secondary"
        icon={SlidersHorizontal}
        label={t.adjustFirst}
        onPress={() => router.push(`/reels/new?clips=${joined.join()}`)}
      />
    </Row>
  );
}
