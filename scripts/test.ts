import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { buildWeb } from './build-web.ts';
import { useSharedModels } from './models.ts';
import { root, run, step } from './run.ts';
import { ensureProgram } from './system-tools.ts';

useSharedModels();
await ensureProgram('ffmpeg');
if (!process.env.CHROMIUM_PATH) await ensureProgram('chromium');

// CI leaves nothing out and trusts no cache: a file's lint can change with another file's types.
const inCi = Boolean(process.env.CI);
const eslintCache = inCi ? [] : ['--cache', '--cache-location', '.cache/eslint'];
const sweeps = inCi ? [] : ['--grep-invert', '@sweep'];

// Each of these keeps a core or two busy. The longest start first.
const onOneCore: Record<string, () => Promise<void>> = {
  'web build': buildWeb,
  'native paths': () =>
    run('jest', [`--maxWorkers=${Math.ceil(availableParallelism() / 2)}`], { cwd: path.join(root, 'app') }),
  lint: () => run('eslint', ['--max-warnings', '0', ...eslintCache, '.']),
  'server types': () => run('tsc', []),
  'app types': () => run('tsc', ['-p', 'app']),
  format: () => run('prettier', ['--check', '--cache', '--log-level', 'warn', '.']),
  'import rules': () => run('depcruise', ['core/src', 'server/src', 'app/src']),
  'unused code': () => run('knip', ['--no-progress']),
};
await pLimit(availableParallelism()).map(Object.entries(onOneCore), ([name, work]) => step(name, work));
await step('rules and server', () => run('vitest', ['run']));
await step('journeys', () => run('playwright', ['test', ...sweeps]));
