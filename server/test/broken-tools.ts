import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findProgram } from '../../scripts/system-tools.ts';

/** Shell lines that run in place of a video tool. `$tool` is the real one. */
export const TOOL_FAULTS = {
  missing: 'exit 127',
  killed: 'kill -9 $$',
  'short of memory': 'exec prlimit --data=60000000 "$tool" "$@"',
  'failing without a word': 'exit 1',
  'out of room': '"$tool" "$@"; echo "Error writing trailer: No space left on device" >&2',
};

export interface BreakableTools extends Disposable {
  /** The PATH on which the tools can be broken. */
  PATH: string;
  /** Runs these shell lines in place of ffmpeg, or of both tools. An empty text mends them. */
  set(lines: string, which?: 'ffmpeg' | 'both'): void;
}

export function breakableTools(): BreakableTools {
  const dir = mkdtempSync(path.join(tmpdir(), 'surf-tools-'));
  mkdirSync(path.join(dir, 'bin'));
  const set: BreakableTools['set'] = (lines, which = 'both') => {
    writeFileSync(path.join(dir, 'ffmpeg.sh'), lines && `${lines}\nexit`);
    writeFileSync(path.join(dir, 'ffprobe.sh'), which === 'both' ? lines && `${lines}\nexit` : '');
  };
  set('');
  for (const name of ['ffmpeg', 'ffprobe']) {
    const script = `#!/bin/sh\ntool='${findProgram(name)}'\n. '${dir}/${name}.sh'\nexec "$tool" "$@"\n`;
    writeFileSync(path.join(dir, 'bin', name), script, { mode: 0o755 });
  }
  return {
    PATH: `${path.join(dir, 'bin')}${path.delimiter}${process.env.PATH}`,
    set,
    [Symbol.dispose]: () => rmSync(dir, { recursive: true }),
  };
}
