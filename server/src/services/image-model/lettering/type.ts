import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import type { Point } from '../raster/plane.ts';

const FILES = { medium: '500Medium', heavy: '800ExtraBold', black: '900Black' };
type Weight = keyof typeof FILES;

const fonts = new Map<Weight, Font>();

function fontOf(weight: Weight): Font {
  const file = `@expo-google-fonts/noto-sans-jp/${FILES[weight]}/NotoSansJP_${FILES[weight]}.ttf`;
  const font = fonts.get(weight) ?? (openSync(createRequire(import.meta.url).resolve(file)) as Font);
  fonts.set(weight, font);
  return font;
}

export interface Setting {
  size: number;
  ink: string;
  weight: Weight;
  /** Space between letters, in ems. */
  tracking?: number;
  /** The type is made smaller until it is no longer than this. */
  room?: number;
}

/** Text as outlines, so that no font of the system is needed and no text reaches the SVG. */
export interface Line {
  length: number;
  size: number;
  at(place: Point): string;
}

function lineOf(outlines: string, ems: number, { size, ink, weight, room = Infinity }: Setting): Line {
  const fitted = Math.min(size, room / Math.max(ems, 1));
  const scale = fitted / fontOf(weight).unitsPerEm;
  return {
    length: ems * fitted,
    size: fitted,
    at: ({ x, y }) =>
      `<g fill="${ink}" transform="translate(${x} ${y}) scale(${scale} ${-scale})">${outlines}</g>`,
  };
}

/** Letters that the font lacks lose their accents, or else are left out. */
const printable = (text: string, font: Font): string[] =>
  [...text.normalize('NFC')]
    .flatMap((letter) =>
      font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0)
        ? [letter]
        : [...letter.normalize('NFD')].slice(0, 1),
    )
    .filter((letter) => font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0));

/** Placed by the left end of its baseline. */
export function setAcross(text: string, setting: Setting): Line {
  const font = fontOf(setting.weight);
  const gap = (setting.tracking ?? 0) * font.unitsPerEm;
  const { glyphs, positions } = font.layout(printable(text, font).join(''));
  let pen = 0;
  const outlines = glyphs.map((glyph, index) => {
    const outline = `<path transform="translate(${pen})" d="${glyph.path.toSVG()}"/>`;
    pen += (positions[index]?.xAdvance ?? 0) + gap;
    return outline;
  });
  return lineOf(outlines.join(''), Math.max(0, pen - gap) / font.unitsPerEm, setting);
}

/** Upright letters from top to bottom, placed by the middle of the top edge. */
export function setDown(text: string, setting: Setting): Line {
  const font = fontOf(setting.weight);
  const em = font.unitsPerEm;
  let pen = 0;
  const outlines = printable(text, font).flatMap((letter) =>
    // `vert` turns the long vowel mark and brackets.
    font.layout(letter.replace('-', '・'), ['vert']).glyphs.map((glyph) => {
      pen += em * (letter === ' ' ? 0.4 : letter < '\u3000' ? 0.92 : 1.08);
      return `<path transform="translate(${-glyph.advanceWidth / 2} ${(letter < '\u3000' ? 0.08 : 0.16) * em - pen})" d="${glyph.path.toSVG()}"/>`;
    }),
  );
  return lineOf(outlines.join(''), pen / em, setting);
}

export const centred = (line: Line, { x, y }: Point): string => line.at({ x: x - line.length / 2, y });

export const box = (x: number, y: number, width: number, height: number, paint: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${paint}/>`;
