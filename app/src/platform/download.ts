import { Linking } from 'react-native';
import { errorMessage } from './errors';
import { showToast } from './toast';

/** Hands a file to the browser, which takes any format and size, and carries on while the app is closed. */
export const startDownload: (url: string, fileName: string) => void = (url) => {
  Linking.openURL(url).catch((error: unknown) => showToast(errorMessage(error)));
};
