// What CI checks beyond `npm test`: real Postgres, the phone bundles, WebKit, the installed package and the outside files.
import { existsSync, globSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { withScratchDir } from '../server/src/platform/scratch.ts';
import { useSharedModels } from './models.ts';
import { startPostgres } from './postgres.ts';
import { root, run, step } from './run.ts';

/** These services' tests open no database, so `npm test` has said all there is to say of them. */
const WITHOUT_DATABASE = 'server/src/services/{image-model,models,riders,video}/**';
const HERMES_MAGIC = 'c61fbc03c103191f';

async function testOnPostgres(): Promise<void> {
  const postgres = await startPostgres();
  try {
    await run('vitest', ['run', 'server', '--exclude', WITHOUT_DATABASE], {
      env: { TEST_DATABASE_URL: postgres.url },
    });
  } finally {
    postgres.stop();
  }
}

async function exportPhoneBundles(dir: string): Promise<void> {
  // For Linux, React Native ships Hermes's compiler for x64 only.
  const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--platform', 'ios', '--platform', 'android', ...(hasHermes ? [] : ['--no-bytecode'])];
  await run('expo', ['export', ...options, '--output-dir', dir], {
    cwd: path.join(root, 'app'),
    quiet: true,
  });
  for (const platform of hasHermes ? ['ios', 'android'] : []) {
    const [bundle] = globSync(path.join(dir, `_expo/static/js/${platform}/*.hbc`));
    if (!bundle || (await readFile(bundle)).toString('hex', 0, 8) !== HERMES_MAGIC)
      throw new Error(`The ${platform} bundle is not Hermes bytecode`);
  }
}

useSharedModels();
await step('server on Postgres', testOnPostgres);
await step('WebKit', () => run('xvfb-run', ['-a', 'node', 'scripts/try-webkit.ts']));

const sharedDir = path.join(root, '../shared');
const checks = existsSync(sharedDir) ? globSync('scripts/checks/*.ts', { cwd: root }).sort() : [];
await pLimit(Math.max(1, availableParallelism() - 1)).map(
  [
    () => step('phone bundles', () => withScratchDir(exportPhoneBundles)),
    () => step('installed package', () => run('node', ['scripts/try-package.ts'])),
    ...checks.map((check) => () => step(check, () => run('node', [check, sharedDir]))),
  ],
  (work) => work(),
);
