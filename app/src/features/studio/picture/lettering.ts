import {
  dateRules,
  INKS,
  typeset,
  type Block,
  type LetteringText,
  type Line,
  type Size,
} from '@surf/core/studio';
import { place, type Placement, type Sample, type Setting } from './placement';
import type { SkCanvas, SkFont, SkiaApi, SkTypeface } from './skia-types';

/** The font has this one size and the canvas is scaled, so screen and export set the same shapes. */
const EM = 200;

export interface Caption extends Placement {
  font: SkFont;
  block: Block;
}

export function letteringFont(Skia: SkiaApi, typeface: SkTypeface): SkFont {
  const font = Skia.Font(typeface, EM);
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  return font;
}

/** A letter that the font lacks loses its accent, or is left out, rather than printing as a box. */
function glyphsOf(font: SkFont, text: string): number[] {
  const known = (letters: string): number[] => font.getGlyphIDs(letters).filter((glyph) => glyph !== 0);
  return [...text].flatMap((letter) => known(letter)[0] ?? known(letter.normalize('NFKD')).slice(0, 1));
}

export function planCaption(
  font: SkFont,
  text: LetteringText,
  picture: Size,
  sample: Sample,
  now?: Setting,
): Caption {
  const block = typeset(text, picture, (line) =>
    font.getGlyphWidths(glyphsOf(font, line)).reduce((sum, width) => sum + width / EM, 0),
  );
  return { font, block, ...place(block, picture, sample, now) };
}

function drawWash(Skia: SkiaApi, canvas: SkCanvas, picture: Size, caption: Caption): void {
  const { edge, top, block, ink, wash } = caption;
  const fade = picture.height * 0.26;
  const [from, to] =
    edge === 'top'
      ? [top + block.height * 0.8, top + block.height + fade]
      : [top + block.height * 0.2, top - fade];
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setColor(Skia.Color(INKS[ink].wash));
  // One flat band for each level of opacity looks the same as a gradient, which is far slower to paint in software.
  const levels = Math.round(wash * 255);
  let start = edge === 'top' ? 0 : picture.height;
  for (let level = levels; level > 0; level--) {
    // Eased at both ends, since a straight ramp shows its edges.
    const end = from + ((to - from) * Math.acos(Math.sqrt((level - 0.5) / levels))) / (Math.PI / 2);
    paint.setAlphaf(level / 255);
    canvas.drawRect(
      { x: 0, y: Math.min(start, end), width: picture.width, height: Math.abs(end - start) },
      paint,
    );
    start = end;
  }
  paint.dispose();
}

export function drawCaption(Skia: SkiaApi, canvas: SkCanvas, picture: Size, caption: Caption): void {
  const { font, block, top, ink } = caption;
  drawWash(Skia, canvas, picture, caption);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(INKS[ink].letters));

  const drawLine = ({ text, size, tracking, width, baseline }: Line): void => {
    const glyphs = glyphsOf(font, text);
    let pen = 0;
    const positions = font.getGlyphWidths(glyphs).map((advance) => {
      const x = pen;
      pen += advance + tracking * EM;
      return Skia.Point(x, 0);
    });
    canvas.save();
    canvas.translate((picture.width - width) / 2, top + baseline);
    canvas.scale(size / EM, size / EM);
    canvas.drawGlyphs(glyphs, positions, 0, 0, font, paint);
    canvas.restore();
  };
  [...block.title, block.date].forEach(drawLine);

  for (const { left, top: below, ...size } of dateRules(block))
    canvas.drawRect({ ...size, x: picture.width / 2 + left, y: top + below }, paint);
  paint.dispose();
}
