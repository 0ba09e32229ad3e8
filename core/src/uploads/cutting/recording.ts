import {
  CustomSource,
  EncodedPacketSink,
  Input,
  MovOutputFormat,
  MP4,
  QTFF,
  type InputAudioTrack,
  type InputVideoTrack,
} from 'mediabunny';
import { MAX_CLIP_BYTES, MAX_CLIP_S } from '../../clips/index.ts';
import { changesSpeed, readHeaders, readShown, type FileBytes, type LogCurve } from '../../footage/index.ts';
import { CannotCut } from '../long-recordings.ts';
import type { Cuttable, Span } from '../marks.ts';

/** One file of a recording, and the span of it that the file holds. */
export interface Chapter extends Span {
  file: FileBytes;
  video: InputVideoTrack;
  audio: InputAudioTrack | null;
  /** Added to a time in the file, it gives the time in the recording. */
  shiftS: number;
  log: LogCurve | null;
  quickTime: boolean;
}

export interface Recording extends Cuttable {
  chapters: Chapter[];
  close(): void;
}

/** A recording may have thirty chapters, all open. */
const CACHE_BYTES = 2 * 1024 ** 2;
/** Where every frame is a keyframe, this many a second are enough to snap to. */
const KEYFRAME_GAP_S = 0.2;
/** A cut runs on to the end of a group of frames, and rides take more bytes than an empty sea. */
const SPARE = { seconds: 1, bytes: 0.85 };

async function checkCodec(track: InputVideoTrack | InputAudioTrack | null): Promise<void> {
  if (!track) return;
  const codec = await track.getCodec();
  if (!codec || !new MovOutputFormat().getSupportedCodecs().includes(codec))
    throw new CannotCut('format', codec ?? String(await track.getInternalCodecId()));
}

async function openChapter(file: FileBytes, input: Input, startS: number): Promise<Chapter> {
  const headers = await readHeaders(file);
  if (headers.kind !== 'mp4') throw new CannotCut('format');
  headers.input.dispose();
  const { presentation } = headers;
  const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  if (!video) throw new CannotCut('format');
  await checkCodec(video);
  await checkCodec(audio);
  const [shown, ...more] = (await readShown(video, presentation)).spans;
  if (!shown || more.length > 0 || presentation.joined || changesSpeed(presentation.edits))
    throw new CannotCut('edited');
  return {
    ...{ file, video, audio, startS, log: presentation.log },
    endS: startS + shown.endS - shown.startS,
    shiftS: startS - shown.startS,
    quickTime: (await input.getFormat()) === QTFF,
  };
}

/** From the index alone. What an edit list hides has none, so it cannot get into a cut. */
async function keyframesOf({ video, startS, endS, shiftS }: Chapter): Promise<number[]> {
  const packets = new EncodedPacketSink(video);
  const onlyTimes = { metadataOnly: true };
  const timesS: number[] = [];
  let key = await packets.getFirstKeyPacket(onlyTimes);
  while (key && key.timestamp + shiftS < endS) {
    const atS = key.timestamp + shiftS;
    if (atS >= Math.max(startS - 1e-6, (timesS.at(-1) ?? -Infinity) + KEYFRAME_GAP_S)) timesS.push(atS);
    key = await packets.getNextKeyPacket(key, onlyTimes);
  }
  return timesS;
}

/** Opens a recording's chapters, in order, as one. It reads their indexes and none of their frames. */
export async function openRecording(files: FileBytes[]): Promise<Recording> {
  const inputs: Input[] = [];
  const close = (): void => inputs.forEach((input) => input.dispose());
  try {
    const chapters: Chapter[] = [];
    for (const file of files) {
      const source = new CustomSource({
        getSize: () => file.size,
        read: (start, end) => file.read(start, end),
        prefetchProfile: 'fileSystem',
        maxCacheSize: CACHE_BYTES,
      });
      const input = new Input({ source, formats: [MP4, QTFF] });
      inputs.push(input);
      chapters.push(await openChapter(file, input, chapters.at(-1)?.endS ?? 0));
    }
    const keyframesS = (await Promise.all(chapters.map(keyframesOf))).flat();
    if (keyframesS.length === 0) throw new CannotCut('edited');
    const durationS = chapters.at(-1)?.endS ?? 0;
    const bytes = files.reduce((sum, { size }) => sum + size, 0);
    const fittingS = bytes <= MAX_CLIP_BYTES ? Infinity : (SPARE.bytes * MAX_CLIP_BYTES * durationS) / bytes;
    return {
      chapters,
      keyframesS,
      durationS,
      longestCutS: Math.min(MAX_CLIP_S - SPARE.seconds, fittingS),
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}
