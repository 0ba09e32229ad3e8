import { expect, test } from 'vitest';
import { findRiders } from './find-riders.ts';
import type { Detect, Frame } from './picture.ts';
import type { RiderBox } from './rides.ts';

const [WIDTH, HEIGHT, TALL] = [320, 180, 12];

/** A dark figure, in pixels of the sea. `foam` lies to its left. */
interface Figure {
  x: number;
  y: number;
  foam?: boolean;
}

interface Scene {
  seconds: number;
  fps?: number;
  figures: (t: number) => Figure[];
  /** The camera's left edge on the sea. */
  pan?: (t: number) => number;
  brightness?: (t: number) => number;
}

const noise = (x: number, y: number, seed: number): number =>
  Math.abs((Math.sin(x * 12.99 + y * 78.23 + seed * 37.7) * 43758.5) % 1);

function* film({ seconds, fps = 10, figures, pan = () => 0, brightness = () => 0 }: Scene): Generator<Frame> {
  const data = new Uint8ClampedArray(WIDTH * HEIGHT * 4);
  for (let tick = 0; tick < seconds * fps; tick++) {
    const t = tick / fps;
    const [left, light, people] = [Math.round(pan(t)), brightness(t), figures(t)];
    const paint = (x: number, y: number, w: number, h: number, colour: number[]): void => {
      for (let row = Math.round(y); row < y + h; row++) {
        for (
          let column = Math.max(0, Math.round(x - left));
          column < Math.min(WIDTH, x - left + w);
          column++
        ) {
          const ripple =
            14 * noise((left + column) >> 3, row >> 2, 0) +
            12 * noise((left + column) >> 2, row >> 1, tick + 1);
          for (let channel = 0; channel < 3; channel++)
            data[4 * (row * WIDTH + column) + channel] = (colour[channel] ?? 0) + light + ripple;
        }
      }
    };
    paint(left, 0, WIDTH, HEIGHT, [50, 110, 130]);
    for (const { x, y, foam } of people) if (foam) paint(x - 50, y - 9, 44, 18, [210, 215, 220]);
    for (const { x, y } of people) paint(x - 3, y - TALL / 2, 6, TALL, [15, 15, 15]);
    yield { t, width: WIDTH, height: HEIGHT, data };
  }
}

const riding = (t: number, y = 80): Figure => ({ x: 40 + 40 * t, y, foam: true });
const crowd: Figure[] = [
  { x: 120, y: 104 },
  { x: 200, y: 58 },
  { x: 260, y: 120 },
];

/** The furthest that a box's middle is from the figure, in body heights. */
const worstMiss = (boxes: RiderBox[], figure: (t: number) => Figure): number =>
  Math.max(
    ...boxes.map(
      ({ t, x, y, w, h }) =>
        Math.hypot((x + w / 2) * WIDTH - figure(t).x, (y + h / 2) * HEIGHT - figure(t).y) / TALL,
    ),
  );

const near = (seconds: number): unknown =>
  expect.toSatisfy((value: number) => Math.abs(value - seconds) <= 0.5);

test.each([10, 5])(
  'a distant rider is followed through a crowd and a barrel, at %i frames a second',
  async (fps) => {
    const isSeen = (t: number): boolean => t >= 1 && t < 6.5 && (t < 3 || t > 4.2);
    const { rides, boxes, others } = await findRiders(
      film({ seconds: 7.5, fps, figures: (t) => [...crowd, ...(isSeen(t) ? [riding(t)] : [])] }),
    );
    expect(rides).toMatchObject([{ startS: near(1), endS: near(6.5) }]);
    expect(isSeen(rides[0]?.bestS ?? 0)).toBe(true);
    expect(boxes.length).toBeGreaterThan(45);
    expect(worstMiss(boxes, riding)).toBeLessThan(0.5);
    expect(others).toEqual([]);
  },
);

test.each([
  ['letterbox', 0, 320],
  ['pillarbox', 400, 0],
])('a %s changes nothing but where the boxes lie', async (_, left, top) => {
  const scene = { seconds: 4, figures: (t: number) => [...crowd, riding(t)] };
  const [width, height] = [WIDTH + 2 * left, HEIGHT + 2 * top];
  function* boxed(): Generator<Frame> {
    const data = new Uint8Array(width * height * 4);
    for (const frame of film(scene)) {
      for (let row = 0; row < HEIGHT; row++)
        data.set(
          frame.data.subarray(4 * row * WIDTH, 4 * (row + 1) * WIDTH),
          4 * ((top + row) * width + left),
        );
      yield { t: frame.t, width, height, data };
    }
  }
  const [plain, { rides, boxes }] = [await findRiders(film(scene)), await findRiders(boxed())];
  expect(rides).toHaveLength(1);
  expect(rides).toEqual(plain.rides);
  const inSea = boxes.map(({ t, x, y, w, h }) => ({
    t,
    x: (x * width - left) / WIDTH,
    y: (y * height - top) / HEIGHT,
    w: (w * width) / WIDTH,
    h: (h * height) / HEIGHT,
  }));
  expect(worstMiss(inSea, riding)).toBeLessThan(0.5);
});

