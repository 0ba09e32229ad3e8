import { isUnderFinger, shieldFinger, type Finger } from './tap-shield';
import { TARGET } from './theme';

/** A double tap's two halves are up to 400 ms apart. */
const SECOND_TAP_MS = 500;
/** Half a target, so that aiming at the next control never counts as the same place. */
const REACH = TARGET / 2;

export interface PressEvent {
  currentTarget?: unknown;
  nativeEvent?: { pageX?: number; pageY?: number };
}

interface Press {
  control: unknown;
  /** Null from a key or a screen reader. */
  finger: Finger | null;
  repeats: boolean;
}

let last: Press | null = null;

function isSecondHalf(first: Press, { control, finger }: Press): boolean {
  const same = control !== undefined && control === first.control;
  if (!finger || !first.finger) return same && !first.repeats;
  if (Math.abs(finger.x - first.finger.x) > REACH || Math.abs(finger.y - first.finger.y) > REACH)
    return false;
  return !first.repeats || !(same || isUnderFinger(first.control, first.finger));
}

/**
 * Runs `act`, unless the press is the second half of a double tap: on whatever has taken the first control's place,
 * or on that control again, if it is not one that `repeats`.
 */
export function pressOnce(event: PressEvent | undefined, act: () => void, repeats = false): void {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  const press: Press = {
    control: event?.currentTarget,
    finger: x || y ? { x, y, reach: REACH } : null,
    repeats,
  };
  if (last && isSecondHalf(last, press)) return;
  last = press;
  const { control, finger } = press;
  if (finger)
    shieldFinger(finger, {
      lasts: () => last === press,
      spares: () => repeats && isUnderFinger(control, finger),
    });
  // Counted from the next frame, since a slow device holds the second tap back while it works on the first.
  requestAnimationFrame(() =>
    setTimeout(() => {
      if (last === press) last = null;
    }, SECOND_TAP_MS),
  );
  act();
}
