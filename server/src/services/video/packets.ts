import { runVideoTool, untrustedInput } from './ffmpeg.ts';

export interface Packet {
  /** When it is shown, on the file's own clock. */
  timeS: number;
  key: boolean;
  bytes: number;
}

/** The frames that a file shows, in decode order, and those before its first keyframe, which cannot be decoded. */
export async function readPackets(file: string): Promise<{ shown: Packet[]; leadIn: Packet[] }> {
  const args = [
    // ffprobe would otherwise decode a frame as it opens the file.
    ...['-skip_frame', 'all', '-select_streams', 'V:0'],
    ...['-show_entries', 'packet=pts_time,size,flags', '-of', 'csv=p=0'],
  ];
  const listing = await runVideoTool('ffprobe', [...args, ...untrustedInput(file)], { timeLimitMs: 120_000 });
  const stored = [...String(listing).matchAll(/^(-?[\d.]+),(\d+),([K_])([D_])/gm)];
  const firstKey = Math.max(
    0,
    stored.findIndex(([, , , key]) => key === 'K'),
  );
  const packets = (lines: RegExpExecArray[]): Packet[] =>
    // D marks frames that a trimmed file still holds but does not show.
    lines.flatMap(([, time, size, key, hidden]) =>
      hidden === 'D' ? [] : { timeS: Number(time), key: key === 'K', bytes: Number(size) },
    );
  return { shown: packets(stored.slice(firstKey)), leadIn: packets(stored.slice(0, firstKey)) };
}

export const listPackets = async (file: string): Promise<Packet[]> => (await readPackets(file)).shown;

/** The times of the first and the last frame shown. */
export const spanOf = (packets: Packet[]): { firstS: number; lastS: number } => ({
  firstS: packets.reduce((first, { timeS }) => Math.min(first, timeS), Infinity),
  lastS: packets.reduce((last, { timeS }) => Math.max(last, timeS), -Infinity),
});

/**
 * Whether the frames that others refer to would fill `fps` by themselves. Order gives them away: a frame
 * can be spare only if it is shown before one decoded earlier, and nothing decoded next is shown before it.
 */
export function referencesSuffice(packets: Pick<Packet, 'timeS' | 'key'>[], fps: number): boolean {
  let latestS = -Infinity;
  const kept = packets
    .filter(({ timeS }, index) => {
      latestS = Math.max(latestS, timeS);
      return timeS === latestS || (packets[index + 1]?.timeS ?? Infinity) < timeS;
    })
    .map(({ timeS }) => timeS)
    .sort((a, b) => a - b);
  const stalls = kept.filter((timeS, index) => timeS - (kept[index - 1] ?? timeS) > 1.1 / fps);
  // The last group of a stream is often cut short.
  return kept.length < packets.length && stalls.length <= 1;
}
