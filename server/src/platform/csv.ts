import { stringify } from 'csv-stringify/sync';

/** CSV that Japanese Excel opens as it is: a byte-order mark, CRLF, and no text that would run as a formula. */
export const toCsv = (rows: (string | number | null)[][]): string =>
  stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    escape_formulas: true,
  });
