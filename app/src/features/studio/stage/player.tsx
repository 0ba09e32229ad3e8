import { nearestFrame, seekTimeS } from '@surf/core/studio';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { keptOriginal } from '@/platform/originals';
import type { FrameSource } from '../frames/source';
import { usePlayback } from '../player/use-playback';
import type { Transport } from '../scrubber/use-transport';

/** A new seek cancels the last, so seeking at every move of a finger would show nothing. */
const SEEK_EVERY_MS = 150;
/** A browser's video takes its own size unless it is given one. */
const FILL = { width: '100%', height: '100%' } as const;

export type OnPlayerStatus = (status: VideoPlayerStatus) => void;

/** A player that is buffering keeps its last picture, but one that has only just opened has none. */
export function usePlayerState(): { ready: boolean; hasPicture: boolean; onStatus: OnPlayerStatus } {
  const [status, onStatus] = useState<VideoPlayerStatus>('idle');
  const [hasPicture, setHasPicture] = useState(false);
  const ready = status === 'readyToPlay';
  if (ready && !hasPicture) setHasPicture(true);
  return { ready, hasPicture, onStatus };
}

interface Props {
  source: FrameSource;
  transport: Transport;
  onStatus: OnPlayerStatus;
}

function Video({
  uri,
  source: { timesMs },
  transport,
  onStatus,
  onError,
}: Props & { uri: string; onError: () => void }): ReactNode {
  const player = useVideoPlayer(uri, (created) => Object.assign(created, { muted: true }));
  const { index, motion, byPlayer } = transport;
  const playing = motion === 'playing';
  const [wantedS, soughtAt] = [useRef(0), useRef(0)];

  useEffect(() => {
    wantedS.current = seekTimeS(timesMs, index);
    if (playing || !byPlayer) return;
    const seek = (): void => {
      soughtAt.current = Date.now();
      player.currentTime = wantedS.current;
    };
    // Browsers keep only a delay's low 32 bits, so a very negative one can become a wait of days.
    const timer = setTimeout(seek, Math.max(0, soughtAt.current + SEEK_EVERY_MS - Date.now()));
    return () => clearTimeout(timer);
  }, [player, timesMs, index, playing, byPlayer, wantedS, soughtAt]);

  useEffect(() => {
    if (playing) {
      player.currentTime = wantedS.current;
      player.play();
    } else player.pause();
    player.timeUpdateEventInterval = playing ? 0.04 : 0;
  }, [player, playing, wantedS]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    transport.track(nearestFrame(timesMs, currentTime * 1000)),
  );
  useEventListener(player, 'playToEnd', () => playing && transport.step(Infinity));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    if (playing) transport.rest();
    onError();
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => onStatus(status), [status, onStatus]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      contentFit="fill"
      surfaceType="textureView"
      style={FILL}
    />
  );
}

/** Shows the clip while it plays or is dragged through. What is saved never comes from here. */
export function Player(props: Props): ReactNode {
  const { clipId, kind } = props.source;
  const [kept] = useState(() => (kind === 'device' ? keptOriginal(clipId) : null));
  const { uri, onError } = usePlayback(clipId, kept);
  // A player starts to buffer as it opens, which would hold up the first frames.
  const [wanted, setWanted] = useState(false);
  if (props.transport.byPlayer && !wanted) setWanted(true);
  return uri && wanted ? <Video key={uri} uri={uri} onError={onError} {...props} /> : null;
}
