import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { overlap, type Rect } from '@surf/core/riders';
import { loadTflite } from '../models/tflite.ts';
import {
  boxAround,
  centreOf,
  cutOut,
  spanOf,
  toFrame,
  type Picture,
  type Point,
  type Window,
} from './window.ts';

const SIDE = 256;
/** Each landmark is x, y, depth, and the log odds that it is visible and in the picture. */
const [LANDMARKS, ROW] = [39, 5];
/** The first 33 are the body's. The next two are the middle of the hips, and a point straight over the head. */
const BODY = 33;

/** One look at a person by MediaPipe's pose model. */
export interface Pose {
  /** In the frame's pixels, numbered as MediaPipe does. */
  points: Point[];
  box: Rect;
  /** From 0 to 1: how sure the model is of a person, and of their limbs. */
  sureness: number;
  window: Window;
  /** The log odds that each pixel of the window is the person's. */
  mask: { width: number; height: number; data: Float32Array };
  /** The window that the model would have liked: about the hips, with the body upright. */
  next: Window;
}

export type ReadPose = (frame: Picture, window: Window) => Promise<Pose>;

export const chance = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

export async function loadPoseModel(): Promise<ReadPose> {
  const file = createRequire(import.meta.url).resolve('@mediapipe/pose/pose_landmark_full.tflite');
  const run = await loadTflite(await readFile(file), SIDE);
  return async (frame, window) => {
    const input = new Float32Array(cutOut(frame, window, SIDE).rgb);
    for (let i = 0; i < input.length; i++) input[i] = (input[i] ?? 0) / 255;
    const outputs = await run(input);
    const output = (length: number): Float32Array =>
      outputs.find((values) => values.length === length) ?? new Float32Array(length);
    const [rows, place] = [output(LANDMARKS * ROW), toFrame(window)];
    const value = (landmark: number, column: number): number => rows[landmark * ROW + column] ?? 0;
    const pointOf = (landmark: number): Point => place(value(landmark, 0) / SIDE, value(landmark, 1) / SIDE);
    const points = Array.from({ length: BODY }, (_, landmark) => pointOf(landmark));
    const limbs = [13, 14, 15, 16, 25, 26, 27, 28];
    const seen = limbs.reduce((sum, landmark) => sum + chance(value(landmark, 3)), 0) / limbs.length;
    const [hips, over] = [pointOf(BODY), pointOf(BODY + 1)];
    const [across, up] = [over.x - hips.x, hips.y - over.y];
    return {
      points,
      box: boxAround(points),
      sureness: (output(1)[0] ?? 0) * (0.5 + 0.5 * seen),
      window,
      mask: { width: SIDE, height: SIDE, data: output(SIDE * SIDE) },
      next: { ...hips, side: 2.5 * Math.hypot(across, up) + 1, angle: Math.atan2(across, up) },
    };
  };
}

/** 1 for two looks that put every joint in the same place, falling to 0. Left and right may be swapped. */
export function likeness(first: Pose, second: Pose): number {
  const gap = (own: number, other: number): number => {
    const [from, to] = [first.points[own], second.points[other]];
    return from && to ? Math.hypot(from.x - to.x, from.y - to.y) / (spanOf(first.box) + 1) : 0;
  };
  let total = 2 * gap(0, 0);
  for (const left of [11, 13, 15, 23, 25, 27])
    total += Math.min(gap(left, left) + gap(left + 1, left + 1), gap(left, left + 1) + gap(left + 1, left));
  return Math.exp(-((total / 14 / 0.11) ** 2));
}

/** Two looks, which is enough for someone in the background. */
export async function glanceAt(readPose: ReadPose, frame: Picture, box: Rect): Promise<Pose[]> {
  const first = await readPose(frame, { ...centreOf(box), side: 1.55 * spanOf(box), angle: 0 });
  return [first, await readPose(frame, first.next)].sort((one, other) => other.sureness - one.sureness);
}

/**
 * Several looks at the person in `box`, the most trusted first. The model was trained on upright people, so a rider
 * who leans is looked at aslant too, and one look alone often loses a limb.
 */
export async function studyPose(readPose: ReadPose, frame: Picture, box: Rect): Promise<Pose[]> {
  const looks: Pose[] = [];
  const own = (look: Pose): number => (0.02 + look.sureness) * overlap(look.box, box) ** 2;
  const worth = (look: Pose): number =>
    own(look) * looks.reduce((sum, other) => sum + likeness(look, other) * own(other), 0);
  const ranked = (): Pose[] => looks.toSorted((first, second) => worth(second) - worth(first));
  const lookAt = async (angle: number, times = 1.55): Promise<void> =>
    void looks.push(await readPose(frame, { ...centreOf(box), side: times * spanOf(box), angle }));
  for (const angle of [0, -0.7, 0.7]) await lookAt(angle);
  if (Math.max(...looks.map(own)) < 0.35) {
    for (const angle of [-1.4, 1.4]) await lookAt(angle);
    for (const angle of [-0.3, 0.3]) await lookAt(angle, 2.1);
  }
  for (const { next } of ranked().slice(0, 2)) looks.push(await readPose(frame, next));
  return ranked();
}
