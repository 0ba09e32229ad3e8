import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { withScratchDir } from '../../platform/scratch.ts';
import type { CloseUpPlan, Grab, PlannedShot } from './close-up-plan.ts';
import type { Video } from './pictures.ts';
import { displayFilters, quickDisplayFilters } from './display.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import { fullSize, movingCrop, stillCrop } from './moving-crop.ts';
import { previewEncoder } from './preview.ts';
import { compress, STILLS } from './stills.ts';
import { closeUpMark } from './watermark.ts';

const STILL_BYTES = 45_000;

const grabFile = (scratch: string, { name }: Grab): string => path.join(scratch, `${name}.rgb`);

/** Decodes one shot, and nothing else of the clip, into its part of the video and its grabs. */
async function filmShot(
  { file, facts }: Video,
  { detail, output, fps }: CloseUpPlan,
  shot: PlannedShot,
  { scratch, part, signal }: { scratch: string; part: string; signal?: AbortSignal },
): Promise<void> {
  const { grabs, crops } = shot;
  const lengthS = crops.length / fps;
  const full = fullSize(facts);
  // Deinterlacing needs the frames on either side, so it comes before any are picked.
  const progressive = { ...facts, interlaced: false };
  const split = (wanted: boolean, onward: string): string => {
    const labels = grabs.filter((grab) => grab.fullDetail === wanted).map(({ name }) => `[${name}-in]`);
    return `split=${labels.length + 1}${labels.join('')}[${onward}]`;
  };
  const following = await movingCrop(crops, { source: detail, output, fps }, `${part}.txt`);
  const graph = [
    // The padding fills the shot when the clip's last frame comes early.
    `[0:V:0]${facts.interlaced ? 'yadif,' : ''}fps=${fps}:start_time=0,tpad=stop_mode=clone:stop_duration=0.5,${split(true, 'full')}`,
    `[full]${quickDisplayFilters(progressive, detail.width, detail.height)},${split(false, 'limited')}`,
    `[limited]${following}[followed]`,
    `movie='${path.join(scratch, 'mark.png')}'[mark];[followed][mark]overlay[video]`,
    ...grabs.map(({ name, frame, crop, size, fullDetail }) => {
      const display = fullDetail ? `${displayFilters(progressive, full.width, full.height)},` : '';
      return `[${name}-in]select='eq(n,${frame})',${display}${stillCrop(crop, size)}[${name}]`;
    }),
  ];
  await runVideoTool(
    'ffmpeg',
    [
      ...['-y', '-filter_complex_threads', '1', '-threads', '1'],
      // A quarter of a frame early, so that rounding cannot lose the first one.
      ...[
        '-ss',
        Math.max(0, facts.leadInS + shot.startS - 0.25 / facts.nominalFps).toFixed(4),
        '-t',
        String(lengthS + 0.1),
      ],
      // A picture that changes size midway would otherwise start the graph, and its count of frames, again.
      ...['-reinit_filter', '0', ...untrustedInput(file), '-filter_complex', graph.join(';')],
      // A time, since a count of frames would end the other outputs too.
      ...[
        '-map',
        '[video]',
        '-t',
        String(lengthS - 0.25 / fps),
        ...previewEncoder({ ...facts, durationS: lengthS }),
        part,
      ],
      ...grabs.flatMap((grab) => [
        ...['-map', `[${grab.name}]`, '-fps_mode', 'passthrough', '-f', 'rawvideo', grabFile(scratch, grab)],
      ]),
    ],
    { timeLimitMs: 120_000 + lengthS * 40_000, signal },
  );
}

async function join(parts: string[], target: string, signal?: AbortSignal): Promise<void> {
  const [first = '', second] = parts;
  if (!second) return copyFile(first, target);
  const list = `${first}.list`;
  await writeFile(list, parts.map((part) => `file ${path.basename(part)}`).join('\n'));
  await runVideoTool(
    'ffmpeg',
    [
      '-y',
      '-f',
      'concat',
      '-i',
      list,
      '-c',
      'copy',
      '-map_metadata',
      '-1',
      '-movflags',
      '+faststart',
      target,
    ],
    { timeLimitMs: 120_000, signal },
  );
}

/** Watermarks grabs of one size and sets them side by side in a JPEG. */
async function writeSheet(scratch: string, grabs: Grab[], maxBytes: number, target: string): Promise<void> {
  const { width, height } = grabs[0]?.size ?? { width: 0, height: 0 };
  const raw = { width, height, channels: 3 } as const;
  const mark = await closeUpMark(width, height);
  const layers = [];
  for (const [place, grab] of grabs.entries()) {
    const input = await readFile(grabFile(scratch, grab));
    if (input.length === 0) throw new VideoRejected('Too few frames could be decoded');
    layers.push({ input, raw, left: place * width, top: 0 }, { input: mark, left: place * width, top: 0 });
  }
  const sheet = { ...raw, width: width * grabs.length };
  const pixels = await sharp({ create: { ...sheet, background: '#000' } })
    .composite(layers)
    .removeAlpha()
    .raw()
    .toBuffer();
  await writeFile(target, await compress(sharp(pixels, { raw: sheet }), maxBytes, 76));
}

export const stillName = (index: number): string => `still-${index}.jpg`;

/** Writes the watermarked, silent `video.mp4`, with `thumb.jpg`, `strip.jpg` and the stills, into `dir`. */
export const makeCloseUps = (
  video: Video,
  plan: CloseUpPlan,
  dir: string,
  signal?: AbortSignal,
): Promise<void> =>
  withScratchDir(async (scratch) => {
    await writeFile(path.join(scratch, 'mark.png'), await closeUpMark(plan.output.width, plan.output.height));
    const parts: string[] = [];
    for (const shot of plan.shots) {
      const part = path.join(scratch, `${parts.length}.mp4`);
      await filmShot(video, plan, shot, { scratch, part, signal });
      parts.push(part);
    }
    await join(parts, path.resolve(dir, 'video.mp4'), signal);
    await writeSheet(scratch, [plan.thumb], STILLS.thumb.maxBytes, path.join(dir, 'thumb.jpg'));
    await writeSheet(scratch, plan.strip, STILLS.strip.maxBytes, path.join(dir, 'strip.jpg'));
    for (const [index, still] of plan.stills.entries())
      await writeSheet(scratch, [still], STILL_BYTES, path.join(dir, stillName(index)));
  });
