import { EncodedPacketSink, type InputVideoTrack } from 'mediabunny';
import type { Edit, Presentation } from './presentation.ts';

/** Seconds on mediabunny's clock for the track. */
interface Span {
  startS: number;
  endS: number;
}

/** Which of a track's frames a viewer sees. */
export interface Shown {
  /** In the order of showing. */
  spans: Span[];
  durationS: number;
  /** The frames before the first keyframe, which nothing can decode. */
  leadInS: number;
  /** The edit list leaves out frames after the start, which some players show all the same. */
  cut: boolean;
}

/** Less than this is an editor's rounding. */
const SLACK_S = 0.1;

/** Whether some part plays faster or slower than it was stored, or stands still. Most players ignore that. */
export const changesSpeed = (edits: Edit[]): boolean =>
  edits.some(({ rate, durationS }) => Math.abs(rate - 1) * durationS > SLACK_S);

/** The footage that an edit list hides at the start. Its own offset also counts the delay of reordered frames. */
export const hiddenStartS = async (track: InputVideoTrack): Promise<number> =>
  Math.max(0, -(await track.getFirstTimestamp()));

export async function readShown(
  track: InputVideoTrack,
  { edits, opensOnKeyframe }: Presentation,
): Promise<Shown> {
  const packets = new EncodedPacketSink(track);
  const first = await packets.getFirstPacket({ metadataOnly: true });
  // mediabunny calls the first frame a keyframe, whatever the index says.
  const firstKey =
    first && !opensOnKeyframe ? await packets.getNextKeyPacket(first, { metadataOnly: true }) : null;
  const storedEndS = await track.computeDuration();
  // mediabunny starts its clock at the first edit, or after the pause that precedes it.
  const openingS = Math.max(0, await track.getFirstTimestamp());
  const originS = edits[0]?.fromS ?? 0;
  const listed = edits.map(({ fromS, durationS }) => ({
    startS: openingS + fromS - originS,
    // A fragmented file states no length.
    endS: durationS > 0 || edits.length > 1 ? openingS + fromS - originS + durationS : Infinity,
  }));
  const spans = (listed.length > 0 ? listed : [{ startS: openingS, endS: Infinity }])
    .map(({ startS, endS }) => ({
      startS: Math.max(startS, firstKey?.timestamp ?? -Infinity),
      endS: Math.min(endS, storedEndS),
    }))
    .filter(({ startS, endS }) => endS > startS);
  return {
    spans,
    durationS: spans.reduce((sum, { startS, endS }) => sum + endS - startS, 0),
    leadInS: Math.max(0, (firstKey?.timestamp ?? 0) - openingS),
    cut: spans.length > 1 || spans.some(({ endS }) => endS < storedEndS - SLACK_S),
  };
}
