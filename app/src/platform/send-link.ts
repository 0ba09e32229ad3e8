import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { currentLocale, defineStrings } from './i18n';
import { showToast } from './toast';

const strings = defineStrings({
  en: { copied: 'Link copied', failed: 'The link could not be copied.' },
  ja: { copied: 'リンクをコピーしました', failed: 'リンクをコピーできませんでした。' },
});

/** Most desktop browsers have no share sheet. */
export const hasShareSheet = (): boolean => Platform.OS !== 'web' || 'share' in navigator;

export async function copyLink(text: string, done = strings[currentLocale()].copied): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? done : strings[currentLocale()].failed);
}

/** Through the share sheet, or else the clipboard. */
export function sendLink(message: string): void {
  // Closing the web's share sheet rejects.
  if (hasShareSheet()) Share.share({ message }).catch(() => undefined);
  else void copyLink(message);
}
