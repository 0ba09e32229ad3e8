import { overlap, sharedArea, type Detect, type Detection, type Rect } from '@surf/core/riders';
import { glanceAt, studyPose, type Pose, type ReadPose } from './pose.ts';
import { centreOf, distance, spanOf, type Picture, type Point } from './window.ts';

/** The detector's scores from which someone is drawn: the rider, and anyone else. */
const [LEAST_RIDER, LEAST_OTHER] = [0.12, 0.4];
const MOST_PEOPLE = 3;

/** Who the rider is, in shares of the frame's sides: a point on them, or the middle and size of their box. */
export interface RiderHint {
  x: number;
  y: number;
  size?: { w: number; h: number };
}

interface Eyes {
  /** Undefined when the detector's file is missing. */
  detect: Detect | undefined;
  readPose: ReadPose;
}

/** Someone in the frame, in its pixels. */
export interface Sighting {
  box: Rect;
  looks: Pose[];
  /** The boards that the detector sees about them. */
  boards: Detection[];
  /** Known from the clip to be riding. */
  isTracked: boolean;
}

const squareAt = ({ x, y }: Point, side: number): Rect => ({
  x: x - side / 2,
  y: y - side / 2,
  w: side,
  h: side,
});

/** Looks at a part of the frame with its longer side made `side` pixels. */
const look = async ({ detect }: Eyes, frame: Picture, part: Rect, side: number): Promise<Detection[]> =>
  (await detect?.({ ...frame, data: frame.rgb }, part, side / spanOf(part))) ?? [];

/** The same box at the size that the detector knows best, which settles whether it is anyone, and shows their board. */
async function closer(eyes: Eyes, frame: Picture, box: Rect): Promise<[Detection | undefined, Detection[]]> {
  const found = await look(eyes, frame, squareAt(centreOf(box), 3.2 * spanOf(box)), 288);
  const reach = squareAt(centreOf(box), 1.3 * spanOf(box));
  return [
    found.find((one) => one.kind === 'person' && overlap(one, box) > 0.25),
    found.filter((one) => one.kind === 'board' && sharedArea(one, reach) > 0),
  ];
}

/** The people in the frame, the likeliest rider first: clear, large, near the middle, upright and with a board. */
async function everyone(eyes: Eyes, frame: Picture, sides: number[]): Promise<Detection[]> {
  const whole = { x: 0, y: 0, w: frame.width, h: frame.height };
  const people: (Detection & { worth: number })[] = [];
  // Each size is tried only while nobody is clear, since the largest costs ten times the smallest.
  for (const side of sides) {
    if (people.some(({ score }) => score > 0.55)) break;
    const seen = (await look(eyes, frame, whole, side)).filter(({ kind }) => kind === 'person');
    for (const rough of seen.slice(0, 4)) {
      const [person, boards] = await closer(eyes, frame, rough);
      const score = (rough.score + 2 * (person?.score ?? 0)) / 3;
      const box = person ?? rough;
      if (score < LEAST_RIDER || people.some((other) => sharedArea(other, box) > 0.4 * box.w * box.h))
        continue;
      const middle = 1 - distance(centreOf(box), centreOf(whole)) / spanOf(whole);
      const worth = score * Math.sqrt(box.h) * middle * Math.min(1, box.h / box.w) * (boards[0] ? 1.3 : 1);
      people.push({ ...box, score, worth });
    }
  }
  return people.sort((first, second) => second.worth - first.worth);
}

/** Whoever is at a point, of any size. Where the detector sees nobody, the pose model tries alone. */
async function personAt(eyes: Eyes, frame: Picture, point: Point): Promise<Rect | undefined> {
  const short = Math.min(frame.width, frame.height);
  const isThere = (box: Rect): boolean => distance(centreOf(box), point) < 0.6 * spanOf(box) + 0.04 * short;
  const nearness = (box: Rect): number => 1 / (1 + distance(centreOf(box), point) / spanOf(box));
  const found: Detection[] = [];
  for (const share of [0.18, 0.5, 1.4])
    found.push(...(await look(eyes, frame, squareAt(point, share * short), 288)));
  const [person] = found
    .filter((one) => one.kind === 'person' && one.score > LEAST_RIDER && isThere(one))
    .sort((first, second) => second.score * nearness(second) - first.score * nearness(first));
  if (person) return person;

  let best: Pose | undefined;
  for (const share of [0.07, 0.12, 0.2, 0.33, 0.55, 0.9]) {
    const first = await eyes.readPose(frame, { ...point, side: share * short, angle: 0 });
    const pose = await eyes.readPose(frame, first.next);
    if (isThere(pose.box) && pose.sureness > (best?.sureness ?? 0.25)) best = pose;
  }
  return best?.box;
}

/** With no detector and no hint, the pose model looks over the middle of the frame. It finds only those who are near. */
async function anyoneLarge({ readPose }: Eyes, frame: Picture): Promise<Rect | undefined> {
  const side = 0.5 * Math.min(frame.width, frame.height);
  const looks: Pose[] = [];
  for (const down of [0.3, 0.5, 0.7])
    for (const across of [0.25, 0.375, 0.5, 0.625, 0.75])
      looks.push(await readPose(frame, { x: across * frame.width, y: down * frame.height, side, angle: 0 }));
  let best: Pose | undefined;
  for (const { next } of looks.sort((first, second) => second.sureness - first.sureness).slice(0, 3)) {
    const pose = await readPose(frame, (await readPose(frame, next)).next);
    if (pose.sureness > (best?.sureness ?? 0.6)) best = pose;
  }
  return best?.box;
}

/** The rider, then up to two others. `hint` says who the rider is, in shares of the frame. */
export async function findPeople(eyes: Eyes, frame: Picture, hint?: RiderHint): Promise<Sighting[]> {
  const { width, height } = frame;
  const people = await everyone(eyes, frame, hint ? [768] : [768, 384, 1536]);
  const point = hint && { x: hint.x * width, y: hint.y * height };
  const tracked = hint?.size && { w: hint.size.w * width, h: hint.size.h * height };
  const pointed =
    point && tracked
      ? { ...tracked, x: point.x - tracked.w / 2, y: point.y - tracked.h / 2 }
      : point && (await personAt(eyes, frame, point));
  const rider = pointed ?? people[0] ?? (eyes.detect ? undefined : await anyoneLarge(eyes, frame));
  if (!rider) return [];

  const others = people.filter((one) => one.score > LEAST_OTHER && sharedArea(one, rider) === 0);
  const sightings: Sighting[] = [];
  for (const rough of [rider, ...others].slice(0, MOST_PEOPLE)) {
    const [person, boards] = await closer(eyes, frame, rough);
    const box = person && person.score > 0.25 ? person : rough;
    const looks = await (rough === rider ? studyPose : glanceAt)(eyes.readPose, frame, box);
    if (rough === rider || (looks[0]?.sureness ?? 0) > 0.6)
      sightings.push({ box, looks, boards, isTracked: rough === rider && !!tracked });
  }
  return sightings;
}
