import {
  eachChannel,
  labAt,
  toLabPlanes,
  unlike,
  type Lab,
  type LabPlanes,
  type Picture,
} from '../raster/colour.ts';
import {
  at,
  clamp,
  crop,
  filled,
  mapPlane,
  mix,
  planeOf,
  ramp,
  type Box,
  type Plane,
  type Point,
  type Size,
} from '../raster/plane.ts';
import { above, boundsOf, eachArea, pixelsOf, type Shape } from '../raster/shape.ts';
import { blur, smoothWithinEdges } from '../raster/smooth.ts';
import { findBoard } from './board.ts';
import { isStanding, spanOf } from './patches.ts';
import type { Sighting } from './spot.ts';

const CLOSE_UP_PIXELS = 160_000;
const COLOURS = 24;
const MOST_ENLARGED = 3;
/** Ukiyo-e and Mid-century draw a smaller figure at this span. */
export const POSTER_SPAN = 118;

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
  /** Empty if none shows. */
  board: Shape;
}

/** The part of the picture inside `box`, which is given as shares of its sides. */
function cutOut({ width, height, rgb }: Picture, box: Box, size: Size): Picture {
  const part = new Uint8Array(3 * size.width * size.height);
  for (let y = 0, j = 0; y < size.height; y++) {
    const v = clamp(height * (box.y + ((y + 0.5) * box.height) / size.height) - 0.5, 0, height - 1.001);
    for (let x = 0; x < size.width; x++) {
      const u = clamp(width * (box.x + ((x + 0.5) * box.width) / size.width) - 0.5, 0, width - 1.001);
      for (let i = 3 * ((v | 0) * width + (u | 0)), end = i + 3; i < end; i++) {
        const upper = mix(rgb[i] ?? 0, rgb[i + 3] ?? 0, u - (u | 0));
        const lower = mix(rgb[i + 3 * width] ?? 0, rgb[i + 3 * width + 3] ?? 0, u - (u | 0));
        part[j++] = mix(upper, lower, v - (v | 0)) + 0.5;
      }
    }
  }
  return { ...size, rgb: part };
}

/** Gives each pixel the number of the nearest of a few colours, which are chosen to lie far apart. */
function sortByColour(lab: LabPlanes): Uint8Array {
  const { length } = lab[0].data;
  const samples = Array.from({ length: 3000 }, (_, n) => Math.floor(((n * 0.618034) % 1) * length));
  const gaps = samples.map(() => Infinity);
  const colours: Lab[] = [];
  for (let next = 0; colours.length < COLOURS; next = gaps.indexOf(Math.max(...gaps))) {
    const colour = labAt(lab, samples[next] ?? 0);
    colours.push(colour);
    samples.forEach((i, n) => (gaps[n] = Math.min(gaps[n] ?? 0, unlike(lab, i, colour))));
  }
  const kinds = new Uint8Array(length);
  const [l, a, b] = [lab[0].data, lab[1].data, lab[2].data];
  const table = Float32Array.from(colours.flat());
  for (let i = 0; i < length; i++) {
    for (let kind = 0, nearest = Infinity; kind < COLOURS; kind++) {
      const hue =
        ((a[i] ?? 0) - (table[3 * kind + 1] ?? 0)) ** 2 + ((b[i] ?? 0) - (table[3 * kind + 2] ?? 0)) ** 2;
      const gap = ((l[i] ?? 0) - (table[3 * kind] ?? 0)) ** 2 + 4 * hue;
      if (gap >= nearest) continue;
      nearest = gap;
      kinds[i] = kind;
    }
  }
  return kinds;
}

