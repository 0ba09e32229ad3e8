import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { printSize } from './print-size.ts';
import {
  cropRect,
  cropSchema,
  cropShapes,
  letteringText,
  nearestFrame,
  placeCrop,
  seekTimeS,
} from './index.ts';

const UHD = { width: 3840, height: 2160 };

test('crops keep the source’s pixels', () => {
  expect(cropRect(UHD, 'original')).toEqual({ left: 0, top: 0, ...UHD });
  expect(cropRect(UHD, 'square')).toEqual({ left: 840, top: 0, width: 2160, height: 2160 });
  expect(cropRect(UHD, 'story_0')).toEqual({ left: 0, top: 0, width: 1215, height: 2160 });
  expect(cropRect(UHD, 'poster_1000')).toEqual({ left: 2313, top: 0, width: 1527, height: 2160 });
  expect(
    ['square_1001', 'square_-1', 'oval', 'square_', 'square_0_0_99', 'square_0_0_401'].filter(
      (crop) => cropSchema.safeParse(crop).success,
    ),
  ).toEqual([]);
});

test('a zoomed crop keeps its shape and moves both ways', () => {
  const crop = placeCrop(UHD, { shape: 'original', x: 1, y: 0.25, zoom: 4 });
  expect(cropRect(UHD, cropSchema.parse(crop))).toEqual({ left: 2880, top: 405, width: 960, height: 540 });
  expect(cropRect(UHD, 'square_0_1000_250')).toEqual({ left: 0, top: 1296, width: 864, height: 864 });
});

test('any crop lies within any frame, and spans one of its sides', () => {
  const side = fc.integer({ min: 2, max: 8192 });
  const position = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(side, side, fc.constantFrom(...cropShapes), position, (width, height, shape, at) => {
      const rect = cropRect(
        { width, height },
        cropSchema.parse(placeCrop({ width, height }, { shape, x: at, y: at, zoom: 1 })),
      );
      const spare = [rect.left, rect.top, width - rect.left - rect.width, height - rect.top - rect.height];
      expect(Math.min(...spare)).toBe(0);
      expect(rect.width === width || rect.height === height).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a frame is found again from its whole milliseconds and from its seek time', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 4, max: 400, noNaN: true }), { minLength: 1 }), (gaps) => {
      let time = 0;
      const timesMs = [0, ...gaps.map((gap) => (time += gap))];
      for (const [index, ms] of timesMs.entries()) {
        expect(nearestFrame(timesMs, Math.round(ms))).toBe(index);
        expect(nearestFrame(timesMs, seekTimeS(timesMs, index) * 1000)).toBe(index);
      }
    }),
    { seed: 1 },
  );
});

test('lettering gives the day at the spot', () => {
  const kugenuma = { name: 'Kugenuma', nameJa: '鵠沼', timeZone: 'Asia/Tokyo' };
  const pipeline = { name: 'Pipeline (Banzai)', nameJa: null, timeZone: 'Pacific/Honolulu' };
  const dawn = '2026-10-31T21:00:00Z';
  expect(letteringText(kugenuma, dawn, 'ja')).toMatchObject({ title: '鵠沼', date: '2026年11月1日' });
  expect(letteringText(kugenuma, dawn, 'latin')).toMatchObject({
    title: 'Kugenuma',
    date: '1 November 2026',
  });
  expect(letteringText(pipeline, dawn, 'ja')).toMatchObject({ title: 'Pipeline', date: '2026年10月31日' });
  expect(letteringText(kugenuma, dawn, 'none')).toBeNull();
});

test('the print size follows the pixels', () => {
  expect(printSize(UHD)).toEqual({ widthCm: 65, heightCm: 36, paper: 'A2' });
  expect(printSize({ width: 1080, height: 1920 }).paper).toBe('A4');
  expect(printSize({ width: 640, height: 360 }).paper).toBeNull();
});