test('a line-up of thirty does not hide the rider', async () => {
  const lineUp = Array.from({ length: 30 }, (_, place) => ({
    x: 20 + 31 * (place % 10),
    y: [30, 120, 155][Math.floor(place / 10)] ?? 0,
  }));
  const { rides, boxes, others } = await findRiders(
    film({ seconds: 4, figures: (t) => [...lineUp, riding(t)] }),
  );
  expect(rides).toMatchObject([{ startS: near(0), endS: near(4) }]);
  expect(worstMiss(boxes, riding)).toBeLessThan(0.5);
  expect(others).toEqual([]);
});

test('under a pan, the rider is the one who stays in place and not those who slide by', async () => {
  const pan = (t: number): number => riding(t).x - 160 + 20 * Math.sin(t);
  const { rides, boxes, others } = await findRiders(
    film({ seconds: 5, pan, figures: (t) => [...crowd, riding(t)] }),
  );
  expect(rides).toMatchObject([{ startS: near(0), endS: near(5) }]);
  expect(worstMiss(boxes, (t) => ({ x: riding(t).x - pan(t), y: 80 }))).toBeLessThan(0.5);
  expect(others).toEqual([]);
});

test.each<[string, Omit<Scene, 'seconds'>]>([
  ['a crowd that sits under a pan', { figures: () => crowd, pan: (t) => 30 * t }],
  ['a paddler', { figures: (t) => [{ x: 60 + 14 * t, y: 90 }] }],
  ['a rock in white water', { figures: () => [{ x: 160, y: 90, foam: true }] }],
  ['a post that surf rushes past', { figures: (t) => [riding(t)], pan: (t) => riding(t).x - 160 }],
])('%s is no ride', async (_, scene) => {
  expect(await findRiders(film({ seconds: 5, ...scene }))).toEqual({ rides: [], boxes: [], others: [] });
});

test('of two riders at once, the longer ride is the main one', async () => {
  const second = (t: number): Figure => riding(t + 1, 140);
  const { rides, boxes, others } = await findRiders(
    film({ seconds: 6, figures: (t) => [riding(t), ...(t > 1 && t < 5 ? [second(t)] : [])] }),
  );
  expect(rides).toHaveLength(1);
  expect(worstMiss(boxes, riding)).toBeLessThan(0.5);
  expect(others).toMatchObject([{ startS: near(1), endS: near(5) }]);
  expect(worstMiss(others[0]?.boxes ?? [], second)).toBeLessThan(0.5);
});

test('a cut ends a ride', async () => {
  const { rides } = await findRiders(
    film({ seconds: 7, figures: (t) => [riding(t)], brightness: (t) => (t < 3.5 ? 0 : 25) }),
  );
  expect(rides).toMatchObject([{ endS: near(3.5) }, { startS: near(3.5) }]);
});

test.each([
  ['underfoot', 94, 1],
  ['under the arm', 87, 0],
])('someone who comes straight on through white water with a board %s', async (_, boardY, rides) => {
  const detect: Detect = () =>
    Promise.resolve([
      { kind: 'person', score: 0.8, x: 156, y: 84, w: 8, h: TALL },
      { kind: 'board', score: 0.6, x: 150, y: boardY, w: 20, h: 4 },
    ]);
  const found = await findRiders(
    film({ seconds: 4, figures: () => [{ x: 160, y: 90, foam: true }] }),
    detect,
  );
  expect(found.rides).toHaveLength(rides);
});

test.each([
  [2, 2],
  [1620, 2],
  [2, 1620],
  [97, 61],
])('noise of %i by %i pixels has no ride', async (width, height) => {
  const frames = Array.from({ length: 20 }, (_, tick) => {
    const data = Uint8Array.from({ length: width * height * 3 }, (_, at) => 255 * noise(at, 0, tick));
    return { t: tick / 10, width, height, data };
  });
  expect((await findRiders(frames, () => Promise.resolve([]))).rides).toEqual([]);
});
