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
  onMove: (share: number) => void;
}

/** They move the crop for those who cannot drag, and show everyone that it moves. */
export function CropArrows({ recipe: { source, crop }, onMove }: Props): ReactNode {
  const t = useStrings(strings);
  const sideways = crop.width < source.width;
  if (!sideways && crop.height === source.height) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.ends, sideways && styles.sideways]}>
      <IconButton
        icon={sideways ? ArrowLeft : ArrowUp}
        label={sideways ? t.cropLeft : t.cropUp}
        onPress={() => onMove(-NUDGE)}
        style={styles.arrow}
      />
      <IconButton
        icon={sideways ? ArrowRight : ArrowDown}
        label={sideways ? t.cropRight : t.cropDown}
        onPress={() => onMove(NUDGE)}
        style={styles.arrow}
      />
    </View>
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
  arrow: { backgroundColor: overFootage.scrim },
});
