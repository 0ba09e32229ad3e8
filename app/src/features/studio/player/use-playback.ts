import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { queries } from '@/platform/api';

const ASK_AGAIN_MS = 3000;
/** A player that fails again this soon has more wrong than an old link. */
const RENEWED_MS = 30_000;

export interface Playback {
  uri: string | undefined;
  /** The clean version is being made, and `uri` is the watermarked preview. */
  preparing: boolean;
  failed: boolean;
  offline: boolean;
  onError: () => void;
  retry: () => void;
}

/** Where to play a bought clip from: the file `kept` on this device, or a link that is renewed when it fails. */
export function usePlayback(clipId: string, kept: string | null): Playback {
  const link = useQuery(
    queries.studio.playback.queryOptions({
      input: { id: clipId },
      enabled: !kept,
      refetchInterval: ({ state }) => Boolean(state.data?.preparing) && ASK_AGAIN_MS,
      gcTime: 0,
      meta: { transient: true },
    }),
  );
  // Each answer is signed afresh, and a new address would restart the player.
  const [held, hold] = useState<typeof link.data>();
  if (link.data && held?.preparing !== link.data.preparing) hold(link.data);
  const [broken, setBroken] = useState(false);
  const renewedAt = useRef(0);

  const retry = (): void => {
    renewedAt.current = Date.now();
    void link.refetch().then(({ data, isError }) => {
      setBroken(isError);
      hold(data);
    });
  };
  return {
    retry,
    uri: kept ?? held?.url,
    preparing: !kept && Boolean(held?.preparing),
    failed: broken || (!kept && !held && link.isError),
    offline: !kept && link.isPaused,
    onError: () => (kept || Date.now() - renewedAt.current < RENEWED_MS ? setBroken(true) : retry()),
  };
}
