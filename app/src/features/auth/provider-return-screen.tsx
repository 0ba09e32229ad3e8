import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** Only a browser leaves the app to sign in. */
export const ProviderReturnScreen = (): ReactNode => <Redirect href="/" />;
