import { useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from './picture';

type Swipe = 'left' | 'right' | 'up' | 'down';

const MAX_ZOOM = 5;
const SLOP = 8;
export const SWIPE_DISTANCE = 72;
/** Points a second. */
const FLICK_SPEED = 500;
const SPRING = { duration: 200, dampingRatio: 1 };

function swipeOf(axis: 'x' | 'y', distance: number, speed: number): Swipe | null {
  'worklet';
  const flicked = Math.abs(distance) > SWIPE_DISTANCE / 3 && speed * Math.sign(distance) > FLICK_SPEED;
  if (Math.abs(distance) < SWIPE_DISTANCE && !flicked) return null;
  if (axis === 'x') return distance > 0 ? 'right' : 'left';
  return distance > 0 ? 'down' : 'up';
}

interface Stage {
  /** The picture's size on screen before zooming, and the room around it. */
  picture: Size;
  room: Size;
  onSwipe: (swipe: Swipe) => void;
  onTap: () => void;
}

export interface Gestures {
  gesture: ReturnType<typeof useCompetingGestures>;
  /** How far a swipe has moved the page. */
  dragX: SharedValue<number>;
  dragY: SharedValue<number>;
  lens: SharedValue<{ scale: number; x: number; y: number }>;
  zoomed: boolean;
  zoomBy: (factor: number) => void;
  /** Brings the page to rest, starting from `fromY` more points down. */
  settle: (fromY: number) => void;
}

/** Swipes, taps and pinches, followed on the UI thread. While zoomed in, one finger moves the picture instead of swiping. */
export function useGestures({ picture, room, onSwipe, onTap }: Stage): Gestures {
  const [dragX, dragY] = [useSharedValue(0), useSharedValue(0)];
  const lens = useSharedValue({ scale: 1, x: 0, y: 0 });
  const start = useSharedValue({ x: 0, y: 0 });
  const mode = useSharedValue<'x' | 'y' | 'lens' | null>(null);
  const [zoomed, setZoomed] = useState(false);
  useAnimatedReaction(
    () => lens.get().scale > 1,
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoomed, now);
    },
  );

  const moveLens = (factor: number, dx: number, dy: number): void => {
    'worklet';
    const now = lens.get();
    const scale = clamp(now.scale * factor, 1, MAX_ZOOM);
    const within = (offset: number, side: keyof Size): number => {
      const slack = Math.max(0, (picture[side] * scale - room[side]) / 2);
      return clamp(offset, -slack, slack);
    };
    const grown = scale / now.scale;
    lens.set({ scale, x: within(now.x * grown + dx, 'width'), y: within(now.y * grown + dy, 'height') });
  };

  const settle = (fromY: number): void => {
    'worklet';
    if (fromY !== 0) {
      dragX.set(0);
      dragY.set(fromY + (mode.get() === 'y' ? dragY.get() : 0));
    }
    mode.set(null);
    dragX.set(withSpring(0, SPRING));
    dragY.set(withSpring(0, SPRING));
  };

  const pan = usePanGesture({
    minDistance: SLOP,
    averageTouches: true,
    // The library counts its translation from where the drag was recognised, which would shorten a quick swipe.
    onBegin({ absoluteX, absoluteY }) {
      'worklet';
      start.set({ x: absoluteX, y: absoluteY });
      mode.set(null);
    },
    onUpdate({ absoluteX, absoluteY, changeX, changeY, numberOfPointers }) {
      'worklet';
      const [dx, dy] = [absoluteX - start.get().x, absoluteY - start.get().y];
      const onLens = numberOfPointers > 1 || lens.get().scale > 1;
      const now = onLens ? 'lens' : (mode.get() ?? (Math.abs(dx) > Math.abs(dy) ? 'x' : 'y'));
      mode.set(now);
      if (now === 'lens') moveLens(1, changeX, changeY);
      dragX.set(now === 'x' ? dx : 0);
      dragY.set(now === 'y' ? dy : 0);
    },
    onDeactivate({ velocityX, velocityY, canceled }) {
      'worklet';
      const axis = canceled ? null : mode.get();
      const swipe =
        axis === 'x'
          ? swipeOf(axis, dragX.get(), velocityX)
          : axis === 'y' && swipeOf(axis, dragY.get(), velocityY);
      if (swipe) scheduleOnRN(onSwipe, swipe);
      else settle(0);
    },
  });
  const pinch = usePinchGesture({
    onUpdate({ scaleChange }) {
      'worklet';
      moveLens(scaleChange, 0, 0);
    },
  });
  // The stage may hold buttons, whose presses must go through.
  const tap = useTapGesture({
    maxDistance: SLOP,
    cancelsJSResponder: false,
    runOnJS: true,
    onActivate: onTap,
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
  return { gesture, dragX, dragY, lens, zoomed, settle, zoomBy: (factor) => moveLens(factor, 0, 0) };
}
