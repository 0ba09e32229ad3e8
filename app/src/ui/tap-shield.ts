/** Where a press was, and how far around it counts as the same place. */
export interface Finger {
  x: number;
  y: number;
  reach: number;
}

export interface Shield {
  lasts: () => boolean;
  /** While true, taps pass. */
  spares: () => boolean;
}

/** A phone cannot ask what lies at a point. */
export const isUnderFinger: (control: unknown, finger: Finger) => boolean = () => false;

/** On a phone each control turns the second tap down by itself. */
export const shieldFinger: (finger: Finger, shield: Shield) => void = () => undefined;
