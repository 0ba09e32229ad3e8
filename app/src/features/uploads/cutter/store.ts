import type { Footage } from '@surf/core/footage';
import { NO_MARKING, type Marking, type Span } from '@surf/core/uploads';
import { accountStore } from '@/platform/store';
import { discardFile, isAvailable, keepFile, type LocalFile } from '../device/files';

/** One file of a long recording. */
export interface Part {
  file: LocalFile;
  footage: Footage;
}

/** A recording in the cutter, with the filmer's work on it. */
export interface LongRecording {
  /** The fingerprint of its first file. */
  id: string;
  parts: [Part, ...Part[]];
  marking: Marking;
  /** When it was first chosen, as ISO. */
  chosenAt: string;
  /** Where the filmer left off. */
  atS: number;
  /** The rides that the detector has found, and the starts of the stretches that it has been through. */
  found: Span[];
  searchedS: number[];
  /** Set where it is a clip in the review, which its cuts will replace. */
  clipId?: string;
}

export const useCutter = accountStore<{ recordings: LongRecording[] }>('cutter', { recordings: [] });

export const findRecording = (id: string): LongRecording | undefined =>
  useCutter.getState().recordings.find((recording) => recording.id === id);

export const changeRecording = (
  id: string,
  change: (recording: LongRecording) => Partial<LongRecording>,
): void =>
  useCutter.setState(({ recordings }) => ({
    recordings: recordings.map((each) => (each.id === id ? { ...each, ...change(each) } : each)),
  }));

export const nameOf = ({ parts: [{ file }] }: LongRecording): string => file.name;
export const lengthOf = ({ parts }: LongRecording): number =>
  parts.reduce((sum, { footage }) => sum + (footage.video?.durationS ?? 0), 0);
export const filesOf = ({ parts }: LongRecording): LocalFile[] => parts.map(({ file }) => file);
export const isAtHand = (recording: LongRecording): boolean => filesOf(recording).every(isAvailable);

export function putRecording(parts: LongRecording['parts'], more: Partial<LongRecording> = {}): string {
  const id = parts[0].footage.fingerprint;
  const fresh = {
    id,
    chosenAt: new Date().toISOString(),
    marking: NO_MARKING,
    atS: 0,
    found: [],
    searchedS: [],
  };
  const recording = { ...fresh, ...findRecording(id), parts, ...more };
  useCutter.setState(({ recordings }) => ({
    recordings: [...recordings.filter((each) => each.id !== id), recording].sort((a, b) =>
      nameOf(a).localeCompare(nameOf(b), 'en', { numeric: true }),
    ),
  }));
  return id;
}

/** Forgets the marks, and deletes the app's duplicate unless the review owns it. */
export function closeRecording(recording: LongRecording): void {
  if (!recording.clipId) filesOf(recording).forEach(discardFile);
  useCutter.setState(({ recordings }) => ({
    recordings: recordings.filter(({ id }) => id !== recording.id),
  }));
}

/** A recording that is chosen again keeps its marks, and takes back whichever of its files these are. */
export async function addRecording(chosen: Part[]): Promise<void> {
  const printOf = ({ footage }: Part): string => footage.fingerprint;
  const earlier = useCutter
    .getState()
    .recordings.find(({ parts }) => parts.some((part) => chosen[0] && printOf(part) === printOf(chosen[0])));
  const parts = [...(earlier?.parts ?? [])];
  for (const part of chosen) {
    const place = parts.findIndex((each) => printOf(each) === printOf(part));
    const replaced = parts[place];
    if (replaced) discardFile(replaced.file);
    const file = await keepFile(part.file).catch(() => part.file);
    parts[replaced ? place : parts.length] = { file, footage: part.footage };
  }
  const [first, ...rest] = parts;
  if (first) putRecording([first, ...rest]);
}

export const isCut = ({ marking: { marks } }: LongRecording): boolean =>
  marks.length > 0 && marks.every(({ fingerprint }) => fingerprint);

export const pathsOf = (recording: LongRecording): string[] =>
  recording.clipId ? [] : filesOf(recording).map((file) => file.path ?? file.name);

/** The files of the recordings that still wait to be cut. */
export const uncutNames = (): string[] =>
  useCutter.getState().recordings.flatMap((each) => (isCut(each) ? [] : pathsOf(each)));
