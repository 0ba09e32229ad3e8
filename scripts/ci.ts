// What CI checks beyond `npm test`: real Postgres, the phone bundles, WebKit, the installed package and the outside files.
import { existsSync, globSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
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

// For Linux, React Native ships Hermes's compiler for x64 only.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
const HERMES_MAGIC = 'c61fbc03c103191f';
await withScratchDir(async (dir) => {
  const options = ['--platform', 'ios', '--platform', 'android', ...(hasHermes ? [] : ['--no-bytecode'])];
  await run('expo', ['export', ...options, '--output-dir', dir], { cwd: path.join(root, 'app') });
  for (const platform of hasHermes ? ['ios', 'android'] : []) {
    const [bundle] = globSync(path.join(dir, `_expo/static/js/${platform}/*.hbc`));
    if (!bundle || (await readFile(bundle)).toString('hex', 0, 8) !== HERMES_MAGIC)
      throw new Error(`The ${platform} bundle is not Hermes bytecode`);
  }
});

await run('xvfb-run', ['-a', 'node', 'scripts/try-webkit.ts']);

await run('node', ['scripts/try-package.ts']);

const sharedDir = path.join(root, '../shared');
if (existsSync(sharedDir)) {
  for (const check of globSync('scripts/checks/*.ts', { cwd: root }).sort())
    await run('node', [check, sharedDir]);
}
