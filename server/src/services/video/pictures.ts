import { letterbox, loopFilterShortcut, quickDisplayFilters } from './display.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import { listPackets, type Packet } from './packets.ts';
import type { VideoFacts } from './probe.ts';

export interface Video {
  file: string;
  facts: VideoFacts;
}

/** A video with its frames' times, ascending, on the file's own clock. */
export interface IndexedVideo extends Video {
  packets: Packet[];
  framesS: number[];
  firstS: number;
}

/** Upright BT.709, as `yuv420p` in limited range. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8Array;
}

/** Starting ffmpeg costs about as much as decoding this many pixels. */
const START_PIXELS = 30e6;
const ROUNDING_S = 0.0001;

export async function indexVideo(video: Video): Promise<IndexedVideo> {
  const packets = await listPackets(video.file);
  const timesS = [...new Set(packets.map(({ timeS }) => timeS))].sort((a, b) => a - b);
  const framesS = timesS.filter((_, place) => !video.facts.inFields || place % 2 === 0);
  const [[firstS], [firstStored]] = [framesS, packets];
  if (firstS === undefined || !firstStored) throw new VideoRejected('No frames');
  // Frames that are shown before the first one stored may lean on footage that was cut off.
  return { ...video, packets, firstS, framesS: framesS.filter((timeS) => timeS >= firstStored.timeS) };
}

/** The frames on screen over a span, given in seconds after the first frame. */
export function framesShown({ framesS, firstS }: IndexedVideo, fromS: number, toS: number): number[] {
  const placeAt = (offsetS: number): number =>
    Math.max(
      0,
      framesS.findLastIndex((timeS) => timeS <= firstS + offsetS),
    );
  return framesS.slice(placeAt(fromS), placeAt(toS) + 1);
}

interface Run {
  keyframeS: number;
  timesS: number[];
}

/** Groups frames that are quicker to decode in one go than to seek to. */
function runsOf({ packets, facts, firstS }: IndexedVideo, timesS: number[]): Run[] {
  const bridgeS = START_PIXELS / (facts.width * facts.height * facts.fps);
  const keyframes = packets.filter(({ key }) => key);
  const runs: Run[] = [];
  for (const timeS of [...new Set(timesS)].sort((a, b) => a - b)) {
    const keyframeS = keyframes.findLast((packet) => packet.timeS <= timeS)?.timeS ?? firstS;
    const run = runs.at(-1);
    if (run && keyframeS - Math.max(...run.timesS) <= bridgeS) run.timesS.push(timeS);
    else runs.push({ keyframeS, timesS: [timeS] });
  }
  return runs;
}

/** Decodes the frames at these times, at an even size. */
export async function picturesAt(
  video: IndexedVideo,
  wantedS: number[],
  [width, height]: [number, number],
  signal?: AbortSignal,
): Promise<Map<number, Picture>> {
  const { file, facts, framesS } = video;
  const bytes = (width * height * 3) / 2;
  const pictures = new Map<number, Picture>();
  for (const { keyframeS, timesS } of runsOf(video, wantedS)) {
    const seek = ['-seek_timestamp', '1', '-noaccurate_seek', '-ss', (keyframeS + ROUNDING_S).toFixed(6)];
    const filters = [
      // Deinterlacing looks at the frame before, so it comes ahead of the selection.
      ...(facts.interlaced ? ['yadif'] : []),
      `select='${timesS.map((timeS) => `lt(abs(t-(${timeS})),${ROUNDING_S})`).join('+')}'`,
      ...letterbox(facts),
      quickDisplayFilters({ ...facts, interlaced: false }, width, height),
    ];
    const args = [
      ...[
        '-filter_threads',
        '1',
        '-threads',
        '1',
        '-copyts',
        ...loopFilterShortcut(facts, Math.min(width, height)),
      ],
      // An MP4's header says enough, and looking further would decode a frame for nothing.
      ...(facts.container === 'mp4' ? ['-nofind_stream_info'] : []),
      ...[...(keyframeS > (framesS[0] ?? 0) ? seek : []), ...untrustedInput(file)],
      ...['-map', '0:V:0', '-vf', filters.join(','), '-fps_mode', 'passthrough', '-enc_time_base', '1:90000'],
      ...['-frames:v', String(timesS.length), '-f', 'rawvideo', 'pipe:1'],
    ];
    const pixels = await runVideoTool('ffmpeg', args, {
      timeLimitMs: 120_000 + facts.durationS * 20_000,
      signal,
    });
    if (pixels.length !== timesS.length * bytes)
      throw new VideoRejected('Frames that the index lists are missing');
    timesS.forEach((timeS, n) =>
      pictures.set(timeS, { width, height, data: pixels.subarray(n * bytes, (n + 1) * bytes) }),
    );
  }
  return pictures;
}
