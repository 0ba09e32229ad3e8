import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import type { ClipProblem } from '@surf/core/clips';
import { exiftoolPath } from 'exiftool-vendored';
import { shareCpuWith } from '../../platform/cpu.ts';
import { Crash, MachineFault, type Fault } from '../../platform/faults.ts';

/** Camera containers only: a playlist or concat file could make ffmpeg read other files or URLs. */
const CONTAINERS = 'mov,mp4,matroska,webm,mpegts,avi';

/** A stream can change its size after the probe, so the decoder gets a ceiling of its own. */
const MAX_DECODED_PIXELS = 8192 * 8192;

/** The arguments that open someone's file. */
export const untrustedInput = (file: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS],
  ...['-max_pixels', String(MAX_DECODED_PIXELS), '-i', `file:${file}`],
];

/** The file seems to be at fault. Before acting on that for good, see `withProof`. */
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
  /** Hears standard output as it comes. */
  onOutput?: (output: Buffer) => void;
}

/** The tools say why they failed only in words, and ffmpeg exits with 0 after losing frames or a file's end to these. */
const FAULT_WORDS: [Fault, RegExp][] = [
  ['no_room', /No space left|quota exceeded|File too large/],
  ['no_memory', /Cannot allocate memory|out of memory|malloc.* failed|failed to map segment|pthread_create/i],
  [
    'no_memory',
    /get_buffer\(\) failed|Resource temporarily unavailable|(Could not|Failed to|Unable to) allocate/,
  ],
  ['no_memory', /Error while opening encoder/],
  ['no_tools', /No such filter|Unknown encoder|Unrecognized option|error while loading shared/],
  [
    'other',
    /Too many open files|Read-only file system|Permission denied|Error (writing|closing) .*output error/,
  ],
];
/** A decoder gets no buffer for a picture of an impossible size either. */
const IMPOSSIBLE_PICTURE = /exceeds specified max pixel count|image parameters invalid/;
/** ffmpeg exits with 255 after a signal, and a shell with 126 or 127 for a missing program, or 128 plus a signal. */
const FAULT_EXITS = new Map<unknown, Fault>([
  ...['ENOENT', 'EACCES', 126, 127].map((code) => [code, 'no_tools'] as const),
  ...['ENOMEM', 'EAGAIN'].map((code) => [code, 'no_memory'] as const),
  ...[137, 143, 152, 153, 255].map((code) => [code, 'other'] as const),
]);
const CRASHES = new Set<unknown>([
  'SIGILL',
  'SIGABRT',
  'SIGBUS',
  'SIGFPE',
  'SIGSEGV',
  132,
  134,
  135,
  136,
  139,
]);

function throwIfMachineFault(tool: string, complaints: string): void {
  if (IMPOSSIBLE_PICTURE.test(complaints)) return;
  const lines = complaints.split('\n');
  for (const [fault, words] of FAULT_WORDS) {
    const line = lines.find((each) => words.test(each));
    if (line) throw new MachineFault(fault, `${tool}: ${line.slice(-300)}`);
  }
}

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
  if (options.onOutput) running.child.stdout?.on('data', options.onOutput);
  shareCpuWith(running.child);
  const { stdout, stderr } = await running.catch((error: unknown) => {
    options.signal?.throwIfAborted();
    const {
      code,
      signal,
      stderr = '',
    } = error as { code?: string | number; signal?: string; stderr?: Buffer };
    throwIfMachineFault(tool, String(stderr));
    if (CRASHES.has(code ?? signal)) throw new Crash(`${tool} crashed: ${code ?? signal}`);
    if (typeof code === 'number' && !FAULT_EXITS.has(code))
      throw new VideoRejected(String(stderr).slice(-500));
    throw new MachineFault(FAULT_EXITS.get(code) ?? 'other', `${tool} did not finish: ${code ?? signal}`);
  });
  throwIfMachineFault(tool, String(stderr));
  return stdout;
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
