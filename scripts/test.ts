import path from 'node:path';
import { buildWeb } from './build-web.ts';
import { useSharedModels } from './models.ts';
import { root, run } from './run.ts';
import { ensureProgram } from './system-tools.ts';

async function step(name: string, work: () => Promise<void>): Promise<void> {
  const start = performance.now();
  await work();
  console.log(`✓ ${name} (${Math.round((performance.now() - start) / 1000)} s)`);
}

useSharedModels();
await ensureProgram('ffmpeg');
if (!process.env.CHROMIUM_PATH) await ensureProgram('chromium');

// These each keep about one core busy, so they run in two lanes of about the same length.
await Promise.all([
  step('native paths', () => run('jest', ['--runInBand'], { cwd: path.join(root, 'app') })),
  (async () => {
    await step('format', () => run('prettier', ['--check', '--cache', '--log-level', 'warn', '.']));
    await step('server types', () => run('tsc', []));
    await step('app types', () => run('tsc', ['-p', 'app']));
    await step('lint', () => run('eslint', ['--max-warnings', '0', '.']));
    await step('import rules', () => run('depcruise', ['core/src', 'server/src', 'app/src']));
    await step('unused code', () => run('knip', ['--no-progress']));
    await step('web build', buildWeb);
  })(),
]);
await step('rules and server', () => run('vitest', ['run']));
await step('journeys', () => run('playwright', ['test']));
