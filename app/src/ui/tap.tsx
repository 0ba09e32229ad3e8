import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed, and shows it. */
export function Tap({ style, role = 'button', ...props }: TapProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, props.disabled && { opacity: 0.45 }]}
    />
  );
}
