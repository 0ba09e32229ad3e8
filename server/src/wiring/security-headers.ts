import helmet from 'helmet';
import type { Middleware } from 'koa';
import type { Context } from '../features/context.ts';

export function securityHeaders({ storage, publicUrl }: Context): Middleware {
  const own = ["'self'", publicUrl, ...(storage.origin ? [storage.origin] : [])];
  const apply = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      // There is no form-action: browsers apply it to the redirect back into the phone app after a payment.
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [...own, 'data:', 'blob:'],
        mediaSrc: [...own, 'blob:'],
        connectSrc: [...own, 'data:', 'blob:', 'https://api.mapbox.com'],
        workerSrc: ["'self'", 'blob:'],
        frameSrc: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Mapbox checks the page's origin.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin' },
    // Stores and messengers fetch pictures by their signed links.
    crossOriginResourcePolicy: false,
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  });
  return (http, next) => {
    apply(http.req, http.res, () => undefined);
    return next();
  };
}
