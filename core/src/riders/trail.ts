import type { Rect } from './picture.ts';
import type { Box } from './rides.ts';

export interface Shift {
  dx: number;
  dy: number;
}

/** What is around someone. */
export interface Surroundings {
  /** How fast the water there crosses the picture, a second. It holds the camera's pan and zoom too. */
  flow: Shift;
  /** The same for the picture as a whole. */
  pan: Shift;
  /** From 0 for solid ground to 1 where no texture lasts from one frame to the next. */
  churn: number;

  /** Near 0 where they stand on sand or anything grey, and 0.5 or more on blue or green. */
  tint: number;
}

/** What the detector made of them. Scores run from 0 to 1. */
export interface Look {
  person: number;
  body: Rect | null;
  boardUnderfoot: number;
  boardCarried: number;
}

/** Someone, or something, in one frame. Lengths are in the cells of `seeing/planes.ts`; `x` and `y` are the middle. */
export interface Sighting {
  t: number;
  x: number;
  y: number;
  /** The longer side of the body, as far as is known by then. */
  size: number;
  /** Against the water on every side; 0 when only the detector saw them. */
  contrast: number;
  /** The contrast that ripples and rocks reach in this frame. */
  clutter: number;
  /** Their darkness, by which they are known again. */
  tone: number;
  /** From 0 to 1: white water beside them. Faint specks are not measured. */
  wake?: number;
  /** Read for the likeliest riders only. */
  around?: Surroundings;
  look?: Look;
}

/** One thing's sightings, in order, with no long gap. */
export type Trail = Sighting[];

/** Footage between two cuts, and its size in the sightings' unit. */
export interface Shot {
  width: number;
  height: number;
  /** Where it lies in the frame, inside any black bars. */
  area: Box;
}
