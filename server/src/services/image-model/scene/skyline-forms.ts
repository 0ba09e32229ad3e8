import { eachChannel, warmthAt } from '../raster/colour.ts';
import { at, filled, planeOf, type Plane } from '../raster/plane.ts';
import { cut, eachArea, grow, overlap, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import type { Scene } from './scene.ts';

/** Land must come within this many pixels of the skyline. */
const FOOT = 30;

function rowMedians({ width, height, data }: Plane): Float32Array {
  const samples = new Float32Array(width >> 3);
  return Float32Array.from(
    { length: height },
    (_, y) => samples.map((_value, x) => data[y * width + 8 * x] ?? 0).sort()[samples.length >> 1] ?? 0,
  );
}

/**
 * What stands in the sky: clouds, and land, which is darker than the sky beside it, has a crisp ridge and reaches
 * down to the skyline. All are cut to the rows that hold any sky.
 */
export function skylineForms(scene: Scene): Record<'sky' | 'clouds' | 'land', Shape> {
  const { width } = scene;
  const lowest = Math.floor(scene.sky.shape.data.findLastIndex((depth) => depth > 0) / width);
  const height = Math.min(scene.height, lowest + 8);
  const top = ({ data }: Plane): Plane => ({ width, height, data: data.subarray(0, width * height) });
  const [sky, lab] = [top(scene.sky.shape), eachChannel(scene.lab, top)];
  const light = blur(lab[0], 1.4);
  // Low hills can fill a whole row, so the rows a little higher count as sky too.
  const beside = rowMedians(light).map((own, y, rows) => Math.max(own, rows[y - FOOT] ?? 0));
  const dark = planeOf(sky, (i, _x, y) => Number(at(sky, i) > 0 && at(light, i) < (beside[y] ?? 0) - 0.13));
  // A skyline that climbs is the crest of a wave, and what is dark over it is water.
  const isLevel = lowest < scene.sky.depth + 50;
  const standing = filled(dark);
  const isLand = (pixels: Int32Array): boolean => {
    const ridge = pixels.filter((i) => at(dark, i - width) === 0);
    const crisp = ridge.filter(
      (i) =>
        at(light, i - 4 * width) - at(light, i + 4 * width) > 0.08 && warmthAt(lab, i + 4 * width) < 0.06,
    );
    return crisp.length > 0.5 * ridge.length;
  };
  eachArea(dark, (pixels, isDark) => {
    if (
      !isDark ||
      !isLevel ||
      !pixels.some((i) => at(sky, i) < FOOT) ||
      !pixels.some((i) => at(sky, i) > FOOT)
    )
      return;
    // No cloud is as black as a pier against the light.
    const land = isLand(pixels) ? pixels : pixels.filter((i) => at(light, i) < 0.4 && at(sky, i) < 6 * FOOT);
    for (const i of land) standing.data[i] = 1;
  });
  // Land and water are left out of the mean, or the sky beside them would pass for cloud.
  const open = planeOf(sky, (i, _x, y) =>
    at(sky, i) > 0 ? Math.max(at(light, i), (beside[y] ?? 0) - 0.08) : (beside[y - FOOT] ?? 0),
  );
  const [soft, around] = [blur(light, 5), blur(open, 60)];
  const clouds = cut(sky, (i) => at(soft, i) > at(around, i) + 0.045 && at(sky, i) > 30, {
    speck: 3600,
    rounding: 5,
  });
  const land = cut(sky, (i) => at(standing, i) > 0 && at(scene.rider.focus, i) < 0.3, {
    speck: 80,
    rounding: 1,
  });
  return { sky, clouds: overlap(sky, clouds), land: overlap(grow(sky, 2), land) };
}
