import { cp } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { root } from '../run.ts';

/** MapLibre's worker, and the coastline that it fetches. */
export default async function addMapFiles(outDir: string): Promise<void> {
  const worker = fileURLToPath(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
  await cp(worker, path.join(outDir, 'map/worker.mjs'));
  await cp(path.join(root, 'app/assets/coastline.json'), path.join(outDir, 'map/coastline.json'));
}
