import { APP_SCHEME } from '@surf/core/common';
import * as WebBrowser from 'expo-web-browser';

/** Opens a page that sends the user back when it is done, such as a checkout. */
export async function visitAndReturn(url: string): Promise<void> {
  // An ephemeral session spares iOS users the "wants to sign in" question.
  await WebBrowser.openAuthSessionAsync(url, `${APP_SCHEME}://`, { preferEphemeralSession: true });
}

/** Opens an outside page and leaves the app where it is. */
export async function openPage(url: string): Promise<void> {
  await WebBrowser.openBrowserAsync(url);
}
