import { JST } from '@surf/core/common';
import { z } from 'zod';
import {
  checkRows,
  csvRows,
  decimalCell,
  directionCell,
  refuseRows,
  timeCell,
  type CheckedRow,
  type RawRow,
} from '../../platform/spreadsheet.ts';
import { metNorwayReply } from '../../services/forecast/index.ts';

const rowSchema = z.object({
  spot: z.string().optional(),
  time: timeCell(JST),
  air_temperature: decimalCell(-50, 50, /(°C|度)$/),
  wind_speed: decimalCell(0, 100, /m(\/s)?$/),
  wind_from_direction: directionCell,
});
export type ForecastFileRow = CheckedRow<z.output<typeof rowSchema>>;

// A heading with any other unit is not recognised, so knots are never taken for m/s.
const headings = {
  spot: ['slug', 'spot id', 'spot name', 'ポイント'],
  time: ['date time', 'time (JST)', '日時', '年月日時'],
  air_temperature: ['temperature', 'air temperature (°C)', 'temperature (°C)', '気温', '気温(℃)'],
  wind_speed: ['wind speed (m/s)', '風速', '風速(m/s)'],
  wind_from_direction: [
    'wind direction',
    'wind from direction (deg)',
    'wind direction (deg)',
    '風向',
    '風向(度)',
    '風向き',
    '風向(16方位)',
  ],
};

const records = z.array(z.record(z.string(), z.unknown()));
const jsonLayouts = z.union([
  records,
  metNorwayReply.transform(({ readings }) => readings),
  z
    .record(z.string(), records)
    .transform((bySpot) =>
      Object.entries(bySpot).flatMap(([spot, list]) => list.map((row) => ({ spot, ...row }))),
    ),
]);

function jsonRows(text: string): RawRow[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    refuseRows([`The file is not valid JSON: ${(error as Error).message}`]);
  }
  const { data } = jsonLayouts.safeParse(json);
  if (!data) refuseRows(['Expected a list of records, lists of records by spot, or a MET Norway reply.']);
  return (data ?? []).map((cells, index) => ({ where: `Record ${index + 1}`, cells }));
}

export function readForecastFile(text: string): ForecastFileRow[] {
  return checkRows(/^\s*[[{]/.test(text) ? jsonRows(text) : csvRows(text, rowSchema, headings), rowSchema);
}
