import { rgbOf, type Picture, type Rgb } from './colour.ts';
import { paperTooth } from './noise.ts';
import { clamp, mix, norm, type Plane, type Point, type Size } from './plane.ts';
import type { Shape } from './shape.ts';

/** One ink's pass over the paper. Lengths are in the planes' pixels. */
export interface Plate {
  ink: string;
  shape: Shape;
  /** How much ink lies inside the shape, from 0 to 1. */
  density?: Plane;
  /** Prints the density as dots this far apart, on a grid turned by `angle` radians. */
  screen?: { pitch: number; angle: number };
  /** How far the plate is out of register; across, in whole pixels. */
  slip?: Point;
}

export interface Paper {
  colour: string;
  /** How much the paper's grain shows through the ink, from 0 to 1. */
  grain: number;
}

/**
 * One row of the print. A cell is the stretch between two of the planes' pixels. Inks are laid from the top one
 * down, so that a cell which is already covered costs nothing: at 4K that is most of the work.
 */
interface Row {
  y: number;
  /** The first pixel of each cell, and how far across its cell each pixel lies. */
  cellStarts: Int32Array;
  across: Float32Array;
  covered: Uint8Array;
  tooth: Float32Array;
  /** The colour so far, and how much of what lies beneath still shows. */
  colour: Float32Array;
  showing: Float32Array;
}

/** The plane's values along row `y` of the print. */
function readRow(
  { width, height, data }: Plane,
  y: number,
  rows: number,
  slip: Point,
  into: Float32Array,
): void {
  const v = clamp(((y + 0.5) * height) / rows - 0.5 - slip.y, 0, height - 1.001);
  const start = (v | 0) * width;
  const down = v - (v | 0);
  const shift = Math.round(slip.x);
  for (let x = 0; x < width; x++) {
    const i = start + Math.max(0, Math.min(width - 1, x - shift));
    into[x] = mix(data[i] ?? 0, data[i + width] ?? 0, down);
  }
}

/** How far inside its halftone dot a point of the screen's grid is, in pitches. */
function insideDot(u: number, v: number, density: number): number {
  const radius = Math.sqrt(density) * (0.56 + 0.24 * density * density);
  return radius - norm(u - Math.floor(u) - 0.5, v - Math.floor(v) - 0.5);
}

function inkRoller(
  { ink, shape, density, screen, slip = { x: 0, y: 0 } }: Plate,
  size: Size,
): (row: Row) => void {
  const scale = size.width / shape.width;
  const [red, green, blue] = rgbOf(ink);
  const depths = new Float32Array(shape.width);
  const densities = new Float32Array(shape.width).fill(1);
  const pitch = (screen?.pitch ?? 0) * scale;
  const cos = screen ? Math.cos(screen.angle) / pitch : 0;
  const sin = screen ? Math.sin(screen.angle) / pitch : 0;
  return ({ y, cellStarts, across, covered, tooth, colour, showing }) => {
    readRow(shape, y, size.height, slip, depths);
    if (density) readRow(density, y, size.height, slip, densities);
    for (let cell = 0; cell < depths.length - 1; cell++) {
      if (covered[cell] === 1) continue;
      const left = (depths[cell] ?? 0) * scale;
      const right = (depths[cell + 1] ?? 0) * scale;
      const leftInk = densities[cell] ?? 0;
      const rightInk = densities[cell + 1] ?? 0;
      if ((left < -1 && right < -1) || leftInk + rightInk < 0.01) continue;
      if (!density && left > 1 && right > 1) covered[cell] = 1;
      for (let x = cellStarts[cell] ?? 0, end = cellStarts[cell + 1] ?? 0; x < end; x++) {
        const t = across[x] ?? 0;
        // The tooth, which averages a half, both centres the edge and roughens it.
        const bump = tooth[x] ?? 0;
        let amount = mix(leftInk, rightInk, t);
        if (pitch > 0)
          amount = clamp(insideDot(x * cos + y * sin, y * cos - x * sin, amount) * pitch + bump - 0.3);
        amount *= clamp(mix(left, right, t) + bump) * (showing[x] ?? 0);
        showing[x] = (showing[x] ?? 0) - amount;
        colour[3 * x] = (colour[3 * x] ?? 0) + red * amount;
        colour[3 * x + 1] = (colour[3 * x + 1] ?? 0) + green * amount;
        colour[3 * x + 2] = (colour[3 * x + 2] ?? 0) + blue * amount;
      }
    }
  };
}

function blankRow(width: number, planeWidth: number): Row {
  const cellStarts = new Int32Array(planeWidth).fill(width);
  const across = new Float32Array(width);
  for (let x = width - 1; x >= 0; x--) {
    const u = clamp(((x + 0.5) * planeWidth) / width - 0.5, 0, planeWidth - 1.001);
    cellStarts.fill(x, 0, (u | 0) + 1);
    across[x] = u - (u | 0);
  }
  const [colour, showing] = [new Float32Array(3 * width), new Float32Array(width)];
  return { y: 0, cellStarts, across, covered: new Uint8Array(planeWidth), tooth: showing, colour, showing };
}

function finishRow(
  { tooth, colour, showing }: Row,
  paper: Rgb,
  grain: number,
  into: Uint8ClampedArray,
): void {
  for (let x = 0; x < showing.length; x++) {
    const bump = ((tooth[x] ?? 0) - 0.5) * grain;
    for (let c = 0; c < 3; c++) {
      const value = (colour[3 * x + c] ?? 0) + (paper[c] ?? 0) * (showing[x] ?? 0);
      into[3 * x + c] = value + bump * (300 - value);
    }
  }
}

/** Prints the plates, each over the one before, at any size. */
export function print({ width, height }: Size, paper: Paper, plates: Plate[]): Picture {
  const rollers = plates.map((plate) => inkRoller(plate, { width, height })).reverse();
  const tooth = paperTooth({ width, height }, Math.max(1.3, Math.sqrt(width * height) / 1100)).data;
  const row = blankRow(width, plates[0]?.shape.width ?? width);
  const paperColour = rgbOf(paper.colour);
  const rgb = new Uint8ClampedArray(3 * width * height);
  for (row.y = 0; row.y < height; row.y++) {
    row.tooth = tooth.subarray(row.y * width, (row.y + 1) * width);
    row.covered.fill(0);
    row.colour.fill(0);
    row.showing.fill(1);
    for (const roll of rollers) roll(row);
    finishRow(row, paperColour, paper.grain, rgb.subarray(3 * width * row.y));
  }
  return { width, height, rgb: new Uint8Array(rgb.buffer) };
}
