import type { Rect, Size } from './crops.ts';
import type { LetteringText } from './lettering.ts';

export const INKS = {
  light: { letters: '#FFFBF2', wash: '#041620' },
  dark: { letters: '#0B2530', wash: '#FFFBF2' },
};

export interface Line {
  text: string;
  size: number;
  /** Space between letters, in ems. */
  tracking: number;
  width: number;
  /** Below the top of the block. */
  baseline: number;
}

/** Centred lines, in the picture's pixels. */
export interface Block extends Size {
  title: Line[];
  date: Line;
}

/** The width of a text in ems, with no tracking. */
type Measure = (text: string) => number;

const SCRIPTS = {
  latin: { scale: 1, tracking: 0.11, ascent: 0.74, leading: 1.08 },
  ja: { scale: 1.3, tracking: 0.2, ascent: 0.84, leading: 1.22 },
};
const MAX_LINES = 3;
const MAX_WIDTH = 0.82;

/** Every way to part `words` into `count` lines. */
function partings(words: string[], count: number): string[][] {
  if (count === 1) return [[words.join('').trim()]];
  return words.slice(1).flatMap((_, cut) =>
    partings(words.slice(cut + 1), count - 1).map((rest) => [
      words
        .slice(0, cut + 1)
        .join('')
        .trim(),
      ...rest,
    ]),
  );
}

/** Latin names break at spaces and hyphens; Japanese ones at brackets, and where katakana meets kanji. */
const wordsOf = (title: string): string[] =>
  title.split(/(?<=[\s\-・])|(?=（)|(?<=[一-鿿])(?=[ァ-ー]{3})|(?<=[ァ-ー]{3})(?=[一-鿿]{2})/);

/** Sets the name as large as suits the picture, on as few lines as keep it large, with the date beneath. */
export function typeset(text: LetteringText, picture: Size, measure: Measure): Block {
  const { scale, tracking, ascent, leading } = SCRIPTS[/[぀-鿿]/.test(text.title) ? 'ja' : 'latin'];
  const ems = (line: string, spacing: number): number => measure(line) + spacing * ([...line].length - 1);
  const room = picture.width * MAX_WIDTH;
  const unit = Math.min(Math.sqrt(picture.width * picture.height), picture.height * 1.25);
  const words = wordsOf(text.title.toUpperCase());

  const choices = Array.from({ length: MAX_LINES }, (_, extra) => partings(words, extra + 1))
    .flat()
    .map((lines) => {
      const fitting = room / Math.max(...lines.map((line) => ems(line, tracking)));
      const size = Math.min((unit * 0.095 * scale) / lines.length ** 0.35, fitting);
      // A further line has to buy much larger letters; among equals, the evenest lines win.
      return { lines, size, merit: size / 1.35 ** lines.length + fitting * 1e-6 };
    });
  const { lines, size } = choices.reduce((best, choice) => (choice.merit > best.merit ? choice : best));

  const title = lines.map((line, row) => ({
    text: line,
    size,
    tracking,
    width: ems(line, tracking) * size,
    baseline: size * (ascent + row * leading),
  }));
  const [date, dateTracking] = [text.date.toUpperCase(), 0.3];
  const dateEms = ems(date, dateTracking);
  const dateSize = Math.min(unit * 0.024 * Math.sqrt(scale), (room * 0.7) / dateEms);
  const height = size * (2 * ascent - 0.74 + (lines.length - 1) * leading) + dateSize * 2.25;
  return {
    title,
    date: { text: date, size: dateSize, tracking: dateTracking, width: dateEms * dateSize, baseline: height },
    width: Math.max(dateEms * dateSize, ...title.map((line) => line.width)),
    height,
  };
}

/** The rules that carry the date out to the width of the name. They are placed from the middle of the block's top. */
export function dateRules(block: Block): Rect[] {
  const { size, width, baseline } = block.date;
  const inner = width / 2 + size * 1.1;
  const length = block.width / 2 - inner;
  const rule = { top: baseline - size * 0.42, width: length, height: size * 0.1 };
  return length > size ? [inner, -inner - length].map((left) => ({ ...rule, left })) : [];
}
