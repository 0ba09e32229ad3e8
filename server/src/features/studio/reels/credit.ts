import { pagePath } from '@surf/core/accounts';
import type { User } from '../../accounts/index.ts';

/** What a reel says of the person who filmed it. A video holds no link, so their page's address is spelt out. */
export const creditOf = (
  { displayName, handle }: Pick<User, 'displayName' | 'handle'>,
  publicUrl: string,
): string =>
  [displayName, handle && new URL(publicUrl).host + pagePath(handle)].filter(Boolean).join(' · ') ||
  'Surf Clips';
