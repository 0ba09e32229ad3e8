import type { FileTime } from '@surf/core/clips';
import type { Footage } from '@surf/core/footage';
import { laterBy, NO_TIME } from '@surf/core/footage/times';
import type { Spot } from '@surf/core/spots';
import type { Mark, Stamp } from '@surf/core/uploads';
import type { Recording } from '@surf/core/uploads/cutting';
import { discardFile, isAvailable } from '../device/files';
import { stayAwake } from '../device/stay-awake';
import { joinLeft, leftAs, type Why } from '../left-out/left-out';
import { loadEngine } from '../load-engine';
import { clearFinished } from '../queue/actions';
import { useQueue } from '../queue/store';
import { addRead } from '../review/add-files';
import { changeClips, draftClips, removeClips, useDraft, type DraftClip } from '../review/draft';
import type { Read } from '../review/read-card';
import { changeRecording, closeRecording, nameOf, pathsOf, type LongRecording } from './store';

const secondsIn = (marks: Mark[]): number => marks.reduce((sum, { startS, endS }) => sum + endS - startS, 0);

function stampLaterBy(stamp: Stamp, seconds: number): Stamp | null {
  const time = laterBy({ ...NO_TIME, [stamp.endsWith('Z') ? 'recordedStart' : 'wallClock']: stamp }, seconds);
  return time.recordedStart ?? time.wallClock;
}

/** A chapter with the satellites' time is believed over the first one's stamp, which may be a guess. */
function timeAt({ parts }: LongRecording, { chapters }: Recording, atS: number): FileTime {
  const proving = Math.max(
    0,
    parts.findIndex(({ footage }) => footage.timeTrusted),
  );
  return laterBy(parts[proving]?.footage ?? NO_TIME, atS - (chapters[proving]?.startS ?? 0));
}

/**
 * Undated cuts would be set end to end once one of them is given a time. So they are guessed to come from a recording
 * that ended when it was chosen, on a clock of its own, and the filmer's correction keeps their distances.
 */
function guessAt({ id, chosenAt }: LongRecording, { durationS }: Recording, atS: number): Partial<Footage> {
  return {
    ...laterBy({ ...NO_TIME, recordedStart: chosenAt }, atS - durationS),
    camera: { key: id, name: '' },
  };
}

/** Cuts of a clip in the review take its place, with what the filmer set on it. */
function replaceClip(clip: DraftClip, marks: Mark[]): void {
  const { id, stamp, camera, cameraId, proven, timeSource, timeAccepted, spot, stackId, own } = clip;
  const starts = new Map(marks.map(({ fingerprint, startS }) => [fingerprint, startS]));
  const cuts = draftClips().filter(({ fingerprint }) => starts.has(fingerprint));
  if (cuts.length === 0 || cuts.some((cut) => cut.id === id)) return;
  changeClips(
    cuts.map((cut) => cut.id),
    ({ fingerprint }) => ({
      ...{ camera, cameraId, proven, timeSource, timeAccepted, spot, stackId, own },
      stamp: stamp && stampLaterBy(stamp, starts.get(fingerprint) ?? 0),
    }),
  );
  removeClips([id], 'recording');
}

/** The fingerprints of the clips whose files are in the review or the queue now. */
const clipsAtHand = (): Set<string | undefined> =>
  new Set([
    ...draftClips().flatMap(({ file, fingerprint }) => (isAvailable(file) ? fingerprint : [])),
    ...useQueue.getState().entries.flatMap(({ file, clip }) => (isAvailable(file) && clip.fingerprint) || []),
  ]);

interface Job {
  recording: LongRecording;
  opened: Recording;
  spots: Spot[];
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Makes a file of each mark and hands it to the review, like any that was chosen. A failure keeps those made so far. */
export async function cutMarks({ recording, opened, spots, signal, onProgress }: Job): Promise<void> {
  const { makeCut, inspectFile } = await loadEngine();
  const atHand = clipsAtHand();
  const marks = recording.marking.marks.map((mark) => ({ ...mark }));
  const due = marks.filter(({ fingerprint }) => !atHand.has(fingerprint)).sort((a, b) => a.startS - b.startS);
  const { camera } = recording.parts[0].footage;
  const location = recording.parts.find(({ footage }) => footage.location)?.footage.location ?? null;
  const good: Read[] = [];
  const left: { name: string; why: Why }[] = [];
  const letSleep = stayAwake();
  try {
    for (const [place, mark] of due.entries()) {
      const time = timeAt(recording, opened, mark.startS);
      const file = await makeCut(opened, nameOf(recording), { ...mark, time }, (doneS) => {
        if (signal.aborted) throw new Error('The cutting was stopped');
        onProgress((secondsIn(due.slice(0, place)) + doneS) / secondsIn(due));
      });
      const footage = await inspectFile(file);
      if (footage.problem) {
        left.push({ name: file.name, why: footage.problem });
        discardFile(file);
      } else {
        mark.fingerprint = footage.fingerprint;
        const guess = !time.recordedStart && !time.wallClock && guessAt(recording, opened, mark.startS);
        good.push({ file, footage: { ...footage, ...time, camera, location, ...guess } });
      }
    }
  } catch (error) {
    // Half of a trim would leave the clip in the review twice.
    if (recording.clipId) for (const { file } of good.splice(0)) discardFile(file);
    throw error;
  } finally {
    letSleep();
    changeRecording(recording.id, ({ marking }) => ({ marking: { ...marking, marks } }));
    const chosenWithIt = useDraft.getState().left.filter(({ why }) => why !== 'repeat');
    clearFinished();
    if (good.length + left.length > 0) await addRead({ good, left }, spots);
    const rest = leftAs('recording', pathsOf(recording));
    if (draftClips().length > 0)
      useDraft.setState((draft) => ({ left: joinLeft(joinLeft(chosenWithIt, draft.left), rest) }));
  }
  const trimmed = draftClips().find(({ id }) => id === recording.clipId);
  if (trimmed) replaceClip(trimmed, marks);
  if (recording.clipId) closeRecording(recording);
}
