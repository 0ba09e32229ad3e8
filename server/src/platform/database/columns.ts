import { sql, type SQL } from 'drizzle-orm';
import { timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, like a JavaScript date, so that a time read back compares equal in a cursor. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the type is drizzle's builder
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** The row of a statement that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** A constant length of time, written into the statement so that the planner can use it. */
export const interval = (ms: number): SQL => sql.raw(`interval '${ms} ms'`);
