import { writeFile } from 'node:fs/promises';
import QuickLRU from 'quick-lru';
import sharp from 'sharp';

/** "PREVIEW" as strokes, 20 units high and 118 wide, so that the server needs no font. */
const WORD =
  'M0 20V0h7a5.500 5.500 0 0 1 0 11H0 M19 20V0h7a5.500 5.500 0 0 1 0 11h-7m6 0 6.500 9 M49 0H38v20h11M38 10h9 ' +
  'M54 0l7 20 7-20 M74 0v20 M92 0H81v20h11M81 10h9 M97 0l5 20 5.500-17 5.500 17 5-20';

interface Style {
  /** Pixels to a unit of the lettering. */
  scale: number;
  /** How much of its strength the lettering keeps in the middle of the picture. */
  inMiddle: number;
}

function draw(width: number, height: number, { scale, inMiddle }: Style): Promise<Buffer> {
  const word = (x: number, y: number): string => `<g transform="translate(${x} ${y})">
    <path d="${WORD}" stroke="#000" stroke-opacity=".2" stroke-width="4.600"/>
    <path d="${WORD}" stroke="#fff" stroke-opacity=".5" stroke-width="2.400"/></g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <pattern id="tile" width="220" height="200" patternUnits="userSpaceOnUse" patternTransform="rotate(-20) scale(${scale})">
      <g fill="none" stroke-linecap="round" stroke-linejoin="round">${word(6, 30)}${word(116, 130)}${word(-104, 130)}</g>
    </pattern>
    <radialGradient id="fade"><stop offset=".4" stop-color="#fff" stop-opacity="${inMiddle}"/><stop offset=".8" stop-color="#fff"/></radialGradient>
    <mask id="rider"><rect width="100%" height="100%" fill="url(#fade)"/></mask>
    <rect width="100%" height="100%" fill="url(#tile)" ${inMiddle < 1 ? 'mask="url(#rider)"' : ''}/></svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

/** Nearly every picture has one of a few sizes. */
const drawn = new QuickLRU<string, Buffer>({ maxSize: 16 });

async function mark(width: number, height: number, style: Style): Promise<Buffer> {
  const key = JSON.stringify([width, height, style]);
  const png = drawn.get(key) ?? (await draw(width, height, style));
  drawn.set(key, png);
  return png;
}

/** A transparent PNG tiled with thin lettering: no crop escapes it, and the rider shows through. */
export async function writeWatermark(file: string, width: number, height: number): Promise<void> {
  await writeFile(file, await mark(width, height, { scale: Math.min(width, height) / 600, inMiddle: 1 }));
}

/** The same lettering for a close-up: large enough to read on a tile, and fainter where it crosses the rider. */
export const closeUpMark = (width: number, height: number): Promise<Buffer> =>
  mark(width, height, { scale: Math.max(0.42, Math.min(width, height) / 680), inMiddle: 0.45 });
