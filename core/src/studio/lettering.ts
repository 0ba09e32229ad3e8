import { z } from 'zod';
import { localDay } from '../common/index.ts';
import { spotName, type Spot } from '../spots/index.ts';

export const letteringSchema = z.enum(['none', 'ja', 'latin']);
export type Lettering = z.infer<typeof letteringSchema>;

export interface LetteringText {
  script: Exclude<Lettering, 'none'>;
  /** The spot's name, without an alias in brackets. A spot with no Japanese name keeps its Latin one. */
  title: string;
  /** The day at the spot: `2026年11月1日` or `1 November 2026`. */
  date: string;
}

export function letteringText(
  spot: Pick<Spot, 'name' | 'nameJa' | 'timeZone'>,
  recordedStart: Date | string,
  script: Lettering,
): LetteringText | null {
  if (script === 'none') return null;
  const day = new Date(localDay(recordedStart, spot.timeZone));
  return {
    script,
    title: spotName(spot, script === 'ja' ? 'ja' : 'en').replace(/(?<=\S)\s*[(（][^(（]*[)）]$/, ''),
    date: day.toLocaleDateString(script === 'ja' ? 'ja-JP' : 'en-GB', { dateStyle: 'long', timeZone: 'UTC' }),
  };
}
