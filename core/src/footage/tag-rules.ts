import type { FileTime } from '../clips/index.ts';
import { HOUR_MS, MINUTE_MS, type Position } from '../common/index.ts';
import { cutOffsetS } from './cuts.ts';

/** What a file's tags say, whichever library read them. Times in `Ms` count from 1970. */
export interface CameraTags {
  position?: Position;
  /** Apple's creation date or the `udta` date: ISO, with or without an offset. */
  captureDate?: string;
  /** The container's creation time. It claims to be UTC, and may be local time, the end, or a later export. */
  containerMs?: number;
  /** Satellite times in order, each with its place in the clip. */
  gpsTimes?: { atS: number; utcMs: number }[];
  /** The date inside an AVI or AVCHD stream, as zoneless ISO. */
  streamClock?: string;
  /** How much of the stored footage the edit list hides at the start. */
  trimmedS?: number;
  android?: boolean;
  /** Android's sensor rate, which differs from the file's in slow motion and time-lapse. */
  captureFps?: number;
  samsungCamera?: boolean;
  goProFirmware?: string;
  /** The maker is known to write local time as `containerMs`. */
  localClock?: boolean;
}

interface Timing {
  durationS: number;
  fps: number;
}

export const NO_TIME: FileTime = { recordedStart: null, wallClock: null, timeTrusted: false };

/** Leaves out the 1904 and 1970 of unset clocks, and NaN. */
const plausible = (ms: number): boolean => ms >= Date.UTC(1990, 0, 2) && ms < Date.UTC(2099, 11, 30);

const instantAt = (ms: number, timeTrusted: boolean): FileTime | null =>
  plausible(ms) ? { recordedStart: new Date(ms).toISOString(), wallClock: null, timeTrusted } : null;

const clockShowing = (ms: number): FileTime | null =>
  plausible(ms) ? { ...NO_TIME, wallClock: new Date(ms).toISOString().slice(0, 19) } : null;

/** Reads the digits of `YYYYMMDD` and `HHMMSS` as UTC; NaN for a day that does not exist. */
function digitsMs(day = '', time = ''): number {
  const iso = `${day}${time}`.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:$6');
  const ms = Date.parse(`${iso}Z`);
  return plausible(ms) && new Date(ms).toISOString().startsWith(iso) ? ms : NaN;
}

/** With an offset it is the start, and survives exports. A day alone says too little. */
function fromDate(date = ''): FileTime | null {
  const match = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.\d+)?(?:(Z)|([+-])(\d\d):?(\d\d))?/.exec(date);
  if (!match) return null;
  const [, day = '', time = '', utc, sign, hours, minutes] = match;
  const ms = digitsMs(day.replaceAll('-', ''), time.replaceAll(':', ''));
  // Apple always writes digits; a bare Z comes from an editor, which may have stamped its export.
  if (!sign) return utc ? instantAt(ms, false) : clockShowing(ms);
  return instantAt(ms - Number(`${sign}1`) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS), true);
}

/** The middle of the starts that the fixes imply. In a time-lapse they drift apart, and only an early fix is proof. */
function fromGps(fixes: CameraTags['gpsTimes'] = []): FileTime | null {
  const starts = fixes.map(({ atS, utcMs }) => utcMs - atS * 1000);
  const [first] = starts;
  if (first === undefined) return null;
  const middle = [...starts].sort((a, b) => a - b)[Math.floor(starts.length / 2)] ?? first;
  const steady =
    starts.filter((start) => Math.abs(start - middle) < 5000).length > Math.max(1, starts.length / 2);
  return steady ? instantAt(middle, true) : instantAt(first, fixes[0]?.atS === 0);
}

function fromPixelName(fileName: string): FileTime | null {
  const [, day, time, ms, rest = ''] = /(?:^|\/)PXL_(\d{8})_(\d{6})(\d{3})(.*)/i.exec(fileName) ?? [];
  // The camera adds only modes, such as `.TS`, and a download ` (1)`. Anything else may mark a part of the clip.
  const untouched = /^(\.[a-z][\w-]*)*( ?\(\d+\))?\.\w+$/i.test(rest);
  return instantAt(digitsMs(day, time) + Number(ms), untouched);
}

