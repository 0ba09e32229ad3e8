import { createPrivateKey } from 'node:crypto';
import { MINUTE_MS, plusMs } from '@surf/core/common';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../platform/clock.ts';
import { APPLE_ISSUER, type IdentityTokenSettings } from './identity-tokens.ts';

export const appleGrantSettings = {
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  /** The text of the .p8 file. Its line breaks may be written as `\n`. */
  APPLE_SIGN_IN_KEY: z.string().includes('PRIVATE KEY').optional(),
};
type Settings = IdentityTokenSettings & z.output<z.ZodObject<typeof appleGrantSettings>>;

/** Apple requires that deleting an account revokes its sign-in, which takes a refresh token. */
export interface AppleGrants {
  /** Trades the one-time code of a sign-in for a refresh token, and says whose it is. */
  exchange(code: string): Promise<{ subject: string | undefined; refreshToken: string }>;
  revoke(refreshToken: string): Promise<void>;
}

const tokenReply = z.object({ refresh_token: z.string(), id_token: z.string() });

export function appleGrants(settings: Settings, clock: Clock): AppleGrants | null {
  const {
    APPLE_BUNDLE_ID: appId,
    APPLE_TEAM_ID: teamId,
    APPLE_SIGN_IN_KEY_ID: kid,
    APPLE_SIGN_IN_KEY: pem,
  } = settings;
  if (!appId || !teamId || !kid || !pem) return null;
  const key = createPrivateKey(pem.replaceAll('\\n', '\n'));

  const post = async (path: string, form: Record<string, string>): Promise<string> => {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid })
      .setIssuer(teamId)
      .setSubject(appId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(clock.now())
      .setExpirationTime(plusMs(clock.now(), 5 * MINUTE_MS))
      .sign(key);
    const response = await fetch(new URL(path, settings.APPLE_ID_URL), {
      method: 'POST',
      body: new URLSearchParams({ ...form, client_id: appId, client_secret: secret }),
      signal: AbortSignal.timeout(10_000),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Apple answered ${response.status} to ${path}: ${text.slice(0, 200)}`);
    return text;
  };

  return {
    async exchange(code) {
      const reply = tokenReply.parse(
        JSON.parse(await post('/auth/token', { grant_type: 'authorization_code', code })),
      );
      return { subject: decodeJwt(reply.id_token).sub, refreshToken: reply.refresh_token };
    },
    revoke: async (token) => void (await post('/auth/revoke', { token, token_type_hint: 'refresh_token' })),
  };
}
