import type { Router } from '@koa/router';
import { APP_SCHEME } from '@surf/core/common';
import type { Channel } from '@surf/core/purchases';
import type { Context } from '../context.ts';

/** Where a provider's page sends the user afterwards. Providers want https, so phones go through a redirect. */
export const returnUrl = (ctx: Context, channel: Channel, appPath: string): string =>
  `${ctx.publicUrl}${channel === 'web' ? '' : '/back-to-app'}${appPath}`;

export function mountReturn(router: Router): void {
  router.get(['/back-to-app/earnings', '/back-to-app/purchases', '/back-to-app/checkout/:id'], (http) =>
    http.redirect(http.path.replace('/back-to-app', `${APP_SCHEME}:/`)),
  );
}
