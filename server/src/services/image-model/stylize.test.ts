import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { ground, photoOf } from '../../../test/photos.ts';
import { decode } from './decode.ts';
import { setAcross, setDown } from './lettering/type.ts';
import { overlayOf } from './overlay.ts';
import { pixel } from './raster/plane.ts';
import { print } from './raster/press.ts';
import { disc } from './raster/shape.ts';
import { enlarged } from './scene/figure.ts';
import { riderOf } from './scene/rider.ts';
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
  scene = readScene(frame, frame);
});

test('the scene holds the skyline and the whole rider, pale shirt included, and not the foam', () => {
  const [{ box, zoom, body }, ...others] = scene.rider.figures;
  const inRider = (x, y) => pixel(body, (x - box.x) * zoom, (y - box.y) * zoom) > 0;
  expect(others).toEqual([]);
  expect(Math.abs(scene.sky.depth - 52)).toBeLessThan(6);
  expect([inRider(175, 101), inRider(175, 117), inRider(175, 135), inRider(40, 127)]).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

async function sceneOf(drawing) {
  const picture = await decode(sharp(await photoOf(drawing, 4)), size);
  return readScene(picture, picture);
}

test('a rock on the sand and dark water in the foam are nobody, and the sand is shore', async () => {
  const { rider, shore } = await sceneOf(
    `${ground('#17656b')}<rect y="150" width="640" height="110" fill="#f4f8f8"/>
    <ellipse cx="300" cy="215" rx="22" ry="40" fill="#17656b"/>
    <rect y="330" width="640" height="150" fill="#a8977c"/><ellipse cx="330" cy="400" rx="20" ry="14" fill="#6d6456"/>`,
  );
  expect(rider.figures).toEqual([]);
  expect([pixel(shore, 20, 95), pixel(shore, 20, 45), pixel(shore, 20, 10)]).toEqual([1, 0, 0]);
});

test('a distant rider is enlarged on the spot, at most three times, and a near one is not', () => {
  const { figures, span, centre } = scene.rider;
  expect(enlarged(figures, 2 * span)[0]).toMatchObject({ span: 2 * span, centre: { x: centre.x } });
  expect(enlarged(figures, 9 * span)[0].span).toBe(3 * span);
  expect(enlarged(figures, span / 2)[0].box).toEqual(figures[0].box);
});

test('the press keeps a shape sharp and true to size when it enlarges it', () => {
  const layout = { width: 40, height: 40 };
  const plate = { ink: '#000000', shape: disc(layout, { x: 20, y: 20 }, 15) };
  const { rgb } = print({ width: 400, height: 400 }, layout, { colour: '#ffffff', grain: 0 }, [plate]);
  const count = (isCounted) => rgb.filter(isCounted).length / 3;
  expect(count((value) => value < 128) / (Math.PI * 150 ** 2)).toBeCloseTo(1, 2);
  expect(count((value) => value > 0 && value < 255)).toBeLessThan(1.2 * Math.PI * 300);
});

test.each(Object.entries({ ukiyoE, midCentury, pastel, minimal, duotone }))(
  '%s is repeatable and keeps the rider',
  async (_name, style) => {
    const { picture, overlay } = style(scene, frame, lettering);
    expect(Buffer.compare(picture.rgb, style(scene, frame, lettering).picture.rgb)).toBe(0);
    const nobody = { ...scene, rider: riderOf([], frame, frame, (light) => light) };
    expect(Buffer.compare(picture.rgb, style(nobody, frame, lettering).picture.rgb)).not.toBe(0);
    expect(overlay).toMatch('<path');
    expect(overlay).not.toMatch(/<b>|NaN|Infinity/);
  },
);

test('a blank frame still gives a picture in every style', async () => {
  const blank = { width: 200, height: 120, rgb: new Uint8Array(200 * 120 * 3) };
  const empty = readScene(blank, blank);
  for (const style of [ukiyoE, midCentury, pastel, minimal, duotone])
    expect(style(empty, blank).picture.rgb.some((value) => value > 100)).toBe(true);
});

test('a long name is made smaller until it fits', () => {
  const setting = { size: 50, ink: '#000', weight: 'black', room: 300 };
  expect(setAcross('Kugenuma '.repeat(9), setting).length).toBeCloseTo(300);
  expect(setDown('鵠沼海岸'.repeat(9), setting).length).toBeCloseTo(300);
  expect(setAcross('Ōiso', setting).size).toBe(50);
});

test('lettering is cut to its ink and keeps its place at full size', async () => {
  const ink = '<rect x="20" y="30" width="50" height="10"/>';
  const { input, ...place } = await overlayOf(ink, size, { width: 840, height: 630 });
  expect({ ...place, ...(await sharp(input).metadata()) }).toMatchObject({
    left: 60,
    top: 90,
    width: 150,
    height: 30,
  });
});

test('the result is an upright JPEG at the size of the frame, and the same after an aborted drawing', async () => {
  const onItsSide = await sharp(ride).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
  const progress = [];
  const stop = new AbortController();
  const art = await stylize(onItsSide, 'duotone', lettering, { onProgress: (done) => progress.push(done) });
  expect(await sharp(art).metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
  expect(progress).toEqual([0.15, 0.5, 0.9]);

  const aborted = stylize(ride, 'pastel', undefined, {
    signal: stop.signal,
    onProgress: () => setImmediate(() => stop.abort()),
  });
  const again = stylize(onItsSide, 'duotone', lettering);
  await expect(aborted).rejects.toMatchObject({ name: 'AbortError' });
  expect(Buffer.compare(await again, art)).toBe(0);
});
