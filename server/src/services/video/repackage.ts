import { BT709_TAGS, displayFilters, fitSize } from './display.ts';
import { runVideoTool, untrustedInput } from './ffmpeg.ts';
import type { VideoFacts } from './probe.ts';

function videoOptions(facts: VideoFacts): string[] {
  if (facts.codec === 'h264') return ['-c:v', 'copy'];
  // Apple's players take HEVC only under this tag.
  if (facts.codec === 'hevc') return ['-c:v', 'copy', '-tag:v', 'hvc1'];
  return [
    ...['-vf', displayFilters(facts, ...fitSize(facts, Infinity)), '-fps_mode', 'vfr'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '16', ...BT709_TAGS],
  ];
}

/** Writes an MP4 that a phone can save. H.264, HEVC and AAC go in untouched; other codecs are re-encoded. */
export async function repackage(
  file: string,
  facts: VideoFacts,
  target: string,
  signal?: AbortSignal,
): Promise<void> {
  const audio = facts.audioTracks.flatMap(({ index, codec }, track) => [
    ...['-map', `0:${index}`, `-c:a:${track}`],
    ...(codec === 'aac' ? ['copy'] : ['aac', `-b:a:${track}`, '256k', `-ar:a:${track}`, '48000']),
  ]);
  await runVideoTool(
    'ffmpeg',
    [
      // AVI stores no presentation times.
      ...[
        '-y',
        '-fflags',
        '+genpts',
        ...untrustedInput(file),
        '-map',
        '0:V:0',
        ...videoOptions(facts),
        ...audio,
      ],
      ...['-t', String(facts.durationS + 1), '-movflags', '+faststart', '-f', 'mp4', target],
    ],
    { timeLimitMs: 120_000 + facts.durationS * 20_000, signal },
  );
}
