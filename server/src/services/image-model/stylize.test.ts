import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { ground, photoOf } from '../../../test/photos.ts';
import { decode } from './decode.ts';
import { builtInModel } from './index.ts';
import { setAcross, setDown } from './lettering/type.ts';
import { overlayOf } from './overlay.ts';
import { pixel, planeOf } from './raster/plane.ts';
import { print } from './raster/press.ts';
import { disc } from './raster/shape.ts';
import { crouchAt } from './scene/body.ts';
import { boxAround } from '../poses/window.ts';
import { enlarged } from './scene/figure.ts';
import { riderOf } from './scene/rider.ts';
import { readScene } from './scene/scene.ts';
import { duotone } from './styles/duotone.ts';
import { midCentury } from './styles/mid-century.ts';
import { minimal } from './styles/minimal.ts';
import { pastel } from './styles/pastel.ts';
import { ukiyoE } from './styles/ukiyo-e.ts';

const size = { width: 280, height: 210 };
const lettering = { title: '<b>Ōarai & 大洗サンビーチ</b>', date: '2027年1月6日', script: 'ja' };

const { stylize } = builtInModel(import.meta.dirname);

/** What the pose model would say of a crouching rider at 175, 110, with a mask that holds only `masked`. */
function sighting(masked, sureness = 0.9) {
  const { sides } = crouchAt({ x: 175, y: 110 }, 80, 1);
  const points = Array.from({ length: 33 }, () => sides[0].ear);
  [7, 11, 13, 15, 19, 23, 25, 27, 31].forEach((left, joint) =>
    sides.forEach((side, offset) => (points[left + offset] = Object.values(side)[joint])),
  );
  const window = { x: 128, y: 128, side: 256, angle: 0 };
  const mask = planeOf({ width: 256, height: 256 }, (_, x, y) => (masked(x, y) ? 9 : -9));
  const box = boxAround(points);
  const looks = [{ points, box, sureness, window, mask, next: window }];
  return { box, looks, boards: [], isTracked: true, sides };
}
const holds = ({ box, zoom }, shape, { x, y }) => pixel(shape, (x - box.x) * zoom, (y - box.y) * zoom) > 0;

let ride, frame, scene;
beforeAll(async () => {
  ride = await photoOf(
    `${ground('#2b8296')}<rect width="640" height="120" fill="#bcd9f0"/>
    <ellipse cx="90" cy="290" rx="170" ry="70" fill="#f4f8f8"/>`,
    4,
  );
  frame = await decode(sharp(ride), size);
  scene = readScene(frame, frame, [sighting(() => false)], 1);
});

test('a near rider gets back the legs that the mask lost, sheds far spray, and stands on a board', () => {
  const person = sighting((x, y) => Math.hypot(x - 180, y - 95) < 12 || Math.hypot(x - 130, y - 60) < 10);
  const { rider, sky } = readScene(frame, frame, [person], 4);
  const [figure] = rider.figures;
  expect(Math.abs(sky.depth - 52)).toBeLessThan(6);
  for (const { knee, ankle, toe } of person.sides) {
    expect([knee, ankle].map((joint) => holds(figure, figure.body, joint))).toEqual([true, true]);
    expect(holds(figure, figure.board, { x: toe.x, y: toe.y - 1 })).toBe(true);
  }
  expect(holds(figure, figure.body, { x: 130, y: 60 })).toBe(false);
});

test.each([0.9, 0.1])(
  'a distant rider is a figure and not the mask’s blot, at a sureness of %s',
  (sureness) => {
    const [figure] = readScene(frame, frame, [sighting(() => true, sureness)], 0.3).rider.figures;
    const area = figure.body.data.filter((depth) => depth > 0).length / (figure.span * figure.zoom) ** 2;
    expect(area).toBeGreaterThan(0.1);
    expect(area).toBeLessThan(0.35);
    expect(figure.board.data.some((depth) => depth > 0)).toBe(true);
  },
);

