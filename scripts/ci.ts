// What CI checks beyond `npm test`: real Postgres, the phone bundles, the installed package and the outside files.
import { existsSync, globSync } from 'node:fs';
import path from 'node:path';
import { withScratchDir } from '../server/src/platform/scratch.ts';
import { useSharedModels } from './models.ts';
import { startPostgres } from './postgres.ts';
import { root, run } from './run.ts';

useSharedModels();
const postgres = await startPostgres();
try {
  await run('vitest', ['run', 'server'], { env: { TEST_DATABASE_URL: postgres.url } });
} finally {
  postgres.stop();
}

await withScratchDir((dir) =>
  run(
    'expo',
    ['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', dir],
    { cwd: path.join(root, 'app') },
  ),
);

await run('node', ['scripts/try-package.ts']);

const sharedDir = path.join(root, '../shared');
if (existsSync(sharedDir)) {
  for (const check of globSync('scripts/checks/*.ts', { cwd: root }).sort())
    await run('node', [check, sharedDir]);
}
