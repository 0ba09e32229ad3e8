import { OpenAPIGenerator } from '@orpc/openapi';
import { OpenAPIHandler } from '@orpc/openapi/node';
import { ORPCError, type AnyRouter } from '@orpc/server';
import { BodyLimitPlugin, CompressionPlugin } from '@orpc/server/node';
import {
  experimental_ZodSmartCoercionPlugin as CoercionPlugin,
  ZodToJsonSchemaConverter,
} from '@orpc/zod/zod4';
import { contract } from '@surf/core/contract';
import type { Middleware } from 'koa';
import { identify } from '../features/auth/index.ts';
import type { Context } from '../features/context.ts';
import type { RequestContext } from '../features/request.ts';
import { notFound } from '../platform/refusal.ts';
import { requestLocale } from '../platform/request-locale.ts';
import { errorReply } from './errors.ts';
import { features } from './features.ts';
import type { RequestState } from './observe.ts';

const MAX_BODY_BYTES = 1024 ** 2;

const describeApi = (ctx: Context): Promise<object> =>
  new OpenAPIGenerator({ schemaConverters: [new ZodToJsonSchemaConverter()] }).generate(contract, {
    info: { title: 'Surf Clips API', version: '1' },
    servers: [{ url: `${ctx.publicUrl}/api` }],
    security: [{ bearer: [] }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  });

/** Serves the contract under `/api`. */
export function jsonApi(ctx: Context): Middleware<RequestState> {
  const router: Record<string, AnyRouter> = {};
  for (const [subject, routes] of features.flatMap((feature) => Object.entries(feature.routes ?? {})))
    router[subject] = { ...router[subject], ...routes };
  const handler = new OpenAPIHandler<RequestContext & { state: RequestState }>(router, {
    plugins: [
      new BodyLimitPlugin({ maxBodySize: MAX_BODY_BYTES }),
      new CoercionPlugin(),
      new CompressionPlugin(),
    ],
    // oRPC's own refusals, of a malformed or oversized body, have upper-case codes.
    customErrorResponseBodyEncoder: (error) => ({
      ...error.toJSON(),
      code: String(error.code).toLowerCase(),
    }),
    clientInterceptors: [
      async ({ next, context, path, signal }) => {
        context.state.route = path.join('.');
        try {
          return await next();
        } catch (error) {
          // Work that stopped because its caller left is no fault of ours.
          if (signal?.aborted && (error as Error).name === 'AbortError')
            throw new ORPCError('CLIENT_CLOSED_REQUEST');
          const { code, ...reply } = errorReply(error, context.locale, context.state.log);
          throw new ORPCError(code, reply);
        }
      },
    ],
  });
  let description: Promise<object> | undefined;

  return async (http, next) => {
    if (!http.path.startsWith('/api/')) return void (await next());
    if (http.path === '/api/openapi.json') {
      http.body = await (description ??= describeApi(ctx));
      return;
    }
    // The app corrects a fast clock by this date.
    http.set({ 'Cache-Control': 'no-store', Date: ctx.clock.now().toUTCString() });
    const context = {
      ctx,
      locale: requestLocale(http),
      ip: http.ip,
      state: http.state,
      identify: () => identify(ctx, http.get('Authorization')),
    };
    const { matched } = await handler.handle(http.req, http.res, { prefix: '/api', context });
    if (!matched) throw notFound();
    http.respond = false;
  };
}
