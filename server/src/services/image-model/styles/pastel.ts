import { caption } from '../lettering/caption.ts';
import { eachChannel, type Lab, type LabPlanes } from '../raster/colour.ts';
import { scatter, seeded, type Random } from '../raster/noise.ts';
import { clamp, norm, pixel, type Point } from '../raster/plane.ts';
import { blankSheet, pictureOf, type Sheet } from '../raster/sheet.ts';
import { blur } from '../raster/smooth.ts';
import { grow, without, type Shape } from '../raster/shape.ts';
import { enlarged, type Figure } from '../scene/figure.ts';
import { readFlow, streamline, type Flow } from '../scene/flow.ts';
import { chalkFor, drawMark } from './chalk.ts';
import type { Style } from './style.ts';

const PAPER = '#F1E6D6';
const MARGIN = 34;

interface Layer {
  radius: number;
  spacing: number;
  /** Strides each way from the stroke's middle. */
  steps: number;
  pressure: number;
  flow: Flow;
  colours: LabPlanes;
  where?: (point: Point) => boolean;
}

const colourAt = ([l, a, b]: LabPlanes, { x, y }: Point): Lab => [
  pixel(l, x, y),
  pixel(a, x, y),
  pixel(b, x, y),
];

/** Short, firm strokes with the tip, kept inside the outline. `onPaper` places a point of the scene on the sheet. */
function drawFigure(sheet: Sheet, figure: Figure, onPaper: (point: Point) => Point, random: Random): void {
  const { box, zoom, span, lab, body, board } = figure;
  const place = ({ x, y }: Point): Point => onPaper({ x: box.x + x / zoom, y: box.y + y / zoom });
  const tip = zoom * clamp(span / 150, 0.55, 1.3);
  const radius = place({ x: tip, y: 0 }).x - place({ x: 0, y: 0 }).x;
  const flow = readFlow(lab[0], 3 * zoom);
  const rail = without(grow(board, 1.3 * tip), board);
  const chalks = new Map<Shape, Lab>([
    [rail, [0.3, -0.02, -0.04]],
    [board, [0.92, 0.01, 0.07]],
  ]);
  for (const shape of [rail, board, body]) {
    const inside = ({ x, y }: Point): boolean => pixel(shape, x, y) > 0;
    for (const start of scatter(shape, 1.1 * tip, random, inside)) {
      const own = chalks.get(shape) ?? colourAt(lab, start);
      const light = clamp(own[0]);
      const [red, green, blue] = chalkFor([light, own[1], own[2]], random);
      const weight = 0.58 + 0.42 * Math.min(1, 2.5 * light);
      const path = streamline(flow, start, 2, 1.2 * tip, inside).map(place);
      drawMark(
        sheet,
        { path, colour: [red * weight, green * weight, blue * weight], radius, pressure: 1.2 },
        random,
      );
    }
  }
}

/** Works from broad strokes with the side of the stick to fine ones with its tip, and draws the rider last. */
export const pastel: Style = (scene, frame, lettering) => {
  const { lab, rider, sky, width, height } = scene;
  const scale = frame.width / width;
  const random = seeded(4);
  const sheet = blankSheet(frame, PAPER, 0.95 * scale);

  const foot = lettering ? 0.135 * Math.min(width, height) : MARGIN;
  // The picture moves up as far as the caption would otherwise cut off the rider.
  const lift = clamp(rider.feet + 25 - (height - foot), 0, foot);
  const onPaper = ({ x, y }: Point): Point => ({ x: scale * x, y: scale * (y - lift) });
  const [swell, ripple] = [readFlow(scene.tone, 30), readFlow(scene.tone, 5)];
  const [broad, medium] = [
    eachChannel(lab, (plane) => blur(plane, 7)),
    eachChannel(lab, (plane) => blur(plane, 2)),
  ];
  const contrast = ({ x, y }: Point): number => Math.abs(pixel(medium[0], x, y) - pixel(broad[0], x, y));
  const layers: Layer[] = [
    { radius: 10, spacing: 23, steps: 8, pressure: 0.86, flow: swell, colours: broad },
    { radius: 4, spacing: 17, steps: 8, pressure: 0.66, flow: swell, colours: medium },
    { radius: 1.3, spacing: 17, steps: 10, pressure: 0.72, flow: swell, colours: lab },
    {
      radius: 1.9,
      spacing: 5,
      steps: 3,
      pressure: 0.76,
      flow: ripple,
      colours: medium,
      where: (point) => contrast(point) > 0.05,
    },
    {
      radius: 1.1,
      spacing: 3,
      steps: 2,
      pressure: 0.85,
      flow: ripple,
      colours: lab,
      where: ({ x, y }) => pixel(rider.focus, x, y) > 0.1 + random(),
    },
  ];

  for (const { radius, spacing, steps, pressure, flow, colours, where } of layers) {
    for (const start of scatter(scene, spacing, random, where)) {
      const ragged = 16 * random() + radius - 10;
      const onSheet = ({ x, y }: Point): boolean =>
        Math.min(x - MARGIN, y - lift - MARGIN, width - MARGIN - x, height + lift - foot - y) > ragged;
      if (!onSheet(start)) continue;
      const own = colourAt(colours, start);
      const sameForm = (point: Point): boolean => {
        const [l, a, b] = colourAt(colours, point);
        return onSheet(point) && norm(l - own[0], a - own[1], b - own[2]) < 0.16;
      };
      // A hand never follows the flow exactly, and hatches an empty sky at a slant.
      const slant = 0.22 * (random() - 0.5) - (pixel(sky.shape, start.x, start.y) > 25 && !where ? 0.3 : 0);
      const path = streamline(
        flow,
        start,
        steps * (0.6 + 0.6 * random()),
        where ? 1.4 * radius : 5.5,
        sameForm,
      ).map(({ x, y }) => onPaper({ x: x - slant * (y - start.y), y: y + slant * (x - start.x) }));
      const mark = { path, colour: chalkFor(own, random), radius: radius * scale * (0.7 + 0.6 * random()) };
      // Dark chalk is pressed harder, or bare paper would glare through it.
      drawMark(sheet, { ...mark, pressure: pressure + 0.1 * (1 - own[0]) }, random);
    }
  }
  for (const figure of enlarged(rider.figures, 100).toReversed()) drawFigure(sheet, figure, onPaper, random);
  const place = { x: width / 2, y: height - 0.56 * foot, size: 0.28 * foot, room: 0.8 * width };
  return {
    picture: pictureOf(sheet, 0.2),
    overlay: lettering
      ? caption(lettering, { ...place, ink: '#4B4E8A', weight: 'medium', tracking: 0.14 })
      : '',
  };
};
