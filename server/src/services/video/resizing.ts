import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';
import type { Video } from './pictures.ts';

/** The type of the unit that states the picture's size. Other codecs are encoded again whatever they hold. */
const PARAMETER_SET: Record<string, number> = { h264: 7, hevc: 33 };

/** Whether the stream restates its parameters in a new way after its start. It decodes nothing. */
async function restatesItself(file: string, unit: number, signal?: AbortSignal): Promise<boolean> {
  const only = ['-map', '0:V:0', '-c', 'copy', '-bsf:v', `filter_units=pass_types=${unit}`];
  const args = ['-discard', 'nokey', ...untrustedInput(file), ...only, '-f', 'framecrc', '-'];
  const listing = String(await runVideoTool('ffmpeg', args, { timeLimitMs: 300_000, signal }));
  const stated = [...listing.matchAll(/^0, *(-?\d+),.*?(0x\w+)/gm)];
  return Number(stated[0]?.[1]) > 0 || new Set(stated.map(([, , sum]) => sum)).size > 1;
}

/** Whether the picture changes size midway, as in recordings joined without encoding. The header gives only the first. */
export async function changesSize({ file, facts }: Video, signal?: AbortSignal): Promise<boolean> {
  const unit = PARAMETER_SET[facts.codec];
  // A trim may hide the first keyframe, so the header's size counts too.
  const entries = 'stream=width,height:frame=width,height';
  const sizes = ['-skip_frame', 'nokey', '-select_streams', 'V:0', '-show_entries', entries];
  try {
    if (!unit || !(await restatesItself(file, unit, signal))) return false;
    const listing = await runVideoTool('ffprobe', [...sizes, '-of', 'csv=p=0', ...untrustedInput(file)], {
      timeLimitMs: 120_000 + facts.durationS * 20_000,
      signal,
    });
    return new Set(String(listing).match(/^\d+,\d+/gm)).size > 1;
  } catch (error) {
    // A stream that plays is not refused for failing this.
    if (error instanceof VideoRejected) return false;
    throw error;
  }
}
