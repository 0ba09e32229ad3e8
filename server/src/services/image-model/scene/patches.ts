import { at, mapPlane, type Plane } from '../raster/plane.ts';
import { boundsOf, eachArea, type Bounds } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';

/** A connected area that stands out, and by how much on average. */
export interface Patch extends Bounds {
  pixels: Int32Array;
  strength: number;
  /** The pixels that stand out more than that. */
  heart: Int32Array;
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
      if (!inside || pixels.length < 12) return;
      const mean = pixels.reduce((sum, i) => sum + at(strength, i), 0) / pixels.length;
      const heart = pixels.filter((i) => at(strength, i) > 0.999 * mean);
      patches.push({ ...boundsOf(pixels, strength.width), pixels: pixels.slice(), strength: mean, heart });
    },
  );
  return patches;
}

export const spanOf = ({ wide, tall }: Bounds): number => Math.max(wide, tall);

export const isStanding = ({ wide, tall }: Bounds): boolean => tall > 3 * wide;

export const meets = (first: Bounds, second: Bounds): boolean =>
  first.left <= second.right &&
  first.right >= second.left &&
  first.top <= second.bottom &&
  first.bottom >= second.top;

function around(first: Bounds, second: Bounds): Bounds {
  const [left, right] = [Math.min(first.left, second.left), Math.max(first.right, second.right)];
  const [top, bottom] = [Math.min(first.top, second.top), Math.max(first.bottom, second.bottom)];
  return { left, right, top, bottom, wide: right - left + 1, tall: bottom - top + 1 };
}

/** Adds to the part that was found those that join it above and below: a head, a pale shirt, legs, a board. */
export function assemble(
  core: Patch,
  candidates: Patch[],
  isApart: (part: Patch) => boolean,
): { bounds: Bounds; parts: Patch[] } {
  const limit = Math.max(2.2 * spanOf(core), Math.min(11 * spanOf(core), 220));
  const parts = new Set([core]);
  let bounds: Bounds = core;
  for (let round = 0; round < 3; round++) {
    for (const part of candidates.filter(({ pixels }) => pixels.length > 0.06 * core.pixels.length)) {
      const whole = around(bounds, part);
      // A small core may be only the head, over a neck that is lost in foam.
      const gap = spanOf(core) < 38 && part.pixels.length > core.pixels.length ? spanOf(core) : 8;
      const touches = whole.tall <= bounds.tall + part.tall + gap;
      const offCentre = Math.abs(part.left + part.right - core.left - core.right) / 2;
      const inLine = offCentre < Math.max(core.wide / 2, 0.15 * whole.tall) + 0.25 * part.wide;
      const isStreak = part.pixels.length < 0.065 * part.wide ** 2;
      // What hangs under a whole standing figure is its reflection.
      const isMirrored = isStanding(core) && part.top > core.top + 0.8 * core.tall;
      const isSelf = whole.wide === part.wide && whole.tall === part.tall;
      if (!touches || !inLine || isSelf || isStreak || isMirrored || spanOf(whole) > limit || !isApart(part))
        continue;
      parts.add(part);
      bounds = whole;
    }
  }
  return { bounds, parts: [...parts] };
}
