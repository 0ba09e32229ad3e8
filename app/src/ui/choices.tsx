import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from './tap';
import { Text } from './text';
import { radius, space, TARGET, themedStyles, useColors, useIsCramped } from './theme';

interface SegmentedProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four options, all in view. */
export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  const across = !useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, across && styles.across]}>
      {options.map((option) => (
        <Tap
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, across && styles.share, option.value === value && styles.chosenSegment]}
        >
          <Text kind="small" center color={option.value === value ? 'ink' : 'muted'} style={styles.bold}>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Leave out for a chip that only acts. */
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon: Icon, selected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const ink = selected ? 'onSea' : 'ink';
  return (
    <Tap
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      repeats
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, selected && styles.chosenChip]}>
        {Icon && <Icon size={16} color={colors[ink]} />}
        <Text kind="small" color={ink} style={styles.bold}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  across: { flexDirection: 'row' },
  share: { flex: 1 },
  track: { borderRadius: radius.md, backgroundColor: colors.sunken },
  segment: {
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  chosenSegment: { backgroundColor: colors.chosen },
  bold: { fontWeight: '700', flexShrink: 1 },
  chipTarget: { minHeight: TARGET, maxWidth: '100%', flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  chosenChip: { backgroundColor: colors.sea },
}));
