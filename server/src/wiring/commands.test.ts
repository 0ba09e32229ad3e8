import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { spawnServer, surfFromSource } from '../../test/process.ts';
import { withScratchDir } from '../platform/scratch.ts';

test('a server in a deep data folder takes commands, and keeps a second server out', () =>
  withScratchDir(async (dir) => {
    const SURF_DATA_DIR = path.join(dir, 'a folder with a long name '.repeat(5), 'data');
    const [node, main] = surfFromSource;
    const surf = (...args) =>
      spawnSync(node, [main, ...args], {
        env: { ...process.env, PORT: '0', SURF_DATA_DIR },
        encoding: 'utf8',
        timeout: 60_000,
      });
    const server = await spawnServer({ SURF_DATA_DIR });
    try {
      expect(existsSync(path.join(SURF_DATA_DIR, 'operator.sock'))).toBe(true);
      expect(surf('serve')).toMatchObject({ status: 1, stderr: expect.stringContaining('Another process') });
      expect(surf('audit')).toMatchObject({ status: 0 });
    } finally {
      await server.stop();
    }
  }));
