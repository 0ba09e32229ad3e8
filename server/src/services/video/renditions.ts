import type { LogCurve } from '@surf/core/footage';
import { encode, type Encoding } from './encode.ts';
import type { Video } from './pictures.ts';
import type { VideoFacts } from './probe.ts';
import { canCopyPicture, repackage } from './repackage.ts';
import { changesSize } from './resizing.ts';

/** `phone` is a file that a camera roll takes, and `playback` one that any browser streams as the frames look. */
export type Rendition = 'phone' | 'playback';

/** The least that turns a master into a rendition. */
export type Remedy = 'none' | 'repackage' | 'encode';

const ENCODINGS: Record<Rendition, Encoding> = {
  phone: { shortSide: 2160, crf: 18 },
  playback: { shortSide: 1080, crf: 21, maxKbps: 8000 },
};

/** Level 5.2, where phones' H.264 decoders end. */
const MAX_H264_PIXELS = 4096 * 2304;
/** A heavier master stalls on a phone's signal, and its buffering starves the frames that are stepped through. */
const MAX_STREAMED_BIT_RATE = 30e6;
/** `dvh1` is HEVC with Dolby Vision. */
const ACCEPTED_TAGS = ['avc1', 'hvc1', 'dvh1'];

const isCommonH264 = ({ codec, pixelFormat, width, height }: VideoFacts): boolean =>
  codec === 'h264' && /^yuvj?420p$/.test(pixelFormat) && width * height <= MAX_H264_PIXELS;

const isCommonHevc = ({ codec, pixelFormat }: VideoFacts): boolean =>
  codec === 'hevc' && /^yuvj?420p(10le)?$/.test(pixelFormat);

function pictureSuits(rendition: Rendition, facts: VideoFacts): boolean {
  if (facts.interlaced || facts.crop || facts.leadInS > 0) return false;
  if (rendition === 'phone') return isCommonH264(facts) || isCommonHevc(facts);
  return (
    isCommonH264(facts) && !facts.hdr && !facts.log && !facts.edited && facts.bitRate <= MAX_STREAMED_BIT_RATE
  );
}

function remedyFor(rendition: Rendition, facts: VideoFacts): Remedy {
  if (!pictureSuits(rendition, facts)) return 'encode';
  if (ACCEPTED_TAGS.includes(facts.codecTag) && facts.audioTracks.every(({ codec }) => codec === 'aac'))
    return 'none';
  return canCopyPicture(facts) ? 'repackage' : 'encode';
}

/** What is kept on a clip about its master, so that no request has to open the file. */
export interface MasterFormat {
  remedies: Record<Rendition, Remedy>;
  log: LogCurve | null;
}

export async function formatOf(video: Video, signal?: AbortSignal): Promise<MasterFormat> {
  const { facts } = video;
  const remedies = { phone: remedyFor('phone', facts), playback: remedyFor('playback', facts) };
  // Whatever suits playback suits a phone.
  const resizes = remedies.phone !== 'encode' && (await changesSize(video, signal));
  return { remedies: resizes ? { phone: 'encode', playback: 'encode' } : remedies, log: facts.log };
}

export const makeRendition = (
  rendition: Rendition,
  remedy: Exclude<Remedy, 'none'>,
  { file, facts }: Video,
  target: string,
  signal?: AbortSignal,
): Promise<void> =>
  remedy === 'encode'
    ? encode(file, facts, target, ENCODINGS[rendition], signal)
    : repackage(file, facts, target, signal);
