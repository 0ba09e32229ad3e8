import type { Tokens } from '@surf/core/auth';
import * as SecureStore from 'expo-secure-store';

/** `attemptId` is set while a renewal has been sent and not answered. */
export type HeldTokens = Tokens & { attemptId?: string };

// The geofence task needs the tokens while the phone lies locked in a car.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readTokens = (): HeldTokens | null =>
  JSON.parse(SecureStore.getItem('tokens', options) ?? 'null') as HeldTokens | null;

export const writeTokens = (tokens: HeldTokens | null): void =>
  SecureStore.setItem('tokens', JSON.stringify(tokens), options);

/** A phone runs one copy of the app, so nothing else can be using the tokens. */
export const withTokensLocked = (work: () => Promise<void>): Promise<void> => work();
