import { Router } from '@koa/router';
import Koa from 'koa';
import type { Context } from '../features/context.ts';
import { requestLocale } from '../platform/request-locale.ts';
import { jsonApi } from './api.ts';
import { errorReply } from './errors.ts';
import { features } from './features.ts';
import { webApp } from './web-app.ts';

export function createHttpApp(ctx: Context): Koa {
  const router = new Router();
  router.get('/healthz', (http) => {
    http.body = { ok: true };
  });
  for (const service of [ctx.storage, ctx.payments, ctx.receipts]) service.mount?.(router);
  for (const feature of features) feature.mount?.(router, ctx);

  const app = new Koa();
  app.on('error', (err) => ctx.log.debug({ err }, 'connection ended early'));
  app.use(async (http, next) => {
    try {
      await next();
    } catch (error) {
      const reply = errorReply(error, requestLocale(http), ctx.log);
      http.respond = true;
      http.status = reply.status;
      http.body = { defined: false, ...reply };
    }
  });
  app.use(router.routes());
  app.use(jsonApi(ctx));
  app.use(webApp());
  return app;
}
