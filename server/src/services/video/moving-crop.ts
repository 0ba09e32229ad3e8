import { writeFile } from 'node:fs/promises';
import type { Box } from '@surf/core/riders';
import type { Video } from './pictures.ts';
import { displayFilters } from './display.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';

export interface Size {
  width: number;
  height: number;
}

/** Along one axis: the whole pixels around a crop, their length once scaled, and where the crop then starts. */
function enclose(start: number, length: number, source: number, output: number): number[] {
  const [from, to] = [start * source, (start + length) * source];
  // Colour is stored once for every two pixels.
  const first = Math.min(source - 2, Math.max(0, 2 * Math.floor(from / 2)));
  const count = Math.max(2, Math.min(source, 2 * Math.ceil(to / 2)) - first);
  const scaled = Math.max(output, Math.round((count * output) / (to - from)));
  const offset = Math.round((((from + to) / 2 - first) * scaled) / count - output / 2);
  return [first, count, scaled, Math.min(scaled - output, Math.max(0, offset))];
}

/**
 * The filters that show one crop of `path` in each frame, scaled to `output`. They take frames of the even size
 * `source`, at `fps` from time 0, and read `commandFile`, which is written here. Use them once in a graph.
 * `crop` moves by whole pixels, which would shake when enlarged, so a second one takes up the rest after scaling.
 */
export async function movingCrop(
  path: Box[],
  { source, output, fps }: { source: Size; output: Size; fps: number },
  commandFile: string,
): Promise<string> {
  const settings = path.map(({ x, y, w, h }) => {
    const [left, width, scaledWidth, dx] = enclose(x, w, source.width, output.width);
    const [top, height, scaledHeight, dy] = enclose(y, h, source.height, output.height);
    return [
      `crop@around w ${width}, crop@around h ${height}, scale@zoom w ${scaledWidth}, scale@zoom h ${scaledHeight}`,
      `crop@around x ${left}, crop@around y ${top}, crop@rest x ${dx}, crop@rest y ${dy}`,
    ];
  });
  const lines = settings.map(([sizes, places], frame) => {
    // Each change of size sets the scaler up afresh.
    const commands = sizes === settings[frame - 1]?.[0] ? places : `${sizes}, ${places}`;
    return `${Math.max(0, (frame - 0.5) / fps).toFixed(5)} ${commands};`;
  });
  await writeFile(commandFile, lines.join('\n'));
  const size = `${output.width}:${output.height}`;
  return `sendcmd=f='${commandFile}',crop@around=iw:ih,scale@zoom=${size}:flags=bicubic,crop@rest=${size}:exact=1,setsar=1`;
}

/** The filters that turn one crop of BT.709 frames into RGB of this size. */
export const stillCrop = ({ x, y, w, h }: Box, { width, height }: Size): string =>
  `crop='max(2,iw*${w})':'max(2,ih*${h})':iw*${x}:ih*${y},scale=${width}:${height}:flags=lanczos+full_chroma_int:in_color_matrix=bt709,format=rgb24`;

/** The picture's own size, made even. */
export const fullSize = ({ width, height }: Size): Size => ({
  width: Math.max(2, width - (width % 2)),
  height: Math.max(2, height - (height % 2)),
});

/** One crop of the frame at `t` seconds, as rows of RGB bytes. */
export async function grabCrop(
  { file, facts }: Video,
  t: number,
  crop: Box,
  size: Size,
  signal?: AbortSignal,
): Promise<Buffer> {
  const { width, height } = fullSize(facts);
  const seekS = facts.leadInS + Math.max(0, Math.min(t - 0.25 / facts.fps, facts.durationS - 2 / facts.fps));
  const pixels = await runVideoTool(
    'ffmpeg',
    [
      ...['-threads', '1', '-ss', seekS.toFixed(4), ...untrustedInput(file), '-map', '0:V:0'],
      ...['-vf', `${displayFilters(facts, width, height)},${stillCrop(crop, size)}`],
      ...['-fps_mode', 'passthrough', '-frames:v', '1', '-f', 'rawvideo', 'pipe:1'],
    ],
    { timeLimitMs: 120_000, signal },
  );
  if (pixels.length === 0) throw new VideoRejected('No frame at that time');
  return pixels;
}
