import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Turtle from 'lucide-react-native/icons/turtle';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { overFootage, space } from '@/ui/theme';
import { useFeedStrings } from './strings';

interface Props {
  paused: boolean;
  zoomed: boolean;
  slow: boolean;
  onPause: () => void;
  onZoom: () => void;
  onSlow: () => void;
  /** The scrubber. */
  children: ReactNode;
}

export function PlaybackBar({ paused, zoomed, slow, onPause, onZoom, onSlow, children }: Props): ReactNode {
  const t = useFeedStrings();
  const switchProps = (on: boolean) =>
    ({ role: 'switch', 'aria-checked': on, kind: on ? 'primary' : undefined }) as const;
  return (
    <Row gap="xs" style={{ marginHorizontal: -space.md }}>
      <IconButton icon={paused ? Play : Pause} label={paused ? t.play : t.pause} onPress={onPause} />
      {children}
      <IconButton icon={Turtle} label={t.slow} {...switchProps(slow)} onPress={onSlow} />
      <IconButton icon={ZoomIn} label={t.zoom} {...switchProps(zoomed)} onPress={onZoom} />
    </Row>
  );
}

const onFootage = { backgroundColor: `${overFootage.ground}66` };

export function Paging({ atStart, move }: { atStart: boolean; move: (by: 1 | -1) => void }): ReactNode {
  const t = useFeedStrings();
  return (
    <>
      <IconButton
        icon={ChevronUp}
        label={t.previous}
        disabled={atStart}
        style={onFootage}
        onPress={() => move(-1)}
      />
      <IconButton icon={ChevronDown} label={t.next} style={onFootage} onPress={() => move(1)} />
    </>
  );
}
