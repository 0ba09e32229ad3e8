import { writeFile } from 'node:fs/promises';
import QuickLRU from 'quick-lru';
import sharp from 'sharp';

/** "PREVIEW" as strokes, 20 units high and 118 wide, so that the server needs no font. */
const WORD =
  'M0 20V0h7a5.500 5.500 0 0 1 0 11H0 M19 20V0h7a5.500 5.500 0 0 1 0 11h-7m6 0 6.500 9 M49 0H38v20h11M38 10h9 ' +
  'M54 0l7 20 7-20 M74 0v20 M92 0H81v20h11M81 10h9 M97 0l5 20 5.500-17 5.500 17 5-20';

function draw(width: number, height: number): Promise<Buffer> {
  const word = (x: number, y: number): string => `<g transform="translate(${x} ${y})">
    <path d="${WORD}" stroke="#000" stroke-opacity=".2" stroke-width="4.600"/>
    <path d="${WORD}" stroke="#fff" stroke-opacity=".5" stroke-width="2.400"/></g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <pattern id="tile" width="220" height="200" patternUnits="userSpaceOnUse"
      patternTransform="rotate(-20) scale(${Math.min(width, height) / 600})">
      <g fill="none" stroke-linecap="round" stroke-linejoin="round">${word(6, 30)}${word(116, 130)}${word(-104, 130)}</g>
    </pattern><rect width="100%" height="100%" fill="url(#tile)"/></svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

/** Nearly every preview has one of a few sizes. */
const drawn = new QuickLRU<string, Buffer>({ maxSize: 8 });

/** A transparent PNG tiled with thin lettering: no crop escapes it, and the rider shows through. */
export async function writeWatermark(file: string, width: number, height: number): Promise<void> {
  const size = `${width}x${height}`;
  const png = drawn.get(size) ?? (await draw(width, height));
  drawn.set(size, png);
  await writeFile(file, png);
}
