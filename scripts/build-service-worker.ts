import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { root } from './run.ts';

/** What opens every screen offline. WebAssembly and fonts are many megabytes, and wait until they are used. */
const APP_FILES = [
  'index.html',
  'manifest.webmanifest',
  'icon-192.png',
  '_expo/static/**/*.{js,css}',
  'map/*',
];

export async function addServiceWorker(outDir: string): Promise<void> {
  const files = globSync(APP_FILES, { cwd: outDir })
    .sort()
    .map((file) => ({
      url: `/${file}`,
      // A name that holds its hash needs no revision, which lets the browser's own cache supply the file.
      revision: /[0-9a-f]{32}/.test(file) ? null : hash('sha1', readFileSync(path.join(outDir, file))),
    }));
  await build({
    entryPoints: [path.join(root, 'app/src/features/offline/service-worker.ts')],
    outfile: path.join(outDir, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}
