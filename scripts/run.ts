import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '..');

/** Runs a program with the project's tools on its PATH, and throws if it fails. A `quiet` one is heard only then. */
export async function run(
  command: string,
  args: string[],
  { cwd = root, env = {}, quiet = false } = {},
): Promise<void> {
  const PATH = [path.dirname(process.execPath), path.join(root, 'node_modules/.bin'), process.env.PATH].join(
    path.delimiter,
  );
  const child = spawn(command, args, {
    cwd,
    stdio: quiet ? 'pipe' : 'inherit',
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const said: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk: Buffer) => said.push(chunk));
  const [code] = (await once(child, 'close')) as [number | null];
  if (code !== 0) throw new Error(`${command} ${args.join(' ')} failed\n${String(Buffer.concat(said))}`);
}

export async function step(name: string, work: () => Promise<void>): Promise<void> {
  const start = performance.now();
  await work();
  console.log(`✓ ${name} (${Math.round((performance.now() - start) / 1000)} s)`);
}
