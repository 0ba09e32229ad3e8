import { at, filled, planeOf, type Plane } from '../raster/plane.ts';
import { cut, eachArea, grow, overlap, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { warmth, type Scene } from './scene.ts';

/** Land must come within this many pixels of the skyline. */
const FOOT = 30;

function rowMedians({ width, height, data }: Plane): Float32Array {
  const samples = new Float32Array(width >> 3);
  return Float32Array.from(
    { length: height },
    (_, y) => samples.map((_value, x) => data[y * width + 8 * x] ?? 0).sort()[samples.length >> 1] ?? 0,
  );
}

/** What stands in the sky: clouds, and land, which is darker than the sky beside it, has a crisp ridge and reaches down to the skyline. */
export function skylineForms(scene: Scene): { clouds: Shape; land: Shape } {
  const sky = scene.sky.shape;
  const light = blur(scene.lab[0], 2);
  // Low hills can fill a whole row, so the rows a little higher count as sky too.
  const beside = rowMedians(light).map((own, y, rows) => Math.max(own, rows[y - FOOT] ?? 0));
  const dark = planeOf(scene, (i, _x, y) => Number(at(sky, i) > 0 && at(light, i) < (beside[y] ?? 0) - 0.13));
  const standing = filled(dark);
  const { width } = scene;
  const warm = warmth(scene);
  const isLand = (pixels: Int32Array): boolean => {
    const ridge = pixels.filter((i) => at(dark, i - width) === 0);
    const crisp = ridge.filter(
      (i) => at(light, i - 4 * width) - at(light, i + 4 * width) > 0.08 && at(warm, i + 4 * width) < 0.06,
    );
    return (
      crisp.length > 0.5 * ridge.length &&
      pixels.some((i) => at(sky, i) < FOOT) &&
      pixels.some((i) => at(sky, i) > FOOT)
    );
  };
  eachArea(dark, (pixels, isDark) => {
    if (isDark && isLand(pixels)) for (const i of pixels) standing.data[i] = 1;
  });
  const [soft, around] = [blur(light, 4), blur(light, 60)];
  const clouds = cut(scene, (i) => at(soft, i) > at(around, i) + 0.045 && at(sky, i) > 30, {
    speck: 1000,
    rounding: 4,
  });
  return {
    clouds: overlap(sky, clouds),
    land: overlap(
      grow(sky, 2),
      cut(scene, (i) => at(standing, i) > 0 && at(scene.rider.focus, i) < 0.5, { speck: 300, rounding: 1.5 }),
    ),
  };
}
