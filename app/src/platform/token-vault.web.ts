import type { Tokens } from '@surf/core/auth';

export const readTokens = (): Tokens | null =>
  JSON.parse(localStorage.getItem('tokens') ?? 'null') as Tokens | null;

export const writeTokens = (tokens: Tokens | null): void =>
  localStorage.setItem('tokens', JSON.stringify(tokens));

/** Two tabs that spent one refresh token would be signed out. Locks exist only on secure pages. */
export const withTokensLocked = (work: () => Promise<void>): Promise<void> =>
  window.isSecureContext ? navigator.locks.request('tokens', work) : work();
