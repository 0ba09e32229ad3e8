import type { Tokens } from '@surf/core/auth';
import { accountStore, wipeAccountData } from './store';
import { readTokens, writeTokens, type HeldTokens } from './token-vault';

/** `userId` outlives a sign-in that the server ended, so that the same person gets their unsent writes back. */
const useSignIn = accountStore<{ userId: string | null; signedIn: boolean }>('sign-in', {
  userId: null,
  signedIn: false,
});

export const useIsSignedIn = (): boolean => useSignIn((state) => state.signedIn);
export const isSignedIn = (): boolean => useSignIn.getState().signedIn;
export const currentTokens = (): HeldTokens | null => (isSignedIn() ? readTokens() : null);

export async function acceptSignIn(tokens: Tokens): Promise<void> {
  const claims = (tokens.accessToken.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/');
  const { sub: userId } = JSON.parse(atob(claims)) as { sub: string };
  const previous = useSignIn.getState().userId;
  if (previous && previous !== userId) await wipeAccountData();
  writeTokens(tokens);
  useSignIn.setState({ userId, signedIn: true });
}

export function dropSignIn(): void {
  writeTokens(null);
  useSignIn.setState({ signedIn: false });
}
