import { blend, pack, rgbOf, type Picture } from './colour.ts';
import { clamp, mix, norm, type Box, type Plane, type Point, type Size } from './plane.ts';
import type { Shape } from './shape.ts';
import { blankSheet, pictureOf, toothAt, type Sheet } from './sheet.ts';

/** One ink's pass over the paper. Lengths are in the layout's pixels. */
export interface Plate {
  ink: string;
  shape: Shape;
  /** How much ink lies inside the shape, from 0 to 1. The same size as the shape. */
  density?: Plane;
  /** Prints the density as dots this far apart, on a grid turned by `angle` radians. */
  screen?: { pitch: number; angle: number };
  /** The part of the layout that the shape is stretched over. Unless given, a pixel of one is a pixel of the other. */
  box?: Box;
  /** How far the plate is out of register. */
  slip?: Point;
}

export interface Paper {
  colour: string;
  /** How much the paper's grain shows through the ink, from 0 to 1. */
  grain: number;
}

/** A cell lies between four of a shape's pixels. Most are bare or solid, and only the rest are worked pixel by pixel. */
const [BARE, SOLID, MIXED] = [0, 1, 2];

/** A plate in the sheet's own pixels. */
interface Roller {
  ink: number;
  depths: Float32Array;
  densities: Float32Array | undefined;
  /** The shape's width, and the sheet's pixels to one of its own. */
  stride: number;
  scale: number;
  /** For each column of the sheet, its place along the shape's row. */
  places: Float32Array;
  /** The sheet's first column in each cell. */
  columns: Int32Array;
  pitch: number;
  cos: number;
  sin: number;
}

/** Sorts the cells of the row that starts at `start`, and gives each run's kind, first column and end in turn. */
function runsOf({ depths, densities, stride, scale, columns }: Roller, start: number): number[] {
  const runs: number[] = [];
  const edge = 1 / scale;
  let [kind, from] = [BARE, 0];
  for (let cell = 0, i = start, before = BARE; cell < stride; cell++, i++) {
    const top = depths[i] ?? 0;
    const bottom = depths[i + stride] ?? 0;
    let side = top < -edge && bottom < -edge ? BARE : top > edge && bottom > edge ? SOLID : MIXED;
    if (densities && side !== BARE)
      side = (densities[i] ?? 0) + (densities[i + stride] ?? 0) < 0.004 ? BARE : MIXED;
    const next = side === before ? side : MIXED;
    before = side;
    if (cell === 0 || next === kind) continue;
    if (kind !== BARE) runs.push(kind, from, columns[cell - 1] ?? 0);
    kind = next;
    from = columns[cell - 1] ?? 0;
  }
  if (kind !== BARE) runs.push(kind, from, columns[stride - 1] ?? 0);
  return runs;
}

const between = (data: Float32Array, i: number, stride: number, down: number): number =>
  mix(data[i] ?? 0, data[i + stride] ?? 0, down);

/** How far inside its halftone dot a point of the screen's grid is, in pitches. */
function insideDot(u: number, v: number, density: number): number {
  const radius = Math.sqrt(density) * (0.56 + 0.24 * density * density);
  return radius - norm(u - Math.floor(u) - 0.5, v - Math.floor(v) - 0.5);
}

/** Inks part of row `y` of the sheet, which lies at `v` among the shape's rows. */
function inkPixels(
  { width, pixels, tooth }: Sheet,
  roller: Roller,
  y: number,
  v: number,
  from: number,
  to: number,
): void {
  const { ink, depths, densities, stride, scale, places, columns, pitch, cos, sin } = roller;
  const down = v - (v | 0);
  for (let x = from, cell = (places[from] ?? 0) | 0; x < to; cell++) {
    const i = (v | 0) * stride + cell;
    const left = scale * between(depths, i, stride, down);
    const right = scale * between(depths, i + 1, stride, down);
    const leftInk = densities ? between(densities, i, stride, down) : 1;
    const rightInk = densities ? between(densities, i + 1, stride, down) : 1;
    for (const end = columns[cell + 1] ?? to; x < end; x++) {
      const across = (places[x] ?? 0) - cell;
      // The tooth, which averages a half, both centres the edge and roughens it.
      const bump = toothAt(tooth, x, y) * (1 / 255);
      let amount = mix(leftInk, rightInk, across);
      if (pitch > 0)
        amount = clamp(insideDot(x * cos + y * sin, y * cos - x * sin, amount) * pitch + bump - 0.3);
      amount *= clamp(mix(left, right, across) + bump);
      pixels[y * width + x] = blend(pixels[y * width + x] ?? 0, ink, (256 * amount) | 0);
    }
  }
}

function roll(sheet: Sheet, layout: Size, plate: Plate): void {
  const {
    shape,
    screen,
    box = { x: 0, y: 0, width: shape.width, height: shape.height },
    slip = { x: 0, y: 0 },
  } = plate;
  const [zoomX, zoomY] = [sheet.width / layout.width, sheet.height / layout.height];
  const [left, top] = [zoomX * (box.x + slip.x), zoomY * (box.y + slip.y)];
  const [wide, tall] = [zoomX * box.width, zoomY * box.height];
  const [first, end] = [Math.max(0, Math.round(left)), Math.min(sheet.width, Math.round(left + wide))];
  const places = new Float32Array(sheet.width);
  const columns = new Int32Array(shape.width).fill(end);
  for (let x = end - 1; x >= first; x--) {
    places[x] = clamp(((x + 0.5 - left) * shape.width) / wide - 0.5, 0, shape.width - 1.001);
    columns.fill(x, 0, ((places[x] ?? 0) | 0) + 1);
  }
  const pitch = (screen?.pitch ?? 0) * zoomX;
  const roller: Roller = {
    ink: pack(rgbOf(plate.ink)),
    depths: shape.data,
    densities: plate.density?.data,
    stride: shape.width,
    scale: wide / shape.width,
    places,
    columns,
    pitch,
    cos: screen ? Math.cos(screen.angle) / pitch : 0,
    sin: screen ? Math.sin(screen.angle) / pitch : 0,
  };
  let [row, runs] = [-1, [] as number[]];
  for (let y = Math.max(0, Math.round(top)); y < Math.min(sheet.height, Math.round(top + tall)); y++) {
    const v = clamp(((y + 0.5 - top) * shape.height) / tall - 0.5, 0, shape.height - 1.001);
    if ((v | 0) !== row) [row, runs] = [v | 0, runsOf(roller, (v | 0) * shape.width)];
    for (let run = 0; run < runs.length; run += 3) {
      const from = runs[run + 1] ?? 0;
      const to = runs[run + 2] ?? 0;
      if (runs[run] === SOLID) sheet.pixels.fill(roller.ink, y * sheet.width + from, y * sheet.width + to);
      else inkPixels(sheet, roller, y, v, from, to);
    }
  }
}

/** Prints the plates, each over the one before, with their layout stretched to `size`. */
export function print(size: Size, layout: Size, paper: Paper, plates: Plate[]): Picture {
  const sheet = blankSheet(size, paper.colour, Math.max(1.3, Math.sqrt(size.width * size.height) / 1100));
  for (const plate of plates) roll(sheet, layout, plate);
  return pictureOf(sheet, paper.grain);
}
