import type { ClipCard } from '@surf/core/clips';
import { followPath, mainRide, spanAround, type Size } from '@surf/core/studio';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBoughtClip } from '../bought-clip';
import { fit, Footage, Room } from './footage';
import { usePlayhead } from './playhead';
import { NO_RIDES, useRides } from './use-rides';

function Looping({ clip, room }: { clip: ClipCard; room: Size }): ReactNode {
  const { width, height } = clip;
  const playhead = usePlayhead();
  const [{ rides, loading } = NO_RIDES] = useRides([clip.id]);
  const ride = rides[mainRide(rides) ?? -1];
  const aspect = ride ? room.width / room.height : width / height;
  const camera = useMemo(
    () => followPath({ width, height }, ride, aspect, 'normal'),
    [width, height, ride, aspect],
  );
  const span = spanAround(ride, clip);
  if (loading) return null;
  return (
    <Footage
      {...{ clip, camera, span, playhead }}
      playing
      muted
      size={fit(room, aspect)}
      rateAt={() => 1}
      onEnd={() => playhead.seek(span.startS)}
    />
  );
}

/** A bought clip's ride, silent and looping, over the whole of its parent. */
export function Wave({ clipId }: { clipId: string }): ReactNode {
  const clip = useBoughtClip(clipId).data;
  return (
    <Room style={StyleSheet.absoluteFill}>
      {(room) => clip && <Looping key={clip.id} clip={clip} room={room} />}
    </Room>
  );
}
