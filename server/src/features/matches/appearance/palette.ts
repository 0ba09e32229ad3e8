import type { KitColour } from '@surf/core/matches';

/** Lightness from 0 to 255, and the blue and red differences about 0, as in video. */
export type Colour = [y: number, blue: number, red: number];

export function toColour(r: number, g: number, b: number): Colour {
  const y = 0.299 * r + 0.587 * g + 0.114 * b;
  return [y, 0.564 * (b - y), 0.713 * (r - y)];
}

const GREYS: [KitColour, y: number][] = [
  ['black', 35],
  ['black', 80],
  ['grey', 140],
  ['white', 205],
];
/** By their angle in degrees from the blue difference towards the red. */
const HUES: [KitColour, angle: number][] = [
  ['purple', 25],
  ['pink', 72],
  ['red', 107],
  ['orange', 138],
  ['yellow', 166],
  ['green', 205],
  ['green', 250],
  ['blue', 295],
  ['blue', 335],
];
/** Haze and the sky tint a black wetsuit, so a hue begins only above the first of these. */
const CHROMA = { grey: 11, muted: 24, vivid: 62 };

/** The greys, then each hue muted and vivid. */
export const SHADES = GREYS.length + 2 * HUES.length;

const ramp = (value: number, from: number, to: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));

/** Shares a pixel's weight among the shades around its colour, so that a small change of light changes little. */
export function addShades(shades: Float64Array, [y, blue, red]: Colour, weight: number): void {
  const add = (index: number, share: number): void => {
    shades[index] = (shades[index] ?? 0) + weight * share;
  };
  const chroma = Math.hypot(blue, red);
  const coloured = ramp(chroma, CHROMA.grey, CHROMA.muted);
  const darker = Math.min(
    GREYS.length - 2,
    GREYS.findLastIndex(([, level], index) => !index || level <= y),
  );
  const lighter = ramp(y, GREYS[darker]?.[1] ?? 0, GREYS[darker + 1]?.[1] ?? 0);
  add(darker, (1 - coloured) * (1 - lighter));
  add(darker + 1, (1 - coloured) * lighter);
  if (coloured === 0) return;

  const first = HUES[0]?.[1] ?? 0;
  const angle = first + (((Math.atan2(red, blue) * 180) / Math.PI + 720 - first) % 360);
  const before = HUES.findLastIndex(([, at]) => at <= angle);
  const turned = ramp(angle, HUES[before]?.[1] ?? 0, HUES[before + 1]?.[1] ?? first + 360);
  const vivid = ramp(chroma, CHROMA.muted, CHROMA.vivid);
  for (const [hue, share] of [
    [before, 1 - turned],
    [(before + 1) % HUES.length, turned],
  ] as const) {
    add(GREYS.length + 2 * hue, coloured * share * (1 - vivid));
    add(GREYS.length + 2 * hue + 1, coloured * share * vivid);
  }
}

/** The one or two colours that fill most of something. On a body, muted red and orange are taken for skin. */
export function nameColours(shades: Float64Array, on: 'body' | 'board'): KitColour[] {
  const isSkin = (name: KitColour): boolean => on === 'body' && (name === 'red' || name === 'orange');
  const names = [
    ...GREYS.map(([name]) => name),
    ...HUES.flatMap(([name]) => [isSkin(name) ? null : name, name]),
  ];
  const shares = new Map<KitColour, number>();
  for (const [index, name] of names.entries())
    if (name) shares.set(name, (shares.get(name) ?? 0) + (shades[index] ?? 0));
  const total = shades.reduce((a, b) => a + b);
  // Edges and spray blend into grey, so it needs more.
  const isEnough = ([name, share]: [KitColour, number]): boolean =>
    share > total * (name === 'grey' ? 0.45 : 0.22);
  return [...shares]
    .filter(isEnough)
    .sort((a, b) => b[1] - a[1])
    .slice(0, 2)
    .map(([name]) => name);
}
