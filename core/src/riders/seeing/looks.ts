import { mean, ramp } from '../numbers.ts';
import type { Detect, Detection, Frame, Rect } from '../picture.ts';
import type { Look, Sighting } from '../trail.ts';
import { expectedAt, extend, startLead, strayOf, toneAt, type Lead } from './follow.ts';
import type { Planes } from './planes.ts';

/** The detector's input for a close look, and the size of a body in it. It needs water around them to be sure. */
const CLOSE_PX = 160;
const BODY_PX = 48;
/** The input's area for a look at the whole frame, which finds large people that make no speck. */
const WIDE_AREA_PX = 320 * 192;

interface View {
  frame: Frame;
  planes: Planes;
  detect: Detect;
}

const middleOf = ({ x, y, w, h }: Rect): { x: number; y: number } => ({ x: x + w / 2, y: y + h / 2 });
const sizeOf = ({ w, h }: Rect): number => Math.max(w, h);

async function detectIn(
  { frame, planes: { cellPx }, detect }: View,
  part: Rect,
  zoom: number,
): Promise<Detection[]> {
  const scaled = ({ x, y, w, h }: Rect, by: number): Rect => ({ x: x * by, y: y * by, w: w * by, h: h * by });
  const found = await detect(frame, scaled(part, cellPx), zoom / cellPx);
  return found.map((one) => ({ ...one, ...scaled(one, 1 / cellPx) }));
}

function lookOf(body: Detection, found: Detection[]): Look {
  const look = { person: body.score, body, boardUnderfoot: 0, boardCarried: 0 };
  for (const board of found.filter(({ kind }) => kind === 'board')) {
    const { x, y } = middleOf(board);
    if (Math.abs(x - middleOf(body).x) > (body.w + board.w) / 2) continue;
    const down = (y - body.y) / body.h;
    if (down > 0.7 && down < 1.4) look.boardUnderfoot = Math.max(look.boardUnderfoot, board.score);
    else if (down > -0.3 && down < 0.62) look.boardCarried = Math.max(look.boardCarried, board.score);
  }
  return look;
}

/** Hands each detected person to the lead that they fit, and gives the leads that new people start. */
function hand(found: Detection[], leads: Lead[], { frame: { t }, planes }: View): Lead[] {
  const started: Lead[] = [];
  const bodies: Rect[] = [];
  for (const body of found.filter(({ kind, score }) => kind === 'person' && score > 0.08)) {
    const [middle, size] = [middleOf(body), sizeOf(body)];
    if (
      bodies.some(
        (other) =>
          Math.abs(middleOf(other).x - middle.x) < other.w / 2 &&
          Math.abs(middleOf(other).y - middle.y) < other.h / 2,
      )
    )
      continue;
    bodies.push(body);
    const misfitOf = (lead: Lead): number => {
      const place = expectedAt(lead, t);
      const apart = Math.hypot(place.x - middle.x, place.y - middle.y) / (0.6 * size);
      const stray =
        lead.last.t === t ? apart : Math.min(apart, strayOf(lead, { t, ...middle }, planes.height));
      const resized = Math.abs(Math.log(size / (body.score > 0.5 ? lead.size : lead.speckSize)));
      return stray > 1 || resized > 0.6 + 1.3 * body.score
        ? Infinity
        : stray + 0.5 * resized - 0.1 * Math.min(10, lead.trail.length) + (t - lead.last.t);
    };
    const [lead] = leads
      .filter((one) => one.lookedAt < t && misfitOf(one) < Infinity)
      .sort((a, b) => misfitOf(a) - misfitOf(b));
    if ((!lead && body.score < 0.35) || (lead && lead.last.t < t && body.score < 0.15)) continue;
    const seen: Sighting = {
      t,
      ...middle,
      size,
      contrast: 0,
      clutter: 0.1,
      tone: toneAt(planes, middle.x, middle.y, size / 1.5),
    };
    const owner = lead ?? startLead(seen, { dx: 0, dy: 0 });
    if (!lead) started.push(owner);
    else if (lead.last.t < t) extend(lead, seen, lead.panPace);
    owner.last.look = lookOf(body, found);
    owner.lookedAt = t;
    if (body.score < 0.2) continue;
    const isConfirmed = t - owner.measuredAt < 2 && Math.abs(Math.log(size / owner.size)) < 0.45;
    owner.size *= (size / owner.size) ** (t < owner.measuredUntil ? body.score : Math.min(1, 2 * body.score));
    owner.measuredUntil = t + (isConfirmed ? 0.5 + 1.5 * body.score : body.score ** 2);
    owner.last.size = owner.size;
    owner.measuredAt = t;
    owner.body = { x: body.x - owner.last.x, y: body.y - owner.last.y, w: body.w, h: body.h };
  }
  return started;
}

export async function lookWide(leads: Lead[], view: View): Promise<Lead[]> {
  const { width: w, height: h } = view.planes;
  const longPx = Math.round(Math.sqrt((WIDE_AREA_PX * Math.max(w, h)) / Math.min(w, h)) / 32) * 32;
  const found = await detectIn(view, { x: 0, y: 0, w, h }, longPx / Math.max(w, h));
  return hand(
    found.filter(({ kind, score }) => kind === 'board' || score > 0.3),
    leads,
    view,
  );
}

export async function lookClose(lead: Lead, leads: Lead[], view: View): Promise<Lead[]> {
  const { frame, planes } = view;
  const { x, y } = expectedAt(lead, frame.t);
  const side = Math.min(
    Math.max((lead.size * CLOSE_PX) / BODY_PX, 40 / planes.cellPx),
    Math.max(planes.height, 1.8 * lead.size),
  );
  // Real water tells the detector more than padding does.
  const inside = (middle: number, length: number): number =>
    side > length ? (length - side) / 2 : Math.min(length - side, Math.max(0, middle - side / 2));
  const part = { x: inside(x, planes.width), y: inside(y, planes.height), w: side, h: side };
  const started = hand(await detectIn(view, part, CLOSE_PX / side), leads, view);
  if (lead.last.t === frame.t)
    lead.last.look ??= { person: 0, body: null, boardUnderfoot: 0, boardCarried: 0 };
  lead.lookedAt = frame.t;
  return started;
}

/** How much a close look at this lead is worth now: most for a likely rider who is unchecked or has slipped from view. */
export function worthOfLook({ trail, last, lookedAt, measuredAt }: Lead, t: number): number {
  const recent = trail.slice(-6);
  const isPerson = t - measuredAt < 1;
  if (recent.length < 3 && !isPerson) return 0;
  const clear = isPerson ? 1 : ramp(mean(recent.map(({ contrast, clutter }) => contrast / clutter)), 1, 3);
  const wake = ramp(mean(recent.map((seen) => seen.wake ?? 0.2)), 0.06, 0.36);
  return clear * (0.2 + wake) * Math.min(1.5, t - lookedAt) * (last.t < t && isPerson ? 3 : 1);
}
