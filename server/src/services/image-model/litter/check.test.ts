import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  ground,
  HORIZON,
  LITTER,
  litterPhoto,
  photoOf,
  SAND,
  sceneryPhoto,
} from '../../../../test/photos.ts';
import { hasModel, MODELS, modelsDirFrom } from '../../models/index.ts';
import { checkLitter } from './check.ts';

const portrait = (skin) => () =>
  photoOf(
    `${ground('#5b7565')}<rect x="170" y="330" width="300" height="150" fill="#223"/><ellipse cx="320" cy="210" rx="95" ry="125" fill="${skin}"/>`,
  );

test.each([
  ['litter on sand', 'litter', litterPhoto],
  ['litter with the sea behind it', 'litter', () => photoOf(SAND + HORIZON + LITTER)],
  [
    'litter in a hand',
    'litter',
    () =>
      photoOf(`${ground('#666')}<rect x="240" y="180" width="130" height="300" fill="#d9a283"/>${LITTER}`),
  ],
  [
    'a photo at night',
    'dark',
    async () =>
      sharp(await litterPhoto())
        .linear(0.12)
        .toBuffer(),
  ],
  ['a covered lens', 'blank', () => photoOf(ground('#b44'), 4)],
  [
    'a photo out of focus',
    'blurred',
    async () =>
      sharp(await litterPhoto())
        .blur(12)
        .toBuffer(),
  ],
  ['a screenshot', 'screenshot', () => photoOf(ground('#fff') + LITTER, 0)],
  ['a light face', 'portrait', portrait('#e8b9a0')],
  ['a dark face', 'portrait', portrait('#6b4432')],
  ['an empty beach', 'scenery', sceneryPhoto],
  [
    'a room',
    'scenery',
    () =>
      photoOf(
        `${ground('#e4e4e0')}<rect y="360" width="640" height="120" fill="#555a60"/>
        <path d="M30 90h150v330H30zM400 220h220v200H400z" fill="#27343f"/><path d="M230 280h120v150H230z" fill="#2f6b4f"/>
        <path d="M50 130h110v60H50zM50 240h110v60H50zM430 250h60v140h-60zM530 250h60v140h-60z" fill="#b9c4cc"/>`,
      ),
  ],
  ['bare sand', 'no_litter', () => photoOf(SAND, 90)],
])('with no embedder, %s gives "%s"', async (_name, reason, photo) => {
  expect(await checkLitter(await photo(), import.meta.dirname)).toEqual({
    accepted: reason === 'litter',
    reason,
  });
});

const modelsDir = modelsDirFrom(process.env);

test.runIf(hasModel(modelsDir, MODELS.embedder))('with the embedder, the fitted weights decide', async () => {
  const sure = (bias) => ({ bias, weights: [] });
  expect(await checkLitter(await sceneryPhoto(), modelsDir)).toEqual({ accepted: false, reason: 'scenery' });
  expect(await checkLitter(await sceneryPhoto(), modelsDir, sure(1))).toMatchObject({ accepted: true });
  expect(await checkLitter(await litterPhoto(), modelsDir, sure(-1))).toMatchObject({ reason: 'no_litter' });
  expect(await checkLitter(await photoOf(ground('#b44'), 4), modelsDir, sure(1))).toMatchObject({
    reason: 'blank',
  });
});
