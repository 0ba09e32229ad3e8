import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/ui/layout';
import { space, useIsCramped, useIsWide } from '@/ui/theme';

/** What the header and all the tools take when they lie under the picture. On a short phone the pickers scroll. */
const TOOLS_HEIGHT = 490;
const LEAST_STAGE_SHARE = 0.3;

interface Props {
  stage: ReactNode;
  scrubber?: ReactNode;
  pickers?: ReactNode;
  actions?: ReactNode;
  /** For tools other than the frame studio's. */
  toolsHeight?: number;
  scrubberHeight?: number;
}

/** Fits the screen, except with large text, where all of it scrolls. */
export function EditorLayout({
  stage,
  scrubber,
  pickers,
  actions,
  toolsHeight = TOOLS_HEIGHT,
  scrubberHeight = 124,
}: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const sideBySide = useIsWide() || width > height;
  const fit = (!useIsCramped() || sideBySide) && styles.grow;
  const { top, bottom } = useSafeAreaInsets();
  const stageHeight = Math.max(height * LEAST_STAGE_SHARE, height - top - bottom - toolsHeight);
  return (
    <ScrollView bounces={false} contentContainerStyle={[fit, sideBySide && styles.sideBySide]}>
      <View style={sideBySide && styles.grow}>
        <View style={sideBySide ? styles.grow : { height: stageHeight }}>{stage}</View>
        <Column
          gap="xs"
          style={[
            styles.scrubber,
            { minHeight: scrubberHeight + (sideBySide ? space.xs : 0) },
            sideBySide && styles.flush,
          ]}
        >
          {scrubber}
        </Column>
      </View>
      <View style={sideBySide ? styles.panel : fit}>
        <ScrollView contentContainerStyle={styles.pickers}>{pickers}</ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  sideBySide: { flexDirection: 'row', paddingLeft: space.lg, gap: space.sm },
  scrubber: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  flush: { paddingHorizontal: 0, paddingBottom: space.md },
  panel: { width: 372 },
  pickers: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  actions: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
