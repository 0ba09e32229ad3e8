import { rgbOf, type Picture } from './colour.ts';
import { paperTooth } from './noise.ts';
import { clamp, filled, type Plane, type Point, type Size } from './plane.ts';
import type { Shape } from './shape.ts';

/** One ink's pass over the paper. Lengths are in the planes' pixels. */
export interface Plate {
  ink: string;
  shape: Shape;
  /** How much ink lies inside the shape, from 0 to 1. */
  density?: Plane;
  /** Prints the density as dots this far apart, on a grid turned by `angle` radians. */
  screen?: { pitch: number; angle: number };
  /** How far the plate is out of register. */
  slip?: Point;
}

export interface Paper {
  colour: string;
  /** How much the paper's grain shows through the ink, from 0 to 1. */
  grain: number;
}

/** Reads a plane at the size of the print, a row at a time, into one reused array. */
function enlarger(plane: Plane, size: Size, slip: Point = { x: 0, y: 0 }): (y: number) => Float32Array {
  const { width, height, data } = plane;
  const columns = Float32Array.from({ length: size.width }, (_, x) =>
    clamp(((x + 0.5) * width) / size.width - 0.5 - slip.x, 0, width - 1.001),
  );
  const between = new Float32Array(width);
  const row = new Float32Array(size.width);
  return (y) => {
    const v = clamp(((y + 0.5) * height) / size.height - 0.5 - slip.y, 0, height - 1.001);
    const start = (v | 0) * width;
    const down = v - (v | 0);
    for (let x = 0; x < width; x++) {
      const upper = data[start + x] ?? 0;
      between[x] = upper + ((data[start + width + x] ?? 0) - upper) * down;
    }
    for (let x = 0; x < row.length; x++) {
      const u = columns[x] ?? 0;
      const left = between[u | 0] ?? 0;
      row[x] = left + ((between[(u | 0) + 1] ?? 0) - left) * (u - (u | 0));
    }
    return row;
  };
}

/** Gives the function that lays this plate's ink on one row. */
function inkRoller(plate: Plate, size: Size): (row: Float32Array, y: number, tooth: Float32Array) => void {
  const scale = size.width / plate.shape.width;
  const [red, green, blue] = rgbOf(plate.ink);
  const shapeRow = enlarger(plate.shape, size, plate.slip);
  const densityRow = plate.density && enlarger(plate.density, size, plate.slip);
  const solid = filled({ width: size.width, height: 1 }, 1).data;
  const pitch = (plate.screen?.pitch ?? 0) * scale;
  const cos = Math.cos(plate.screen?.angle ?? 0) / (pitch || 1);
  const sin = Math.sin(plate.screen?.angle ?? 0) / (pitch || 1);
  return (row, y, tooth) => {
    const depths = shapeRow(y);
    const densities = densityRow ? densityRow(y) : solid;
    for (let x = 0; x < depths.length; x++) {
      const depth = (depths[x] ?? 0) * scale + (tooth[x] ?? 0);
      if (depth <= 0) continue;
      let amount = densities[x] ?? 0;
      if (amount <= 0.01) continue;
      if (pitch > 0) {
        const u = x * cos + y * sin;
        const v = y * cos - x * sin;
        const fromDot = Math.sqrt((u - Math.floor(u) - 0.5) ** 2 + (v - Math.floor(v) - 0.5) ** 2);
        amount = clamp(
          (Math.sqrt(amount) * (0.56 + 0.24 * amount * amount) - fromDot) * pitch + (tooth[x] ?? 0) - 0.3,
        );
      }
      if (depth < 1) amount *= depth;
      row[3 * x] = (row[3 * x] ?? 0) * (1 - amount) + red * amount;
      row[3 * x + 1] = (row[3 * x + 1] ?? 0) * (1 - amount) + green * amount;
      row[3 * x + 2] = (row[3 * x + 2] ?? 0) * (1 - amount) + blue * amount;
    }
  };
}

/** Prints the plates in order, at any size. */
export function print(size: Size, paper: Paper, plates: Plate[]): Picture {
  const { width, height } = size;
  const rollers = plates.map((plate) => inkRoller(plate, size));
  const tooth = paperTooth(size, Math.max(1.3, Math.sqrt(width * height) / 1100)).data;
  const colour = rgbOf(paper.colour);
  const blank = Float32Array.from({ length: 3 * width }, (_, i) => colour[i % 3] ?? 0);
  const row = new Float32Array(3 * width);
  const rgb = new Uint8ClampedArray(3 * width * height);
  for (let y = 0; y < height; y++) {
    const rowTooth = tooth.subarray(y * width, (y + 1) * width);
    row.set(blank);
    for (const roll of rollers) roll(row, y, rowTooth);
    for (let x = 0; x < width; x++) {
      const bump = ((rowTooth[x] ?? 0) - 0.5) * paper.grain;
      for (let i = 3 * x; i < 3 * x + 3; i++) {
        const value = row[i] ?? 0;
        rgb[3 * y * width + i] = value + bump * (300 - value);
      }
    }
  }
  return { width, height, rgb: new Uint8Array(rgb.buffer) };
}
