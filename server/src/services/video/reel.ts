import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { RiderBox } from '@surf/core/riders';
import { cropsOf, lookMatrix, type CutPlan, type Look, type Size } from '@surf/core/studio';
import { BT709_TAGS, quickDisplayFilters, wholeFrames } from './display.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import { fullSize, movingCrop } from './moving-crop.ts';
import type { Video } from './pictures.ts';
import type { VideoFacts } from './probe.ts';

const SAMPLE_RATE = 48_000;
/** Long enough to hide the click of a cut. */
const FADE_S = 0.04;
const POSTER_SIDE = 720;

export const reelEncoder = (fps: number): string[] => [
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '20', '-maxrate', '14M', '-bufsize', '28M'],
  ...['-pix_fmt', 'yuv420p', '-r', String(fps), '-g', String(2 * Math.round(fps)), ...BT709_TAGS],
];

/** A transparent PNG, and where it lies in the reel. */
export interface Layer {
  png: Buffer;
  left: number;
  top: number;
}

export interface ReelPart {
  plan: CutPlan;
  /** From `followPath`. */
  camera: RiderBox[];
  size: Size;
  fps: number;
  look: Look;
  layers: Layer[];
}

/** The mixer has no constant term, so the opaque alpha channel supplies it. */
function lookFilters(look: Look): string[] {
  const matrix = lookMatrix(look);
  if (!matrix) return [];
  const weights = [...'rgb'].flatMap((to, row) =>
    [0, 1, 2, 4].map((column, place) => `${to}${'rgba'[place]}=${matrix[5 * row + column]?.toFixed(4)}`),
  );
  return [
    'scale=in_color_matrix=bt709:in_range=tv,format=rgba',
    `colorchannelmixer=${weights.join(':')}`,
    'scale=out_color_matrix=bt709:out_range=tv:flags=fast_bilinear,format=yuv420p',
  ];
}

/** Sets a picture that leaves part of the reel bare on a blurred, darkened copy of itself. */
function backdrop({ plan: { picture }, size: { width, height } }: ReelPart): string[] {
  if (picture.width === width && picture.height === height) return [];
  const small = `${2 * Math.round(width / 24)}:${2 * Math.round(height / 24)}`;
  const blurred = `scale=${small}:force_original_aspect_ratio=increase:flags=fast_bilinear,crop=${small},gblur=sigma=5`;
  return [
    `split[front][back];[back]${blurred},lutyuv=y=16+(val-16)*0.6,scale=${width}:${height}:flags=fast_bilinear[ground];` +
      `[ground][front]overlay=${picture.left}:${picture.top},setsar=1`,
  ];
}

/** Stretches the slowed moment before frames are picked, so that a high frame rate fills it with real ones. */
function slowFilters({ startS, slow }: CutPlan): string[] {
  if (!slow) return [];
  const within = `clip(T-${(slow.startS - startS).toFixed(4)},0,${(slow.endS - slow.startS).toFixed(4)})`;
  return ['settb=AVTB', `setpts='PTS+${1 / slow.rate - 1}*${within}/TB'`];
}

/** The clip's sound, deepened where it is slowed, or silence. It lasts exactly `lengthS`, so that parts join in step. */
function soundGraph(
  { audioTracks: [track] }: VideoFacts,
  { startS, slow }: CutPlan,
  lengthS: number,
): string {
  const end = `atrim=end=${lengthS},afade=d=${FADE_S},afade=t=out:st=${Math.max(0, lengthS - FADE_S)}:d=${FADE_S}[sound]`;
  if (!track) return `anullsrc=r=${SAMPLE_RATE}:cl=stereo,${end}`;
  const plain = `[0:${track.index}]aresample=${SAMPLE_RATE}:async=1:first_pts=0,aformat=channel_layouts=stereo,apad=whole_dur=${lengthS + 1}`;
  if (!slow) return `${plain},${end}`;
  const [fromS, toS] = [Math.max(0.001, slow.startS - startS), slow.endS - startS].map((t) => t.toFixed(4));
  const slowed = `asetrate=${SAMPLE_RATE * slow.rate},aresample=${SAMPLE_RATE}`;
  return [
    `${plain},asplit=3[a0][a1][a2]`,
    `[a0]atrim=end=${fromS}[before]`,
    `[a1]atrim=${fromS}:${toS},asetpts=PTS-STARTPTS,${slowed}[during]`,
    `[a2]atrim=start=${toS},asetpts=PTS-STARTPTS[after]`,
    `[before][during][after]concat=n=3:v=0:a=1,${end}`,
  ].join(';');
}

