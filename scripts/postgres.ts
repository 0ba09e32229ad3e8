import { execFileSync } from 'node:child_process';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from './free-port.ts';
import { findProgram } from './system-tools.ts';

export interface Postgres {
  url: string;
  /** Stops it as a crash would, and starts it again. */
  crashAndRestart(): void;
  stop(): void;
}

/** A throwaway cluster of the system's Postgres, on a free loopback port. */
export async function startPostgres(): Promise<Postgres> {
  const pgCtl = globSync('/usr/lib/postgresql/*/bin/pg_ctl').at(-1) ?? findProgram('pg_ctl');
  if (!pgCtl)
    throw new Error(
      'Postgres is missing. Install it (apt-get install postgresql), or set TEST_DATABASE_URL.',
    );
  const dir = mkdtempSync(path.join(tmpdir(), 'surf-postgres-'));
  // Postgres refuses to run as root.
  const uid = process.getuid?.() === 0 ? Number(execFileSync('id', ['-u', 'postgres'])) : undefined;
  if (uid) chownSync(dir, uid, 0);
  const control = (...args: string[]): unknown =>
    execFileSync(pgCtl, ['-s', '-D', dir, ...args], {
      uid,
      cwd: dir,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const port = await freePort();
  const start = (): unknown =>
    control(
      'start',
      '-w',
      '-l',
      path.join(dir, 'log'),
      '-o',
      `-p ${port} -h 127.0.0.1 -k ${dir} -c max_connections=400 -c shared_buffers=1GB`,
    );
  control('init', '-o', '-U postgres -A trust -E UTF8 --locale=C --no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart() {
      control('stop', '-m', 'immediate');
      start();
    },
    stop() {
      control('stop', '-m', 'immediate');
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
