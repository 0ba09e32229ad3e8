import { createHash } from 'node:crypto';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { queries } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { acceptProof } from './accept-proof';
import { proveApple, proveGoogle } from './identity-proofs';
import { ProviderButtons } from './provider-buttons';

jest.mock('./accept-proof', () => ({ acceptProof: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').Pressable,
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  const digestStringAsync = async (algorithm, text) => createHash(algorithm).update(text).digest('hex');
  return { CryptoDigestAlgorithm: { SHA256: 'SHA-256' }, digestStringAsync, randomUUID };
});

const google = { webClientId: 'web', iosClientId: 'ios' };
const onIos = Platform.OS === 'ios';
queryClient.setDefaultOptions({
  queries: { staleTime: Infinity, gcTime: Infinity },
  mutations: { gcTime: Infinity },
});

function show(methods, props = {}) {
  queryClient.setQueryData(queries.auth.methods.queryKey(), { apple: false, google: null, ...methods });
  return render(
    <QueryClientProvider client={queryClient}>
      <ProviderButtons {...props} />
    </QueryClientProvider>,
  );
}

test.each([
  [{}, {}, [false, false]],
  [{ apple: true, google }, {}, [onIos, true]],
  [{ google: { ...google, iosClientId: null } }, {}, [false, !onIos]],
  [{ apple: true, google }, { except: { google: true } }, [onIos, false]],
])('buttons appear only where they can work: %j %j', async (methods, props, expected) => {
  await show(methods, props);
  expect(['apple', 'google'].map((name) => Boolean(screen.queryByTestId(`${name}-sign-in`)))).toEqual(
    expected,
  );
});

test("Google's button hands over its token and leaves no Google account chosen", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  await show({ google });
  await userEvent.press(screen.getByTestId('google-sign-in'));
  await waitFor(() =>
    expect(acceptProof).toHaveBeenCalledWith({ provider: 'google', identityToken: 'token' }),
  );
  expect(GoogleSignin.configure).toHaveBeenCalledWith(google);
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test('Apple is given the hash of the nonce, and the server the nonce and the code', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
  const proof = await proveApple();
  expect(proof).toMatchObject({ identityToken: 'token', authorizationCode: 'code' });
  expect(signInAsync).toHaveBeenCalledWith({ nonce: createHash('sha256').update(proof.nonce).digest('hex') });
});

test('backing out is no error, and a failure says what to do', async () => {
  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect([await proveApple(), await proveGoogle(google)]).toEqual([null, null]);
  GoogleSignin.signIn.mockRejectedValueOnce(new Error('DEVELOPER_ERROR'));
  await expect(proveGoogle(google)).rejects.toThrow('use your e-mail');
});
