import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressOnce } from './second-tap';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Added while a pointer is over it. */
  hoverStyle?: StyleProp<ViewStyle>;
  /** Each of several quick taps counts, as on a stepper. Choices and tabs repeat unless told otherwise. */
  repeats?: boolean;
  onPress?: () => void;
}

/** The key that each role answers to in a browser, and that react-native-web leaves unhandled. */
const KEYS: Record<string, string> = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/** Anything that can be pressed, and shows it. */
export function Tap({
  style,
  hoverStyle,
  role = 'button',
  repeats = role !== 'button' && role !== 'link',
  onPress,
  ...props
}: TapProps): ReactNode {
  const pressByKey: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== KEYS[role] || props.disabled) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.nativeEvent.repeat) onPress?.();
  };
  return (
    <Pressable
      onKeyDown={Platform.OS === 'web' ? pressByKey : undefined}
      {...props}
      role={role}
      onPress={onPress && ((event) => pressOnce(event, onPress, repeats))}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && hoverStyle,
        pressed && { opacity: 0.65 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
