import { useEffect, type ReactNode } from 'react';
import { reloadOutbox } from '@/platform/outbox';
import { isSignedIn, useIsSignedIn } from '@/platform/sign-in-state';
import { readTokens } from '@/platform/token-vault';
import { FORGET_PICTURES } from './messages';

/** Saving the app for offline use waits until the first screen has had the connection to itself. */
const INSTALL_DELAY_MS = 4000;

// Browsers have service workers only on HTTPS and localhost.
const workers = 'serviceWorker' in navigator && !__DEV__ ? navigator.serviceWorker : null;

export const forgetPictures = async (): Promise<void> =>
  (await workers?.getRegistration())?.active?.postMessage(FORGET_PICTURES);

/** A tab that stayed open after another signed out would save the account's lists again. */
function followOtherTabs(): void {
  if (isSignedIn() && !readTokens()) window.location.reload();
  else reloadOutbox();
}

export function OfflineSupport(): ReactNode {
  const signedIn = useIsSignedIn();
  useEffect(() => {
    if (!signedIn) return;
    // Offline or in private browsing this fails, and the next visit tries again.
    const install = setTimeout(
      () => void workers?.register('/service-worker.js').catch(() => undefined),
      INSTALL_DELAY_MS,
    );
    window.addEventListener('storage', followOtherTabs);
    return () => {
      clearTimeout(install);
      window.removeEventListener('storage', followOtherTabs);
    };
  }, [signedIn]);
  return null;
}
