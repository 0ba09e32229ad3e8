import { centreOf, cutOut, spanOf, toWindow, type Sighting } from '../../poses/index.ts';
import { toLabPlanes, type LabPlanes, type Picture } from '../raster/colour.ts';
import { clamp, filled, mapPlane, mix, type Box, type Point } from '../raster/plane.ts';
import type { Shape } from '../raster/shape.ts';
import { boardOf } from './board.ts';
import { crouchAt, drawnBody, skeletonOf, tracedBody } from './body.ts';

/** A close-up's side in pixels, and in spans of its figure, which leaves room for a longboard. */
const [SIDE, SPANS] = [480, 2.8];
/** Someone who stands fewer of the footage's pixels than this has no outline worth tracing. */
const LEAST_TRACED = 125;
/** An unsure pose is often a log with no limbs. A small figure is enlarged, and can less afford that. */
const LEAST_SURENESS = { near: 0.45, small: 0.75 };
const MOST_ENLARGED = 4;
/** Ukiyo-e and Mid-century draw a smaller figure at this span. */
export const POSTER_SPAN = 135;

/** One person, cut out of the full frame: at the scene's size a distant rider would be a dab. */
export interface Figure {
  /** Where in the scene to draw the planes, and their pixels to one of the scene's. */
  box: Box;
  zoom: number;
  /** The middle of the body, and its longer side, in the scene's pixels. */
  centre: Point;
  span: number;
  lab: LabPlanes;
  body: Shape;
  /** Empty if they have none. */
  board: Shape;
}

/** How the frame's pixels compare with the scene's and the footage's, and how the scene's lightness was stretched. */
export interface Scales {
  toScene: number;
  toFootage: number;
  grade: (light: number) => number;
}

export function closeUp(
  { box, looks, boards, isTracked }: Sighting,
  frame: Picture,
  scales: Scales,
): Figure[] {
  const [pose] = looks;
  if (!pose) return [];
  const { toScene, toFootage, grade } = scales;
  const { height } = skeletonOf(pose.points);
  const isRead = pose.sureness > LEAST_SURENESS[spanOf(box) * toScene < POSTER_SPAN ? 'small' : 'near'];
  const span = Math.max(4, isRead ? Math.max(1.12 * spanOf(pose.box), 0.7 * height) : spanOf(box));
  const window = { ...centreOf(isRead ? pose.box : box), side: SPANS * span, angle: 0 };
  const scale = SIDE / window.side;
  const inside = (point: Point): Point => {
    const { x, y } = toWindow(window)(point);
    return { x: x * SIDE, y: y * SIDE };
  };
  const [l, a, b] = toLabPlanes(cutOut(frame, window, SIDE));
  const lab: LabPlanes = [mapPlane(l, grade), a, b];
  const facing = (pose.points[0]?.x ?? 0) < pose.next.x ? -1 : 1;
  const skeleton = isRead
    ? skeletonOf(pose.points.map(inside))
    : crouchAt(inside(window), span * scale, facing);
  const seen = boards.map((board) => ({
    ...board,
    ...inside(board),
    w: board.w * scale,
    h: board.h * scale,
  }));
  const isTraced = isRead && height * toFootage > LEAST_TRACED;
  const [centre, side] = [{ x: window.x * toScene, y: window.y * toScene }, window.side * toScene];
  return [
    {
      box: { x: centre.x - side / 2, y: centre.y - side / 2, width: side, height: side },
      zoom: SIDE / side,
      centre,
      span: span * toScene,
      // A drawn figure wears a black wetsuit, since the frame's pixels would not line up with it.
      lab: isTraced ? lab : [filled(l, 0.1), filled(l, -0.005), filled(l, -0.02)],
      body: isTraced ? tracedBody(lab, window, looks, skeleton) : drawnBody(l, skeleton, 1.06),
      board: boardOf(lab, skeleton, isRead ? seen : [], isTracked),
    },
  ];
}

/** Makes distant figures larger than life, as an artist would. They grow from the knees, and so stay on their wakes. */
export function enlarged(figures: Figure[], leastSpan: number): Figure[] {
  const times = clamp(leastSpan / (figures[0]?.span ?? 1), 1, MOST_ENLARGED);
  return figures.map(({ box, centre, span, zoom, ...planes }) => {
    const knees = centre.y + 0.25 * span;
    return {
      ...planes,
      box: {
        x: mix(centre.x, box.x, times),
        y: mix(knees, box.y, times),
        width: times * box.width,
        height: times * box.height,
      },
      centre: { x: centre.x, y: mix(knees, centre.y, times) },
      span: times * span,
      zoom: zoom / times,
    };
  });
}
