import type { LetteringText } from '@surf/core/studio';
import type { Point } from '../raster/plane.ts';
import { centred, setAcross, type Setting } from './type.ts';

/** The name over the date, centred on bare paper. */
export function caption({ title: name, date }: LetteringText, setting: Setting & Point): string {
  const { x, y, size } = setting;
  return (
    centred(setAcross(name.toUpperCase(), setting), { x, y }) +
    centred(setAcross(date, { ...setting, size: 0.52 * size }), { x, y: y + 1.1 * size })
  );
}
