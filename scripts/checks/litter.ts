// Measures the litter check on the outside photos: `node scripts/checks/litter.ts SHARED_DIR [--wider]`.
// `--wider` adds altered copies, and pictures that no rule was fitted to. They are reported and have no target.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { builtInModel } from '../../server/src/services/image-model/index.ts';
import { runVideoTool } from '../../server/src/services/video/ffmpeg.ts';

const [sharedDir = '', flag] = process.argv.slice(2);
if (!sharedDir) throw new Error('Give the shared folder as the argument.');

type Photos = Map<string, Buffer>;

const filesIn = (folder: string, pattern: string): string[] =>
  globSync(path.join(sharedDir, folder, pattern)).sort();

const photosIn = (folder: string): Photos =>
  new Map(filesIn(folder, '*.{jpg,jpeg,png,webp}').map((file) => [path.basename(file), readFileSync(file)]));

async function report(label: string, photos: Photos, accepted: boolean, target?: number): Promise<void> {
  let right = 0;
  for (const [name, photo] of photos) {
    const verdict = await builtInModel.checkLitter(photo);
    if (verdict.accepted === accepted) right++;
    else if (target) console.log(`  wrong: ${name} (${verdict.reason})`);
  }
  const rate = right / photos.size;
  const outcome = `${right} of ${photos.size} ${accepted ? 'accepted' : 'refused'}`;
  console.log(
    `${label}: ${outcome} (${(100 * rate).toFixed(0)}%${target ? `, target ${100 * target}%` : ''})`,
  );
  if (target && !(rate >= target)) process.exitCode = 1;
}

/** Keeps `share` of each side. `offset` is the share of the rest that is cut from the left and the top. */
async function cropped(image: Sharp, share: number, offset: number): Promise<Sharp> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const [width, height] = [Math.floor(share * info.width), Math.floor(share * info.height)];
  const [left, top] = [
    Math.floor(offset * (info.width - width)),
    Math.floor(offset * (info.height - height)),
  ];
  return sharp(data, { raw: info }).extract({ left, top, width, height });
}

const ALTERATIONS: Record<string, (image: Sharp) => Sharp | Promise<Sharp>> = {
  'cropped high': (image) => cropped(image, 0.8, 0.2),
  'cropped low': (image) => cropped(image, 0.8, 0.8),
  tilted: (image) => cropped(image.rotate(7), 0.74, 0.5),
  darker: (image) => image.linear(0.7),
  brighter: (image) => image.linear(1.25),
  small: (image) => image.resize(400, 400, { fit: 'inside' }),
};

const [litter, others] = [photosIn('photos/litter/yes'), photosIn('photos/litter/no')];
await report('litter', litter, true, 0.85);
await report('others', others, false, 0.7);

if (flag === '--wider') {
  for (const [how, alter] of Object.entries(ALTERATIONS)) {
    for (const photos of [litter, others]) {
      const altered: Photos = new Map();
      for (const [name, photo] of photos)
        altered.set(name, await (await alter(sharp(photo))).jpeg().toBuffer());
      await report(how, altered, photos === litter);
    }
  }
  const unseen = photosIn('photos/surf');
  for (const file of filesIn('camera-files', '!(unplayable*).{mp4,mov,avi,mts}')) {
    const firstFrame = ['-i', file, '-frames:v', '1', '-q:v', '3', '-f', 'mjpeg', '-'];
    unseen.set(file, await runVideoTool('ffmpeg', firstFrame, { timeLimitMs: 60_000 }));
  }
  await report('surf photos and camera frames', unseen, false);
}
