import type { CloseUp } from '@surf/core/clips';
import type { Offer } from '@surf/core/matches';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { overFootage, radius, space } from '@/ui/theme';
import { usePlayhead } from './playhead';
import { useFeedStrings } from './strings';

const HEIGHT = 52;

interface Props {
  clip: Offer;
  closeUp: CloseUp;
  whole: boolean;
  onSwitch: () => void;
  onStills: () => void;
}

/** The other ways to see a clip: its stills, and a small picture of the view that is not playing. */
export function Views({ clip, closeUp, whole, onSwitch, onStills }: Props): ReactNode {
  const t = useFeedStrings();
  return (
    <View pointerEvents="box-none" style={styles.row}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
        <Tap aria-label={t.stills} onPress={onStills} style={styles.stills}>
          {closeUp.stills.map(({ t: timeS, url }) => (
            <SignedImage key={timeS} url={url} style={[styles.framed, styles.still]} />
          ))}
        </Tap>
      </ScrollView>
      <Tap onPress={onSwitch} style={[styles.framed, styles.other]}>
        <SignedImage url={whole ? clip.thumbUrl : closeUp.frameUrl} style={StyleSheet.absoluteFill} />
        <Text kind="tiny" center maxFontSizeMultiplier={1.3} numberOfLines={1} style={styles.label}>
          {whole ? t.closeUp : t.wholeFrame}
        </Text>
      </Tap>
    </View>
  );
}

export function StillsSheet({
  closeUp: { stills, shots },
  onClose,
}: {
  closeUp: CloseUp;
  onClose: () => void;
}): ReactNode {
  const t = useFeedStrings();
  const playFrom = (timeS: number): void => {
    usePlayhead.getState().seek(timeS);
    onClose();
  };
  return (
    <Sheet title={t.stills} onClose={onClose}>
      {stills.map(({ t: timeS, url }) => {
        const ride = shots.findLastIndex(({ startS }) => startS <= timeS);
        return (
          <Column key={timeS} gap="xs">
            <SignedImage url={url} style={styles.large} />
            {shots.length > 1 && (
              <Button
                kind="secondary"
                icon={Play}
                label={t.rideOf(ride + 1, shots.length)}
                onPress={() => playFrom(shots[ride]?.startS ?? 0)}
              />
            )}
          </Column>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  scroller: { flexGrow: 0, flexShrink: 1 },
  stills: { flexDirection: 'row', gap: space.xs },
  framed: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: `${overFootage.ink}99`,
  },
  still: { width: HEIGHT },
  other: { width: 92, justifyContent: 'flex-end' },
  label: { color: overFootage.ink, backgroundColor: overFootage.scrim, paddingVertical: 1 },
  large: { width: '100%', aspectRatio: 1, borderRadius: radius.md },
});
