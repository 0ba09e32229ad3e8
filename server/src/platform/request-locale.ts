import type { Locale } from '@surf/core/common';
import type { Context } from 'koa';

export const requestLocale = (http: Pick<Context, 'acceptsLanguages'>): Locale =>
  http.acceptsLanguages('en', 'ja') === 'ja' ? 'ja' : 'en';
