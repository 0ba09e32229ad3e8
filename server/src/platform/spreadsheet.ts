import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

export * from './spreadsheet-cells.ts';
export { encodingOption, readTextFile } from './text-file.ts';

/** A row as it was written, with where it stands for messages: `Line 7`. */
export interface RawRow {
  where: string;
  cells: Record<string, unknown>;
  problem?: string;
}

export interface CheckedRow<Value> {
  where: string;
  value: Value;
}

/** Other headings by which a column is known. Case, width, spaces and punctuation never matter. */
export type Headings<Schema extends z.ZodObject> = Partial<Record<keyof Schema['shape'], string[]>>;

const DELIMITERS = [',', ';', '\t', '|'];
const PROBLEMS_SHOWN = 20;

/** Stops an import, naming what is wrong with each row. Call it before writing anything. */
export function refuseRows(problems: string[]): void {
  if (problems.length === 0) return;
  const more = problems.length > PROBLEMS_SHOWN ? [`…and ${problems.length - PROBLEMS_SHOWN} more.`] : [];
  throw new Error(['Nothing was imported.', ...problems.slice(0, PROBLEMS_SHOWN), ...more].join('\n'));
}

const fold = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

// `toCsv` puts an apostrophe before text that a spreadsheet would run as a formula.
const tidy = (cell: string): string => cell.trim().replace(/^'(?=[=+\-@])/, '');

interface Line {
  number: number;
  cells: string[];
}

function splitLines(text: string, delimiter: string): { lines: Line[]; broken: string[] } {
  const lines: Line[] = [];
  const broken: string[] = [];
  parse(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: true,
    on_skip: (error) => void broken.push(error?.message ?? 'A row cannot be read.'),
    on_record: (record: string[], info) => void lines.push({ number: info.lines, cells: record.map(tidy) }),
  });
  return { lines: lines.filter(({ cells }) => cells.some(Boolean)), broken };
}

function rowsUnder(header: Line, keys: (string | undefined)[], lines: Line[]): RawRow[] {
  const twice = keys.find((key, index) => key && keys.indexOf(key) < index);
  if (twice) refuseRows([`Line ${header.number}: two columns are headed ${twice}.`]);
  return lines
    .filter(({ number, cells }) => number > header.number && cells.join() !== header.cells.join())
    .map(({ number, cells }) => ({
      where: `Line ${number}`,
      cells: Object.fromEntries(
        keys.flatMap((key, index) => (key && cells[index] ? [[key, cells[index]]] : [])),
      ),
      ...(cells.slice(keys.length).some(Boolean) && {
        problem: `has ${cells.length} cells under ${keys.length} headings. Quote any value that holds the separator.`,
      }),
    }));
}

/** The header is the first row that names every required column, which also settles the delimiter. */
export function csvRows<Schema extends z.ZodObject>(
  text: string,
  schema: Schema,
  headings: Headings<Schema> = {},
): RawRow[] {
  const columns = Object.entries<z.ZodType>(schema.shape);
  const required = columns.filter(([, type]) => !type.safeParse(undefined).success).map(([key]) => key);
  const keyOf = new Map(
    columns.flatMap(([key]) => [key, ...(headings[key] ?? [])].map((name) => [fold(name), key] as const)),
  );
  let fewestMissing = required;
  for (const delimiter of DELIMITERS) {
    const { lines, broken } = splitLines(text, delimiter);
    for (const line of lines) {
      const keys = line.cells.map((cell) => keyOf.get(fold(cell)));
      const missing = required.filter((key) => !keys.includes(key));
      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0 || !keys.some(Boolean)) continue;
      refuseRows(broken);
      return rowsUnder(line, keys, lines);
    }
  }
  throw new Error(
    `Nothing was imported.\nNo column is headed ${fewestMissing.join(', ')}. The file must be CSV with a header row that names ${required.join(', ')}.`,
  );
}

/** Every row through `schema`, or one error that names each bad line, column and value. */
export function checkRows<Schema extends z.ZodObject>(
  rows: RawRow[],
  schema: Schema,
): CheckedRow<z.output<Schema>>[] {
  const problems = rows.length === 0 ? ['The file has no rows.'] : [];
  const checked = rows.flatMap(({ where, cells, problem }) => {
    const result = schema.safeParse(cells);
    if (problem) problems.push(`${where} ${problem}`);
    else if (result.success) return [{ where, value: result.data }];
    else {
      for (const { path, message } of result.error.issues) {
        const column = String(path[0] ?? '');
        if (!column) problems.push(`${where}: ${message}`);
        else if (cells[column] === undefined) problems.push(`${where}: ${column} is empty.`);
        else problems.push(`${where}: ${column} is ${JSON.stringify(cells[column])}. ${message}`);
      }
    }
    return [];
  });
  refuseRows(problems);
  return checked;
}

/**
 * Reads CSV as people and spreadsheets save it. The schema's keys name the columns;
 * each cell arrives as trimmed text, or as undefined when it is empty. Other columns are ignored.
 */
export const readSpreadsheet = <Schema extends z.ZodObject>(
  text: string,
  schema: Schema,
  headings?: Headings<Schema>,
): CheckedRow<z.output<Schema>>[] => checkRows(csvRows(text, schema, headings), schema);
