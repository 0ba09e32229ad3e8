import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { palettes, space, useColors } from './theme';

export interface ToggleProps {
  /** For screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={space.md}
      thumbColor={palettes.light.surface}
      trackColor={{ false: palettes.light.muted, true: useColors().accent }}
    />
  );
}
