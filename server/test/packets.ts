import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

interface Packet {
  atS: number;
  key: boolean;
  hash: string;
}

const run = (tool: string, args: string[]): Promise<{ stdout: string; stderr: string }> =>
  promisify(execFile)(tool, ['-v', 'error', ...args], { maxBuffer: 256 * 1024 ** 2 });

/** A file's picture or sound as ffprobe reads it, in the order of decoding. */
export async function packetsOf(file: string, stream: 'v' | 'a'): Promise<Packet[]> {
  const fields = '-show_data_hash md5 -show_entries packet=pts_time,flags,data_hash -of json';
  const { stdout } = await run('ffprobe', ['-select_streams', stream, ...fields.split(' '), file]);
  const { packets } = JSON.parse(stdout) as {
    packets: { pts_time: string; flags: string; data_hash: string }[];
  };
  return packets.map((each) => ({
    atS: Number(each.pts_time),
    key: each.flags[0] === 'K',
    hash: each.data_hash,
  }));
}

/** The hash of each decoded frame from `startS` on. It rejects when the decoder complains. */
export async function framesOf(file: string, startS = 0, count = 1e6): Promise<string[]> {
  const seek = startS > 0 ? ['-ss', String(startS)] : [];
  const output = `-map 0:v -frames:v ${count} -fps_mode passthrough -f framemd5 -`;
  const { stdout, stderr } = await run('ffmpeg', [...seek, '-i', file, ...output.split(' ')]);
  if (stderr) throw new Error(stderr);
  return stdout.match(/[0-9a-f]{32}$/gm) ?? [];
}
