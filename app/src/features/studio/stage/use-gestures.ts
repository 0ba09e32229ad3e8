import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { ownsTouches } from './owns-touches';

interface Handlers {
  onDrag: (dx: number, dy: number) => void;
  onPinch: (factor: number) => void;
}

interface Grip {
  fingers: number;
  x: number;
  y: number;
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    fingers: nativeEvent.touches.length,
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

/** Reports each move of a drag or a pinch. */
export function useGestures({ onDrag, onPinch }: Handlers): ViewProps {
  const last = useRef<Grip>(null);
  return {
    ...ownsTouches.props,
    onResponderGrant: (event) => void (last.current = gripOf(event)),
    onResponderMove(event) {
      const [before, now] = [last.current, gripOf(event)];
      last.current = now;
      if (before?.fingers !== now.fingers) return;
      if (before.spread > 0) onPinch(now.spread / before.spread);
      onDrag(now.x - before.x, now.y - before.y);
    },
  };
}
