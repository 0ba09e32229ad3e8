import { keep, markAt, suggest, suggestionAt } from '@surf/core/uploads';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { overFootage, space, useIsWide } from '@/ui/theme';
import { commandsFor } from './commands';
import { Controls } from './controls';
import { FinishButton } from './finish-button';
import { Stage } from './stage';
import { changeRecording, type LongRecording } from './store';
import { strings } from './strings';
import { Filmstrip } from './timeline/filmstrip';
import { Overview } from './timeline/overview';
import { useKeys } from './use-keys';
import { useMarking } from './use-marking';
import type { Opened } from './use-opened';
import { usePlayhead } from './use-playhead';
import { useSearch } from './use-search';

export function Editor({ recording, opened }: { recording: LongRecording; opened: Opened }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { id, parts, found, marking } = recording;
  const { recording: on } = opened;
  const trimming = recording.clipId !== undefined;
  const wide = useIsWide();
  // Wide enough to show both handles from either end of a ride, or of a clip that is being trimmed.
  const [spanS, setSpanS] = useState(trimming ? 2.4 * on.durationS : wide ? 80 : 50);
  const [cutting, setCutting] = useState(false);
  const playhead = usePlayhead(id, on.durationS);
  const history = useMarking(recording);
  const searched = useSearch(recording, on, !trimming && !cutting);
  const suggestions = useMemo(() => suggest(on, found, marking), [on, found, marking]);
  const commands = commandsFor({ on, history, suggestions, playhead, spanS, setSpanS });
  useKeys(commands, playhead);

  const untouched = trimming && marking.marks.length + marking.rejected.length === 0;
  useEffect(() => {
    if (untouched)
      changeRecording(id, (now) => ({ marking: keep(on, now.marking, { startS: 0, endS: on.durationS }) }));
  }, [untouched, id, on]);

  const { atS } = playhead;
  const place = Math.max(
    0,
    on.chapters.findLastIndex(({ startS }) => startS <= atS + 1e-4),
  );
  const [chapter, file] = [on.chapters[place], parts[place]?.file];
  const atSuggestion =
    marking.inS === null && markAt(marking, atS) < 0 && Boolean(suggestionAt(suggestions, atS));
  const status = [
    searched !== null && searched < 1 && t.searching(Math.floor(100 * searched)),
    (suggestions.length > 0 || (searched === 1 && marking.marks.length === 0)) &&
      t.suggestions(suggestions.length),
  ].filter(Boolean);
  const hint = trimming || marking.marks.length > 0 ? t.snapHint : t.firstHint;
  const onBusy = (busy: boolean): void => {
    playhead.setRate(0);
    setCutting(busy);
  };

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View
        style={styles.stage}
        onStartShouldSetResponder={() => true}
        onResponderRelease={commands.playPause}
      >
        {chapter && file && !cutting && <Stage key={file.uri} {...{ file, chapter, playhead }} />}
      </View>
      <Column style={styles.inset}>
        <Row justify="space-between" gap="md" style={styles.facts}>
          <Text kind="title" style={styles.clock}>
            {format.length(Math.floor(atS + 0.02))}
          </Text>
          <Text kind="small" color={status.length > 0 ? 'sea' : 'muted'} style={styles.status}>
            {status.join(' · ') || hint}
          </Text>
        </Row>
        <Overview durationS={on.durationS} marks={marking.marks} {...{ suggestions, playhead }} />
      </Column>
      <Filmstrip {...{ parts, opened, history, suggestions, playhead, spanS }} />
      <View style={styles.inset}>
        <Controls
          {...{ commands, playhead, atSuggestion, trimming }}
          finish={<FinishButton recording={recording} opened={on} onBusy={onBusy} />}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: space.md },
  stage: { flex: 1, minHeight: 150, backgroundColor: overFootage.ground },
  inset: { paddingHorizontal: space.lg },
  facts: { paddingTop: space.sm },
  clock: { fontVariant: ['tabular-nums'] },
  status: { flexShrink: 1, textAlign: 'right' },
});
