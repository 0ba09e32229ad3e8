import { z } from 'zod';
import type { Locale, Localized } from '../common/index.ts';

const KNOTS_PER_MS = 1.944;

export const windUnitSchema = z.enum(['m/s', 'kt']);
export type WindUnit = z.infer<typeof windUnitSchema>;

/** Japan's forecasts give the wind in m/s. */
export const windUnitFor = (chosen: WindUnit | null | undefined, locale: Locale): WindUnit =>
  chosen ?? (locale === 'ja' ? 'm/s' : 'kt');

export const toKnots = (metresPerS: number): number => Math.round(metresPerS * KNOTS_PER_MS * 10) / 10;
/** In whole units, as it is shown. */
export const windIn = (unit: WindUnit, knots: number): number =>
  Math.round(unit === 'kt' ? knots : knots / KNOTS_PER_MS);
export const wholeKnots = (unit: WindUnit, speed: number): number =>
  Math.round(unit === 'kt' ? speed : speed * KNOTS_PER_MS);

export type ShoreWind = 'offshore' | 'cross' | 'onshore';

/** A wind from within 60° of the way the beach faces blows onshore, and one from within 60° of the land offshore. */
export function shoreWind(windFromDeg: number | null, facesDeg: number | null | undefined): ShoreWind | null {
  if (windFromDeg === null || typeof facesDeg !== 'number') return null;
  const apart = Math.abs(((windFromDeg - facesDeg + 540) % 360) - 180);
  return apart < 60 ? 'onshore' : apart > 120 ? 'offshore' : 'cross';
}

export const shoreWindNames: Record<ShoreWind, Localized> = {
  offshore: { en: 'Offshore', ja: 'オフショア' },
  cross: { en: 'Cross-shore', ja: 'サイド' },
  onshore: { en: 'Onshore', ja: 'オンショア' },
};
