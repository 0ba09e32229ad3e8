import type { IdentityProof } from '@surf/core/auth';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { currentLocale } from '@/platform/i18n';
import { UserError } from '@/platform/errors';
import { strings } from './strings';

const failed = (): UserError => new UserError(strings[currentLocale()].providerFailed);

/** Null when the person backs out. The name is not asked for, since strangers see a display name. */
export async function proveApple(): Promise<IdentityProof | null> {
  const nonce = randomUUID();
  const credential = await Apple.signInAsync({
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  }).catch((error: { code?: string }) => {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw failed();
  });
  if (!credential) return null;
  const { identityToken, authorizationCode } = credential;
  if (!identityToken) throw failed();
  return { provider: 'apple', identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
}

export async function proveGoogle(ids: {
  webClientId: string;
  iosClientId: string | null;
}): Promise<IdentityProof | null> {
  try {
    GoogleSignin.configure({ webClientId: ids.webClientId, iosClientId: ids.iosClientId ?? undefined });
    await GoogleSignin.hasPlayServices();
    const { data } = await GoogleSignin.signIn();
    if (!data) return null;
    // The token is all we need. Left signed in, Google would choose this account for the next person too.
    await GoogleSignin.signOut();
    if (data.idToken) return { provider: 'google', identityToken: data.idToken };
  } catch {
    throw failed();
  }
  throw failed();
}
