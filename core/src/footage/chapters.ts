import type { FileTime } from '../clips/index.ts';
import { DAY_MS } from '../common/index.ts';
import { laterBy } from './tag-rules.ts';

/** One file of a card. */
export interface Take {
  fileName: string;
  time: FileTime;
  durationS: number;
}

/** `GX020123` follows `GX010123`, and on GoPros before the HERO6, `GP010123` follows `GOPR0123`. */
export function chapterOf(fileName: string): { recording: string; number: number } | null {
  const name = fileName.slice(fileName.lastIndexOf('/') + 1).toUpperCase();
  const [, kind, digits, recording] =
    /^G([XHSP]|O(?=PR))(\d\d|PR)(\w{4})(?: \(\d+\))?\.\w+$/.exec(name) ?? [];
  if (!kind || !recording) return null;
  if (kind === 'O') return { recording: `P${recording}`, number: 1 };
  return { recording: kind + recording, number: Number(digits) + (kind === 'P' ? 1 : 0) };
}

const clockMs = ({ recordedStart, wallClock }: FileTime): number =>
  Date.parse(recordedStart ?? `${wallClock}Z`);

/**
 * A GoPro stamps every chapter of a recording with the start of the first. Gives a take's own start, from the
 * lengths of the chapters before it among `others`. Without any of them the stamp stands, as the guess that it is.
 */
export function chapterTime({ fileName, time }: Omit<Take, 'durationS'>, others: Take[]): FileTime {
  const chapter = chapterOf(fileName);
  if (!chapter || time.timeTrusted) return time;
  const lengths = new Map<number, number>();
  for (const other of others) {
    const earlier = chapterOf(other.fileName);
    if (earlier?.recording !== chapter.recording || earlier.number >= chapter.number) continue;
    // A chapter that has the satellites' time no longer shows its stamp.
    const sameStamp = other.time.timeTrusted
      ? time.wallClock !== null && Math.abs(clockMs(other.time) - clockMs(time)) < DAY_MS
      : Math.abs(clockMs(other.time) - clockMs(time)) < 2000;
    if (sameStamp && other.durationS > 0) lengths.set(earlier.number, other.durationS);
  }
  if (lengths.size === 0) return time;
  // All chapters but the last are cut at one size, so those at hand stand for any that are not.
  const meanS = [...lengths.values()].reduce((sum, length) => sum + length) / lengths.size;
  return laterBy(time, meanS * (chapter.number - 1));
}
