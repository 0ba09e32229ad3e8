import type { Locale } from '@surf/core/common';
import { useLocale } from './i18n';

type Time = Date | string;

/** Times take the spot's zone; without one they use the device's. */
export interface Format {
  yen(amountJpy: number): string;
  number(value: number, fractionDigits?: number): string;
  time(time: Time, timeZone?: string): string;
  day(time: Time, timeZone?: string): string;
  dayAndTime(time: Time, timeZone?: string): string;
  custom(time: Time, options: Intl.DateTimeFormatOptions): string;
  /** `1:05`, or `1:02:05` from an hour up. */
  length(seconds: number): string;
  bytes(bytes: number): string;
}

function createFormat(locale: Locale): Format {
  // Making an Intl formatter is slow, and lists ask for one in every row.
  const formatters = new Map<string, Intl.DateTimeFormat>();
  const custom = (time: Time, options: Intl.DateTimeFormatOptions): string => {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
    formatters.set(key, formatter);
    return formatter.format(new Date(time));
  };
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  const calendar = (time: Time): Intl.DateTimeFormatOptions => ({
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: new Date(time).getFullYear() === new Date().getFullYear() ? undefined : 'numeric',
  });
  // Japanese would give the full-width ￥, where the server's messages and the stores write ¥.
  const yen = new Intl.NumberFormat('en', { style: 'currency', currency: 'JPY' });
  const number = (value: number, maximumFractionDigits = 0): string =>
    value.toLocaleString(locale, { maximumFractionDigits });
  const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  return {
    custom,
    number,
    yen: (amountJpy) => yen.format(amountJpy),
    time: (time, timeZone) => custom(time, { ...clock, timeZone }),
    day: (time, timeZone) => custom(time, { ...calendar(time), timeZone }),
    dayAndTime: (time, timeZone) => custom(time, { ...calendar(time), ...clock, timeZone }),
    length(seconds) {
      const whole = Math.round(seconds);
      const minutes =
        whole < 3600 ? Math.floor(whole / 60) : `${Math.floor(whole / 3600)}:${twoDigits((whole / 60) % 60)}`;
      return `${minutes}:${twoDigits(whole % 60)}`;
    },
    bytes: (bytes) => (bytes < 1e9 ? `${number(bytes / 1e6, 1)} MB` : `${number(bytes / 1e9, 2)} GB`),
  };
}

const formats: Record<Locale, Format> = { en: createFormat('en'), ja: createFormat('ja') };
export const useFormat = (): Format => formats[useLocale()];
