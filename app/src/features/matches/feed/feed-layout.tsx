import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayoutSize, usePageWidth } from '@/ui/page-size';
import { overFootage, space, useIsWide } from '@/ui/theme';

const shade = (...alphas: [string, string, string]) =>
  [overFootage.ground + alphas[0], overFootage.ground + alphas[1], overFootage.ground + alphas[2]] as const;
/** Dark enough for white text over white water. */
const [TOP_SHADE, BOTTOM_SHADE] = [shade('B3', '99', '00'), shade('00', 'B8', 'FF')];
/** In points at the normal text size. In a shorter window, words laid over the picture would reach the rider. */
const TALL = 560;

interface Props {
  header: ReactNode;
  stage: ReactNode;
  paging: ReactNode;
  /** Null after the last clip. */
  panel: { upNext: ReactNode; views: ReactNode; about: ReactNode; actions: ReactNode } | null;
}

/** On an upright phone the picture fills the screen down to the buttons. Elsewhere a panel stands under or beside it. */
export function FeedLayout({ header, stage, paging, panel }: Props): ReactNode {
  const { height, fontScale } = useLayoutSize();
  const width = usePageWidth();
  const wide = useIsWide();
  const sideBySide = width > height * 1.2;
  const overlaid = !sideBySide && height / fontScale >= TALL;
  return (
    <>
      <View pointerEvents="box-none" style={overlaid && styles.top}>
        {overlaid && <LinearGradient colors={TOP_SHADE} style={[styles.shade, styles.topShade]} />}
        {header}
        {overlaid && (
          <View pointerEvents="box-none" style={[styles.column, styles.views]}>
            {panel?.views}
          </View>
        )}
      </View>
      <View style={[styles.grow, sideBySide && styles.row]}>
        <View style={styles.picture}>
          {stage}
          <View style={[styles.paging, overlaid && { top: panel?.views ? 116 : 56 }]}>{paging}</View>
          {panel && overlaid && (
            <View pointerEvents="box-none" style={styles.bottom}>
              <LinearGradient colors={BOTTOM_SHADE} locations={[0, 0.3, 1]} style={styles.shade} />
              <View pointerEvents="box-none" style={[styles.column, styles.about]}>
                {panel.about}
              </View>
            </View>
          )}
        </View>
        {panel && (
          <ScrollView
            style={[styles.column, styles.panel, sideBySide && styles.side]}
            contentContainerStyle={[styles.controls, sideBySide && styles.sideControls]}
          >
            {sideBySide && wide && panel.upNext}
            {!overlaid && panel.views}
            {!overlaid && panel.about}
            {panel.actions}
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  picture: { flex: 1, minHeight: 160 },
  top: { position: 'absolute', zIndex: 1, top: 0, width: '100%' },
  paging: { position: 'absolute', top: space.xs, right: space.xs, gap: space.xs },
  bottom: { position: 'absolute', bottom: 0, width: '100%' },
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  topShade: { bottom: undefined, height: 80 },
  views: { paddingHorizontal: space.md },
  column: { width: '100%', maxWidth: 560, alignSelf: 'center' },
  about: { paddingHorizontal: space.lg, paddingTop: space.xxl },
  panel: { flexGrow: 0 },
  side: { width: 360, alignSelf: 'stretch' },
  sideControls: { flexGrow: 1, justifyContent: 'center' },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
