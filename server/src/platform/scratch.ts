import { hash } from 'node:crypto';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { hostname, tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@surf/core/common';

const PREFIX = 'surf-work-';
/** Containers may share a temporary folder, and cannot see each other's processes. */
const HOST_PREFIX = `${PREFIX}${hash('sha1', hostname()).slice(0, 8)}-`;
/** Longer than any job may run. */
const ABANDONED_AFTER_MS = 7 * HOUR_MS;

/** Runs `work` with a temporary folder that is removed afterwards. */
export async function withScratchDir<T>(work: (dir: string) => Promise<T>): Promise<T> {
  const dir = await mkdtemp(path.join(tmpdir(), `${HOST_PREFIX}${process.pid}-`));
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

function isAbandoned(name: string, ageMs: number): boolean {
  if (!name.startsWith(HOST_PREFIX)) return ageMs > ABANDONED_AFTER_MS;
  const pid = parseInt(name.slice(HOST_PREFIX.length), 10);
  // In a container every start has the same process id.
  if (pid === process.pid) return ageMs > process.uptime() * 1000;
  return !isRunning(pid) || ageMs > ABANDONED_AFTER_MS;
}

/** Removes the folders that killed processes left. */
export async function clearAbandonedScratch(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(PREFIX)) continue;
    const dir = path.join(tmpdir(), name);
    const found = await stat(dir, { throwIfNoEntry: false });
    if (found && found.uid === process.getuid?.() && isAbandoned(name, Date.now() - found.mtimeMs))
      await rm(dir, { recursive: true, force: true });
  }
}
