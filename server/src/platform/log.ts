import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Lists what is kept, since errors carry query values, rows and signed links in their other fields. */
export function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...describeError(error.cause) };
  const { name, message, stack, code, cause } = (
    typeof error === 'string' ? { message: error } : Object(error)
  ) as NodeJS.ErrnoException;
  const withoutQueries = (text?: string): string | undefined =>
    text?.replace(/(https?:\/\/[^\s?]+)\?\S+/g, '$1');
  return {
    name,
    code,
    message: withoutQueries(message),
    stack: withoutQueries(stack),
    cause: cause ? describeError(cause) : undefined,
  };
}

/** JSON lines on standard error; standard output is for the person at the terminal. */
export const createLog = (level: string, destination: DestinationStream = process.stderr): Log =>
  pino({ level, serializers: { err: describeError } }, destination);
