import type { HeldTokens } from './token-vault';

export const readTokens = (): HeldTokens | null =>
  JSON.parse(localStorage.getItem('tokens') ?? 'null') as HeldTokens | null;

export const writeTokens = (tokens: HeldTokens | null): void =>
  localStorage.setItem('tokens', JSON.stringify(tokens));

/** Two tabs that spent one refresh token would be signed out. Locks exist only on secure pages. */
export const withTokensLocked = (work: () => Promise<void>): Promise<void> =>
  window.isSecureContext ? navigator.locks.request('tokens', work) : work();
