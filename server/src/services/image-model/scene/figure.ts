import { at, mapPlane, type Plane } from '../raster/plane.ts';
import { boundsOf, eachArea, type Bounds } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';

/** A connected area that stands out, and by how much on average. */
export interface Patch extends Bounds {
  pixels: Int32Array;
  strength: number;
}

/** The areas where `strength` passes `level`, with gaps of about `bridge` pixels closed. */
export function patchesOf(strength: Plane, level: number, bridge: number): Patch[] {
  const patches: Patch[] = [];
  const near = blur(
    mapPlane(strength, (value) => Number(value > level)),
    bridge,
  );
  eachArea(
    mapPlane(near, (share) => Number(share > 0.3)),
    (pixels, inside) => {
      if (!inside || pixels.length < 40) return;
      const total = pixels.reduce((sum, i) => sum + at(strength, i), 0);
      patches.push({
        ...boundsOf(pixels, strength.width),
        pixels: pixels.slice(),
        strength: total / pixels.length,
      });
    },
  );
  return patches;
}

export const spanOf = ({ wide, tall }: Bounds): number => Math.max(wide, tall);

function around(first: Bounds, second: Bounds): Bounds {
  const [left, right] = [Math.min(first.left, second.left), Math.max(first.right, second.right)];
  const [top, bottom] = [Math.min(first.top, second.top), Math.max(first.bottom, second.bottom)];
  return { left, right, top, bottom, wide: right - left + 1, tall: bottom - top + 1 };
}

/** Adds to the part that was found those that join it above and below: a head, a pale shirt, legs, a board. */
export function assemble(core: Patch, candidates: Patch[]): { bounds: Bounds; parts: Patch[] } {
  const limit = Math.max(1.4 * spanOf(core), Math.min(11 * spanOf(core), 360));
  const parts = new Set<Patch>();
  let bounds: Bounds = core;
  for (let round = 0; round < 3; round++) {
    for (const part of candidates.filter(({ pixels }) => pixels.length > 0.06 * core.pixels.length)) {
      const whole = around(bounds, part);
      // A small core may be only the head, over a neck that is lost in foam.
      const gap = spanOf(core) < 75 && part.pixels.length > core.pixels.length ? spanOf(core) : 12;
      const touches = whole.tall <= bounds.tall + part.tall + gap;
      const offCentre = Math.abs(part.left + part.right - core.left - core.right) / 2;
      const inLine = offCentre < Math.max(core.wide / 2, 0.15 * whole.tall) + 0.25 * part.wide;
      const isStreak = part.pixels.length < 0.065 * part.wide ** 2;
      if (!touches || !inLine || isStreak || spanOf(whole) > limit) continue;
      parts.add(part);
      bounds = whole;
    }
  }
  return { bounds, parts: [...parts] };
}
