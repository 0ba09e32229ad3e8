import { DAY_MS, fromWallClock } from '@surf/core/common';
// The package's index takes a second to load.
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

const plain = (text: string): string =>
  text.normalize('NFKC').replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();

/** A measurement under 1,000 or a coordinate, so a comma can only be a decimal mark. Its `unit` may follow it. */
export const decimalCell = (min: number, max: number, unit = /$/): z.ZodType<number> =>
  z.preprocess(
    (cell) => {
      const text = typeof cell === 'string' ? plain(cell).replace(',', '.').replace(unit, '').trim() : '';
      return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text) : cell;
    },
    z
      .number({ error: `Expected a number from ${min} to ${max}.` })
      .min(min)
      .max(max),
  );

const POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const CARDINALS: Record<string, string> = { 北: 'N', 東: 'E', 南: 'S', 西: 'W' };

/** Degrees, or one of the sixteen points in English or Japanese. A calm has no direction. */
export const directionCell: z.ZodType<number | null> = z.preprocess(
  (cell) => {
    if (typeof cell !== 'string') return cell;
    const name = plain(cell)
      .toUpperCase()
      .replace(/の?風$/, '');
    if (['静穏', '無', 'CALM'].includes(name)) return null;
    const point = POINTS.indexOf([...name].map((letter) => CARDINALS[letter] ?? letter).join(''));
    return point < 0 ? cell : point * 22.5;
  },
  decimalCell(0, 360, /(°|度|deg)$/).nullable(),
);

const DAY_PATTERNS = [
  ...['y-M-d', 'y/M/d', 'y.M.d', 'y年M月d日', 'yyyyMMdd', 'd.M.y', 'd/M/y', 'M/d/y', 'd-M-y', 'M-d-y'],
  ...['d MMMM y', 'd-MMMM-y', 'MMMM d y'],
];
const CLOCK =
  /[ T]?(?<![\d:])(\d{1,2}):(\d\d?)(?::(\d\d?)(?:[.,]\d+)?)? ?([AP]M)? ?(Z|UTC|GMT|JST|[+-]\d\d(?::?\d\d)?)?$/i;
const ZONES: Record<string, string> = { Z: 'UTC', UTC: 'UTC', GMT: 'UTC', JST: '+09:00' };
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** The year before each era's first. */
const ERAS: Record<string, number> = { 令和: 2018, R: 2018, 平成: 1988, H: 1988 };

/** Rewrites `令和9年1月13日 午後3時5分` as `2027年1月13日 3:5:0 PM`. */
const westernise = (text: string): string =>
  text
    .replace(/^(令和|平成|R|H) ?(元|\d{1,2})(?= ?[年./-])/, (_all, era: string, year: string) =>
      String((ERAS[era] ?? 0) + (Number(year) || 1)),
    )
    .replace(/ ?([年月]) ?| (?=日)/g, '$1')
    .replace('正午', '12時')
    .replace('時半', '時30分')
    .replace(
      /(\d{1,2})時(?: ?(\d{1,2})分)?(?: ?(\d{1,2})秒)?/,
      (_all, hour: string, minute?: string, second?: string) => `${hour}:${minute ?? 0}:${second ?? 0}`,
    )
    .replace(
      /午([前後]) ?([\d:]+)|([\d:]+) ?午([前後])$/,
      (_all, ...[before, clock, clockFirst, after]: (string | undefined)[]) =>
        ` ${clock ?? clockFirst} ${(before ?? after) === '前' ? 'AM' : 'PM'}`,
    );

/** Every day that the text could mean: `01/02/2027` has two. */
function daysMeant(text: string): string[] {
  const bare = text.replace(/,|\(.(曜日?)?\)|.曜日|^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/gi, '').trim();
  const days = DAY_PATTERNS.map((pattern) => parse(bare, pattern, 0))
    .filter((day) => isValid(day) && day.getFullYear() >= 1990 && day.getFullYear() < 2100)
    .map((day) => format(day, 'yyyy-MM-dd'));
  return [...new Set(days)];
}

/** The instant, or what is wrong with the text. */
function readTime(text: string, timeZone: string): Date | string {
  if (/^[34567]\d{4}([.,]\d+)?$/.test(text)) {
    const minutes = Math.round(Number(text.replace(',', '.')) * 1440);
    const wallClock = new Date(EXCEL_EPOCH_MS + (minutes / 1440) * DAY_MS + 500).toISOString();
    return fromWallClock(wallClock.slice(0, 16), timeZone);
  }
  const [clock = '', hour = '0', minute = '0', second = '0', half, zone] = CLOCK.exec(text) ?? [];
  const [day, otherDay] = daysMeant(text.slice(0, text.length - clock.length));
  if (otherDay) return `That could be ${day} or ${otherDay}. Write the year first.`;
  const hour24 = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const minutes = Number(minute);
  const time = fromWallClock(
    `${day}T${hour24}:${minutes}:${second}`,
    zone ? (ZONES[zone.toUpperCase()] ?? zone) : timeZone,
  );
  return isValid(time) && hour24 <= 24 && minutes < 60 && Number(second) < 60
    ? time
    : 'Expected a date and time like 2027-01-06 09:00.';
}

/** A date, with or without a time, in the usual spellings. One that names no zone is in `timeZone`. */
export const timeCell = (timeZone: string): z.ZodType<Date> =>
  z.string({ error: 'Expected a date and time like 2027-01-06 09:00.' }).transform((cell, check) => {
    const time = readTime(westernise(plain(cell)), timeZone);
    if (time instanceof Date) return time;
    check.addIssue(time);
    return z.NEVER;
  });
