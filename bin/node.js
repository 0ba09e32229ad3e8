import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

// V8 leaves a quiet heap 8 MB of room and counts incoming buffers against it, so an upload would start a full
// collection every 8 MB, for two thirds of its CPU. With room to double, young collections free them first.
const NODE_FLAGS = ['--heap-growing-percent=100'];

/** Runs a script on the Node that this package depends on, since the system's may be as old as 20. */
export function runOnBundledNode(script, args) {
  const binDir = path.join(path.dirname(createRequire(import.meta.url).resolve('node/package.json')), 'bin');
  const child = spawn(path.join(binDir, 'node'), [...NODE_FLAGS, script, ...args], {
    stdio: 'inherit',
    env: { ...process.env, PATH: binDir + path.delimiter + process.env.PATH },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}
