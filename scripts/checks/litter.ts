// Measures the litter check on photos that it was not fitted to: `node scripts/checks/litter.ts SHARED_DIR`.
// The photos are dealt into ten folds, and each is judged by weights fitted to nothing that was cut from it.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { checkLitter } from '../../server/src/services/image-model/litter/check.ts';
import { runVideoTool } from '../../server/src/services/video/ffmpeg.ts';
import { describeAll, fitHead } from '../litter/fit.ts';
import { litterSamples } from '../litter/samples.ts';

const [sharedDir] = process.argv.slice(2);
if (!sharedDir) throw new Error('Give the shared folder as the argument.');

const [FOLDS, TARGET] = [10, 0.9];
const modelsDir = path.join(sharedDir, 'models');
const results: Record<string, boolean[]> = {};

function note(label: string, name: string, isRight: boolean, reason: string): void {
  (results[label] ??= []).push(isRight);
  if (!isRight) console.log(`  wrong: ${label}, ${name} (${reason})`);
}

const samples = await describeAll(await litterSamples(sharedDir), modelsDir);
const names = [...new Set(samples.flatMap(({ sources }) => sources))];
for (let fold = 0; fold < FOLDS; fold++) {
  const isHeld = ({ sources }: { sources: string[] }): boolean =>
    sources.some((name) => names.indexOf(name) % FOLDS === fold);
  const head = fitHead(samples.filter((sample) => !isHeld(sample)));
  for (const { kind, isLitter, sources, photo } of samples.filter(isHeld)) {
    if (kind === 'altered') continue;
    const { accepted, reason } = await checkLitter(photo, modelsDir, head);
    note(kind, sources.join(), accepted === isLitter, reason);
  }
}

// Nothing was fitted to these, so the weights that ship judge them.
const unseen = ['rides/stills/*.jpg', 'camera-files/!(unplayable*).{mp4,mov,avi,mts}'];
for (const file of globSync(unseen.map((pattern) => path.join(sharedDir, pattern)))) {
  const firstFrame = ['-i', file, '-frames:v', '1', '-q:v', '3', '-f', 'mjpeg', '-'];
  const photo = file.endsWith('.jpg')
    ? readFileSync(file)
    : await runVideoTool('ffmpeg', firstFrame, { timeLimitMs: 60_000 });
  const { accepted, reason } = await checkLitter(photo, modelsDir);
  note('rides and camera frames', path.basename(file), !accepted, reason);
}

for (const [label, verdicts] of Object.entries(results)) {
  const right = verdicts.filter(Boolean).length;
  const rate = right / verdicts.length;
  const outcome = label === 'litter' ? 'accepted' : 'refused';
  console.log(`${label}: ${right} of ${verdicts.length} ${outcome} (${(100 * rate).toFixed(0)}%)`);
  if (rate < TARGET) process.exitCode = 1;
}
