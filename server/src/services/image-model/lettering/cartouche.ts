import type { LetteringText } from '@surf/core/studio';
import type { Scene } from '../scene/scene.ts';
import { box, centred, setAcross, setDown } from './type.ts';

const COLUMN_LETTERS = 12;

/** Breaks a long name between words, or else evenly. */
function columnsOf(name: string): string[] {
  const words = name.split(/\s+/).flatMap((word) => {
    const letters = [...word];
    const length = Math.ceil(letters.length / Math.ceil(letters.length / (COLUMN_LETTERS + 2)));
    return word.match(new RegExp(`.{1,${length || 1}}`, 'gu')) ?? [];
  });
  return words.reduce<string[]>((columns, word) => {
    const joined = `${columns.at(-1)} ${word}`;
    return columns.length > 0 && joined.length <= COLUMN_LETTERS
      ? columns.with(-1, joined)
      : [...columns, word];
  }, []);
}

/** A title slip in the top corner away from the rider, with the date beside it and a red seal below. */
export function cartouche(
  { width, height, rider }: Scene,
  { title: name, date, script }: LetteringText,
  ink: Record<'paper' | 'ochre' | 'key' | 'seal', string>,
): string {
  const unit = Math.min(width, height) / 100;
  const texts = columnsOf(name.toUpperCase());
  const setting = { ink: ink.key, weight: 'black', room: 0.46 * height } as const;
  const largest = Math.min(5.6 * unit, (22 * unit) / texts.length);
  const size = Math.min(largest, ...texts.map((text) => setDown(text, { ...setting, size: largest }).size));
  const columns = texts.map((text) => setDown(text, { ...setting, size }));
  const dateSetting = { ...setting, weight: 'medium', size: 2.2 * unit } as const;
  const day =
    script === 'ja' ? setDown(date, dateSetting) : setAcross(date, { ...dateSetting, tracking: 0.1 });

  const pad = 2.2 * unit;
  const [titleWidth, dateWidth] = [1.2 * size * columns.length + 1.4 * pad, 4.2 * unit];
  const tall = Math.max(day.length, ...columns.map((column) => column.length)) + 2 * pad;
  const top = 6 * unit;
  const left = rider.centre.x > 0.5 * width ? top : width - top - titleWidth - dateWidth;
  const titleLeft = left + dateWidth;
  const line = (weight: number): string => `stroke="${ink.key}" stroke-width="${weight * unit}"`;
  const seal = { x: titleLeft + titleWidth / 2, y: top + tall + 1.6 * unit, side: 6 * unit };
  return [
    box(left, top, dateWidth, day.length + 2 * pad, `fill="${ink.ochre}" ${line(0.18)}`),
    box(titleLeft, top, titleWidth, tall, `fill="${ink.paper}" ${line(0.32)}`),
    box(
      titleLeft + 0.6 * unit,
      top + 0.6 * unit,
      titleWidth - 1.2 * unit,
      tall - 1.2 * unit,
      `fill="none" ${line(0.1)}`,
    ),
    ...columns.map((column, index) => {
      // Japanese columns are read from the right.
      const place = script === 'ja' ? columns.length - 1 - index : index;
      const y = top + (columns.length > 1 ? pad : (tall - column.length) / 2);
      return column.at({ x: titleLeft + 0.7 * pad + 1.2 * size * (place + 0.5), y });
    }),
    script === 'ja'
      ? day.at({ x: left + dateWidth / 2, y: top + pad })
      : `<g transform="translate(${left + dateWidth / 2 - 0.36 * day.size} ${top + pad}) rotate(90)">${day.at({ x: 0, y: 0 })}</g>`,
    box(seal.x - seal.side / 2, seal.y, seal.side, seal.side, `rx="${0.7 * unit}" fill="${ink.seal}"`),
    centred(setAcross('波', { ink: ink.paper, weight: 'black', size: 0.74 * seal.side }), {
      x: seal.x,
      y: seal.y + 0.78 * seal.side,
    }),
  ].join('');
}
