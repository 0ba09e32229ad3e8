import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';
import { canChooseFolder as hasKeyboard } from '../device/picker';
import type { Commands } from './commands';
import { strings } from './strings';
import type { Playhead } from './use-playhead';

interface Props {
  commands: Commands;
  playhead: Playhead;
  /** The playhead is on a suggestion, which the main button accepts. */
  atSuggestion: boolean;
  /** A clip is being trimmed, so there is no ride to look for. */
  trimming: boolean;
  /** The way on, to the review. */
  finish: ReactNode;
}

/** Everything is in the lower third, within a thumb's reach. */
export function Controls({ commands, playhead, atSuggestion, trimming, finish }: Props): ReactNode {
  const t = useStrings(strings);
  const wide = useIsWide();
  const { rate } = playhead;
  const doing = (name: keyof Commands): { onPress?: () => void; disabled: boolean } => ({
    onPress: commands[name],
    disabled: !commands[name],
  });
  const speed = `${rate < 0 ? '−' : ''}${Math.abs(rate) || 1}×`;
  const small = { kind: 'secondary', style: !wide && styles.shared } as const;
  return (
    <Column gap="sm">
      <Column gap="sm" justify="space-between" style={wide && styles.across}>
        <Row gap="xs" wrap justify="space-between">
          <IconButton icon={SkipBack} label={t.previous} {...doing('previous')} />
          <IconButton
            kind="secondary"
            icon={rate ? Pause : Play}
            label={rate ? t.pause : t.play}
            {...doing('playPause')}
          />
          <IconButton icon={SkipForward} label={t.next} {...doing('next')} />
          <Button
            kind="plain"
            repeats
            label={speed}
            aria-label={t.speed(speed)}
            onPress={() => playhead.setRate(rate >= 8 ? 1 : 2 * Math.max(1, rate))}
          />
          <IconButton icon={ZoomOut} label={t.zoomOut} {...doing('zoomOut')} />
          <IconButton icon={ZoomIn} label={t.zoomIn} {...doing('zoomIn')} />
        </Row>
        <Row gap={wide ? 'sm' : 'xs'}>
          <Button
            {...small}
            icon={wide ? ArrowLeftToLine : undefined}
            label={t.markIn}
            {...doing('markIn')}
          />
          <Button
            {...small}
            icon={wide ? ArrowRightToLine : undefined}
            label={t.markOut}
            {...doing('markOut')}
          />
          <IconButton icon={X} label={atSuggestion ? t.reject : t.drop} {...doing('drop')} />
          <IconButton icon={Undo} label={t.undo} {...doing('undo')} />
        </Row>
      </Column>
      <Row wrap align="stretch">
        {!trimming && (
          <Button
            icon={atSuggestion ? Check : Scissors}
            label={atSuggestion ? t.accept : t.keep}
            style={styles.main}
            {...doing('keep')}
          />
        )}
        {finish}
      </Row>
      {hasKeyboard && wide && (
        <Text kind="small" color="muted" center>
          {t.keys}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  shared: { flex: 1, paddingHorizontal: space.xs },
  main: { flexGrow: 3, minHeight: 56 },
});
