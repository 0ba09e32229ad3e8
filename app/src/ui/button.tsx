import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { Tap, type TapProps } from './tap';
import { Text } from './text';
import { radius, space, TARGET, useColors, useIsCramped, type Colors } from './theme';

const kinds = {
  /** The screen's one obvious action. */
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'sunken', ink: 'ink' },
  plain: { fill: null, ink: 'sea' },
  danger: { fill: 'sunken', ink: 'danger' },
} satisfies Record<string, { fill: keyof Colors | null; ink: keyof Colors }>;

const hoverStyle = (fill: keyof Colors | null, colors: Colors): ViewStyle =>
  fill ? { filter: 'brightness(0.94)' } : { backgroundColor: colors.hover };

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  kind?: keyof typeof kinds;
  icon?: LucideIcon;
  busy?: boolean;
  large?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon: Icon,
  busy,
  large,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const cramped = useIsCramped();
  const { fill, ink } = kinds[kind];
  return (
    <Tap
      {...props}
      disabled={busy === true || disabled}
      aria-busy={busy}
      hoverStyle={hoverStyle(fill, colors)}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, large && styles.large, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Icon && <Icon size={large ? 24 : 20} color={colors[ink]} />
      )}
      <Text kind={large && !cramped ? 'title' : 'strong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

/** The label is for screen readers. */
export function IconButton({
  label,
  kind,
  icon: Icon,
  style,
  ...props
}: Omit<Props, 'busy' | 'large'> & { icon: LucideIcon }): ReactNode {
  const colors = useColors();
  const { fill, ink } = kind ? kinds[kind] : ({ fill: null, ink: 'ink' } as const);
  return (
    <Tap
      repeats
      {...props}
      aria-label={label}
      hoverStyle={hoverStyle(fill, colors)}
      style={[styles.icon, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon size={24} color={colors[ink]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  large: { minHeight: 64, borderRadius: radius.lg },
  label: { flexShrink: 1 },
  icon: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
