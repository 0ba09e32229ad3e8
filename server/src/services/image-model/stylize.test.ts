import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { ground, photoOf } from '../../../test/photos.ts';
import { decode } from './decode.ts';
import { setAcross, setDown } from './lettering/type.ts';
import { readScene } from './scene/scene.ts';
import { duotone } from './styles/duotone.ts';
import { midCentury } from './styles/mid-century.ts';
import { minimal } from './styles/minimal.ts';
import { pastel } from './styles/pastel.ts';
import { ukiyoE } from './styles/ukiyo-e.ts';
import { stylize } from './stylize.ts';

const size = { width: 280, height: 210 };
const lettering = { title: '<b>Ōarai & 大洗サンビーチ</b>', date: '2027年1月6日', script: 'ja' };

let ride, frame, scene;
beforeAll(async () => {
  ride = await photoOf(
    `${ground('#2b8296')}<rect width="640" height="120" fill="#bcd9f0"/>
    <ellipse cx="90" cy="290" rx="170" ry="70" fill="#f4f8f8"/>
    <circle cx="400" cy="232" r="13" fill="#2a1712"/><rect x="384" y="245" width="32" height="45" fill="#f2efe6"/>
    <rect x="384" y="290" width="32" height="40" fill="#101014"/>`,
    4,
  );
  frame = await decode(sharp(ride), size);
  scene = readScene(frame);
});

test('the scene holds the skyline and the whole rider, pale shirt included, and not the foam', () => {
  const inRider = (x, y) => scene.rider.shape.data[y * size.width + x] > 0;
  expect(Math.abs(scene.sky.depth - 52)).toBeLessThan(6);
  expect([inRider(175, 101), inRider(175, 117), inRider(175, 135), inRider(40, 127)]).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test.each(Object.entries({ ukiyoE, midCentury, pastel, minimal, duotone }))(
  '%s is repeatable and keeps the rider',
  async (_name, style) => {
    const { picture, overlay } = style(scene, frame, lettering);
    expect(Buffer.compare(picture.rgb, style(scene, frame, lettering).picture.rgb)).toBe(0);
    const nobody = {
      ...scene,
      rider: { ...scene.rider, shape: { ...size, data: scene.tone.data.map(() => -12) } },
    };
    expect(Buffer.compare(picture.rgb, style(nobody, frame, lettering).picture.rgb)).not.toBe(0);
    expect(overlay).toMatch('<path');
    expect(overlay).not.toMatch(/<b>|NaN|Infinity/);
  },
);

test('a blank frame still gives a picture in every style', async () => {
  const blank = { width: 200, height: 120, rgb: new Uint8Array(200 * 120 * 3) };
  const empty = readScene(blank);
  for (const style of [ukiyoE, midCentury, pastel, minimal, duotone])
    expect(style(empty, blank).picture.rgb.some((value) => value > 100)).toBe(true);
});

test('a long name is made smaller until it fits', () => {
  const setting = { size: 50, ink: '#000', weight: 'black', room: 300 };
  expect(setAcross('Kugenuma '.repeat(9), setting).length).toBeCloseTo(300);
  expect(setDown('鵠沼海岸'.repeat(9), setting).length).toBeCloseTo(300);
  expect(setAcross('Ōiso', setting).size).toBe(50);
});

test('the result is an upright JPEG at the size of the frame, with progress on the way', async () => {
  const onItsSide = await sharp(ride).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
  const progress = [];
  const art = await stylize(onItsSide, 'duotone', lettering, { onProgress: (done) => progress.push(done) });
  expect(await sharp(art).metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
  expect(progress).toEqual([0.15, 0.5, 0.9]);
});

test('an abort ends the drawing', async () => {
  const stop = new AbortController();
  const drawing = stylize(ride, 'pastel', undefined, {
    signal: stop.signal,
    onProgress: () => setImmediate(() => stop.abort()),
  });
  await expect(drawing).rejects.toMatchObject({ name: 'AbortError' });
});
