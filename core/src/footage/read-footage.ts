import type { Input } from 'mediabunny';
import { sizeProblem, videoProblem, type ClipProblem, type FileTime } from '../clips/index.ts';
import type { Position } from '../common/index.ts';
import { latin1, readBytes, type FileBytes } from './bytes.ts';
import { readCamera, type Camera } from './camera.ts';
import { fingerprintOf } from './fingerprint.ts';
import { readHeaders } from './headers.ts';
import type { Presentation } from './presentation.ts';
import { changesSpeed, hiddenStartS, readShown } from './shown.ts';
import { readStreamClock } from './stream-clock.ts';
import { NO_TIME, placeOf, timeOf } from './tag-rules.ts';
import { readTelemetry } from './telemetry.ts';

export interface FootageVideo {
  /** As displayed, after crop, rotation and pixel aspect. */
  width: number;
  height: number;
  durationS: number;
  fps: number;
  hdr: boolean;
  hevc?: boolean;
  /** Its picture is flat until the server converts it. */
  log?: boolean;
  /** The file shows only some of its frames, or only a part of each. */
  partial?: boolean;
}

/** What a device can tell about a file from its headers. `startOf` turns the time fields into an instant. */
export interface Footage extends FileTime {
  sizeBytes: number;
  fingerprint: string;
  /** Null with no `problem` means that only the server can read the file (AVCHD, AVI, WebM). */
  video: FootageVideo | null;
  location: Position | null;
  camera: Camera | null;
  /** The server would refuse the file for this, so do not send it. */
  problem: ClipProblem | null;
}

/** Enough for a frame rate, without walking a long clip's index. */
const SAMPLED_FRAMES = 240;

async function measure(input: Input, presentation: Presentation): Promise<FootageVideo | 'no_video' | null> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return 'no_video';
  const { aperture, hdr, log } = presentation;
  const shown = await readShown(track, presentation);
  const coded = [await track.getCodedWidth(), await track.getCodedHeight()];
  const [across = 1, down = 1] = (await track.getRotation()) % 180 === 0 ? coded : coded.reverse();
  const kept = aperture?.upright ?? { width: across, height: down };
  const video = {
    width: Math.round(((await track.getDisplayWidth()) * kept.width) / across),
    height: Math.round(((await track.getDisplayHeight()) * kept.height) / down),
    durationS: shown.durationS,
    fps: (await track.computePacketStats(SAMPLED_FRAMES)).averagePacketRate,
    hdr: hdr !== null || (await track.hasHighDynamicRange()),
    ...((await track.getCodec()) === 'hevc' && { hevc: true }),
    log: log !== null,
    partial: aperture !== null || shown.cut || shown.leadInS > 0 || (await hiddenStartS(track)) > 0.1,
  };
  return video.width > 0 && video.durationS > 0 ? video : null;
}

/** AVI, Matroska, or MPEG-TS in packets of 188 bytes or AVCHD's 192. */
async function isServerFormat(file: FileBytes): Promise<boolean> {
  const head = await readBytes(file, 0, 400);
  const syncs = (first: number, step: number): boolean =>
    [0, 1, 2].every((n) => head[first + n * step] === 0x47);
  const magic = latin1(head);
  return (
    (magic.startsWith('RIFF') && magic.startsWith('AVI ', 8)) ||
    magic.startsWith('\x1aE\xdf\xa3') ||
    syncs(0, 188) ||
    syncs(4, 192) ||
    ['ftyp', 'moov', 'mdat', 'wide'].includes(magic.slice(4, 8))
  );
}

/**
 * Reads headers and 64 kB of samples, whatever the file's size. It rejects only when reading fails,
 * as when a card is pulled out.
 */
export async function readFootage(file: FileBytes, fileName: string): Promise<Footage> {
  const sizeBytes = file.size;
  const unread = {
    sizeBytes,
    fingerprint: await fingerprintOf(file),
    video: null,
    location: null,
    camera: null,
    ...NO_TIME,
  };
  const wrongSize = sizeProblem(sizeBytes);
  // A chapter that is too large to send is still measured, since the next one starts where it ends.
  const headers = await readHeaders(file);
  if (wrongSize && headers.kind !== 'mp4') return { ...unread, problem: wrongSize };
  if (headers.kind === 'cut-off') return { ...unread, problem: 'cut_off' };
  if (headers.kind === 'other') {
    if (!(await isServerFormat(file))) return { ...unread, problem: 'unreadable' };
    const time = timeOf({ streamClock: await readStreamClock(file) }, fileName, { durationS: 0, fps: 0 });
    return { ...unread, ...time, camera: await readCamera(file, fileName), problem: null };
  }

  const video = await measure(headers.input, headers.presentation).catch(() => null);
  if (video === null || video === 'no_video') return { ...unread, problem: wrongSize ?? video };
  const tags = { ...headers.tags, ...(await readTelemetry(file)) };
  return {
    ...unread,
    ...timeOf(tags, fileName, video),
    video,
    location: placeOf(tags),
    camera: await readCamera(file, fileName, (await headers.input.getMetadataTags()).raw),
    problem: wrongSize ?? (changesSpeed(headers.presentation.edits) ? 'speed_edit' : videoProblem(video)),
  };
}
