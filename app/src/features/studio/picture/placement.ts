import type { Size } from '@surf/core/studio';

/** A small copy of the finished picture, as RGBA bytes. */
export interface Sample extends Size {
  pixels: ArrayLike<number>;
}

export interface Placement {
  edge: 'top' | 'bottom';
  /** Of the block, in the picture's pixels. */
  top: number;
  ink: 'light' | 'dark';
  /** The opacity of the wash behind the letters, in the ink's opposite. */
  wash: number;
}

/** Where the lettering is now. It stays unless another place is clearly better, or it would flicker between frames. */
export type Setting = Pick<Placement, 'edge' | 'ink'>;
const RELUCTANCE = 0.12;

/** The brightest grey behind light ink, and the darkest behind dark ink, that keep a contrast above 4. */
const LIMITS = { light: 0.46, dark: 0.56 };
const WASH_GREYS = { light: 0.08, dark: 0.98 };

function brightnesses({ pixels, width, height }: Sample, area: [number, number, number, number]): number[] {
  const [left, top, right, bottom] = area;
  const values: number[] = [];
  for (let y = Math.floor(top * height); y < Math.min(height, bottom * height); y++) {
    for (let x = Math.floor(left * width); x < Math.min(width, right * width); x++) {
      const light = (channel: number): number => ((pixels[(y * width + x) * 4 + channel] ?? 0) / 255) ** 2.2;
      values.push((0.2126 * light(0) + 0.7152 * light(1) + 0.0722 * light(2)) ** (1 / 2.2));
    }
  }
  return values.sort((a, b) => a - b);
}

/** Chooses the edge and the ink that need the least wash and cover the least detail. */
export function place(block: Size, picture: Size, sample: Sample, now?: Setting): Placement {
  const margin = Math.max(picture.height * 0.075, Math.min(picture.width, picture.height) * 0.09);
  const side = (1 - block.width / picture.width) / 2;
  const options = (['bottom', 'top'] as const).flatMap((edge) => {
    const top = edge === 'top' ? margin : picture.height - margin - block.height;
    const behind = brightnesses(sample, [
      side,
      top / picture.height,
      1 - side,
      (top + block.height) / picture.height,
    ]);
    const at = (share: number): number => behind[Math.floor((behind.length - 1) * share)] ?? 0.5;
    const washes = {
      light: at(0.9) > LIMITS.light ? (at(0.9) - LIMITS.light) / (at(0.9) - WASH_GREYS.light) : 0,
      dark: at(0.1) < LIMITS.dark ? (LIMITS.dark - at(0.1)) / (WASH_GREYS.dark - at(0.1)) : 0,
    };
    return (['light', 'dark'] as const).map((ink) => ({
      placement: { edge, top, ink, wash: washes[ink] },
      // A pale wash reads as fog, where a dark one reads as depth.
      cost:
        washes[ink] * (ink === 'dark' ? 1.6 : 1) +
        (at(0.99) - at(0.01)) * 0.6 -
        (edge === now?.edge && ink === now.ink ? RELUCTANCE : 0),
    }));
  });
  return options.reduce((best, option) => (option.cost < best.cost ? option : best)).placement;
}
