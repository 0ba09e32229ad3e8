import { groupIntoOutings, reachOf } from '../outings/index.ts';
import { instantOf, type Stamp } from './clock.ts';

export interface Place {
  id: string;
  timeZone: string;
}

export interface CardClip {
  fileName: string;
  stamp: Stamp | null;
  /** From its position, or chosen for its whole outing. Clips near it in time that have none take it. */
  spot: Place | null;
  /** Chosen for this clip alone. */
  own: { spot?: Place };
}

type Spotted = { spot: Place; startMs: number };

/** The spot of the clip nearest in time, if that is near enough to be of the same outing. */
function nearestInTime(stamp: Stamp, spotted: Spotted[]): Place | null {
  const startIn = new Map<string, number>();
  let nearest: { spot: Place | null; gapMs: number } = { spot: null, gapMs: Infinity };
  for (const other of spotted) {
    const { timeZone } = other.spot;
    const startMs = startIn.get(timeZone) ?? instantOf(stamp, timeZone).getTime();
    startIn.set(timeZone, startMs);
    const { fromMs, toMs } = reachOf([other]);
    const gapMs = Math.abs(other.startMs - startMs);
    if (startMs >= fromMs && startMs <= toMs && gapMs < nearest.gapMs) nearest = { spot: other.spot, gapMs };
  }
  return nearest.spot;
}

/** Gives each clip of a memory card a spot where it can, and groups them. Until then `homeZone` stands in. */
export function outingsOnCard<Clip extends CardClip>(
  clips: Clip[],
  homeZone: string,
): { spot: Place | null; clips: Clip[] }[] {
  const spotted = clips.flatMap(({ spot, stamp }) =>
    spot && stamp ? { spot, startMs: instantOf(stamp, spot.timeZone).getTime() } : [],
  );
  const filmed = [...clips]
    .sort((a, b) => a.fileName.localeCompare(b.fileName, 'en', { numeric: true }))
    .map((clip) => {
      const { stamp } = clip;
      const spot = clip.own.spot ?? clip.spot ?? (stamp ? nearestInTime(stamp, spotted) : null);
      const startMs = stamp ? instantOf(stamp, spot?.timeZone ?? homeZone).getTime() : 0;
      return { clip, spot, spotId: spot?.id ?? null, startMs, placeholder: !stamp };
    });
  return groupIntoOutings(filmed).map((outing) => ({
    spot: outing[0]?.spot ?? null,
    clips: outing.map(({ clip }) => clip),
  }));
}
