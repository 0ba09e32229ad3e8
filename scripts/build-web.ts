import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { addServiceWorker } from './build-service-worker.ts';
import { root, run } from './run.ts';

const outDir = path.join(root, 'app/dist/web');
const stampFile = path.join(root, 'app/dist/web.stamp');
const SOURCES = [
  'app/{src,public,assets}/**',
  'app/*.{ts,js,json}',
  'core/src/**',
  'scripts/**/*.ts',
  'package-lock.json',
];

function sourceHash(): string {
  const files = globSync(SOURCES, { cwd: root }).filter(
    (file) => !file.includes('.test.') && statSync(path.join(root, file)).isFile(),
  );
  return files
    .sort()
    .reduce((hash, file) => hash.update(file).update(readFileSync(path.join(root, file))), createHash('sha1'))
    .digest('hex');
}

async function compress(file: string): Promise<void> {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), { params }));
}

/** Each script in web-assets adds static files to the export through its default export. */
async function addAssets(): Promise<void> {
  for (const script of globSync(path.join(root, 'scripts/web-assets/*.ts')).sort()) {
    const { default: add } = (await import(script)) as { default: (outDir: string) => Promise<void> };
    await add(outDir);
  }
}

/** Exports the web app, unless the last export was made from the same sources. */
export async function buildWeb(): Promise<void> {
  const hash = sourceHash();
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === hash) return;
  console.log('Building the web app, which takes a minute or two the first time…');
  await run('expo', ['export', '--platform', 'web', '--output-dir', outDir], {
    cwd: path.join(root, 'app'),
    quiet: true,
  });
  await addAssets();
  await addServiceWorker(outDir);
  await Promise.all(
    globSync('**/*.{js,mjs,css,json,geojson,wasm,ttf,svg}', { cwd: outDir }).map((file) =>
      compress(path.join(outDir, file)),
    ),
  );
  await writeFile(stampFile, hash);
}
