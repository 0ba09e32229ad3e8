import { MINUTE_MS } from '@surf/core/common';
import { isUnderWay } from '@surf/core/filmers';
import { useMutation } from '@tanstack/react-query';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/accounts';
import { queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { showToast } from '@/platform/toast';
import { useNow } from '@/platform/use-now';
import { Button } from '@/ui/button';
import { refreshFilmers, useOwnPage } from '../queries';
import { strings } from './strings';

function Switch({ spotId }: { spotId: string }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const page = useOwnPage().data;
  const now = useNow(MINUTE_MS);
  // Neither goes through the outbox, where "now" could wait for hours.
  const start = useMutation(
    queries.filmers.plan.mutationOptions({
      onSuccess: () => refreshFilmers().then(() => showToast(t.followersTold)),
    }),
  );
  const stop = useMutation(queries.filmers.endPlan.mutationOptions({ onSuccess: refreshFilmers }));
  const live = page?.plans.find((plan) => plan.spot.id === spotId && isUnderWay(plan, now));
  return live ? (
    <Button
      kind="secondary"
      icon={VideoOff}
      label={t.stopFilming(format.time(live.endAt, live.spot.timeZone))}
      busy={stop.isPending}
      onPress={() => stop.mutate({ id: live.id })}
    />
  ) : (
    <Button
      kind="secondary"
      icon={Video}
      label={t.filmingHereNow}
      busy={start.isPending}
      onPress={() => start.mutate({ id: newId(), spotId })}
    />
  );
}

/** Only for someone who has a page. */
export const FilmingNow = ({ spotId }: { spotId: string }): ReactNode =>
  useAccount().data?.handle ? <Switch spotId={spotId} /> : null;
