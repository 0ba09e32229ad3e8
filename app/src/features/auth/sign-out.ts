import { api } from '@/platform/api';
import { currentTokens, dropSignIn } from '@/platform/sign-in-state';
import { wipeAccountData } from '@/platform/store';

/** Leaves nothing on the device. Offline, the server's record simply expires, since its token is gone. */
export async function signOut(): Promise<void> {
  const tokens = currentTokens();
  if (tokens) api.auth.signOut({ refreshToken: tokens.refreshToken }).catch(() => undefined);
  dropSignIn();
  await wipeAccountData();
}
