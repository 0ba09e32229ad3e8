import { existsSync } from 'node:fs';
import type { Middleware } from 'koa';
import sirv from 'sirv';
import { webAppDir } from '../platform/paths.ts';

/** Serves the exported web app. A path that is no file is one of the app's own routes. */
export function webApp(): Middleware {
  if (!existsSync(webAppDir)) return () => undefined;
  const serve = sirv(webAppDir, {
    single: true,
    brotli: true,
    etag: true,
    setHeaders: (response, name) =>
      response.setHeader(
        'Cache-Control',
        /[0-9a-f]{32}.*\.\w+$/.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  return (http) => {
    if (http.method !== 'GET' && http.method !== 'HEAD') return;
    // Expo escapes the @ in a package's assets, which sirv would leave as it is.
    http.url = http.url.replaceAll('%40', '@');
    http.respond = false;
    serve(http.req, http.res, () => void (http.respond = true));
  };
}
