import type { Span } from '@surf/core/studio';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { usePlayhead, type Playhead } from './playhead';
import { strings } from './strings';

export interface Transport {
  playhead: Playhead;
  paused: boolean;
  /** Also false while the track is held. */
  playing: boolean;
  muted: boolean;
  setPaused: (paused: boolean) => void;
  setMuted: (muted: boolean) => void;
  onHold: (held: boolean) => void;
}

export function useTransport(): Transport {
  const [paused, setPaused] = useState(false);
  const [held, onHold] = useState(false);
  // A browser starts a video by itself only without sound.
  const [muted, setMuted] = useState(Platform.OS === 'web');
  return { playhead: usePlayhead(), paused, playing: !paused && !held, muted, setPaused, setMuted, onHold };
}

/** Play and sound, either side of a track. */
export function TransportBar({
  transport: { playhead, paused, muted, setPaused, setMuted },
  span,
  children,
}: {
  transport: Transport;
  span: Span;
  children: ReactNode;
}): ReactNode {
  const t = useStrings(strings);
  function toggle(): void {
    if (paused && playhead.getState().atS > span.endS - 0.1) playhead.seek(span.startS);
    setPaused(!paused);
  }
  return (
    <Row gap="xs">
      <IconButton icon={paused ? Play : Pause} label={paused ? t.play : t.pause} onPress={toggle} />
      <Column grow>{children}</Column>
      <IconButton
        icon={muted ? VolumeX : Volume2}
        label={muted ? t.soundOn : t.soundOff}
        onPress={() => setMuted(!muted)}
      />
    </Row>
  );
}
