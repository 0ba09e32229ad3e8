import { HOUR_MS } from '../common/index.ts';

/** Clips at one spot with a longer gap between them belong to different outings. */
const OUTING_GAP_MS = 3 * HOUR_MS;

export interface Filmed {
  spotId: string | null;
  startMs: number;
  /** `startMs` only keeps the clip in order, so it says nothing about clips that have a real time. */
  placeholder: boolean;
}

/** The times at which a clip at their spot belongs to the same outing as these, which are in time order. */
export const reachOf = (clips: Pick<Filmed, 'startMs'>[]): { fromMs: number; toMs: number } => ({
  fromMs: (clips[0]?.startMs ?? NaN) - OUTING_GAP_MS,
  toMs: (clips.at(-1)?.startMs ?? NaN) + OUTING_GAP_MS,
});

/** The grouping rule, on the device and on the server. Outings and their clips come in time order, placeholders last. */
export function groupIntoOutings<Clip extends Filmed>(clips: Clip[]): Clip[][] {
  const outings: Clip[][] = [];
  const latest = new Map<string, Clip[]>();
  const inOrder = [...clips].sort(
    (a, b) => Number(a.placeholder) - Number(b.placeholder) || a.startMs - b.startMs,
  );
  for (const clip of inOrder) {
    const place = `${clip.spotId} ${clip.placeholder}`;
    let outing = latest.get(place);
    if (!outing || clip.startMs > reachOf(outing).toMs) {
      latest.set(place, (outing = []));
      outings.push(outing);
    }
    outing.push(clip);
  }
  return outings;
}