/** A colour belongs to the figure if it is found near the rough outline and seldom further out. */
function silhouette(lab: LabPlanes, rough: Plane, span: number): Shape {
  const [l] = lab;
  const kinds = sortByColour(lab);
  const near = mapPlane(blur(rough, 0.14 * span), (share) => ramp(share, 0.015, 0.08));
  const [inside, nearby, all] = [
    new Float32Array(COLOURS),
    new Float32Array(COLOURS),
    new Float32Array(COLOURS),
  ];
  kinds.forEach((kind, i) => {
    inside[kind] = (inside[kind] ?? 0) + at(rough, i);
    nearby[kind] = (nearby[kind] ?? 0) + at(near, i);
    all[kind] = (all[kind] ?? 0) + 1;
  });
  // Spray is also found only near the rider, so a colour must have some part in the rough outline too.
  const belongs = all.map(
    (count, kind) =>
      ((nearby[kind] ?? 0) / (count + 1)) * ramp((inside[kind] ?? 0) / (count + 1), -0.15, 0.3),
  );
  const soft = blur(rough, 0.02 * span);
  const likely = planeOf(
    l,
    (i) =>
      at(near, i) *
      (0.8 * (belongs[kinds[i] ?? 0] ?? 0) + 0.38 * at(soft, i) + 0.25 * ramp(at(soft, i), 0.75, 0.95)),
  );
  const found = mapPlane(smoothWithinEdges(likely, lab, 0.04 * span, 0.12), (value) => Number(value > 0.56));
  const pieces: Int32Array[] = [];
  eachArea(found, (pixels, isFound) => {
    if (isFound ? pixels.length > 0.006 * span ** 2 : pixels.length < 0.004 * span ** 2)
      pieces.push(pixels.slice());
  });
  const [trunk = new Int32Array()] = pieces.sort((first, second) => second.length - first.length);
  const { top, tall } = boundsOf(trunk, l.width);
  const body = filled(l);
  for (const piece of pieces) {
    const isHole = at(found, piece[0] ?? 0) === 0;
    // A loose piece up high is a head or a hand. Low down it is a shadow in the wake, unless it is large.
    const isHigh = boundsOf(piece, l.width).top < top + 0.2 * tall;
    if (isHole || isHigh || piece.length > 0.35 * trunk.length) for (const i of piece) body.data[i] = 1;
  }
  return above(blur(body, Math.max(1, 0.011 * span)), 0.46);
}

export function closeUp(
  { mask, bounds }: Sighting,
  frame: Picture,
  grade: (light: number) => number,
): Figure | undefined {
  const margin = Math.max(10, 0.7 * spanOf(bounds));
  const [x, y] = [Math.max(0, bounds.left - margin), Math.max(0, bounds.top - margin)];
  const width = Math.min(mask.width, bounds.right + margin) - x;
  const height = Math.min(mask.height, bounds.bottom + (isStanding(bounds) ? 4 : margin)) - y;
  const scale = clamp(Math.sqrt(CLOSE_UP_PIXELS / (width * height)), 2, 8);
  const size = { width: Math.round(scale * width), height: Math.round(scale * height) };
  const shares = {
    x: x / mask.width,
    y: y / mask.height,
    width: width / mask.width,
    height: height / mask.height,
  };
  const [l, a, b] = eachChannel(toLabPlanes(cutOut(frame, shares, size)), (plane) => blur(plane, 0.8));
  const lab: LabPlanes = [mapPlane(l, grade), a, b];
  const body = silhouette(lab, crop(mask, { x, y, width, height }, size), scale * spanOf(bounds));
  const pixels = pixelsOf(body);
  if (pixels.length === 0) return undefined;

  const own = boundsOf(pixels, size.width);
  const middle = { x: (own.left + own.right) / 2, y: (own.top + own.bottom) / 2 };
  const centre = { x: 2 * (x + middle.x / scale), y: 2 * (y + middle.y / scale) };
  const box = { x: 2 * x, y: 2 * y, width: 2 * width, height: 2 * height };
  const zoom = scale / 2;
  return { box, zoom, centre, span: spanOf(own) / zoom, lab, body, board: findBoard(lab, pixels) };
}

/** Makes distant figures larger than life, as an artist would. They grow from the knees, and so stay on their wakes. */
export function enlarged(figures: Figure[], leastSpan: number): Figure[] {
  const times = clamp(leastSpan / Math.max(...figures.map(({ span }) => span)), 1, MOST_ENLARGED);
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
