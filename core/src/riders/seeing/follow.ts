import { median } from '../numbers.ts';
import type { Rect } from '../picture.ts';
import type { Shift, Sighting, Trail } from '../trail.ts';
import { gridOf, WATERY_STEPS, type Planes } from './planes.ts';
import type { Speck } from './specks.ts';

/** A trail that may still grow. */
export interface Lead {
  trail: Trail;
  last: Sighting;
  /** A second, across the picture. */
  velocity: Shift;
  /** How far the camera has moved the picture since the last sighting, beyond its pace at that time. */
  jolt: Shift;
  panPace: Shift;
  size: number;
  /** The size that its specks alone suggest. */
  speckSize: number;
  /** As the detector last measured it, with `x` and `y` counted from the sighting. */
  body?: Rect;
  tone: number;
  /** When the detector last looked, and last measured a body. */
  lookedAt: number;
  measuredAt: number;
  /** Until when that measure holds. A splash can pass for a body once, so it takes a second look to last. */
  measuredUntil: number;
}

/** A speck is a body's dark core. */
const BODY_PER_SPECK = 1.45;

export const toneAt = ({ watery }: Planes, x: number, y: number, side: number): number =>
  (gridOf(watery, { x: x - side / 4, y: y - side / 3, w: side / 2, h: side / 1.5 }, 1, 1)[0] || 0) /
  WATERY_STEPS;

export function sightingsOf(specks: Speck[], planes: Planes, t: number): Sighting[] {
  // In a crowded line-up the lesser specks are people too, hence the ceiling.
  const clutter = Math.min(0.22, median(specks.slice(6).map(({ contrast }) => contrast)) || 0.1);
  return specks.map(({ x, y, w, h, contrast }) => {
    const middle = { x: x + w / 2, y: y + h / 2 };
    return {
      t,
      ...middle,
      size: h * BODY_PER_SPECK,
      contrast,
      clutter,
      tone: toneAt(planes, middle.x, middle.y, h),
    };
  });
}

export const startLead = (first: Sighting, panPace: Shift): Lead => ({
  trail: [first],
  last: first,
  velocity: { dx: 0, dy: 0 },
  jolt: { dx: 0, dy: 0 },
  panPace,
  size: first.size,
  speckSize: first.size,
  tone: first.tone,
  lookedAt: -Infinity,
  measuredAt: -Infinity,
  measuredUntil: -Infinity,
});

export function expectedAt({ last, velocity }: Lead, t: number): { x: number; y: number } {
  return { x: last.x + velocity.dx * (t - last.t), y: last.y + velocity.dy * (t - last.t) };
}

/** How far a point is from where the lead should be, as a share of how far it could be. */
export function strayOf(
  lead: Lead,
  { t, x, y }: { t: number; x: number; y: number },
  frameSide: number,
): number {
  const expected = expectedAt(lead, t);
  const [dx, dy] = [x - expected.x, y - expected.y];
  // The pan is measured on moving water, so it may be wrong: either answer will do.
  const jolt =
    lead.trail.length > 1
      ? lead.jolt
      : { dx: lead.jolt.dx + lead.panPace.dx * (t - lead.last.t), dy: lead.jolt.dy };
  const distance = Math.min(Math.hypot(dx, dy), Math.hypot(dx - jolt.dx, dy - jolt.dy));
  return distance / (0.5 * lead.size + (t - lead.last.t) * (1.5 * lead.size + 0.08 * frameSide));
}

const isMeasured = (lead: Lead, t: number): boolean => t < lead.measuredUntil;

/** A second speck on one body belongs to it. */
function isLimbOf(lead: Lead, seen: Sighting): boolean {
  const { last, size } = lead;
  // A dark wave face makes a large, faint speck, which must not swallow the rider on it.
  if (!isMeasured(lead, seen.t) && seen.size < 0.5 * size && seen.contrast > 0.8 * last.contrast)
    return false;
  const body = (isMeasured(lead, seen.t) && lead.body) || {
    x: -0.3 * size,
    y: -0.5 * size,
    w: 0.6 * size,
    h: size,
  };
  const [across, down] = [(seen.x - last.x - body.x) / body.w, (seen.y - last.y - body.y) / body.h];
  return Math.abs(across - 0.5) < 0.6 && Math.abs(down - 0.5) < 0.6;
}

export function extend(lead: Lead, seen: Sighting, panPace: Shift): void {
  const { last, velocity } = lead;
  const elapsedS = seen.t - last.t;
  const gain = Math.max(1 / lead.trail.length, Math.min(1, elapsedS / 0.35));
  velocity.dx += gain * ((seen.x - last.x) / elapsedS - velocity.dx);
  velocity.dy += gain * ((seen.y - last.y) / elapsedS - velocity.dy);
  const settling = Math.max(1 / (lead.trail.length + 1), 0.15);
  if (seen.contrast > 0) lead.speckSize *= (seen.size / lead.speckSize) ** settling;
  if (!isMeasured(lead, seen.t)) lead.size *= (seen.size / lead.size) ** Math.max(settling, 0.2);
  lead.tone += settling * (seen.tone - lead.tone);
  seen.size = lead.size;
  lead.trail.push(seen);
  Object.assign(lead, { last: seen, jolt: { dx: 0, dy: 0 }, panPace });
}

export const strengthOf = ({ trail }: Lead): number =>
  trail.slice(-8).reduce((total, { contrast, look }) => total + contrast + (look?.person ?? 0), 0);

/** Gives each lead the sighting that suits it best, and starts leads for the rest. */
export function follow(leads: Lead[], sightings: Sighting[], panPace: Shift, frameSide: number): Lead[] {
  const pairs = leads.flatMap((lead) => {
    // An established lead chooses before a ripple's does.
    const seniority = 0.35 * Math.min(2.5, strengthOf(lead)) + (isMeasured(lead, lead.last.t) ? 0.4 : 0);
    return sightings.flatMap((seen) => {
      const stray = strayOf(lead, seen, frameSide);
      if (stray > 1.25) return [];
      const misfit =
        stray ** 2 +
        0.4 * Math.abs(Math.log(seen.size / lead.speckSize)) +
        0.7 * Math.abs(seen.tone - lead.tone);
      return misfit < 1.8
        ? { lead, seen, cost: misfit - seniority - 1.2 * Math.min(0.7, seen.contrast) }
        : [];
    });
  });
  const taken = new Set<Lead | Sighting>();
  const extended: Lead[] = [];
  const isLimb = (seen: Sighting): boolean => extended.some((lead) => isLimbOf(lead, seen));
  for (const { lead, seen } of pairs.sort((a, b) => a.cost - b.cost)) {
    if (taken.has(lead) || taken.has(seen)) continue;
    if (!isMeasured(lead, seen.t) && isLimb(seen)) continue;
    if (lead.speckSize > 3.5 * seen.size && !isMeasured(lead, seen.t)) continue;
    taken.add(lead).add(seen);
    extend(lead, seen, panPace);
    extended.push(lead);
  }
  return [
    ...leads,
    ...sightings.filter((seen) => !taken.has(seen) && !isLimb(seen)).map((seen) => startLead(seen, panPace)),
  ];
}
