// The pictures that the litter check is fitted to and measured on, all cut from `photos/litter` and `photos/surf`.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

/** Left, top, right and bottom, in hundredths of the photo. */
type Part = [number, number, number, number];

/** Where the litter lies, model-labelled. In the other photos it fills the frame. */
// prettier-ignore
const LITTER: Record<string, Part> = {
  bag_10: [25, 30, 75, 68], ground_01: [30, 42, 44, 58], ground_03: [31, 40, 63, 58], ground_05: [30, 35, 43, 50],
  ground_07: [38, 50, 64, 77], ground_09: [40, 33, 74, 65], ground_11: [46, 36, 64, 61], ground_13: [17, 41, 65, 68],
  ground_15: [35, 33, 78, 72], ground_17: [29, 25, 73, 80], ground_19: [14, 19, 76, 82], ground_21: [10, 65, 53, 100],
  ground_23: [23, 22, 80, 55], ground_25: [24, 42, 52, 68], ground_27: [0, 34, 58, 76], ground_29: [28, 48, 58, 67],
  ground_31: [25, 45, 78, 72], ground_33: [24, 22, 80, 64], ground_35: [0, 42, 85, 76], hand_02: [0, 27, 72, 92],
  hand_04: [0, 34, 80, 90], hand_07: [0, 38, 97, 100], 'sand-or-shore_04': [28, 44, 80, 72],
  'sand-or-shore_06': [24, 12, 65, 88],
};
const WHOLE: Part = [0, 0, 100, 100];
const SIZE = { width: 512, height: 384 };

export interface Sample {
  /** `litter`, `other` and `bare` are measured. An `altered` one is only fitted to. */
  kind: 'litter' | 'other' | 'bare' | 'altered';
  isLitter: boolean;
  /** The photos that any of it comes from. */
  sources: string[];
  photo: Buffer;
}

async function cut(photo: Buffer, [left, top, right, bottom]: Part): Promise<Buffer> {
  const { width, height } = (await sharp(photo).metadata()).autoOrient;
  const [x, y] = [Math.floor((left * width) / 100), Math.floor((top * height) / 100)];
  const size = {
    width: Math.floor((right * width) / 100) - x,
    height: Math.floor((bottom * height) / 100) - y,
  };
  return sharp(photo)
    .autoOrient()
    .extract({ left: x, top: y, ...size })
    .jpeg({ quality: 92 })
    .toBuffer();
}

const widened = ([left, top, right, bottom]: Part, by: number): Part => [
  Math.max(0, left - by),
  Math.max(0, top - by),
  Math.min(100, right + by),
  Math.min(100, bottom + by),
];

/** The large parts of a photo that its litter does not reach. */
function bareParts(litter: Part): Part[] {
  const [left, top, right, bottom] = widened(litter, 3);
  const sides: Part[] = [
    [0, 25, left, 75],
    [right, 25, 100, 75],
    [25, 0, 75, top],
    [25, bottom, 75, 100],
  ];
  return sides.filter(([x, y, toX, toY]) => Math.min(toX - x, toY - y) >= 24);
}

/** Lays a thing on other ground, so that neither the ground nor lying on it can tell litter. */
async function laidOn(ground: Buffer, thing: Buffer, turn: number): Promise<Buffer> {
  const side = 190 + 30 * (turn % 4);
  const fade = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"><radialGradient id="a">
    <stop offset=".75"/><stop offset="1" stop-opacity="0"/></radialGradient><rect width="100%" height="100%" fill="url(#a)"/></svg>`;
  const input = await sharp(thing)
    .resize(side, side, { fit: 'fill' })
    .composite([{ input: Buffer.from(fade), blend: 'dest-in' }])
    .png()
    .toBuffer();
  const place = { left: 40 + ((turn * 67) % 190), top: 20 + ((turn * 41) % 80) };
  return sharp(ground)
    .resize(SIZE)
    .composite([{ input, ...place }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

export async function litterSamples(sharedDir: string): Promise<Sample[]> {
  const samples: Sample[] = [];
  const things: Sample[] = [];
  for (const file of globSync(path.join(sharedDir, 'photos/{litter/yes,litter/no,surf}/*.jpg')).sort()) {
    const [name, photo] = [path.parse(file).name, readFileSync(file)];
    const isLitter = path.basename(path.dirname(file)) === 'yes';
    const own = { isLitter, sources: [name] };
    const litter = LITTER[name];
    const close = await cut(photo, litter ? widened(litter, 8) : [15, 10, 85, 90]);
    samples.push({ ...own, kind: isLitter ? 'litter' : 'other', photo });
    for (const altered of [
      close,
      await sharp(photo).autoOrient().flop().modulate({ brightness: 0.8 }).toBuffer(),
    ])
      samples.push({ ...own, kind: 'altered', photo: altered });
    const sand: Part[] = name.startsWith('beach')
      ? [
          [0, 50, 50, 100],
          [45, 45, 100, 100],
        ]
      : [];
    for (const part of litter ? bareParts(litter) : sand)
      samples.push({ ...own, isLitter: false, kind: 'bare', photo: await cut(photo, part) });
    if (isLitter || /^(food|object|person|pet|screen)/.test(name))
      things.push({
        ...own,
        kind: 'altered',
        photo: isLitter ? await cut(photo, widened(litter ?? WHOLE, 6)) : close,
      });
  }
  const bare = samples.filter(({ kind }) => kind === 'bare');
  const sand = bare.filter(({ sources }) => /^(beach|sand)/.test(sources[0] ?? ''));
  for (const [turn, thing] of things.entries()) {
    for (const ground of [bare[(7 * turn) % bare.length], sand[turn % sand.length]].filter((one) => !!one)) {
      const sources = [...thing.sources, ...ground.sources];
      samples.push({ ...thing, sources, photo: await laidOn(ground.photo, thing.photo, samples.length) });
    }
  }
  return samples;
}
