import type { Detect, Frame } from '../picture.ts';
import type { Shift, Shot, Sighting, Trail } from '../trail.ts';
import { barRemover } from './bars.ts';
import { cutFinder } from './cuts.ts';
import { follow, sightingsOf, strengthOf, type Lead } from './follow.ts';
import { lookClose, lookWide, worthOfLook } from './looks.ts';
import { panBetween } from './motion.ts';
import { readPlanes, type Planes } from './planes.ts';
import { findSpecks } from './specks.ts';
import { readSurroundings, wakeBeside } from './surroundings.ts';

/** The detector is costly, so it is rationed. */
const CLOSE_LOOKS_A_SECOND = 6;
const WIDE_LOOK_EVERY_S = 1.5;
/** How many leads have the water around them read in each frame. */
const MOST_READ = 8;
const LOST_AFTER_S = 0.55;
/** A longer trail is handed over in parts, so that memory stays flat. */
const LONGEST_TRAIL = 400;

/** Notes the wake beside everything that stands out, and the rest of the surroundings for the likeliest riders. */
function readWater(leads: Lead[], before: Planes, now: Planes, pan: Shift, elapsedS: number): void {
  const clear = leads.filter(({ last }) => last.look ?? last.contrast > 1.2 * last.clutter);
  for (const { last } of clear) last.wake = wakeBeside(now, last);
  const promise = (lead: Lead): number => strengthOf(lead) * (0.05 + (lead.last.wake ?? 0));
  for (const { last } of clear.sort((a, b) => promise(b) - promise(a)).slice(0, MOST_READ))
    last.around = readSurroundings(before, now, last, pan, elapsedS);
}

/** Follows everything that could be a person, and gives each trail when it ends, with the unbroken shot that it is in. */
export async function* watch(
  frames: AsyncIterable<Frame> | Iterable<Frame>,
  detect?: Detect,
): AsyncGenerator<{ trail: Trail; shot: Shot }> {
  let leads: Lead[] = [];
  let shot: Shot | undefined;
  let [before, spare]: (Planes | undefined)[] = [];
  let subject: Sighting | undefined;
  const [isCut, withoutBars] = [cutFinder(), barRemover()];
  let [closeLooks, wideLookAt, lastS] = [0, 0, 0];

  for await (const whole of frames) {
    const { frame, area } = withoutBars(whole);
    const { t } = frame;
    const planes = readPlanes(frame, spare);
    const pan = before ? panBetween(before.white, planes.white) : { dx: 0, dy: 0 };
    if (shot?.area !== area || (before && isCut(before.white, planes.white, pan, subject))) {
      if (shot) for (const { trail } of leads) yield { trail, shot };
      shot = { width: planes.width, height: planes.height, area };
      [leads, closeLooks, wideLookAt, lastS] = [[], 2, t, t];
    }
    const elapsedS = t - lastS;
    lastS = t;

    const panPace = elapsedS > 0 ? { dx: pan.dx / elapsedS, dy: pan.dy / elapsedS } : { dx: 0, dy: 0 };
    for (const { jolt, panPace: earlier } of leads) {
      jolt.dx += (panPace.dx - earlier.dx) * elapsedS;
      jolt.dy += (panPace.dy - earlier.dy) * elapsedS;
    }
    leads = follow(leads, sightingsOf(findSpecks(planes.watery), planes, t), panPace, planes.height);

    if (detect) {
      const view = { frame, planes, detect };
      if (t >= wideLookAt) {
        leads.push(...(await lookWide(leads, view)));
        wideLookAt = t + WIDE_LOOK_EVERY_S;
      }
      closeLooks = Math.min(4, closeLooks + CLOSE_LOOKS_A_SECOND * elapsedS);
      const [next] = leads
        .map((lead) => ({ lead, worth: worthOfLook(lead, t) }))
        .sort((a, b) => b.worth - a.worth);
      // The last looks in hand are kept for an urgent need.
      if (next && closeLooks >= 1 && next.worth > 0.8 / closeLooks) {
        closeLooks--;
        leads.push(...(await lookClose(next.lead, leads, view)));
      }
    }

    const seen = leads.filter(({ last }) => last.t === t);
    if (before && elapsedS > 0) readWater(seen, before, planes, pan, elapsedS);
    const [strongest] = seen.sort((a, b) => strengthOf(b) - strengthOf(a));
    if (strongest && strengthOf(strongest) > 2.5) subject = strongest.last;

    for (const { trail, last } of leads) {
      if (t - last.t > LOST_AFTER_S) yield { trail, shot };
      else if (trail.length > LONGEST_TRAIL) yield { trail: trail.splice(0, LONGEST_TRAIL - 20), shot };
    }
    leads = leads.filter(({ last }) => t - last.t <= LOST_AFTER_S);

    [before, spare] = [planes, before];
  }
  if (shot) for (const { trail } of leads) yield { trail, shot };
}
