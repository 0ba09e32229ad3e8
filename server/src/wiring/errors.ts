import { ORPCError, ValidationError } from '@orpc/server';
import type { Locale } from '@surf/core/common';
import { z, ZodError } from 'zod';
import type { Log } from '../platform/log.ts';
import { idTaken, Refusal } from '../platform/refusal.ts';

export interface ErrorReply {
  status: number;
  code: string;
  message: string;
}

function describeIssues(issues: ValidationError['issues']): string {
  const describe = ({ path = [], message }: ValidationError['issues'][number]): string =>
    [path.map((part) => String(typeof part === 'object' ? part.key : part)).join('.'), message]
      .filter(Boolean)
      .join(': ');
  return issues.slice(0, 5).map(describe).join('; ');
}

/** Clients make the ids of what they create, so two accounts can offer one at the same moment. */
const primaryKeyClash = z.object({
  cause: z.object({ code: z.literal('23505'), constraint: z.string().endsWith('_pkey') }),
});

/** What the caller is told about an error. Anything unforeseen is logged and not described. */
export function errorReply(error: unknown, locale: Locale, log: Log): ErrorReply {
  if (error instanceof Refusal)
    return { status: error.status, code: error.code, message: error.text[locale] };
  if (primaryKeyClash.safeParse(error).success) return errorReply(idTaken(), locale, log);
  if (error instanceof ZodError)
    return { status: 400, code: 'invalid_input', message: describeIssues(error.issues) };
  if (error instanceof ORPCError && error.status < 500) {
    return error.cause instanceof ValidationError
      ? { status: 400, code: 'invalid_input', message: describeIssues(error.cause.issues) }
      : { status: error.status, code: String(error.code), message: error.message };
  }
  // http-errors, as koa and raw-body throw them.
  if (error instanceof Error && 'expose' in error && error.expose === true && 'status' in error) {
    return {
      status: Number(error.status),
      code: error.status === 413 ? 'payload_too_large' : 'bad_request',
      message: error.message,
    };
  }
  log.error({ err: error }, 'request failed');
  const message = {
    en: 'Something went wrong on our side. Try again.',
    ja: 'サーバーでエラーが発生しました。もう一度お試しください。',
  };
  return { status: 500, code: 'internal_error', message: message[locale] };
}
