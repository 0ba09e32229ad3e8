import type { LetteringText, Size } from '@surf/core/studio';
import { place, type Placement, type Sample } from './placement';
import { TileMode, type SkCanvas, type SkFont, type SkiaApi, type SkTypeface } from './skia-types';
import { typeset, type Block, type Line } from './typeset';

/** The font has this one size and the canvas is scaled, so screen and export set the same shapes. */
const EM = 200;

const INKS = {
  light: { letters: '#FFFBF2', wash: '4, 22, 32' },
  dark: { letters: '#0B2530', wash: '255, 251, 242' },
};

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

export function planCaption(font: SkFont, text: LetteringText, picture: Size, sample: Sample): Caption {
  const block = typeset(text, picture, (line) =>
    font.getGlyphWidths(glyphsOf(font, line)).reduce((sum, width) => sum + width / EM, 0),
  );
  return { font, block, ...place(block, picture, sample) };
}

function drawWash(Skia: SkiaApi, canvas: SkCanvas, picture: Size, caption: Caption): void {
  const { edge, top, block, ink, wash } = caption;
  const fade = picture.height * 0.26;
  const [from, to] =
    edge === 'top'
      ? [top + block.height * 0.8, top + block.height + fade]
      : [top + block.height * 0.2, top - fade];
  // Eased at both ends, since a straight ramp shows its edges as bands.
  const colors = Array.from({ length: 13 }, (_, step) =>
    Skia.Color(`rgba(${INKS[ink].wash}, ${(wash * Math.cos((step * Math.PI) / 24) ** 2).toFixed(3)})`),
  );
  const shader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: from },
    { x: 0, y: to },
    colors,
    null,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  const [y, height] = edge === 'top' ? [0, to] : [to, picture.height - to];
  canvas.drawRect({ x: 0, y, width: picture.width, height }, paint);
  paint.dispose();
  shader.dispose();
}

export function drawCaption(Skia: SkiaApi, canvas: SkCanvas, picture: Size, caption: Caption): void {
  const { font, block, top, ink } = caption;
  if (caption.wash > 0.01) drawWash(Skia, canvas, picture, caption);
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

  // Rules carry the date out to the width of the name.
  const { size, width, baseline } = block.date;
  const inner = width / 2 + size * 1.1;
  const length = block.width / 2 - inner;
  if (length > size) {
    const rule = { y: top + baseline - size * 0.42, width: length, height: size * 0.1 };
    for (const x of [inner, -inner - length]) canvas.drawRect({ ...rule, x: picture.width / 2 + x }, paint);
  }
  paint.dispose();
}
