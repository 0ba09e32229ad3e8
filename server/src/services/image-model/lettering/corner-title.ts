import type { LetteringText } from '@surf/core/studio';
import type { Scene } from '../scene/scene.ts';
import { box, setAcross } from './type.ts';

/** Solid blocks of the two inks at the left edge, as on a record sleeve, so that any picture can lie behind. */
export function cornerTitle(
  { width, height, rider }: Scene,
  lettering: LetteringText,
  ink: Record<'paper' | 'apricot' | 'indigo', string>,
  margin: number,
): string {
  const unit = Math.min(width, height) / 100;
  const indent = margin + 4 * unit;
  const setting = { weight: 'black', room: 0.8 * width - indent } as const;
  const name = setAcross(lettering.title.toUpperCase(), {
    ...setting,
    size: 8.5 * unit,
    tracking: 0.02,
    ink: ink.paper,
  });
  const date = setAcross(lettering.date.toUpperCase(), {
    ...setting,
    size: 2.8 * unit,
    tracking: 0.2,
    ink: ink.indigo,
  });
  const [nameTall, dateTall] = [1.42 * name.size, 5 * unit];
  const top = rider.centre.y > 0.62 * height ? indent : height - indent - nameTall - dateTall;
  return [
    box(margin, top, indent - margin + name.length + 3 * unit, nameTall, `fill="${ink.indigo}"`),
    name.at({ x: indent, y: top + 1.09 * name.size }),
    box(margin, top + nameTall, indent - margin + date.length + 3 * unit, dateTall, `fill="${ink.apricot}"`),
    date.at({ x: indent, y: top + nameTall + 3.55 * unit }),
  ].join('');
}
