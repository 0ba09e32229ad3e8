import type { ViewProps } from 'react-native';

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, PageDown: -6, PageUp: 6 };

/** Makes a view a slider for the keyboard and for a screen reader's swipe. The caller adds the `aria-value` props. */
export const sliderProps = (label: string, onStep: (steps: number) => void): ViewProps => ({
  accessible: true,
  role: 'slider',
  tabIndex: 0,
  'aria-label': label,
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  onKeyDown(event) {
    const steps = KEY_STEPS[event.nativeEvent.key];
    if (!steps) return;
    event.preventDefault();
    event.stopPropagation();
    onStep(steps);
  },
});
