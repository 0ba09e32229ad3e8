// Redraws the style picker's pictures from a frame of the demo. Run it after changing a style.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { ART_STYLES } from '@surf/core/art';
import sharp from 'sharp';
import { drawScene } from '../server/src/features/demo/footage/scene.ts';
import { TAKES } from '../server/src/features/demo/footage/takes.ts';
import { orNotFound } from '../server/src/platform/refusal.ts';
import { builtInModel } from '../server/src/services/image-model/index.ts';

const dir = path.resolve(import.meta.dirname, '../app/assets/art');
const frame = await sharp(Buffer.from(drawScene(orNotFound(TAKES[8]), 3)))
  .resize(864, 720)
  .png()
  .toBuffer();

await mkdir(dir, { recursive: true });
for (const style of ART_STYLES) {
  await sharp(await builtInModel.stylize(frame, style))
    .resize(360)
    .jpeg({ quality: 82, mozjpeg: true })
    .toFile(path.join(dir, `${style}.jpg`));
}
