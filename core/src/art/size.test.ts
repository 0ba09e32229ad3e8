import { expect, test } from 'vitest';
import { artSize } from './size.ts';

test.each([
  [1280, 720, 3118, 1754],
  [608, 1080, 1754, 3116],
  [180, 180, 2481, 2481],
  [3840, 2160, 3840, 2160],
  [1527, 2160, 1754, 2481],
])('art from %i by %i is %i by %i', (width, height, across, down) => {
  expect(artSize({ width, height })).toEqual({ width: across, height: down });
});
