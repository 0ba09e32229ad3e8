import { hash } from 'node:crypto';
import type { IdentityProof } from '@surf/core/auth';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../platform/clock.ts';
import { Refusal } from '../../platform/refusal.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export const identityTokenSettings = {
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ID_URL: z.url().default(APPLE_ISSUER),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
};
export type IdentityTokenSettings = z.output<z.ZodObject<typeof identityTokenSettings>>;

/** The person's id at the provider, or null when the proof does not hold. */
export type VerifyIdentity = (proof: IdentityProof) => Promise<string | null>;

// jose throws its base error when the key set's address answers with anything but 200.
const keysUnreachable = (error: unknown): boolean =>
  !(error instanceof errors.JOSEError) ||
  [errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);

export function identityVerifier(settings: IdentityTokenSettings, clock: Clock): VerifyIdentity {
  const providers = {
    apple: {
      keys: createRemoteJWKSet(new URL('/auth/keys', settings.APPLE_ID_URL)),
      issuer: [APPLE_ISSUER],
      audience: [settings.APPLE_BUNDLE_ID],
    },
    google: {
      keys: createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL)),
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID],
    },
  };
  return async ({ provider, identityToken, nonce }) => {
    const { keys, issuer } = providers[provider];
    const audience = providers[provider].audience.filter((id) => id !== undefined);
    if (audience.length === 0) return null;
    try {
      const options = {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
        currentDate: clock.now(),
      };
      const { payload } = await jwtVerify(identityToken, keys, options);
      // Google's iOS library adds a nonce of its own, which the app never learns.
      const needsNonce = provider === 'apple' || nonce !== undefined;
      if (needsNonce && (!nonce || payload.nonce !== hash('sha256', nonce))) return null;
      return payload.sub ?? null;
    } catch (error) {
      if (!keysUnreachable(error)) return null;
      throw new Refusal(424, 'provider_unreachable', {
        en: 'The sign-in service did not answer. Try again, or use your e-mail.',
        ja: 'ログインサービスに接続できませんでした。もう一度試すか、メールアドレスでログインしてください。',
      });
    }
  };
}
