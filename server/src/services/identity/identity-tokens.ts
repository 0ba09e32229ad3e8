import { hash } from 'node:crypto';
import type { IdentityProof } from '@surf/core/auth';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../platform/clock.ts';

export const identitySettings = {
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ID_URL: z.url().default('https://appleid.apple.com'),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
};
type IdentitySettings = z.output<z.ZodObject<typeof identitySettings>>;

export interface IdentityProviders {
  /** The person's id at the provider, or null when the proof does not hold. */
  verify(proof: IdentityProof): Promise<string | null>;
}

export function identityProviders(settings: IdentitySettings, clock: Clock): IdentityProviders {
  const providers = {
    apple: {
      keys: createRemoteJWKSet(new URL('/auth/keys', settings.APPLE_ID_URL)),
      issuer: ['https://appleid.apple.com'],
      audience: [settings.APPLE_BUNDLE_ID],
    },
    google: {
      keys: createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL)),
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID],
    },
  };
  return {
    async verify({ provider, identityToken, nonce }) {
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
        const needsNonce = provider === 'apple' || payload.nonce !== undefined;
        if (needsNonce && (!nonce || payload.nonce !== hash('sha256', nonce))) return null;
        return payload.sub ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) return null;
        throw error;
      }
    },
  };
}
