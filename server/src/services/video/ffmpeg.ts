import { execFile } from 'node:child_process';
import { setPriority } from 'node:os';
import { promisify } from 'node:util';

/** Camera containers only: a playlist or concat file could make ffmpeg read other files or URLs. */
const CONTAINERS = 'mov,mp4,matroska,webm,mpegts,avi';

/** The arguments that open someone's file. */
export const untrustedInput = (file: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS],
  ...['-i', `file:${file}`],
];

/** The tool ran and turned the file down, as opposed to being stopped or missing. */
export class VideoRejected extends Error {}

export interface RunOptions {
  timeLimitMs: number;
  signal?: AbortSignal;
}

/** Runs ffmpeg or ffprobe below the API's priority, and gives its standard output. */
export async function runVideoTool(
  tool: 'ffmpeg' | 'ffprobe',
  args: string[],
  options: RunOptions,
): Promise<Buffer> {
  const running = promisify(execFile)(tool, ['-v', 'error', ...args], {
    encoding: 'buffer',
    maxBuffer: 256 * 1024 ** 2,
    timeout: options.timeLimitMs,
    killSignal: 'SIGKILL',
    signal: options.signal,
  });
  running.child.stdin?.end();
  if (running.child.pid) setPriority(running.child.pid, 19);
  try {
    return (await running).stdout;
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: Buffer };
    throw typeof code === 'number' ? new VideoRejected(String(stderr).slice(-500)) : error;
  }
}
