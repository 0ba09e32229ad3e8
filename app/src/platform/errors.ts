import { ORPCError } from '@orpc/client';
import { currentLocale } from './i18n';

/** The server understood and said no, so sending the same thing again will not help. */
export const isRefusal = (error: unknown): error is ORPCError<string, unknown> =>
  error instanceof ORPCError && error.status < 500 && ![401, 408, 429].includes(error.status);

export const errorCode = (error: unknown): string | null =>
  error instanceof ORPCError ? String(error.code) : null;

/** An error whose message is already written for the user, in their language. */
export class UserError extends Error {}

const unreachable = {
  en: 'Could not reach the server. Check your connection and try again.',
  ja: 'サーバーに接続できませんでした。通信状況を確認して、もう一度お試しください。',
};

/** The server writes its refusals in the language that the app asked for. */
export const errorMessage = (error: unknown): string =>
  error instanceof UserError || (error instanceof ORPCError && error.status <= 500)
    ? error.message
    : unreachable[currentLocale()];
