// Redraws the style picker's pictures from a frame of the demo. Run it after changing a style.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { ART_STYLES } from '@surf/core/art';
import sharp from 'sharp';
import { HEIGHT, WIDTH } from '../server/src/features/demo/footage/pen.ts';
import { drawRider } from '../server/src/features/demo/footage/people.ts';
import { cameraLeft, stageTake } from '../server/src/features/demo/footage/scene.ts';
import { TAKES } from '../server/src/features/demo/footage/takes.ts';
import { riderAt } from '../server/src/features/demo/footage/wave.ts';
import { orNotFound } from '../server/src/platform/refusal.ts';
import { builtInModel } from '../server/src/services/image-model/index.ts';

const dir = path.resolve(import.meta.dirname, '../app/assets/art');
const [take, t, zoom] = [orNotFound(TAKES[8]), 2.6, 3];
const ride = orNotFound(take.rides[0]);
const [beachX, y] = riderAt(ride, t);
const x = beachX - cameraLeft(take, t);
const part = { left: Math.round(x) - 170, top: Math.round(y) - 140, width: 288, height: 240 };
// The rider is drawn again over the enlarged sea, to be sharp.
const rider = `<svg xmlns="http://www.w3.org/2000/svg" width="${part.width * zoom}" height="${part.height * zoom}">
  <g transform="scale(${zoom}) translate(${x - part.left} ${y - part.top})">${drawRider(ride, t, take.light)}</g></svg>`;
const frame = await sharp(await (await stageTake(take))(t), {
  raw: { width: WIDTH, height: HEIGHT, channels: 4 },
})
  .extract(part)
  .resize(part.width * zoom)
  .composite([{ input: Buffer.from(rider) }])
  .png()
  .toBuffer();

await mkdir(dir, { recursive: true });
for (const style of ART_STYLES) {
  await sharp(await builtInModel.stylize(frame, style))
    .resize(360)
    .jpeg({ quality: 82, mozjpeg: true })
    .toFile(path.join(dir, `${style}.jpg`));
}
