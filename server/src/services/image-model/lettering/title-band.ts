import type { LetteringText } from '@surf/core/studio';
import type { Size } from '../raster/plane.ts';
import { box, centred, setAcross } from './type.ts';

export const bandHeight = ({ width, height }: Size, lettering?: LetteringText): number =>
  Math.min(width, height) * (lettering ? 0.175 : 0.045);

/** The band at a poster's foot. With no lettering it is only stripes of the inks. */
export function titleBand(
  { width, height }: Size,
  lettering: LetteringText | undefined,
  ink: Record<'paper' | 'gold' | 'red' | 'navy', string>,
  margin: number,
): string {
  const unit = Math.min(width, height) / 100;
  const tall = bandHeight({ width, height }, lettering);
  const top = height - margin - tall;
  const stripe = (from: number, thick: number, colour: string, slip = 0): string =>
    box(margin + slip, top + from, width - 2 * margin, thick, `fill="${colour}"`);
  const band = [
    box(0, top - 0.8 * unit, width, tall + 1.6 * unit, `fill="${ink.paper}"`),
    stripe(0, 1.1 * unit, ink.gold, -2.5),
    stripe(1.1 * unit, 1.1 * unit, ink.red, 2.5),
    stripe(2.2 * unit, tall - 2.2 * unit, ink.navy),
  ].join('');
  if (!lettering) return band;

  const setting = {
    weight: 'black',
    size: 9.2 * unit,
    tracking: 0.1,
    room: width - 2 * margin - 10 * unit,
  } as const;
  const name = (colour: string): ReturnType<typeof setAcross> =>
    setAcross(lettering.title.toUpperCase(), { ...setting, ink: colour });
  const { size } = name(ink.red);
  const place = { x: width / 2, y: top + 8.2 * unit + 0.38 * size };
  const date = setAcross(lettering.date.toUpperCase(), {
    ...setting,
    size: 2.4 * unit,
    tracking: 0.35,
    ink: ink.gold,
  });
  return [
    band,
    centred(name(ink.red), { x: place.x + 0.045 * size, y: place.y + 0.045 * size }),
    centred(name(ink.paper), place),
    centred(date, { x: place.x, y: top + 15.9 * unit }),
  ].join('');
}
