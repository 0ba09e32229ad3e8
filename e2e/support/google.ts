import { generateKeyPairSync } from 'node:crypto';
import type { Page } from '@playwright/test';
import { SignJWT } from 'jose';
import { loopbackService } from '../../server/test/loopback-service.ts';

type Answer = 'approve' | 'answer another visit';

export interface GoogleStandIn {
  /** Make a server trust it. */
  settings: Record<string, string>;
  /** How its page treats the next visit. */
  next: Answer;
  close(): void;
}

/** Plays Google's sign-in page inside the browser, and its key set on loopback, as OpenID Connect describes them. */
export async function standInForGoogle(page: Page): Promise<GoogleStandIn> {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keys = await loopbackService(() => ({ json: { keys: [publicKey.export({ format: 'jwk' })] } }));
  const google: GoogleStandIn = {
    settings: { GOOGLE_WEB_CLIENT_ID: 'web-client', GOOGLE_KEYS_URL: keys.url },
    next: 'approve',
    close: () => keys.close(),
  };
  await page.route('https://accounts.google.com/**', async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const token = await new SignJWT({ nonce: asked.nonce, aud: asked.client_id, sub: 'newcomer' })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer('https://accounts.google.com')
      .setExpirationTime('5m')
      .sign(privateKey);
    const fragment = {
      approve: `id_token=${token}&state=${asked.state}`,
      'answer another visit': `id_token=${token}&state=other`,
    }[google.next];
    await route.fulfill({ status: 302, headers: { location: `${asked.redirect_uri}#${fragment}` } });
  });
  return google;
}
