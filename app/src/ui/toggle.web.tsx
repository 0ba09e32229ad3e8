import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from './tap';
import { palettes, radius, TARGET, themedStyles } from './theme';
import type { ToggleProps } from './toggle';

const [TRACK, THUMB, INSET] = [50, 24, 3];

/** react-native-web's own switch is too small a target, and cannot be styled. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.onTrack]}>
        <View style={[styles.thumb, value && styles.onThumb]} />
      </View>
    </Tap>
  );
}

const glides: object = { transitionDuration: '150ms', transitionProperty: 'transform' };

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, justifyContent: 'center' },
  track: { width: TRACK, padding: INSET, borderRadius: radius.round, backgroundColor: palettes.light.muted },
  onTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: palettes.light.surface,
    ...glides,
  },
  onThumb: { transform: [{ translateX: TRACK - THUMB - 2 * INSET }] },
}));
