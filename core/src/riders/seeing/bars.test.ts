import { expect, test } from 'vitest';
import { barRemover } from './bars.ts';

const [width, height] = [160, 100];

const areaOf = (lightAt: (x: number, y: number) => number): unknown => {
  const data = Uint8Array.from({ length: 3 * width * height }, (_, at) => {
    const pixel = Math.floor(at / 3);
    return lightAt(pixel % width, Math.floor(pixel / width));
  });
  return barRemover()({ t: 0, width, height, data }).area;
};

test('bars go, also with a caption on them', () => {
  const isCaption = (x: number, y: number): boolean => y > 85 && y < 92 && x % 4 === 0;
  expect(areaOf((x, y) => (isCaption(x, y) ? 255 : y >= 25 && y < 75 ? 90 : 16))).toEqual({
    x: 0,
    y: 0.25,
    w: 1,
    h: 0.5,
  });
});

test.for<[string, (x: number, y: number) => number]>([
  ['a black frame', () => 0],
  ['a night sky', (_, y) => (y < 30 ? 0 : 60)],
  ['a picture that darkens towards its edges', (x) => Math.max(0, 50 - Math.abs(x - 80))],
])('%s has no bars', ([, lightAt]) => {
  expect(areaOf(lightAt)).toEqual({ x: 0, y: 0, w: 1, h: 1 });
});
