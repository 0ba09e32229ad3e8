// Draws the app's icons from one mark. Run it after changing the mark, and commit the pictures.
import path from 'node:path';
import sharp from 'sharp';
import { root } from './run.ts';

const SAND = '#F3DFC1';
const MARK = `<circle cx="76" cy="33" r="11" fill="#E4572E"/>
  <path d="M-60 76H-8C8 70 14 27 43 26c11 0 18 8 17 17-4-6-13-7-16 0-5 12 10 25 34 26 10 0 20-1 30-3h52v94H-60z" fill="#17708A"/>
  <path d="M-60 90H-4C14 84 20 50 37 42c-6 18 8 36 36 38 12 1 24 0 35-2h52v82H-60z" fill="#0D4F63"/>
  <path d="M19 42c6-10 13-16 24-16.500 11 0 18.500 8 17 18-1-3-3-4.500-5.500-5 0-3.500-4-5.500-7-4-2-3.500-7-3.500-9 0-3.500-1.500-7.500.500-8 4-4-1-8 1-11.500 3.500z" fill="#FFFDF8"/>`;

/** `margin` shows more of the scene, for shapes that a platform crops. */
async function draw(file: string, size: number, { margin = 0, round = false } = {}): Promise<void> {
  const box = `x="${-margin}" y="${-margin}" width="${100 + 2 * margin}" height="${100 + 2 * margin}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">
    <clipPath id="shape"><rect ${box} rx="${round ? 50 : 0}"/></clipPath>
    <g clip-path="url(#shape)"><rect ${box} fill="${SAND}"/>${MARK}</g></svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  await (round ? picture : picture.removeAlpha()).png().toFile(path.join(root, 'app', file));
}

await draw('assets/icon.png', 1024);
await draw('assets/adaptive-icon.png', 1024, { margin: 25 });
await draw('assets/splash.png', 512, { round: true });
await draw('public/icon-512.png', 512);
await draw('public/icon-192.png', 192);
