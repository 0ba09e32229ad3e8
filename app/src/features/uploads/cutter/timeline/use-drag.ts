import { useRef } from 'react';
import type { ViewProps } from 'react-native';

interface Drag {
  /** Gives the value that the drag starts from. `x` is the place of the touch within the view. */
  onStart(x: number): number;
  onMove(from: number, dx: number): void;
  onEnd?(): void;
}

/** Follows one finger, or the mouse, sideways. */
export function useDrag({ onStart, onMove, onEnd }: Drag): ViewProps {
  const start = useRef({ pageX: 0, from: 0 });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, locationX } }) {
      start.current = { pageX, from: onStart(locationX) };
      // On Android this keeps a scrolling parent from taking the touch.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => onMove(start.current.from, nativeEvent.pageX - start.current.pageX),
    onResponderRelease: onEnd,
    onResponderTerminate: onEnd,
  };
}
