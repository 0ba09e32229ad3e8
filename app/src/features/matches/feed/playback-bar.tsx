import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { useFeedStrings } from './strings';

interface Props {
  paused: boolean;
  zoomed: boolean;
  slow: boolean;
  onPause: () => void;
  onZoom: () => void;
  onSlow: () => void;
  /** Null for a clip on its own. */
  paging: { atStart: boolean; move: (by: 1 | -1) => void } | null;
}

export function PlaybackBar({ paused, zoomed, slow, onPause, onZoom, onSlow, paging }: Props): ReactNode {
  const t = useFeedStrings();
  return (
    <Row gap="xs" wrap>
      <IconButton icon={paused ? Play : Pause} label={paused ? t.play : t.pause} onPress={onPause} />
      <IconButton
        icon={ZoomIn}
        label={t.zoom}
        role="switch"
        aria-checked={zoomed}
        kind={zoomed ? 'primary' : undefined}
        onPress={onZoom}
      />
      <Chip label={t.slow} selected={slow} onPress={onSlow} />
      <Column grow />
      {paging && (
        <>
          <IconButton
            icon={ChevronUp}
            label={t.previous}
            disabled={paging.atStart}
            onPress={() => paging.move(-1)}
          />
          <IconButton icon={ChevronDown} label={t.next} onPress={() => paging.move(1)} />
        </>
      )}
    </Row>
  );
}
