import { pack, rgbOf, type Picture } from './colour.ts';
import { hash } from './noise.ts';
import { at, clamp, mapPlane, mean, planeOf, type Size } from './plane.ts';
import { blur } from './smooth.ts';

const TILE = 512;

/** Paper at the size of the print. */
export interface Sheet extends Size {
  /** Packed colours, row by row. */
  pixels: Int32Array;
  /** Read with `toothAt`. */
  tooth: Uint8Array;
}

/** The height of the paper's surface, from 0 to 255. */
export const toothAt = (tooth: Uint8Array, x: number, y: number): number =>
  tooth[(y & (TILE - 1)) * TILE + (x & (TILE - 1))] ?? 0;

/** A tile that repeats without a seam, with bumps about `grain` pixels wide. */
function toothTile(grain: number): Uint8Array {
  const rim = 24;
  const side = TILE + 2 * rim;
  const speckle = planeOf({ width: side, height: side }, (_, x, y) => hash(x % TILE, y % TILE) - 0.5);
  const bumps = blur(speckle, 0.5 * grain);
  // Broad patches would show where the tile repeats.
  const patches = blur(bumps, 2 * grain);
  const tile = planeOf({ width: TILE, height: TILE }, (_, x, y) => {
    const i = (y + rim) * side + x + rim;
    return at(bumps, i) - at(patches, i);
  });
  const gain = 36 / Math.sqrt(mean(mapPlane(tile, (value) => value * value)));
  return new Uint8Array(mapPlane(tile, (value) => clamp(128 + gain * value, 0, 255)).data);
}

export const blankSheet = ({ width, height }: Size, colour: string, grain: number): Sheet => ({
  width,
  height,
  pixels: new Int32Array(width * height).fill(pack(rgbOf(colour))),
  tooth: toothTile(grain),
});

/** Uses up the sheet. `grain` is how much the paper's tooth shows through the colour, from 0 to 1. */
export function pictureOf({ width, height, pixels, tooth }: Sheet, grain: number): Picture {
  const shaded = new Uint8ClampedArray(256 * 256);
  for (let i = 0; i < shaded.length; i++)
    shaded[i] = (i & 255) + ((i >> 8) / 255 - 0.5) * grain * (300 - (i & 255));
  // Three bytes are written for every four that were read, so the picture can take the sheet's memory.
  const rgb = new Uint8Array(pixels.buffer, 0, 3 * pixels.length);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const colour = pixels[i] ?? 0;
      const shade = toothAt(tooth, x, y) << 8;
      rgb[3 * i] = shaded[shade | (colour >> 16)] ?? 0;
      rgb[3 * i + 1] = shaded[shade | ((colour >> 8) & 255)] ?? 0;
      rgb[3 * i + 2] = shaded[shade | (colour & 255)] ?? 0;
    }
  }
  return { width, height, rgb };
}