interface Rendering {
  /** Also names the files that are written beside it. */
  target: string;
  /** Where a JPEG of the best moment goes. */
  poster?: string;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Renders one clip's part of a reel for `joinReel`, and gives its length in seconds. */
export async function renderPart(
  { file, facts }: Video,
  part: ReelPart,
  { target, poster, onProgress, signal }: Rendering,
): Promise<number> {
  const { plan, fps, layers, size } = part;
  const { picture } = plan;
  const crops = cropsOf(plan, part.camera, facts.fps, fps);
  const lengthS = crops.length / fps;
  const source = fullSize(facts);
  const filters = [
    ...wholeFrames(facts),
    ...slowFilters(plan),
    // The padding fills the part when the clip's last frame comes early.
    `fps=${fps}:start_time=0,tpad=stop_mode=clone:stop_duration=1,trim=end_frame=${crops.length}`,
    // This does nothing to square pixels. Colour comes after the crop, which leaves a fraction of them.
    `scale=${source.width}:${source.height}`,
    await movingCrop(crops, { source, output: picture, fps }, `${target}.txt`),
    // Asked for here, eight bits come out of the crop's own scaling. Log needs all that it has.
    ...(facts.hdr ? ['format=yuv420p'] : []),
    quickDisplayFilters(
      { ...facts, ...picture, interlaced: false, crop: null },
      picture.width,
      picture.height,
    ),
    ...lookFilters(part.look),
    ...backdrop(part),
  ];
  const graph = [`[0:V:0]${filters.join(',')}[layer0]`, soundGraph(facts, plan, lengthS)];
  for (const [place, { png, left, top }] of layers.entries()) {
    await writeFile(`${target}.${place}.png`, png);
    graph.push(
      `movie='${target}.${place}.png',scale=out_color_matrix=bt709,format=yuva420p[png${place}]`,
      `[layer${place}][png${place}]overlay=${left}:${top}[layer${place + 1}]`,
    );
  }
  const best = Math.max(
    0,
    crops.findLastIndex(({ t }) => t <= plan.bestS),
  );
  const shrink = POSTER_SIDE / Math.max(size.width, size.height);
  const still = `select='eq(n,${best})',scale=${Math.round(size.width * shrink)}:-2:in_color_matrix=bt709:out_color_matrix=bt601,format=yuvj420p`;
  graph.push(
    `[layer${layers.length}]${poster ? `split[video][still];[still]${still}[poster]` : 'null[video]'}`,
  );

  const framesIn = (output: Buffer): number =>
    Number([...String(output).matchAll(/^frame=(\d+)/gm)].at(-1)?.[1] ?? 0);
  // A quarter of a frame early, so that rounding cannot lose the first one.
  const seekS = Math.max(0, facts.leadInS + plan.startS - 0.25 / facts.nominalFps);
  const report = await runVideoTool(
    'ffmpeg',
    [
      ...['-y', '-progress', 'pipe:1', '-stats_period', '1', '-filter_complex_threads', '1'],
      ...['-ss', seekS.toFixed(4), '-t', (plan.endS - plan.startS + 0.1).toFixed(4)],
      // A picture that changes size midway would otherwise start the graph, and its count of frames, again.
      ...['-reinit_filter:v', '0', ...untrustedInput(file), '-filter_complex', graph.join(';')],
      ...['-map', '[video]', '-map', '[sound]', ...reelEncoder(fps), '-c:a', 'pcm_s16le'],
      ...['-map_metadata', '-1', '-map_chapters', '-1', '-f', 'mov', target],
      ...(poster
        ? ['-map', '[poster]', '-fps_mode', 'passthrough', '-q:v', '3', '-update', '1', poster]
        : []),
    ],
    {
      timeLimitMs: 300_000 + lengthS * 60_000,
      signal,
      onOutput: (output) => onProgress?.(framesIn(output) / crops.length),
    },
  );
  if (framesIn(report) === 0) throw new VideoRejected('No frame could be decoded');
  return lengthS;
}

/** Joins parts from one folder into an MP4. The sound is encoded only now, since AAC would leave a gap at each join. */
export async function joinReel(parts: string[], target: string, signal?: AbortSignal): Promise<void> {
  const list = `${parts[0]}.list`;
  await writeFile(list, parts.map((part) => `file ${path.basename(part)}`).join('\n'));
  await runVideoTool(
    'ffmpeg',
    [
      ...['-y', '-f', 'concat', '-i', list, '-c:v', 'copy', '-c:a', 'aac', '-b:a', '160k'],
      ...['-map_metadata', '-1', '-movflags', '+faststart', '-f', 'mp4', target],
    ],
    { timeLimitMs: 300_000, signal },
  );
}