/** The local clock in names such as `VID_20270106_074200.mp4` and `DJI_20270106074200_0001_D.MP4`. */
function nameClockMs(fileName: string): number {
  const [, day, time] = /(?:^|\D)(20\d{6})[_-]?(\d{6})(?!\d)[^/]*$/.exec(fileName) ?? [];
  return digitsMs(day, time);
}

/** Whether a local clock and a UTC time differ by some zone's offset, give or take the seconds of starting up. */
function sameMoment(localMs: number, utcMs: number): boolean {
  const [gap, step] = [localMs - utcMs, 15 * MINUTE_MS];
  return Math.abs(gap) <= 14 * HOUR_MS + step && Math.abs(gap - Math.round(gap / step) * step) <= 10_000;
}

/** Android stamps the end in UTC. So do its editors and messengers, hence the search for signs of the camera. */
function fromAndroid(tags: CameraTags, fileName: string, { durationS, fps }: Timing): FileTime | null {
  if (!tags.android || tags.containerMs === undefined) return null;
  const speed = tags.captureFps ? fps / tags.captureFps : 1;
  // In poor light a camera drops to half its rate without changing speed.
  const realTime = speed > 0.4 && speed < 1.5;
  const startMs = tags.containerMs - durationS * 1000 * (realTime ? 1 : speed);
  const namedMs = nameClockMs(fileName);
  const fromCamera = Number.isNaN(namedMs)
    ? Boolean(tags.samsungCamera || tags.captureFps || tags.position)
    : sameMoment(namedMs, startMs);
  // Nobody records for under a second: that is a trim, stamped when it was made.
  return instantAt(startMs, fromCamera && realTime && durationS >= 1);
}

function fromContainer({ containerMs = NaN, goProFirmware, localClock }: CameraTags): FileTime | null {
  // GoPro wrote local time until the HERO12, whose firmware is H23.
  const oldGoPro = goProFirmware !== undefined && !(Number(/^H(\d\d)/.exec(goProFirmware)?.[1]) >= 23);
  return oldGoPro || localClock ? clockShowing(containerMs) : instantAt(containerMs, false);
}

/** The same clock, so many seconds on. */
export function laterBy(time: FileTime, seconds: number): FileTime {
  const { recordedStart, wallClock, timeTrusted } = time;
  const later = (iso: string): number => Date.parse(iso) + Math.round(seconds * 1000);
  if (recordedStart) return instantAt(later(recordedStart), timeTrusted) ?? NO_TIME;
  return (wallClock && clockShowing(later(`${wallClock}Z`))) || NO_TIME;
}

/** When a clip began: the first rule that applies, from proof down to guesses. */
export function timeOf(tags: CameraTags, fileName: string, timing: Timing): FileTime {
  // Clocks count whole seconds.
  const trimmedS = Math.floor(tags.trimmedS ?? 0);
  const bySatellite = fromGps(tags.gpsTimes);
  if (bySatellite) return laterBy(bySatellite, trimmedS);
  const cutS = cutOffsetS(fileName);
  const inherited =
    fromDate(tags.captureDate) ??
    fromPixelName(fileName) ??
    // Counting back from the end takes the whole recording's length.
    (cutS === null ? fromAndroid(tags, fileName, timing) : null) ??
    fromDate(tags.streamClock) ??
    clockShowing(nameClockMs(fileName)) ??
    fromContainer(tags) ??
    NO_TIME;
  return cutS === null ? laterBy(inherited, trimmedS) : { ...laterBy(inherited, cutS), timeTrusted: false };
}

/** Cameras with no fix write 0,0. */
export function placeOf({ position }: CameraTags): Position | null {
  if (!position || (position.lat === 0 && position.lon === 0)) return null;
  return Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180 ? position : null;
}
