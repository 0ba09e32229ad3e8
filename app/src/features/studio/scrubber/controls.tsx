import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MAX_ZOOM } from '../stage/viewport';
import { strings } from '../strings';
import { useStepKeys } from './use-step-keys';
import type { Transport } from './use-transport';

const HOLD_STEP_MS = 70;

interface StepProps {
  label: string;
  icon: LucideIcon;
  frames: number;
  transport: Transport;
  behind: boolean;
}

/** Held down, it steps again as soon as each frame has been seen. */
function StepButton({ frames, transport: { step, index }, behind, ...button }: StepProps): ReactNode {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    if (!held || behind) return;
    const timer = setTimeout(() => step(frames), HOLD_STEP_MS);
    return () => clearTimeout(timer);
  }, [held, behind, index, step, frames]);
  return (
    <IconButton
      {...button}
      kind="secondary"
      delayLongPress={300}
      onPress={() => step(frames)}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}

interface Props {
  transport: Transport;
  timesMs: number[];
  /** The frame on screen. */
  shown: number;
  behind: boolean;
  zoom: number;
  onZoom: (zoom: number) => void;
}

export function Controls({ transport, timesMs, shown, behind, zoom, onZoom }: Props): ReactNode {
  const t = useStrings(strings);
  const playing = transport.motion === 'playing';
  const closest = zoom >= MAX_ZOOM;
  useStepKeys(transport.step, behind);
  return (
    <Row wrap justify="space-between" gap="xs">
      <IconButton
        icon={playing ? Pause : Play}
        label={playing ? t.pause : t.play}
        onPress={transport.togglePlay}
      />
      <Row gap="xs" style={styles.middle}>
        <StepButton icon={ChevronLeft} label={t.previous} frames={-1} transport={transport} behind={behind} />
        <Column align="center" style={styles.counter}>
          <Text kind="strong" testID="frame-number" style={styles.figures}>
            {shown + 1}
            <Text color="muted"> / {transport.count}</Text>
          </Text>
          <Text kind="tiny" color="muted" style={styles.figures}>
            {t.seconds(((timesMs[shown] ?? 0) / 1000).toFixed(3))}
          </Text>
        </Column>
        <StepButton icon={ChevronRight} label={t.next} frames={1} transport={transport} behind={behind} />
      </Row>
      <IconButton
        icon={closest ? ZoomOut : ZoomIn}
        label={closest ? t.zoomOut : t.zoomIn}
        onPress={() => onZoom(closest ? 1 : zoom * 2)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, minWidth: 160, maxWidth: 230 },
  counter: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
