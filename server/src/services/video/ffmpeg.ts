import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import type { ClipProblem } from '@surf/core/clips';
import { exiftoolPath } from 'exiftool-vendored';
import { shareCpuWith } from '../../platform/cpu.ts';

/** Camera containers only: a playlist or concat file could make ffmpeg read other files or URLs. */
const CONTAINERS = 'mov,mp4,matroska,webm,mpegts,avi';

/** A stream can change its size after the probe, so the decoder gets a ceiling of its own. */
const MAX_DECODED_PIXELS = 8192 * 8192;

/** The arguments that open someone's file. */
export const untrustedInput = (file: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS],
  ...['-max_pixels', String(MAX_DECODED_PIXELS), '-i', `file:${file}`],
];

/** The file is at fault, as opposed to the tool being stopped, missing or short of room. */
export class VideoRejected extends Error {
  readonly problem: ClipProblem;

  constructor(detail: string, problem: ClipProblem = 'unreadable') {
    super(detail);
    this.problem = problem;
  }
}

export interface RunOptions {
  timeLimitMs: number;
  signal?: AbortSignal;
}

const MACHINE_FAULT = /No space left|quota exceeded|Input\/output error|Too many open files|No such file/;
/** ffmpeg exits with this after a signal, and a shell with 126 or 127 when an interpreter is missing. */
const NOT_A_VERDICT = [126, 127, 255];

/** Runs a tool on its fair share of the CPU, and gives its standard output. */
export async function runVideoTool(
  tool: 'ffmpeg' | 'ffprobe' | 'exiftool',
  args: string[],
  options: RunOptions,
): Promise<Buffer> {
  const [program, quiet] = tool === 'exiftool' ? [await exiftoolPath(), ['-q']] : [tool, ['-v', 'error']];
  const running = promisify(execFile)(program, [...quiet, ...args], {
    encoding: 'buffer',
    maxBuffer: 256 * 1024 ** 2,
    timeout: Math.ceil(options.timeLimitMs),
    killSignal: 'SIGKILL',
    signal: options.signal,
  });
  running.child.stdin?.end();
  shareCpuWith(running.child);
  try {
    return (await running).stdout;
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: Buffer };
    const detail = String(stderr).slice(-500);
    const rejected = typeof code === 'number' && !NOT_A_VERDICT.includes(code) && !MACHINE_FAULT.test(detail);
    throw rejected ? new VideoRejected(detail) : error;
  }
}

/** Like `runVideoTool`, for output too large to hold. ffmpeg is ended when the reader leaves. */
export async function* streamFromFfmpeg(args: string[], signal: AbortSignal): AsyncGenerator<Buffer> {
  const child = spawn('ffmpeg', ['-v', 'error', ...args], { stdio: ['ignore', 'pipe', 'pipe'] });
  const stop = (): boolean => child.kill('SIGKILL');
  let detail = '';
  child.stderr.on('data', (text) => (detail = (detail + String(text)).slice(-500)));
  await once(child, 'spawn');
  const closed = once(child, 'close');
  signal.addEventListener('abort', stop);
  try {
    signal.throwIfAborted();
    shareCpuWith(child);
    yield* child.stdout;
    const [code] = (await closed) as [number | null];
    signal.throwIfAborted();
    if (code !== 0) throw new Error(`ffmpeg failed: ${detail}`);
  } finally {
    signal.removeEventListener('abort', stop);
    stop();
  }
}
