import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './free-port.ts';

export interface Minio {
  /** The settings and credentials that point a server at it. */
  env: Record<string, string>;
  stop(): Promise<void>;
}

/** A throwaway MinIO, from PATH, on a free loopback port and with one empty bucket. */
export async function startMinio(): Promise<Minio> {
  const dir = await mkdtemp(path.join(tmpdir(), 'surf-minio-'));
  await mkdir(path.join(dir, 'surf'));
  const [address, password] = [`127.0.0.1:${await freePort()}`, randomUUID()];
  const minio = spawn('minio', ['server', dir, '--quiet', '--address', address], {
    stdio: 'ignore',
    env: {
      ...process.env,
      MINIO_ROOT_USER: 'surf',
      MINIO_ROOT_PASSWORD: password,
      MINIO_BROWSER: 'off',
      MINIO_UPDATE: 'off',
    },
  });
  await once(minio, 'spawn');
  const isReady = (): Promise<boolean> =>
    fetch(`http://${address}/minio/health/cluster`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    if (minio.exitCode !== null) throw new Error('MinIO did not start');
    await sleep(100);
  }
  return {
    env: {
      S3_BUCKET: 'surf',
      S3_ENDPOINT: `http://${address}`,
      AWS_ACCESS_KEY_ID: 'surf',
      AWS_SECRET_ACCESS_KEY: password,
      AWS_EC2_METADATA_DISABLED: 'true',
    },
    async stop() {
      minio.kill('SIGKILL');
      await once(minio, 'exit');
      await rm(dir, { recursive: true, force: true });
    },
  };
}
