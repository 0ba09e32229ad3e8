import timeZoneAt from '@photostructure/tz-lookup';
import { userText, type Position } from '@surf/core/common';
import { MAX_SPOT_NAME } from '@surf/core/spots';
import { z } from 'zod';
import { decimalCell, directionCell, readSpreadsheet, type CheckedRow } from '../../platform/spreadsheet.ts';
import type { SpotRow } from './tables.ts';

const countryNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const oneLine = userText(MAX_SPOT_NAME)
  .min(1)
  .regex(/^[\s\P{Cc}]*$/u, { error: 'It holds a control character.' })
  .transform((text) => text.replace(/\s+/g, ' ').normalize('NFC'));
const degrees = (limit: number): z.ZodType<number> =>
  decimalCell(-limit, limit).transform((value) => Number(value.toFixed(6)));

export const positionInput = z.object({ lat: degrees(90), lon: degrees(180) });

/** A spot as the operator gives it, in a row of a spreadsheet or on the command line. */
export const spotInput = positionInput.extend({
  slug: userText(200).min(1).toLowerCase().optional(),
  name: oneLine,
  nameJa: oneLine.optional(),
  region: oneLine,
  regionJa: oneLine.optional(),
  reading: oneLine.optional(),
  otherNames: userText(300)
    .transform((text) =>
      text
        .normalize('NFC')
        .split(/\s*[/／、,;|\n]\s*/)
        .join('/'),
    )
    .optional(),
  town: oneLine.optional(),
  townJa: oneLine.optional(),
  area: oneLine.optional(),
  areaJa: oneLine.optional(),
  facesDeg: directionCell.optional(),
  countryCode: z
    .string()
    .normalize('NFKC')
    .toUpperCase()
    .refine((code) => /^[A-Z]{2}$/.test(code) && countryNames.of(code), {
      error: 'Expected a two-letter country code such as JP.',
    }),
});
export type SpotInput = z.output<typeof spotInput>;

export const readSpots = (text: string): CheckedRow<SpotInput>[] =>
  readSpreadsheet(text, spotInput, {
    lat: ['latitude', '緯度'],
    lon: ['longitude', 'lng', 'long', '経度'],
    name: ['spot', 'name_en', '英語名', 'ローマ字'],
    nameJa: ['名前', 'ポイント名', '日本語名'],
    region: ['region_en', 'prefecture', 'state'],
    regionJa: ['地域', '都道府県'],
    reading: ['kana', 'よみ', '読み', 'ふりがな', 'フリガナ'],
    otherNames: ['aliases', '別名'],
    town: ['city'],
    townJa: ['municipality_ja', '市町村', '市区町村'],
    areaJa: ['エリア'],
    facesDeg: ['faces', '向き'],
    countryCode: ['country', '国', '国コード'],
  });

/** Catches a lost minus sign or digit where it matters most: forecasts are fetched for these pins. */
export const misplaced = ({ lat, lon, countryCode }: Position & { countryCode: string }): string | null =>
  countryCode === 'JP' && (lat < 20 || lat > 46 || lon < 122 || lon > 154)
    ? `${lat}, ${lon} is not in Japan.`
    : null;

export const pinAt = ({ lat, lon }: Position): Pick<SpotRow, 'lat' | 'lon' | 'timeZone'> => ({
  lat,
  lon,
  timeZone: timeZoneAt(lat, lon),
});

/** `jp-kanagawa-kugenuma` */
export const slugOf = ({
  countryCode,
  region,
  name,
}: Pick<SpotRow, 'countryCode' | 'region' | 'name'>): string =>
  [countryCode, region, name]
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .replace(/-$/, '');

/** What a spot may lack. */
const DETAILS = [
  'nameJa',
  'regionJa',
  'reading',
  'otherNames',
  'town',
  'townJa',
  'area',
  'areaJa',
  'facesDeg',
] as const;
type Details = Pick<SpotRow, (typeof DETAILS)[number]>;

/** Each detail from the first of the two that has it. */
export const mergeDetails = (first: Partial<Details>, second?: Partial<Details>): Details =>
  Object.fromEntries(DETAILS.map((key) => [key, first[key] ?? second?.[key] ?? null])) as Details;

/** What is left out keeps the value that the `known` spot has. */
export const toSpot = (input: SpotInput, known?: SpotRow): Omit<SpotRow, 'id'> => ({
  slug: known?.slug ?? input.slug ?? slugOf(input),
  name: input.name,
  region: input.region,
  ...mergeDetails(input, known),
  countryCode: input.countryCode,
  forecastEnabled:
    known?.countryCode === input.countryCode ? known.forecastEnabled : input.countryCode === 'JP',
  ...pinAt(input),
});
