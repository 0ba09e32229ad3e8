// Draws a contact sheet of each style from the outside photos and two frames of each ride, to be judged by eye:
// `node scripts/draw-art-sheets.ts SHARED_DIR OUT_DIR [--tap]`. A ride's frames are given their labelled rider, as a
// clip's are given the tracked one. `--tap` gives only a point on that rider, and leaves the detector out.
import { globSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ART_STYLES } from '@surf/core/art';
import type { RiderBox } from '@surf/core/riders';
import sharp, { type OverlayOptions } from 'sharp';
import { builtInModel, type RiderHint } from '../server/src/services/image-model/index.ts';
import { runVideoTool } from '../server/src/services/video/ffmpeg.ts';

const [sharedDir, outDir, flag] = process.argv.slice(2);
if (!sharedDir || !outDir) throw new Error('Give the shared folder and a folder for the sheets.');

const [COLUMNS, WIDTH, HEIGHT] = [5, 400, 270];
const isTapped = flag === '--tap';
const model = builtInModel(isTapped ? outDir : path.join(sharedDir, 'models'));

const stills = isTapped ? [] : globSync(path.join(sharedDir, '{rides/stills,photos/surf}/*.jpg')).sort();
const frames: { frame: Buffer; rider?: RiderHint }[] = stills.map((file) => ({ frame: readFileSync(file) }));
const labels = readFileSync(path.join(sharedDir, 'rides/labels.json'), 'utf8');
for (const { file, boxes = [] } of JSON.parse(labels) as { file: string; boxes?: RiderBox[] }[]) {
  for (const box of [1 / 4, 2 / 3].flatMap((share) => boxes[Math.floor(share * boxes.length)] ?? [])) {
    const { t, x, y, w, h } = box;
    const grab = ['-ss', `${t}`, '-i', path.join(sharedDir, 'rides', file), '-frames:v', '1', '-q:v', '2'];
    const frame = await runVideoTool('ffmpeg', [...grab, '-f', 'mjpeg', '-'], { timeLimitMs: 60_000 });
    frames.push({ frame, rider: { x: x + w / 2, y: y + h / 2, size: isTapped ? undefined : { w, h } } });
  }
}

const sheets = new Map(ART_STYLES.map((style) => [style, [] as OverlayOptions[]]));
for (const [index, { frame, rider }] of frames.entries()) {
  for (const [style, tiles] of sheets) {
    const art = await model.stylize(frame, style, undefined, { rider, previewSide: 2 * WIDTH });
    const input = await sharp(art).resize(WIDTH, HEIGHT, { fit: 'inside' }).toBuffer();
    tiles.push({ input, left: (index % COLUMNS) * WIDTH, top: Math.floor(index / COLUMNS) * HEIGHT });
  }
}
mkdirSync(outDir, { recursive: true });
const size = { width: COLUMNS * WIDTH, height: Math.ceil(frames.length / COLUMNS) * HEIGHT };
for (const [style, tiles] of sheets) {
  await sharp({ create: { ...size, channels: 3, background: '#fff' } })
    .composite(tiles)
    .toFile(path.join(outDir, `${style}.png`));
}
