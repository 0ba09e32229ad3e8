import { cp } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Skia for the browser, which only the studio loads. */
export default (outDir: string): Promise<void> =>
  cp(
    fileURLToPath(import.meta.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
    path.join(outDir, 'skia/canvaskit.wasm'),
  );
