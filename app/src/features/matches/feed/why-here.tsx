import type { Offer, Place } from '@surf/core/matches';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { Text } from '@/ui/text';
import { useFeedStrings } from './strings';

/** Why ranking put a clip where it is, if it moved it. */
export function WhyHere({
  clip,
  timeZone,
}: {
  clip: Offer & Partial<Place>;
  timeZone: string | undefined;
}): ReactNode {
  const t = useFeedStrings();
  const format = useFormat();
  const alike = clip.reason === 'likeness' && clip.verdict !== 'me' && !clip.owned;
  const lifted = clip.waveStartAt
    ? t.onWaveAt(format.time(clip.waveStartAt, timeZone))
    : alike && t.parts.likeness.title;
  const why = lifted || (clip.unlikelyBecause && t.sunk[clip.unlikelyBecause]);
  return why ? (
    <Text kind="label" color={lifted ? 'sea' : 'muted'}>
      {why}
    </Text>
  ) : null;
}
