import type { ViewProps, ViewStyle } from 'react-native';

/** Makes a view keep a drag for itself, so that nothing around it scrolls or zooms. */
export const ownsTouches = {
  props: {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
  } satisfies ViewProps,
  style: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
};
