import { warmthAt } from '../raster/colour.ts';
import { at, mix, planeOf, quantile, resize, sortedValues, type Plane } from '../raster/plane.ts';
import { cut, outside, overlap, without, type Shape } from '../raster/shape.ts';
import type { Scene } from '../scene/scene.ts';

/** Sand and rock in three tones. */
export interface Shore extends Record<'all' | 'shaded' | 'dark', Shape> {
  /** Wet sand that mirrors a sunset. */
  isWet: boolean;
}

/** Splits what lies under the skyline. */
export function seaAndShore(scene: Scene, forms: Plane): { sea: Shape; shore?: Shore } {
  const ground = outside(scene.sky.shape);
  if (!scene.shore.data.includes(1)) return { sea: ground };
  const sandy = resize(scene.shore, scene);
  const all = overlap(
    ground,
    cut(scene, (i) => at(sandy, i) > 0.3, { speck: 3000, rounding: 3 }),
  );
  const isAshore = (i: number): boolean => at(all, i) > 0;
  const tones = sortedValues(forms, isAshore);
  // The least step keeps plain sand plain.
  const darkerThan = (share: number, step: number): Shape => {
    const level = Math.min(quantile(tones, share), mix(quantile(tones, 0.8), 0, step));
    return overlap(
      all,
      cut(scene, (i) => at(forms, i) < level, { speck: 120, rounding: 1.5 }),
    );
  };
  const warm = sortedValues(
    planeOf(scene, (i) => warmthAt(scene.lab, i)),
    isAshore,
  );
  return {
    sea: without(ground, all),
    shore: {
      all,
      shaded: darkerThan(0.5, 0.2),
      dark: darkerThan(0.2, 0.55),
      isWet: quantile(warm, 0.5) > 0.06,
    },
  };
}
