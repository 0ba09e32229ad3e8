import { cpSync, globSync, readFileSync, rmSync } from 'node:fs';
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

/**
 * The ONNX runtime travels inside the package, for Linux and for the machine that packs it. As a dependency, its
 * install script would download CUDA, and fail the whole install where it cannot.
 */
function copyOnnxRuntime(outdir: string): void {
  const binaries = ['linux', process.platform].map((platform) => `onnxruntime-node/bin/napi-v6/${platform}`);
  const code = ['node', 'common'].flatMap((name) =>
    ['package.json', 'README.md', 'dist'].map((part) => `onnxruntime-${name}/${part}`),
  );
  for (const part of new Set([...code, ...binaries]))
    cpSync(path.join(root, 'node_modules', part), path.join(outdir, 'node_modules', part), {
      recursive: true,
      filter: (file) => !/providers_(cuda|tensorrt)/.test(file),
    });
}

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
    external: [...Object.keys(dependencies), 'onnxruntime-node'],
    plugins: [workerUrls],
  });
  copyOnnxRuntime(outdir);
}
