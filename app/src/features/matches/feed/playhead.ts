import { clipTime, playedTime, type Span } from '@surf/core/clips';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';

interface Playhead {
  clipId?: string;
  /** Seconds into the clip, whether its close-up or its whole frame is playing. */
  timeS: number;
  seek: (timeS: number) => void;
}

const NOWHERE: Playhead = { timeS: 0, seek: () => undefined };

/** Where the current preview is. It outlives the player, so that the other view of a clip can go on from there. */
export const usePlayhead = create<Playhead>(() => NOWHERE);

export const forgetPlayhead = (): void => usePlayhead.setState(NOWHERE, true);

/** Makes a loaded player the playhead's. `shots` are the parts of the clip that its video holds, if not all of it. */
export function useDrivePlayhead(
  player: VideoPlayer,
  clipId: string,
  shots: Span[] | null,
  active: boolean,
): void {
  const latest = useRef(shots);
  latest.current = shots;
  useEffect(() => {
    if (!active) return;
    const toClip = (playedS: number): number =>
      latest.current ? clipTime(latest.current, playedS) : playedS;
    const seek = (timeS: number): void => {
      const playedS = latest.current ? playedTime(latest.current, timeS) : timeS;
      player.currentTime = playedS;
      usePlayhead.setState({ timeS: toClip(playedS) });
    };
    const before = usePlayhead.getState();
    if (before.clipId === clipId) seek(before.timeS);
    usePlayhead.setState({ clipId, seek });
    // The player's own `timeUpdate` timer outlives it on the web.
    const timer = setInterval(() => usePlayhead.setState({ timeS: toClip(player.currentTime) }), 100);
    return () => {
      clearInterval(timer);
      // A released native player throws when it is touched.
      usePlayhead.setState(({ seek: now }) => (now === seek ? { seek: NOWHERE.seek } : {}));
    };
  }, [player, clipId, active]);
}
