import { stringify } from 'csv-stringify/sync';

/** CSV that Japanese Excel opens as it is: a byte-order mark, CRLF, and no text that would run as a formula. */
export function toCsv(rows: (string | number | null)[][]): string {
  // The formula guard would turn a negative amount into text.
  const number = (value: number): string | { value: string; escape_formulas: false } =>
    value < 0 ? { value: String(value), escape_formulas: false } : String(value);
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { number },
  });
}
