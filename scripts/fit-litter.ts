// Fits the litter check to the outside photos and rewrites its weights: `node scripts/fit-litter.ts SHARED_DIR`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describeAll, fitHead } from './litter/fit.ts';
import { litterSamples } from './litter/samples.ts';
import { root } from './run.ts';

const [sharedDir] = process.argv.slice(2);
if (!sharedDir) throw new Error('Give the shared folder as the argument.');

const head = fitHead(await describeAll(await litterSamples(sharedDir), path.join(sharedDir, 'models')));
writeFileSync(
  path.join(root, 'server/src/services/image-model/litter/head.json'),
  JSON.stringify(head, (_, value: unknown) => (typeof value === 'number' ? Number(value.toFixed(3)) : value)),
);
