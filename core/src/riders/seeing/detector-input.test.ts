import { expect, test } from 'vitest';
import { detectorInput } from './detector-input.ts';

test('the detector is given blue, green and red planes, padded outside the picture', () => {
  const picture = { width: 2, height: 1, data: Uint8Array.of(10, 20, 30, 255, 40, 50, 60, 255) };
  const input = detectorInput(picture, { x: 0, y: 0, w: 4, h: 1 }, 1, 4, 1);
  expect([0, 1, 3].map((x) => [input[x], input[4 + x], input[8 + x]])).toEqual([
    [30, 20, 10],
    [60, 50, 40],
    [114, 114, 114],
  ]);
});
