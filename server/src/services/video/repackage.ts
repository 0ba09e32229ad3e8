import { aacOptions, encode } from './encode.ts';
import { runVideoTool, untrustedInput } from './ffmpeg.ts';
import type { VideoFacts } from './probe.ts';

/** Apple's players take these codecs only under these tags. */
const COPIED_AS: Record<string, string> = { h264: 'avc1', hevc: 'hvc1' };
const TRANSFER_NAMES = { hlg: 'arib-std-b67', pq: 'smpte2084' };

/** Whether the picture can move to another MP4 untouched. A crop, a cut or the name of a log curve would be lost. */
export const canCopyPicture = ({ codec, crop, edited, log }: VideoFacts): boolean =>
  codec in COPIED_AS && !crop && !edited && !log;

/** Writes an MP4. H.264, HEVC and AAC go in untouched; other codecs are re-encoded. */
export async function repackage(
  file: string,
  facts: VideoFacts,
  target: string,
  signal?: AbortSignal,
): Promise<void> {
  if (!canCopyPicture(facts)) return encode(file, facts, target, { shortSide: Infinity, crf: 16 }, signal);
  const audio = facts.audioTracks.flatMap(({ index, codec }, track) => [
    ...['-map', `0:${index}`],
    ...(codec === 'aac' ? [`-c:a:${track}`, 'copy'] : aacOptions(track)),
  ]);
  // Only the old container may have said so.
  const hdrTags = facts.hdr
    ? ['-color_trc', TRANSFER_NAMES[facts.hdr], '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc']
    : [];
  await runVideoTool(
    'ffmpeg',
    [
      // AVI stores no presentation times.
      ...['-y', '-fflags', '+genpts', ...untrustedInput(file), '-map', '0:V:0'],
      ...['-c:v', 'copy', '-tag:v', COPIED_AS[facts.codec] ?? '', ...hdrTags, ...audio],
      ...['-t', String(facts.leadInS + facts.durationS + 1), '-movflags', '+faststart', '-f', 'mp4', target],
    ],
    { timeLimitMs: 120_000 + facts.durationS * 20_000, signal },
  );
}
