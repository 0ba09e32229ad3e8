import type { z } from 'zod';
import type { Clock } from '../../platform/clock.ts';
import { appleGrants, appleGrantSettings, type AppleGrants } from './apple-grants.ts';
import { identityTokenSettings, identityVerifier, type VerifyIdentity } from './identity-tokens.ts';

export const identitySettings = { ...identityTokenSettings, ...appleGrantSettings };

export interface IdentityProviders {
  verify: VerifyIdentity;
  /** Null until Apple's key is set. */
  apple: AppleGrants | null;
}

export const identityProviders = (
  settings: z.output<z.ZodObject<typeof identitySettings>>,
  clock: Clock,
): IdentityProviders => ({ verify: identityVerifier(settings, clock), apple: appleGrants(settings, clock) });
