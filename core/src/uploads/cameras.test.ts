import { expect, test } from 'vitest';
import { assignCameras, type CardFile } from './cameras.ts';

/** Each file is `path@minute`, and lasts 30 s. */
const card = (files: string): CardFile[] =>
  files.split(' ').map((file) => {
    const [path = '', minute] = file.split('@');
    return { model: 'DJI OsmoAction4', path, startMs: Number(minute) * 60_000, durationS: 30 };
  });

function camerasOf(added: CardFile[], known: CardFile[] = []): string {
  let count = 0;
  const present = known.map((file) => ({ ...file, cameraId: 'K' }));
  const ids = assignCameras(present, added, () => String(++count));
  return added.map((file) => ids.get(file)).join('');
}

test.for([
  ['the same numbers in two folders', 'a/C0001.MP4@0 a/C0002.MP4@20 b/C0001.MP4@5 b/C0002.MP4@30', '1122'],
  [
    'two runs of numbers in one folder',
    'DJI_0001.MP4@0 DJI_0002.MP4@20 DJI_0731.MP4@5 DJI_0732.MP4@9',
    '1122',
  ],
  ['two prefixes', 'AAA_0001.MOV@0 AAA_0002.MOV@20 BBB_0001.MOV@5', '112'],
  ['clips filmed at once', 'a/IMG_0001.MOV@0 b/IMG_0040.MOV@0.1', '12'],
  ['a second card, numbered afresh', 'a/C0001.MP4@0 a/C0002.MP4@20 b/C0001.MP4@60', '111'],
  ['one card sorted into folders', 'best/C0002.MP4@5 rest/C0001.MP4@0 rest/C0003.MP4@9', '111'],
  ['a counter that rolls over', '100/IMG_9998.MOV@0 100/IMG_9999.MOV@5 101/IMG_0001.MOV@9', '111'],
  ['edits beside their originals', 'IMG_0001.MOV@0 IMG_E0001.MOV@0 cuts/IMG_0001-ride.MOV@0.1', '111'],
] as const)('cameras of one model, given %s', ([, files, cameras]) => {
  expect(camerasOf(card(files))).toBe(cameras);
});

test('files added later join their own camera, and another model never does', () => {
  const known = card('C0001.MP4@0 C0002.MP4@20');
  expect(camerasOf(card('C0003.MP4@40'), known)).toBe('K');
  expect(camerasOf(card('C0001.MP4@5 C0002.MP4@30'), known)).toBe('11');
  expect(camerasOf([{ model: 'iPhone', path: 'C0003.MP4', startMs: null, durationS: 0 }], known)).toBe('1');
});
