import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS } from '@surf/core/common';
import { clearAbandonedScratch } from '../platform/scratch.ts';
import type { Settings } from '../settings.ts';
import { acceptCommands } from './commands.ts';
import { openContext, type OpenContext, type Overrides } from './context.ts';
import { createHttpApp } from './http.ts';

/** Starts the API with the web app, the workers, or both. Closing lets requests and jobs finish first. */
export async function serve(settings: Settings, overrides?: Overrides): Promise<OpenContext> {
  // A 2 GB upload on a weak signal outlasts Node's five-minute limit on a request; silence still ends it.
  // Idle connections outlast a load balancer's, or it would now and then send a request down one that is closing.
  const server = createServer({ requestTimeout: 0, keepAliveTimeout: 100_000 }).setTimeout(120_000);
  const starting = (_request: IncomingMessage, response: ServerResponse): unknown =>
    response.writeHead(503, { 'Retry-After': 1 }).end();
  server.on('request', starting);
  // The port is taken first, because links hold it and PORT=0 leaves the choice to the system.
  await once(server.listen(settings.PORT, settings.SURF_HOST), 'listening');
  const { ctx, close } = await openContext(
    { ...settings, PORT: (server.address() as AddressInfo).port },
    overrides,
  ).catch((error: unknown) => {
    server.close();
    throw error;
  });
  const handle = createHttpApp(ctx).callback();
  server.off('request', starting).on('request', (request, response) => void handle(request, response));
  const clearScratch = (): Promise<void> =>
    clearAbandonedScratch().catch((err: unknown) => ctx.log.warn({ err }, 'scratch folders not cleared'));
  await clearScratch();
  // Other processes on this machine may be killed and never come back.
  const clearing = setInterval(() => void clearScratch(), MINUTE_MS).unref();
  if (settings.SURF_ROLE !== 'api') await ctx.queue.work(ctx);
  const stopCommands = settings.DATABASE_URL ? undefined : await acceptCommands(ctx);

  return {
    ctx,
    async close() {
      stopCommands?.();
      clearInterval(clearing);
      // Uploads and downloads resume by themselves, so they are not waited for long.
      const cutOff = setTimeout(() => server.closeAllConnections(), 3000);
      await once(server.close(), 'close');
      clearTimeout(cutOff);
      await close();
    },
  };
}
