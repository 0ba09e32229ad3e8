import { useRef, useState } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type PanResponderGestureState,
} from 'react-native';

type Swipe = 'left' | 'right' | 'up' | 'down';

const MAX_ZOOM = 5;
const SLOP = 8;
export const SWIPE_DISTANCE = 72;
/** Points a millisecond. */
const FLICK_SPEED = 0.5;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

function swipeOf(axis: 'x' | 'y', { dx, dy, vx, vy }: PanResponderGestureState): Swipe | null {
  const [distance, speed] = axis === 'x' ? [dx, vx] : [dy, vy];
  const flicked = Math.abs(distance) > SWIPE_DISTANCE / 3 && speed * Math.sign(distance) > FLICK_SPEED;
  if (Math.abs(distance) < SWIPE_DISTANCE && !flicked) return null;
  if (axis === 'x') return distance > 0 ? 'right' : 'left';
  return distance > 0 ? 'down' : 'up';
}

function fingerGap({ nativeEvent: { touches } }: GestureResponderEvent): number | null {
  const [a, b] = Array.from(touches);
  return a && b ? Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) : null;
}

interface Stage {
  /** The picture's size on screen before zooming, and the room around it. */
  picture: { width: number; height: number };
  room: { width: number; height: number };
  onSwipe: (swipe: Swipe) => void;
  onTap: () => void;
}

export interface Gestures {
  handlers: GestureResponderHandlers;
  /** How far a swipe has moved the page. */
  drag: Animated.ValueXY;
  scale: Animated.Value;
  pan: Animated.ValueXY;
  zoomed: boolean;
  zoomBy: (factor: number) => void;
  /** Brings the page to rest, starting from `fromY` more points down. */
  settle: (fromY: number) => void;
}

/** Swipes, taps and pinches. While zoomed in, one finger moves the picture instead of swiping. */
export function useGestures(stage: Stage): Gestures {
  const latest = useRef(stage);
  latest.current = stage;
  const [zoomed, setZoomed] = useState(false);

  const [gestures] = useState(() => {
    const [drag, pan, scale] = [new Animated.ValueXY(), new Animated.ValueXY(), new Animated.Value(1)];
    const lens = { scale: 1, x: 0, y: 0 };
    let touch = { mode: null as 'x' | 'y' | 'lens' | null, gap: null as number | null, dx: 0, dy: 0 };
    let draggedY = 0;

    function moveLens(factor: number, dx: number, dy: number): void {
      const { picture, room } = latest.current;
      lens.scale = clamp(lens.scale * factor, 1, MAX_ZOOM);
      const slack = (side: 'width' | 'height'): number =>
        Math.max(0, (picture[side] * lens.scale - room[side]) / 2);
      lens.x = clamp(lens.x * factor + dx, -slack('width'), slack('width'));
      lens.y = clamp(lens.y * factor + dy, -slack('height'), slack('height'));
      scale.setValue(lens.scale);
      pan.setValue(lens);
      setZoomed(lens.scale > 1);
    }

    function settle(fromY: number): void {
      if (fromY !== 0) drag.setValue({ x: 0, y: fromY + draggedY });
      draggedY = 0;
      Animated.spring(drag, {
        toValue: { x: 0, y: 0 },
        speed: 28,
        bounciness: 0,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    }

    const { panHandlers: handlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => void (touch = { mode: null, gap: null, dx: 0, dy: 0 }),
      onPanResponderMove(event, { dx, dy }) {
        const gap = fingerGap(event);
        const moved = Math.hypot(dx, dy) > SLOP;
        if (gap !== null || (moved && lens.scale > 1)) touch.mode = 'lens';
        else if (moved) touch.mode ??= Math.abs(dx) > Math.abs(dy) ? 'x' : 'y';
        if (touch.mode === 'lens')
          moveLens(gap && touch.gap ? gap / touch.gap : 1, dx - touch.dx, dy - touch.dy);
        draggedY = touch.mode === 'y' ? dy : 0;
        drag.setValue({ x: touch.mode === 'x' ? dx : 0, y: draggedY });
        touch = { ...touch, gap, dx, dy };
      },
      onPanResponderRelease(_event, state) {
        const swipe = touch.mode === 'x' || touch.mode === 'y' ? swipeOf(touch.mode, state) : null;
        if (swipe) return latest.current.onSwipe(swipe);
        if (touch.mode === null) latest.current.onTap();
        settle(0);
      },
      onPanResponderTerminate: () => settle(0),
    });
    return { handlers, drag, pan, scale, settle, zoomBy: (factor: number) => moveLens(factor, 0, 0) };
  });
  return { ...gestures, zoomed };
}
