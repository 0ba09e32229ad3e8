import { COPY_BIT_RATE } from './copies.ts';

/*
 * The encoder and the uplink work through the queue from opposite ends and never wait for each other: copies are
 * made from the largest clip down, and whenever none is ready, originals go from the smallest up. Whichever reaches
 * a clip first makes it watchable, so no speed has to be measured or guessed.
 */

/** A clip whose original is still to be sent. */
export interface Unsent {
  id: string;
  originalLeftBytes: number;
  durationS: number | null;
  /** `none` once there is no copy to come. */
  copy: 'possible' | 'making' | 'ready' | 'sent' | 'none';
  copyLeftBytes: number;
  /** Its copy takes moments, so it should not wait behind a slow one. */
  quickToCopy?: boolean;
  /** A surfer is waiting to buy it. */
  wanted: boolean;
}

export interface Transfer {
  id: string;
  part: 'copy' | 'original';
}

/** One encoder leaves cores idle between keyframes, and phones have at least two in hardware. */
const COPIES_AT_ONCE = 2;
/** Copies that wait for the uplink only take room. */
const COPIES_AHEAD = 4;
const TRANSFERS_AT_ONCE = 4;
/** The next transfer starts this near the end of those before it, which hides its round trips. */
export const OVERLAP_BYTES = 512 * 1024;

/** A copy's bytes are extra, so it must at least halve the wait. */
export function isCopyWorthwhile(clip: Unsent): boolean {
  const copyBytes =
    clip.copy === 'ready' ? clip.copyLeftBytes : ((clip.durationS ?? Infinity) * COPY_BIT_RATE) / 8;
  return 2 * copyBytes < clip.originalLeftBytes;
}

/** The ids of the clips to start copying now. */
export function nextCopies(clips: Unsent[]): string[] {
  const count = (copy: Unsent['copy']): number => clips.filter((clip) => clip.copy === copy).length;
  const room = Math.min(COPIES_AT_ONCE, COPIES_AHEAD - count('ready')) - count('making');
  return clips
    .filter((clip) => clip.copy === 'possible' && isCopyWorthwhile(clip))
    .sort(
      (a, b) =>
        Number(b.quickToCopy ?? 0) - Number(a.quickToCopy ?? 0) || b.originalLeftBytes - a.originalLeftBytes,
    )
    .slice(0, Math.max(0, room))
    .map(({ id }) => id);
}

/**
 * The order for originals: wanted, then those with no copy under way, then those that can be watched already. One
 * whose copy is being made goes last: were it to overtake the copy, the server would start its decoding all over.
 */
function originalRank(clip: Unsent): number {
  if (clip.wanted) return 1;
  if (clip.copy === 'sent') return 4;
  if (clip.copy === 'none' || !isCopyWorthwhile(clip)) return 2;
  return clip.copy === 'possible' ? 3 : 5;
}

/** Everything that can be sent now, in the order that gets clips watched and sold soonest. */
export function sendingOrder(clips: Unsent[]): (Transfer & { leftBytes: number })[] {
  return clips
    .map((clip) =>
      clip.copy === 'ready' && isCopyWorthwhile(clip)
        ? { id: clip.id, part: 'copy' as const, leftBytes: clip.copyLeftBytes, rank: 0 }
        : {
            id: clip.id,
            part: 'original' as const,
            leftBytes: clip.originalLeftBytes,
            rank: originalRank(clip),
          },
    )
    .sort((a, b) => a.rank - b.rank || a.leftBytes - b.leftBytes)
    .map(({ rank: _rank, ...transfer }) => transfer);
}

/** What should be on the uplink now. Any other transfer gives way, and resumes later. */
export function nextTransfers(clips: Unsent[]): Transfer[] {
  const transfers: Transfer[] = [];
  let aheadBytes = 0;
  for (const { id, part, leftBytes } of sendingOrder(clips).slice(0, TRANSFERS_AT_ONCE)) {
    if (aheadBytes > OVERLAP_BYTES) break;
    transfers.push({ id, part });
    aheadBytes += leftBytes;
  }
  return transfers;
}
