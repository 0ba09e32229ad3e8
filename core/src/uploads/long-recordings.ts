import { MAX_CLIP_S, type ClipProblem } from '../clips/index.ts';
import { chapterOf } from '../footage/chapters.ts';

/** Three hours and 100 GB, with room for a camera that overruns either. */
const MAX_RECORDING_S = 3 * 3600 + 60;
const MAX_RECORDING_BYTES = 100 * 1024 ** 3;

/** Why this device cannot cut a recording. `format` is the codec at fault, or null for the file's container. */
export class CannotCut extends Error {
  readonly why: 'format' | 'edited' | 'too_big';
  readonly format: string | null;

  constructor(why: CannotCut['why'], format: string | null = null) {
    super(`The recording cannot be cut: ${format ?? why}`);
    this.why = why;
    this.format = format;
  }
}

interface CardFile {
  /** With its folder, where that is known. */
  path: string;
  sizeBytes: number;
  /** 0 where it could not be measured. */
  durationS: number;
  problem: ClipProblem | null;
}

const total = (files: Pick<CardFile, 'sizeBytes' | 'durationS'>[], of: 'sizeBytes' | 'durationS'): number =>
  files.reduce((sum, file) => sum + file[of], 0);

export const isTooBigToCut = (files: Pick<CardFile, 'sizeBytes' | 'durationS'>[]): boolean =>
  total(files, 'durationS') > MAX_RECORDING_S || total(files, 'sizeBytes') > MAX_RECORDING_BYTES;

const needsCutting = ({ problem }: CardFile): boolean => problem === 'too_long' || problem === 'too_large';

/**
 * The recordings on a card that are too long or large to be clips, each as its files in order. A GoPro's chapters
 * are one recording as far as they follow each other, and as far as the cutter's limits allow.
 */
export function longRecordingsAmong<File extends CardFile>(files: File[]): File[][] {
  const named = files
    .filter((file) => needsCutting(file) || file.problem === null || file.problem === 'too_short')
    .map((file) => {
      const chapter = file.durationS > 0 ? chapterOf(file.path) : null;
      const folder = file.path.slice(0, file.path.lastIndexOf('/') + 1);
      return { file, key: chapter ? folder + chapter.recording : file.path, number: chapter?.number ?? NaN };
    })
    .sort((a, b) => a.key.localeCompare(b.key, 'en', { numeric: true }) || a.number - b.number);
  const runs: File[][] = [];
  named.forEach(({ file, key, number }, place) => {
    const [before, run] = [named[place - 1], runs.at(-1)];
    const follows = before?.key === key && before.number + 1 === number;
    if (run && follows && !isTooBigToCut([...run, file])) run.push(file);
    else runs.push([file]);
  });
  return runs.filter((run) => run.some(needsCutting) || total(run, 'durationS') > MAX_CLIP_S);
}

/** `GX010123_12m05s`, for a cut that starts 12:05 into `GX010123.MP4`. It must not look like an editor's cut, whose time is a guess. */
export function cutName(recordingName: string, startS: number): string {
  const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  return `${recordingName.replace(/\.\w+$/, '')}_${twoDigits(startS / 60)}m${twoDigits(startS % 60)}s`;
}

const FORMAT_NAMES: [RegExp, string][] = [
  [/^(m2?ts|m2t)$/, 'AVCHD'],
  [/^ts$/, 'MPEG-TS'],
  [/^mkv$/, 'Matroska'],
  [/^webm$/, 'WebM'],
  [/^avc$/, 'H.264'],
  [/^hevc$/, 'HEVC (H.265)'],
  [/^(prores|apc[hnso]|ap4[hx])$/, 'ProRes'],
  [/^mp4v$/, 'MPEG-4 Visual'],
  [/^(jpeg|mjp[ab])$/, 'Motion JPEG'],
];

/** What a filmer would call a codec, or failing that a file's container. */
export function formatName(codec: string | null, fileName: string): string {
  const word = (codec ?? fileName.slice(fileName.lastIndexOf('.') + 1)).toLowerCase();
  return FORMAT_NAMES.find(([pattern]) => pattern.test(word))?.[1] ?? word.toUpperCase();
}
