import { createReadStream, existsSync, readdirSync, statSync, type Stats } from 'node:fs';
import path from 'node:path';
import type { Middleware } from 'koa';
import { webAppDir } from '../platform/paths.ts';

/** Serves the exported web app. A path that is no file is one of the app's own routes. */
export function webApp(): Middleware {
  const names = existsSync(webAppDir) ? readdirSync(webAppDir, { recursive: true, encoding: 'utf8' }) : [];
  const files = new Map<string, Stats>(
    names
      .map((name) => [`/${name}`, statSync(path.join(webAppDir, name))] as const)
      .filter(([, stats]) => stats.isFile()),
  );

  return (http) => {
    if (http.method !== 'GET' && http.method !== 'HEAD') return;
    const asked = http.path.replaceAll('%5B', '[').replaceAll('%5D', ']').replaceAll('%40', '@');
    const name = files.has(asked) || path.extname(asked) ? asked : '/index.html';
    const brotli = files.has(`${name}.br`) && http.acceptsEncodings('br') === 'br';
    const sent = brotli ? `${name}.br` : name;
    const stats = files.get(sent);
    if (!stats) return;
    http.status = 200;
    http.type = path.extname(name);
    http.vary('Accept-Encoding');
    http.etag = `${stats.size}-${stats.mtimeMs}`;
    http.set('Cache-Control', /[0-9a-f]{32}/.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache');
    if (http.fresh) {
      http.status = 304;
      return;
    }
    if (brotli) http.set('Content-Encoding', 'br');
    http.body = createReadStream(path.join(webAppDir, sent));
    http.length = stats.size;
  };
}
