import { readFileSync } from 'node:fs';
import path from 'node:path';
import { applyLook, cropRect, cropShapes, letteringText, lookSchema } from '@surf/core/studio';
import { loadSkia } from '../../../../test/canvaskit';
import { letteringFont, planCaption } from './lettering';
import { renderPicture, samplePicture } from './paint';

const FONT =
  '../../../../../node_modules/@expo-google-fonts/noto-sans-jp/800ExtraBold/NotoSansJP_800ExtraBold.ttf';
const source = { width: 640, height: 360 };
let Skia, font;

beforeAll(async () => {
  Skia = await loadSkia();
  const data = Skia.Data.fromBytes(new Uint8Array(readFileSync(path.join(__dirname, FONT))));
  font = letteringFont(Skia, Skia.Typeface.MakeFreeTypeFaceFromData(data));
});

function frameOf(ground, stripes = ground) {
  const surface = Skia.Surface.Make(source.width, source.height);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(stripes));
  surface.getCanvas().clear(Skia.Color(ground));
  for (let x = 0; x < source.width; x += 80)
    surface.getCanvas().drawRect({ x, y: 0, width: 40, height: source.height }, paint);
  return surface.makeImageSnapshot();
}

function lettered(frame, name, shape = 'original', now = undefined) {
  const plain = { source, crop: cropRect(source, shape), look: 'as-shot' };
  const text = letteringText({ name, nameJa: null, timeZone: 'UTC' }, '2026-09-30T00:00:00Z', 'latin');
  return { ...plain, caption: planCaption(font, text, plain.crop, samplePicture(Skia, frame, plain), now) };
}

test('each look changes a mid grey or a sea blue in its own direction', () => {
  const colours = (ground) =>
    Object.fromEntries(
      lookSchema.options.map((look) => {
        const recipe = { source, crop: cropRect(source, 'original'), look };
        const [r, g, b] = renderPicture(Skia, frameOf(ground), recipe, { width: 1, height: 1 }).readPixels();
        return [look, { r, g, b }];
      }),
    );
  const [grey, sea, black] = ['#808080', '#3c8ca0', '#000000'].map(colours);
  expect(sea['as-shot']).toEqual({ r: 0x3c, g: 0x8c, b: 0xa0 });
  expect([sea.mono.g, sea.mono.b]).toEqual([sea.mono.r, sea.mono.r]);
  expect(grey.warm.r - grey.warm.b).toBeGreaterThan(20);
  expect(grey.cool.b - grey.cool.r).toBeGreaterThan(20);
  expect(black.faded.g).toBeGreaterThan(25);
  expect(sea.punch.b - sea.punch.r).toBeGreaterThan(130);
});

test.each(lookSchema.options)('a browser’s export gives the pixels that Skia gives: %s', (look) => {
  const frame = frameOf('#3c8ca0', '#fa7810');
  const pixels = new Uint8ClampedArray(frame.readPixels());
  applyLook(pixels, look);
  const skia = renderPicture(Skia, frame, { source, crop: cropRect(source, 'original'), look }).readPixels();
  expect(pixels.every((value, at) => Math.abs(value - skia[at]) <= 1)).toBe(true);
});

test('lettering keeps its ink between similar frames, and gives it up when the water changes', () => {
  const inkOn = (ground, now) => lettered(frameOf(ground), 'Oiso', 'original', now).caption.ink;
  const { caption } = lettered(frameOf('#787878'), 'Oiso');
  expect([caption.ink, inkOn('#8a8a8a')]).toEqual(['light', 'dark']);
  expect([inkOn('#8a8a8a', caption), inkOn('#ffffff', caption)]).toEqual(['light', 'dark']);
});

test.each([
  ['foam', '#ffffff', '#ffffff'],
  ['dark water', '#04161f', '#04161f'],
  ['grey sea', '#808080', '#808080'],
  ['foam on dark water', '#04161f', '#ffffff'],
])('lettering keeps a contrast of 4 on %s', (_name, ground, stripes) => {
  const frame = frameOf(ground, stripes);
  const recipe = lettered(frame, 'IIIIIIII');
  const { top, block } = recipe.caption;
  const pixels = renderPicture(Skia, frame, recipe).readPixels();
  const luminance = (x) => {
    const at = (Math.round(top + block.title[0].baseline / 2) * source.width + Math.round(x)) * 4;
    return [0.2126, 0.7152, 0.0722].reduce(
      (sum, weight, c) => sum + weight * (pixels[at + c] / 255) ** 2.2,
      0,
    );
  };
  const { width, size, tracking } = block.title[0];
  const pitch = (width + size * tracking) / 8;
  for (let letter = 0; letter < 7; letter++) {
    const stem = (source.width - width) / 2 + letter * pitch + (pitch - size * tracking) / 2;
    const [dark, light] = [luminance(stem), luminance(stem + pitch / 2)].sort((a, b) => a - b);
    expect((light + 0.05) / (dark + 0.05)).toBeGreaterThan(4);
  }
});

test('any name fits any crop, on at most three lines', () => {
  const names = [
    '鵠沼',
    '三国サンセットビーチ',
    'Ōarai',
    'Teahupoʻo 🌊',
    'W'.repeat(80),
    'Praia da '.repeat(9),
  ];
  const frame = frameOf('#3c8ca0');
  for (const name of names) {
    for (const shape of cropShapes) {
      const { crop, caption } = lettered(frame, name, shape);
      expect(caption.block.title.length).toBeLessThanOrEqual(3);
      expect(caption.block.width / crop.width).toBeLessThan(0.83);
      expect(caption.block.height / crop.height).toBeLessThan(0.36);
    }
  }
});
