import Check from 'lucide-react-native/icons/check';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { inviteFilmer } from './invite';
import { setFollowing, useIsFollowing, useSpotFilming } from './queries';
import { strings } from './strings';

/** For a session with no clips: says so, and what can be done about the next one. */
export function NobodyFilmed({ spotId }: { spotId: string }): ReactNode {
  const t = useStrings(strings);
  const spot = useSpot(spotId);
  const following = useIsFollowing(
    'filmers.followSpot',
    spotId,
    useSpotFilming(spotId).data?.following ?? false,
  );
  if (!spot) return null;
  return (
    <Notice icon={VideoOff} title={t.nobodyFilmed(spot.label)} text={t.nobodyFilmedBody}>
      <Button
        kind="secondary"
        icon={following ? Check : undefined}
        label={following ? t.followingSpot : t.followSpot}
        onPress={() => setFollowing('filmers.followSpot', spotId, !following, t.followSpot)}
      />
      <Button kind="plain" label={t.invite} onPress={() => inviteFilmer(spot)} />
    </Notice>
  );
}
