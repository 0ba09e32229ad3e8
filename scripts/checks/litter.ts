// Measures the litter check on the outside photos: `node scripts/checks/litter.ts SHARED_DIR`.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { builtInModel } from '../../server/src/services/image-model/index.ts';

const [sharedDir] = process.argv.slice(2);
if (!sharedDir) throw new Error('Give the shared folder as the argument.');

const SETS = [
  { folder: 'yes', accepted: true, target: 0.85, label: 'litter accepted' },
  { folder: 'no', accepted: false, target: 0.7, label: 'other photos refused' },
];

for (const { folder, accepted, target, label } of SETS) {
  const files = globSync('*.{jpg,jpeg,png,webp}', {
    cwd: path.join(sharedDir, 'photos/litter', folder),
  }).sort();
  let right = 0;
  for (const file of files) {
    const verdict = await builtInModel.checkLitter(
      readFileSync(path.join(sharedDir, 'photos/litter', folder, file)),
    );
    if (verdict.accepted === accepted) right++;
    else console.log(`  wrong: ${folder}/${file} (${verdict.reason})`);
  }
  const rate = right / files.length;
  console.log(`${label}: ${right} of ${files.length} (${(100 * rate).toFixed(0)}%, target ${100 * target}%)`);
  if (!(rate >= target)) process.exitCode = 1;
}
