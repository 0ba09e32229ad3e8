import { Router } from '@koa/router';
import Koa, { type Middleware } from 'koa';
import type { Context } from '../features/context.ts';
import { requestLocale } from '../platform/request-locale.ts';
import { jsonApi } from './api.ts';
import { errorReply } from './errors.ts';
import { features } from './features.ts';
import { observe, type RequestState } from './observe.ts';
import { proxyCheck } from './proxy-check.ts';
import { requestLimit } from './request-limit.ts';
import { securityHeaders } from './security-headers.ts';
import { webApp } from './web-app.ts';

const replyToErrors: Middleware<RequestState> = async (http, next) => {
  try {
    await next();
  } catch (error) {
    const reply = errorReply(error, requestLocale(http), http.state.log);
    http.respond = true;
    http.status = reply.status;
    // `defined` is how oRPC's clients recognise an error body.
    http.body = { defined: false, ...reply };
  }
};

export function createHttpApp(ctx: Context): Koa<RequestState> {
  const { SURF_PROXY_HOPS, SURF_ROLE } = ctx.settings;
  // Clients can write X-Forwarded-For too, so only the entries that our own proxies added count.
  const app = new Koa<RequestState>({ proxy: SURF_PROXY_HOPS > 0, maxIpsCount: SURF_PROXY_HOPS });
  const operations = new Router();
  app.on('error', (err) => ctx.log.debug({ err }, 'connection ended early'));
  app.use(observe(operations, ctx)).use(securityHeaders(ctx)).use(replyToErrors).use(operations.routes());
  if (SURF_ROLE === 'worker') return app;

  const router = new Router();
  for (const service of [ctx.storage, ctx.payments]) service.mount?.(router);
  for (const feature of features) feature.mount?.(router, ctx);
  app.use(proxyCheck(ctx)).use(requestLimit(ctx)).use(jsonApi(ctx)).use(router.routes()).use(webApp());
  return app;
}