test('sand is shore', async () => {
  const beach = `${ground('#17656b')}<rect y="150" width="640" height="110" fill="#f4f8f8"/>
    <rect y="330" width="640" height="150" fill="#a8977c"/>`;
  const picture = await decode(sharp(await photoOf(beach, 4)), size);
  const { shore } = readScene(picture, picture, [], 1);
  expect([pixel(shore, 20, 95), pixel(shore, 20, 45), pixel(shore, 20, 10)]).toEqual([1, 0, 0]);
});

test('with no detector, the pose model finds the rider who was tapped, of two', async () => {
  const person = (x) => {
    const { sides } = crouchAt({ x, y: 260 }, 170, 1);
    const line = (width, colour, ...joints) =>
      `<polyline points="${joints.map((joint) => `${joint.x},${joint.y}`).join(' ')}" stroke="${colour}"
        stroke-width="${width}" fill="none" stroke-linecap="round" stroke-linejoin="round"/>`;
    const limbs = sides.map(
      ({ ear, shoulder, elbow, wrist, hip, knee, ankle, toe }) =>
        line(24, '#16161c', shoulder, hip) +
        line(16, '#16161c', hip, knee, ankle) +
        line(11, '#16161c', shoulder, elbow, wrist) +
        line(8, '#d9a283', ankle, toe) +
        line(24, '#d9a283', ear, ear),
    );
    return limbs.join('');
  };
  const two = await photoOf(ground('#7fb6c6') + person(170) + person(470), 4);
  const rider = { x: 470 / 640, y: 260 / 480 };
  const preview = await stylize(two, 'ukiyo-e', undefined, { rider, previewSide: 320 });
  const { data, info } = await sharp(preview).raw().toBuffer({ resolveWithObject: true });
  // Only a figure has a board, and only a board is ochre.
  const ochre = [];
  for (let i = 0; i < data.length; i += 3)
    if (data[i] > 200 && data[i] - data[i + 2] > 70) ochre.push(((i / 3) % info.width) / info.width);
  expect(info).toMatchObject({ width: 320, height: 240 });
  expect(ochre.length).toBeGreaterThan(100);
  expect(Math.min(...ochre)).toBeGreaterThan(0.5);
});

test('a distant rider is enlarged on the spot, at most four times, and a near one is not', () => {
  const { figures, span, centre } = scene.rider;
  expect(enlarged(figures, 2 * span)[0]).toMatchObject({ span: 2 * span, centre: { x: centre.x } });
  expect(enlarged(figures, 9 * span)[0].span).toBe(4 * span);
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
    const nobody = { ...scene, rider: riderOf([], frame) };
    expect(Buffer.compare(picture.rgb, style(nobody, frame, lettering).picture.rgb)).not.toBe(0);
    expect(overlay).toMatch('<path');
    expect(overlay).not.toMatch(/<b>|NaN|Infinity/);
  },
);

test('a blank frame still gives a picture in every style', async () => {
  const blank = { width: 200, height: 120, rgb: new Uint8Array(200 * 120 * 3) };
  const empty = readScene(blank, blank, [], 1);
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

test('the result is an upright JPEG that fills A3, and the same after an aborted drawing', async () => {
  const onItsSide = await sharp(ride).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
  const progress = [];
  const stop = new AbortController();
  const art = await stylize(onItsSide, 'duotone', lettering, { onProgress: (done) => progress.push(done) });
  expect(await sharp(art).metadata()).toMatchObject({ format: 'jpeg', width: 2481, height: 1861 });
  expect(progress).toEqual([0.15, 0.5, 0.9]);

  const aborted = stylize(ride, 'pastel', undefined, {
    signal: stop.signal,
    onProgress: () => setImmediate(() => stop.abort()),
  });
  const again = stylize(onItsSide, 'duotone', lettering);
  await expect(aborted).rejects.toMatchObject({ name: 'AbortError' });
  expect(Buffer.compare(await again, art)).toBe(0);
});
