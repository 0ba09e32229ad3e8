import type { Router } from '@koa/router';
import { notFound } from '../../../platform/refusal.ts';

type AppIds = Partial<
  Record<'APPLE_TEAM_ID' | 'APPLE_BUNDLE_ID' | 'GOOGLE_PLAY_PACKAGE' | 'ANDROID_CERT_SHA256', string>
>;

/** The files by which iOS and Android let the app open this server's shared links and filmers' pages. */
export function mountAppLinks(router: Router, ids: AppIds): void {
  router.get('/.well-known/apple-app-site-association', (http) => {
    if (!ids.APPLE_TEAM_ID || !ids.APPLE_BUNDLE_ID) throw notFound();
    const components = [{ '/': '/o/*' }, { '/': '/@*' }];
    http.body = {
      applinks: { details: [{ appIDs: [`${ids.APPLE_TEAM_ID}.${ids.APPLE_BUNDLE_ID}`], components }] },
    };
  });
  router.get('/.well-known/assetlinks.json', (http) => {
    if (!ids.GOOGLE_PLAY_PACKAGE || !ids.ANDROID_CERT_SHA256) throw notFound();
    http.body = [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ids.GOOGLE_PLAY_PACKAGE,
          sha256_cert_fingerprints: [ids.ANDROID_CERT_SHA256],
        },
      },
    ];
  });
}
