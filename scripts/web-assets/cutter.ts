import { cp } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { root } from '../run.ts';

/** The worker that looks for rides, and its runtime. Only the cutter loads them. */
export default async function addCutterFiles(outDir: string): Promise<void> {
  await build({
    entryPoints: [path.join(root, 'app/src/features/uploads/cutter/device/spotter.worker.ts')],
    outfile: path.join(outDir, 'cutter/spotter.js'),
    bundle: true,
    minify: true,
    format: 'esm',
  });
  const runtime = fileURLToPath(import.meta.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm'));
  await cp(runtime, path.join(outDir, 'cutter/onnxruntime.wasm'));
}
