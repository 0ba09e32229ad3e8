import { shoreWind, shoreWindNames, waveSize, windIn, type ForecastHour } from '@surf/core/forecasts';
import { useLocale, useStrings } from '@/platform/i18n';
import { strings } from './strings';
import { useWindUnit } from './wind-unit';

type Wind = Pick<ForecastHour, 'windKt' | 'windFromDeg'> & Partial<Pick<ForecastHour, 'airC' | 'waveM'>>;

/** `Waist · 8 kt from N · Offshore · 21°C`, with whichever parts are known. */
export function useHourWords(facesDeg: number | null | undefined): (hour: Wind) => string {
  const [t, locale, unit] = [useStrings(strings), useLocale(), useWindUnit()];
  return ({ windKt, windFromDeg, airC, waveM }) => {
    const speed = `${windIn(unit, windKt)} ${unit}`;
    const shore = shoreWind(windFromDeg, facesDeg);
    return [
      typeof waveM === 'number' && waveSize(waveM)[locale],
      windFromDeg === null ? speed : t.wind(speed, t.from(windFromDeg)),
      shore && shoreWindNames[shore][locale],
      typeof airC === 'number' && `${Math.round(airC)}°C`,
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
