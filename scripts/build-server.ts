import { globSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import { root } from './run.ts';

/** Worker threads are entries of their own, beside main.js. */
const workerUrls: Plugin = {
  name: 'worker-urls',
  setup(bundler) {
    bundler.onLoad({ filter: /server\/src\/.*\.ts$/ }, ({ path: file }) => ({
      loader: 'ts',
      contents: readFileSync(file, 'utf8').replace(/'[./\w-]*\/([\w-]+\.worker)\.ts'/g, "'./$1.js'"),
    }));
  },
};

/** Bundles the server with core, leaving out the packages that an install brings. */
export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8')) as {
    dependencies: object;
  };
  const outdir = path.join(root, 'server/dist/bundle');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: ['server/src/main.ts', ...globSync('server/src/**/*.worker.ts', { cwd: root })],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    external: Object.keys(dependencies),
    plugins: [workerUrls],
  });
}
