import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { overFootage, space } from '@/ui/theme';
import type { Recipe } from '../picture/paint';
import { strings } from '../strings';

const NUDGE = 0.1;

interface Props {
  recipe: Recipe;
  onMove: (across: number, down: number) => void;
}

/** They move the crop for those who cannot drag, and show everyone that it moves. */
export function CropArrows({ recipe: { source, crop }, onMove }: Props): ReactNode {
  const t = useStrings(strings);
  return (
    <>
      {crop.width < source.width && (
        <View style={[StyleSheet.absoluteFill, styles.ends, styles.sideways]}>
          <IconButton
            icon={ArrowLeft}
            label={t.cropLeft}
            onPress={() => onMove(-NUDGE, 0)}
            style={styles.arrow}
          />
          <IconButton
            icon={ArrowRight}
            label={t.cropRight}
            onPress={() => onMove(NUDGE, 0)}
            style={styles.arrow}
          />
        </View>
      )}
      {crop.height < source.height && (
        <View style={[StyleSheet.absoluteFill, styles.ends, crop.width < source.width && styles.centred]}>
          <IconButton
            icon={ArrowUp}
            label={t.cropUp}
            onPress={() => onMove(0, -NUDGE)}
            style={styles.arrow}
          />
          <IconButton
            icon={ArrowDown}
            label={t.cropDown}
            onPress={() => onMove(0, NUDGE)}
            style={styles.arrow}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ends: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  sideways: { flexDirection: 'row' },
  centred: { alignItems: 'center' },
  arrow: { backgroundColor: overFootage.scrim },
});
