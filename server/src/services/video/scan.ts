import { runVideoTool, untrustedInput } from './ffmpeg.ts';

export interface Scan {
  interlaced: boolean;
  /** Each field is a packet of its own, as camcorders store them, so there are two packets to a frame. */
  inFields: boolean;
}

/** Goes by the header, except for H.264: in MP4, an AVCHD stream shows its fields only when some are decoded. */
export async function readScan(file: string, codec: string, fieldOrder: string): Promise<Scan> {
  const stated = /^[tb]{2}$/.test(fieldOrder);
  if (codec !== 'h264' || fieldOrder === 'progressive') return { interlaced: stated, inFields: false };
  const args = [
    ...['-select_streams', 'V:0', '-read_intervals', '%+#12', '-of', 'csv'],
    ...['-show_entries', 'packet=pts_time:frame=pts_time,interlaced_frame', ...untrustedInput(file)],
  ];
  const listing = String(await runVideoTool('ffprobe', args, { timeLimitMs: 30_000 }));
  const timesOf = (lines: RegExp): number[] => [...listing.matchAll(lines)].map(([, time]) => Number(time));
  const [first, second] = timesOf(/^frame,(-?[\d.]+),1/gm);
  if (first === undefined || second === undefined) return { interlaced: stated, inFields: false };
  return {
    interlaced: true,
    inFields: timesOf(/^packet,(-?[\d.]+)/gm).some((time) => time > first && time < second),
  };
}
